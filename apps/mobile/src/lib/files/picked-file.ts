export interface PickedFile {
  size: number;
  text(): Promise<string>;
  /** Drops the app's own copy. The user's file is untouched. */
  discard(): void;
}

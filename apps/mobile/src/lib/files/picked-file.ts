export interface PickedFile {
  name: string;
  size: number;
  text(): Promise<string>;
  /** Drops the app's own copy. The user's file is untouched. */
  discard(): void;
}

export interface OfferedFile {
  name: string;
  /** Its text, to be written one piece after another. */
  pieces: readonly string[];
}

export interface TimerKeys {
  /** Times are on the solve clock. */
  onSpaceDown(atMs: number): void;
  onSpaceUp(atMs: number): void;
  /** The window lost the keyboard, so a held key's release will never arrive. */
  onBlur(): void;
  onEscape(): void;
}

export const KEYBOARD_AT_HAND: boolean = false;

/** A phone is timed by touch. Returns a function that stops listening. */
export function listenToTimerKeys(_keys: TimerKeys): () => void {
  return () => {};
}

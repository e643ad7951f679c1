export interface Clock {
  /** Monotonic milliseconds, on the same scale as touch timestamps and keyword times. */
  monotonicMs(): number;
  /** Unix milliseconds. It can jump either way. */
  wallMs(): number;
  /** Runs `task` once after `delayMs`, and returns a function that cancels it. */
  after(delayMs: number, task: () => void): () => void;
}

/** Gives a number from 0 up to, but not including, 1. */
export type Random = () => number;

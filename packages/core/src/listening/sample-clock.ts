const BLOCK_MS = 1000;

/**
 * Ties a count of samples to the monotonic clock. Audio can arrive late but never early, so the least
 * delay seen is the truest. Only the last second or two count, because a sound card's clock drifts
 * and a change of microphone leaves audio out.
 */
export class SampleClock {
  private blockFromMs = -Infinity;
  private leastMs = Infinity;
  private leastBeforeMs = Infinity;
  private isBlockFull = true;

  /** The audio up to `audioMs` had arrived by `nowMs`. */
  arrived(audioMs: number, nowMs: number): void {
    // A block runs from its own first arrival, so the backlog after a stall can't fill one.
    if (this.isBlockFull) {
      this.leastBeforeMs = this.leastMs;
      this.leastMs = Infinity;
      this.blockFromMs = nowMs;
    }
    this.leastMs = Math.min(this.leastMs, nowMs - audioMs);
    this.isBlockFull = nowMs - this.blockFromMs >= BLOCK_MS;
  }

  monotonicMs(audioMs: number): number {
    return audioMs + Math.min(this.leastMs, this.leastBeforeMs);
  }
}

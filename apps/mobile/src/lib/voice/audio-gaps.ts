/** iOS sends a level for each 100 ms of audio. */
const LEVEL_EVERY_MS = 100;
const PUNCTUAL_WITHIN_MS = 40;
const SHORTEST_GAP_MS = 80;

interface Gap {
  atMs: number;
  lostMs: number;
}

/**
 * When headphones come or go, the library starts a new audio engine for the same request and sends no
 * event. The audio in between is missing, so later word times are early by that much. Only the levels
 * show it: they stop, and unlike after a stalled screen, they never catch up.
 */
export class AudioGaps {
  private readonly gaps: Gap[] = [];
  /** The latest gap, while the levels that seem lost may yet arrive. */
  private open: Gap | null = null;
  private lastMs = -Infinity;
  private wasPunctual = false;

  level(nowMs: number): void {
    const lateMs = nowMs - this.lastMs - LEVEL_EVERY_MS;
    const isPunctual = Math.abs(lateMs) <= PUNCTUAL_WITHIN_MS;
    if (isPunctual) this.open = null;
    else if (this.open) this.open.lostMs += lateMs;
    else if (this.wasPunctual) {
      this.open = { atMs: this.lastMs, lostMs: lateMs };
      this.gaps.push(this.open);
    }
    this.lastMs = nowMs;
    this.wasPunctual = isPunctual;
  }

  /** When a word was said, given the time that it would have had were no audio missing. */
  corrected(claimedMs: number): number {
    return this.gaps.reduce(
      (ms, { atMs, lostMs }) => (ms >= atMs && lostMs >= SHORTEST_GAP_MS ? ms + lostMs : ms),
      claimedMs,
    );
  }
}

import type { Clock } from '../interfaces';

/** The two clocks disagree by less than this through rounding and drift alone. */
const SLEEP_MIN_MS = 50;

/**
 * The scale that solves are timed on. The monotonic clock stops while the device sleeps, so time in
 * the background is bridged by the wall clock, which is otherwise ignored because it can jump.
 */
export class UnbrokenClock {
  private sleptMs = 0;
  private gapOnLeavingMs: number | null = null;

  constructor(private readonly clock: Pick<Clock, 'monotonicMs' | 'wallMs'>) {}

  nowMs(): number {
    return this.fromMonotonic(this.clock.monotonicMs());
  }

  /** Puts a fresh touch or keyword time on this scale. */
  fromMonotonic(monotonicMs: number): number {
    return monotonicMs + this.sleptMs;
  }

  leftForeground(): void {
    this.gapOnLeavingMs ??= this.gapMs();
  }

  returned(): void {
    const missedMs = this.gapMs() - (this.gapOnLeavingMs ?? Infinity);
    if (missedMs >= SLEEP_MIN_MS) this.sleptMs += missedMs;
    this.gapOnLeavingMs = null;
  }

  private gapMs(): number {
    return this.clock.wallMs() - this.clock.monotonicMs();
  }
}

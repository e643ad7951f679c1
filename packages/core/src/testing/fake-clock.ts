import type { Clock } from '../interfaces';

interface PendingTask {
  dueMs: number;
  task: () => void;
}

export class FakeClock implements Clock {
  private elapsedMs = 0;
  private pending: PendingTask[] = [];

  /** Set `wallOffsetMs` to make the wall clock jump. */
  constructor(public wallOffsetMs = Date.UTC(2027, 0, 6, 12)) {}

  monotonicMs = (): number => this.elapsedMs;

  wallMs = (): number => Math.round(this.wallOffsetMs + this.elapsedMs);

  after = (delayMs: number, task: () => void): (() => void) => {
    const entry = { dueMs: this.elapsedMs + Math.max(0, delayMs), task };
    this.pending = [...this.pending, entry].sort((a, b) => a.dueMs - b.dueMs);
    return () => {
      this.pending = this.pending.filter((other) => other !== entry);
    };
  };

  advance(byMs: number): void {
    const endMs = this.elapsedMs + byMs;
    while (this.pending.length > 0 && this.pending[0].dueMs <= endMs) {
      const [next, ...later] = this.pending;
      this.pending = later;
      this.elapsedMs = next.dueMs;
      next.task();
    }
    this.elapsedMs = endMs;
  }
}

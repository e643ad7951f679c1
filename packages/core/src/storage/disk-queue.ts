import type { Clock } from '../interfaces';
import { DiskTimeoutError, withinDeadline, type Deadline } from './deadline';

/** Runs work on the disk one piece at a time. */
export class DiskQueue {
  private last: Promise<unknown> = Promise.resolve();
  private timeouts = 0;

  constructor(private readonly clock: Pick<Clock, 'after'>) {}

  run(work: () => Promise<void>): Promise<void> {
    const result = this.last.then(work);
    this.last = Promise.allSettled([result]);
    return result;
  }

  /**
   * The same, but work that hangs fails, and the queue moves on. What was waiting behind it fails
   * with it, so that nobody waits through one deadline after another to be told.
   */
  runInTime(work: (deadline: Deadline) => Promise<void>): Promise<void> {
    const timeoutsBefore = this.timeouts;
    return this.run(async () => {
      if (this.timeouts > timeoutsBefore) throw new DiskTimeoutError();
      await withinDeadline(this.clock, work).catch((error: unknown) => {
        if (error instanceof DiskTimeoutError) this.timeouts++;
        throw error;
      });
    });
  }

  /** Resolves when all that is queued now has ended, well or not. */
  async idle(): Promise<void> {
    await this.last;
  }
}

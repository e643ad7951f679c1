import type { Clock, KeyValueStore, KeyedText } from '../interfaces';
import { DiskQueue } from './disk-queue';
import { withinDeadline } from './deadline';
import { FORMAT_KEY, markerUpdate } from './format-marker';

const COPY_BATCH_CHUNKS = 40;

export interface Disks {
  primary: KeyValueStore;
  /** The second copy. AsyncStorage can empty itself after one failed open. */
  spare: KeyValueStore;
  clock: Pick<Clock, 'after'>;
  /** Told of errors that cost the user nothing, such as a failed write to the second copy. */
  onError: (error: unknown) => void;
}

/** Keeps the second copy in step with the first, in the background. Its errors fail no save. */
export class SpareCopy {
  private readonly queue: DiskQueue;
  private waitingKeys = new Set<string>();
  private holds = 0;

  constructor(private readonly disks: Disks) {
    this.queue = new DiskQueue(disks.clock);
  }

  get isHeld(): boolean {
    return this.holds > 0;
  }

  keys(): Promise<string[]> {
    return this.disks.spare.keys().catch(this.asEmpty);
  }

  read(keys: string[]): Promise<(string | null | undefined)[]> {
    return this.disks.spare.read(keys).catch(this.asEmpty);
  }

  /** Notes keys for the next `catchUp`. */
  lacks(keys: readonly string[]): void {
    for (const key of keys) this.waitingKeys.add(key);
  }

  catchUp(): void {
    if (this.isHeld) return;
    const keys = [...this.waitingKeys];
    this.waitingKeys.clear();
    this.copy(keys);
  }

  /** Reads the keys afresh, so that the latest text wins whichever tab wrote it. */
  copy(keys: readonly string[]): void {
    if (this.isHeld) return this.lacks(keys);
    for (let start = 0; start < keys.length; start += COPY_BATCH_CHUNKS)
      void this.copyBatch(keys.slice(start, start + COPY_BATCH_CHUNKS));
  }

  copyMarker(): Promise<void> {
    return this.copyBatch([FORMAT_KEY]);
  }

  /** Copies what `work` writes only when it has ended, so that the two don't compete for the disk. */
  async copyingAfter(work: () => Promise<void>): Promise<void> {
    this.holds++;
    try {
      await work();
    } finally {
      this.holds--;
      this.catchUp();
    }
  }

  /** Resolves when the copies under way have ended. */
  copied(): Promise<void> {
    return this.queue.idle();
  }

  clear(): Promise<void> {
    this.waitingKeys.clear();
    return this.queue.run(() => this.disks.spare.clear());
  }

  private copyBatch(keys: string[]): Promise<void> {
    const { primary, spare, clock, onError } = this.disks;
    const copy = (): Promise<void> =>
      withinDeadline(clock, async (deadline) => {
        deadline.allowFor(keys.length);
        const texts = await primary.read(keys);
        if (texts.every((text) => text === null)) return;
        const entries = texts.flatMap((text, index): KeyedText[] =>
          text === null || keys[index] === FORMAT_KEY ? [] : [[keys[index], text]],
        );
        await spare.update([FORMAT_KEY], ([marker]) => {
          deadline.check();
          return [...markerUpdate(marker), ...entries];
        });
      });
    return this.queue.run(copy).catch(onError);
  }

  private readonly asEmpty = (error: unknown): never[] => {
    this.disks.onError(error);
    return [];
  };
}

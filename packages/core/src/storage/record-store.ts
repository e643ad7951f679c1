import { TypedEmitter } from '../events';
import type { Clock } from '../interfaces';
import { loadingSlices, parseChunkKey, type ChunkKey } from './chunk-keys';
import { DiskTimeoutError, type Deadline } from './deadline';
import { DiskQueue } from './disk-queue';
import { RowTable } from './row-table';
import {
  editedRow,
  type Draft,
  type RecordChange,
  type RecordType,
  type Row,
  type StoredRecords,
} from './rows';
import { ChunkStore, type ChunkRows, type Recovery, type ChunkStoreOptions } from './chunk-store';
import { isTombstone, withoutDeletedContent } from './tombstones';

/** Each batch waits for the disk, so they grow for as long as one doesn't hold the screen up. */
const BATCH = { firstRows: 5000, mostRows: 20_000, quickMs: 60 };

export interface RecordStoreOptions extends Pick<
  ChunkStoreOptions,
  'primary' | 'spare' | 'newId' | 'onError'
> {
  clock: Pick<Clock, 'wallMs' | 'after'>;
}

export interface RecordEvents {
  /** Records were loaded or written. A write that only changes the unsent flag lists none. */
  changed: RecordChange[];
  /** This store wrote these keys. Other tabs pass them to `refresh`. */
  wrote: string[];
  /** The whole history is in memory. */
  loaded: undefined;
  /** Everything was erased, `here` or in another tab. */
  erased: { here: boolean };
  repaired: Recovery;
}

/**
 * Every record of the user's, held in memory and stored in chunks. Reads are instant. A write shows
 * in memory only once it is on disk, writes run one at a time, and one that hangs fails.
 */
export class RecordStore {
  private readonly events = new TypedEmitter<RecordEvents>();
  private readonly chunks: ChunkStore;
  private table = new RowTable();
  private lists: { [T in RecordType]?: readonly StoredRecords[T][] } = {};
  private unloaded: ChunkKey[][] = [];
  private readonly queue: DiskQueue;
  /** What `edit` has deleted, by type and id. Nothing on disk holds it, so Undo ends with the app. */
  private readonly undoable = new Map<string, Row['record']>();

  constructor(private readonly options: RecordStoreOptions) {
    this.queue = new DiskQueue(options.clock);
    this.chunks = new ChunkStore({
      ...options,
      onRecovery: (recovery) => this.events.emit('repaired', recovery),
    });
  }

  /** Loads everything but the older solves and drill attempts, which `loadHistory` brings. */
  async open(): Promise<void> {
    await this.queue.run(async () => {
      this.unloaded = loadingSlices(await this.chunks.open());
    });
    await this.loadSlice();
  }

  /** Loads the rest in slices, waiting for `pause` before each. Sync and import need it all. */
  async loadHistory(pause: () => Promise<void> = async () => {}): Promise<void> {
    await this.queue.idle();
    while (!this.isLoaded) {
      await pause();
      await this.loadSlice();
    }
  }

  get isLoaded(): boolean {
    return this.unloaded.length === 0;
  }

  /** Whether an import or another long write is part of the way through. */
  get isWritingInBatches(): boolean {
    return this.chunks.spare.isHeld;
  }

  /** An error in `handle` is reported, and can't undo the write that caused the event. */
  on<E extends keyof RecordEvents>(
    event: E,
    handle: (detail: RecordEvents[E]) => void,
  ): () => void {
    return this.events.on(event, (detail) => {
      try {
        handle(detail);
      } catch (error) {
        this.options.onError(error);
      }
    });
  }

  /** The record, or the blank tombstone of one that is deleted. */
  find<T extends RecordType>(type: T, id: string): StoredRecords[T] | undefined {
    return this.table.row(type, id)?.record as StoredRecords[T] | undefined;
  }

  /** The record, unless it is deleted. */
  get<T extends RecordType>(type: T, id: string): StoredRecords[T] | undefined {
    const record = this.find(type, id);
    return record?.deleted ? undefined : record;
  }

  /** The records that aren't deleted, in no set order. It is the same array until one changes. */
  list<T extends RecordType>(type: T): readonly StoredRecords[T][] {
    this.lists[type] ??= this.rows(type)
      .map(({ record }) => record)
      .filter(({ deleted }) => !deleted) as never;
    return this.lists[type] as readonly StoredRecords[T][];
  }

  row(type: RecordType, id: string): Row | undefined {
    return this.table.row(type, id);
  }

  /** Every row of a type, tombstones too. */
  rows(type: RecordType): Row[] {
    return this.table.rows(type);
  }

  unsentRows(limit: number): Row[] {
    return this.table.unsent(limit);
  }

  /** Creates a record or writes over its fields, as an edit made now. */
  save<T extends RecordType>(type: T, draft: Draft<T> & { id: string }): Promise<void> {
    return this.commit(() => [this.edited(type, draft)]);
  }

  /** Changes some fields. Delete with `{ deleted: true }`, and undo that with `{ deleted: false }`. */
  edit<T extends RecordType>(
    type: T,
    id: string,
    fields: Partial<StoredRecords[T]>,
  ): Promise<void> {
    return this.commit(() => {
      const key = `${type}/${id}`;
      const row = this.row(type, id);
      const before = row && isTombstone(row) ? this.undoable.get(key) : row?.record;
      if (!before) throw new Error('It no longer exists.');
      const record = { ...before, deleted: row?.record.deleted, ...fields };
      if (record.deleted) this.undoable.set(key, record as Row['record']);
      return [this.edited(type, record as Draft<T> & { id: string })];
    });
  }

  /** The row for an edit made now, for use in a `commit` of several. */
  edited<T extends RecordType>(type: T, draft: Draft<T> & { id: string }): Row {
    return editedRow(type, draft, this.row(type, draft.id), this.options.clock.wallMs());
  }

  /**
   * Stores the rows that `plan` returns, stamps and flags as given. `plan` runs when no other write
   * is under way, so what it reads is current. A row older than the stored one is ignored.
   */
  commit(plan: () => readonly Row[]): Promise<void> {
    return this.queue.runInTime(async (deadline) => {
      const rows = plan().map(withoutDeletedContent);
      if (rows.length === 0) return;
      const chunks = this.table.place(rows, this.options.newId);
      const keys = chunks.map(({ chunk }) => chunk.key);
      const written = await (this.isLoaded && rows.every(isTombstone)
        ? this.chunks.writeMakingRoom(chunks, deadline)
        : this.chunks.write(chunks, deadline));
      // A write that was given up has landed after all. Others may have followed it.
      if (deadline.hasPassed()) this.refresh(keys).catch(this.options.onError);
      else this.absorb(written);
      this.events.emit('wrote', keys);
    });
  }

  /** The same for many records: a few thousand at a time, with a `pause` that is told the share done. */
  commitInBatches<Item>(
    items: readonly Item[],
    rowsFor: (batch: Item[]) => Row[],
    pause: (share: number) => Promise<void>,
  ): Promise<void> {
    return this.chunks.spare.copyingAfter(async () => {
      const { clock } = this.options;
      for (let start = 0, size = BATCH.firstRows; start < items.length;) {
        if (start > 0) await pause(start / items.length);
        const batch = items.slice(start, (start += size));
        const startedMs = clock.wallMs();
        await this.commit(() => rowsFor(batch));
        if (clock.wallMs() - startedMs < BATCH.quickMs) size = Math.min(2 * size, BATCH.mostRows);
      }
    });
  }

  /** Takes in the keys that another tab has written. */
  refresh(keys: readonly string[]): Promise<void> {
    const chunks = keys.map(parseChunkKey).filter((chunk) => chunk !== null);
    return this.readInTurn(async (deadline) =>
      this.absorb(await this.chunks.read(chunks, deadline)),
    );
  }

  /** Removes everything from the device. With `here` false, only follows another tab that has. */
  erase(here = true): Promise<void> {
    return this.queue.run(async () => {
      if (here) await this.chunks.clear();
      this.table = new RowTable();
      this.lists = {};
      this.unloaded = [];
      this.undoable.clear();
      this.events.emit('erased', { here });
    });
  }

  /** Resolves when every write so far is in both copies. */
  async flushed(): Promise<void> {
    await this.queue.idle();
    await this.chunks.spare.copied();
  }

  private loadSlice(): Promise<void> {
    return this.readInTurn(async (deadline) => {
      if (this.isLoaded) return;
      const chunks = await this.chunks.read(this.unloaded[0], deadline);
      this.unloaded.shift();
      this.absorb(chunks);
      if (!this.isLoaded) return;
      this.chunks.spare.catchUp();
      this.events.emit('loaded', undefined);
    });
  }

  /** A read that hangs lets the writes behind it fail, and is tried again. */
  private async readInTurn(read: (deadline: Deadline) => Promise<void>): Promise<void> {
    for (;;) {
      try {
        return await this.queue.runInTime(read);
      } catch (error) {
        if (!(error instanceof DiskTimeoutError)) throw error;
        this.options.onError(error);
      }
    }
  }

  private absorb(chunks: readonly ChunkRows[]): void {
    const changes = this.table.absorb(chunks);
    for (const { chunk } of chunks) delete this.lists[chunk.type];
    this.events.emit('changed', changes);
  }
}

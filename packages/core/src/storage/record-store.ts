import { TypedEmitter } from '../events';
import type { Clock } from '../interfaces';
import { loadingSlices, parseChunkKey, type ChunkKey } from './chunk-keys';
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

const ROWS_A_BATCH = 5000;

export interface RecordStoreOptions extends Pick<
  ChunkStoreOptions,
  'primary' | 'spare' | 'newId' | 'onError'
> {
  clock: Pick<Clock, 'wallMs'>;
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
 * in memory only once it is on disk, and writes run one at a time.
 */
export class RecordStore {
  private readonly events = new TypedEmitter<RecordEvents>();
  private readonly chunks: ChunkStore;
  private table = new RowTable();
  private lists: { [T in RecordType]?: readonly StoredRecords[T][] } = {};
  private unloaded: ChunkKey[][] = [];
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: RecordStoreOptions) {
    this.chunks = new ChunkStore({
      ...options,
      onRecovery: (recovery) => this.events.emit('repaired', recovery),
    });
  }

  /** Loads everything but the older solves and drill attempts, which `loadHistory` brings. */
  open(): Promise<void> {
    return this.inTurn(async () => {
      this.unloaded = loadingSlices(await this.chunks.open());
      await this.loadSlice();
    });
  }

  /** Loads the rest in slices, waiting for `pause` before each. Sync and import need it all. */
  async loadHistory(pause: () => Promise<void> = async () => {}): Promise<void> {
    await this.queue;
    while (!this.isLoaded) {
      await pause();
      await this.inTurn(() => this.loadSlice());
    }
  }

  get isLoaded(): boolean {
    return this.unloaded.length === 0;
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

  /** The record, even if it is deleted. */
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
      const record = this.find(type, id);
      if (!record) throw new Error('It no longer exists.');
      return [this.edited(type, { ...record, ...fields })];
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
    return this.inTurn(async () => {
      const chunks = this.table.place(plan(), this.options.newId);
      if (chunks.length === 0) return;
      this.absorb(await this.chunks.write(chunks));
      this.events.emit(
        'wrote',
        chunks.map(({ chunk }) => chunk.key),
      );
    });
  }

  /** The same for many records: a few thousand at a time, with a `pause` that is told the share done. */
  commitInBatches<Item>(
    items: readonly Item[],
    rowsFor: (batch: Item[]) => Row[],
    pause: (share: number) => Promise<void>,
  ): Promise<void> {
    return this.chunks.copyingAfter(async () => {
      for (let start = 0; start < items.length; start += ROWS_A_BATCH) {
        if (start > 0) await pause(start / items.length);
        await this.commit(() => rowsFor(items.slice(start, start + ROWS_A_BATCH)));
      }
    });
  }

  /** Takes in the keys that another tab has written. */
  refresh(keys: readonly string[]): Promise<void> {
    const chunks = keys.map(parseChunkKey).filter((chunk) => chunk !== null);
    return this.inTurn(async () => this.absorb(await this.chunks.read(chunks)));
  }

  /** Removes everything from the device. With `here` false, only follows another tab that has. */
  erase(here = true): Promise<void> {
    return this.inTurn(async () => {
      if (here) await this.chunks.clear();
      this.table = new RowTable();
      this.lists = {};
      this.unloaded = [];
      this.events.emit('erased', { here });
    });
  }

  /** Resolves when every write so far is in both copies. */
  async flushed(): Promise<void> {
    await this.queue;
    await this.chunks.copied();
  }

  private async loadSlice(): Promise<void> {
    if (this.isLoaded) return;
    const chunks = await this.chunks.read(this.unloaded[0]);
    this.unloaded.shift();
    this.absorb(chunks);
    if (!this.isLoaded) return;
    this.chunks.completeSpare();
    this.events.emit('loaded', undefined);
  }

  private absorb(chunks: readonly ChunkRows[]): void {
    const changes = this.table.absorb(chunks);
    for (const { chunk } of chunks) delete this.lists[chunk.type];
    this.events.emit('changed', changes);
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const result = this.queue.then(work);
    this.queue = Promise.allSettled([result]);
    return result;
  }
}

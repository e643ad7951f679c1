import type { KeyValueStore, KeyedText } from '../interfaces';
import type { ChunkKey } from './chunk-keys';
import { readChunk, writeChunk } from './chunk-text';
import { STORAGE_FORMAT_VERSION } from './migrations';
import type { Row } from './rows';

const FORMAT_KEY = 'format';
const COPY_BATCH_CHUNKS = 40;

export class NewerFormatError extends Error {
  constructor() {
    super(
      'Your data was saved by a newer version of the app. Update the app to open it. Nothing was changed.',
    );
  }
}

/**
 * `restored`: missing or damaged records came back from the second copy.
 * `salvaged`: there was no sound copy, so only the readable records were kept.
 */
export type Recovery = 'restored' | 'salvaged';

export interface ChunkStoreOptions {
  primary: KeyValueStore;
  /** The second copy. AsyncStorage can empty itself after one failed open. */
  spare: KeyValueStore;
  newId: () => string;
  onRecovery: (recovery: Recovery) => void;
  /** Told of errors that cost the user nothing, such as a failed write to the second copy. */
  onError: (error: unknown) => void;
}

export interface ChunkRows {
  chunk: ChunkKey;
  rows: Row[];
  /** Its key has just been made up, so nothing is stored under it. */
  isNew?: boolean;
}

type UnsoundChunk = ChunkRows & { missing: boolean };

/** One row for each id: the newest, and of equals the last given. */
function newestRows(rows: readonly Row[]): Row[] {
  const byId = new Map<string, Row>();
  for (const row of rows) {
    if ((byId.get(row.record.id)?.record.updatedAt ?? 0) <= row.record.updatedAt)
      byId.set(row.record.id, row);
  }
  return [...byId.values()];
}

/** Reads and writes whole chunks, keeps their second copy, and repairs one from the other. */
export class ChunkStore {
  private copying: Promise<void> = Promise.resolve();
  private uncopiedKeys: string[] = [];
  private copyHolds = 0;

  constructor(private readonly options: ChunkStoreOptions) {}

  /** Checks the format, and lists the keys that either copy has. */
  async open(): Promise<string[]> {
    const { primary, spare } = this.options;
    const [keys, spareKeys, [format], [spareFormat]] = await Promise.all([
      primary.keys(),
      spare.keys().catch(this.withoutSpare),
      primary.read([FORMAT_KEY]),
      spare.read([FORMAT_KEY]).catch(this.withoutSpare),
    ]);
    if (Number(format ?? spareFormat) > STORAGE_FORMAT_VERSION) throw new NewerFormatError();
    const copied = new Set(spareKeys);
    this.uncopiedKeys = keys.filter((key) => !copied.has(key));
    return this.uncopiedKeys.concat(spareKeys);
  }

  /** Fills the gaps in the second copy. */
  completeSpare(): void {
    this.copy(this.uncopiedKeys.splice(0));
  }

  async read(chunks: readonly ChunkKey[]): Promise<ChunkRows[]> {
    const texts = await this.options.primary.read(chunks.map(({ key }) => key));
    const sound: ChunkRows[] = [];
    const unsound: UnsoundChunk[] = [];
    chunks.forEach((chunk, index) => {
      const text = texts[index];
      const { rows, damaged } =
        text === null ? { rows: [], damaged: true } : readChunk(chunk.type, text);
      if (damaged) unsound.push({ chunk, rows, missing: text === null });
      else sound.push({ chunk, rows });
    });
    return unsound.length === 0 ? sound : sound.concat(await this.repair(unsound));
  }

  /**
   * Merges rows into their chunks, so that what another tab has put there stays, and resolves with
   * all that each chunk then holds. Damaged text is set aside under a key of its own first.
   */
  async write(chunks: readonly ChunkRows[]): Promise<ChunkRows[]> {
    const keys = chunks.map(({ chunk }) => chunk.key);
    const storedKeys = chunks.filter(({ isNew }) => !isNew).map(({ chunk }) => chunk.key);
    const written: ChunkRows[] = [];
    const { primary, newId } = this.options;
    // One text at a time, so that a disk can be storing one while the next is packed.
    await primary.update([FORMAT_KEY, ...storedKeys], function* ([format, ...texts]) {
      if (Number(format) > STORAGE_FORMAT_VERSION) throw new NewerFormatError();
      if (Number(format) !== STORAGE_FORMAT_VERSION) {
        keys.unshift(FORMAT_KEY);
        yield [FORMAT_KEY, String(STORAGE_FORMAT_VERSION)];
      }
      for (const { chunk, rows, isNew } of chunks) {
        let merged = rows;
        if (!isNew) {
          const text = texts.shift() ?? writeChunk([]);
          const stored = readChunk(chunk.type, text);
          if (stored.damaged) yield [`damaged.${chunk.key}.${newId()}`, text];
          merged = newestRows(stored.rows.concat(rows));
        }
        written.push({ chunk, rows: merged });
        yield [chunk.key, writeChunk(merged)];
      }
    });
    this.copy(keys);
    return written;
  }

  /** Copies what `work` writes only when it has ended, so that the two don't compete for the disk. */
  async copyingAfter(work: () => Promise<void>): Promise<void> {
    this.copyHolds++;
    try {
      await work();
    } finally {
      this.copyHolds--;
      this.completeSpare();
    }
  }

  /** Resolves when the second copy has caught up. */
  copied(): Promise<void> {
    return this.copying;
  }

  /** The second copy goes first: if it outlived the other, it would bring everything back. */
  async clear(): Promise<void> {
    this.uncopiedKeys = [];
    await this.copying;
    await this.options.spare.clear();
    await this.options.primary.clear();
  }

  private async repair(unsound: UnsoundChunk[]): Promise<ChunkRows[]> {
    const { spare, onRecovery, onError } = this.options;
    const copies = await spare.read(unsound.map(({ chunk }) => chunk.key)).catch(this.withoutSpare);
    let outcome: Recovery = 'restored';
    const repaired = unsound.flatMap(({ chunk, rows, missing }, index) => {
      // Gone from both copies since it was listed: another tab has erased everything.
      if (missing && !copies[index]) return [];
      const copy = readChunk(chunk.type, copies[index] ?? '');
      if (copy.damaged) outcome = 'salvaged';
      return { chunk, rows: newestRows(copy.rows.concat(rows)) };
    });
    if (repaired.length === 0) return [];
    // With a full disk the records are still shown, and the repair is tried again at the next start.
    await this.write(repaired).catch(onError);
    onRecovery(outcome);
    return repaired;
  }

  /** Copies in the background, and reads afresh so that the latest text wins whichever tab wrote it. */
  private copy(keys: string[]): void {
    const { primary, spare, onError } = this.options;
    if (this.copyHolds > 0) {
      this.uncopiedKeys = this.uncopiedKeys.concat(keys);
      return;
    }
    for (let start = 0; start < keys.length; start += COPY_BATCH_CHUNKS) {
      const batch = keys.slice(start, start + COPY_BATCH_CHUNKS);
      this.copying = this.copying
        .then(async () => {
          const texts = await primary.read(batch);
          const entries = texts.flatMap((text, index): KeyedText[] =>
            text === null ? [] : [[batch[index], text]],
          );
          await spare.update([], () => entries);
        })
        .catch(onError);
    }
  }

  private readonly withoutSpare = (error: unknown): never[] => {
    this.options.onError(error);
    return [];
  };
}

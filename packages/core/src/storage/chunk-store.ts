import type { ChunkKey } from './chunk-keys';
import { readChunk, writeChunk } from './chunk-text';
import type { Deadline } from './deadline';
import { FORMAT_KEY, markerUpdate } from './format-marker';
import type { RecordType, Row } from './rows';
import { SpareCopy, type Disks } from './spare-copy';

/**
 * `restored`: missing or damaged records came back from the second copy.
 * `salvaged`: there was no sound copy, so only the readable records were kept.
 */
export type Recovery = 'restored' | 'salvaged';

export interface ChunkStoreOptions extends Disks {
  newId: () => string;
  onRecovery: (recovery: Recovery) => void;
}

export interface ChunkRows {
  chunk: ChunkKey;
  rows: Row[];
  /** Its key has just been made up, so nothing is stored under it. */
  isNew?: boolean;
}

type UnsoundChunk = ChunkRows & { missing: boolean };

/** As browsers, Android's SQLite and iOS each word it. */
const DISK_FULL = /quota|full|space/i;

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
  readonly spare: SpareCopy;
  private markerIsOld = false;
  /** The second copy holds records that could not be put back into the first. */
  private spareIsNeeded = false;
  /** Saves mostly go to the same chunk, which needn't be parsed again while its text is the same. */
  private readonly lastWritten = new Map<RecordType, { text: string; rows: Row[] }>();

  constructor(private readonly options: ChunkStoreOptions) {
    this.spare = new SpareCopy(options);
  }

  /** Checks the format, and lists the keys that either copy has. */
  async open(): Promise<string[]> {
    const { primary, onError } = this.options;
    const [keys, spareKeys, markers, spareMarkers] = await Promise.all([
      primary.keys(),
      this.spare.keys(),
      primary.read([FORMAT_KEY]),
      this.spare.read([FORMAT_KEY]),
    ]);
    this.markerIsOld =
      [...markers, ...spareMarkers].flatMap((marker) => (marker ? markerUpdate(marker) : []))
        .length > 0;
    // With a full disk the records are still shown, and the first write tries again.
    await this.renewMarker().catch(onError);
    const copied = new Set(spareKeys);
    const uncopied = keys.filter((key) => !copied.has(key));
    this.spare.lacks(uncopied);
    return uncopied.concat(spareKeys);
  }

  /** Also repairs the chunks that are damaged, and stores those that a migration has changed. */
  async read(chunks: readonly ChunkKey[], deadline: Deadline): Promise<ChunkRows[]> {
    deadline.allowFor(chunks.length);
    const texts = await this.options.primary.read(chunks.map(({ key }) => key));
    deadline.check();
    const sound: ChunkRows[] = [];
    const outdated: ChunkRows[] = [];
    const unsound: UnsoundChunk[] = [];
    chunks.forEach((chunk, index) => {
      const text = texts[index];
      const { rows, damaged, migrated } = readChunk(chunk.type, text ?? '');
      if (damaged) unsound.push({ chunk, rows, missing: text === null });
      else sound.push({ chunk, rows });
      if (migrated && !damaged) outdated.push({ chunk, rows: [] });
    });
    if (outdated.length > 0) await this.write(outdated, deadline).catch(this.options.onError);
    const repaired = unsound.length > 0 ? await this.repair(unsound, deadline) : [];
    deadline.check();
    return sound.concat(repaired);
  }

  /**
   * Merges rows into their chunks, so that what another tab has put there stays, and resolves with
   * all that each chunk then holds. Damaged text is set aside under a key of its own first.
   */
  async write(chunks: readonly ChunkRows[], deadline: Deadline): Promise<ChunkRows[]> {
    deadline.allowFor(chunks.length);
    await this.renewMarker();
    const storedKeys = chunks.filter(({ isNew }) => !isNew).map(({ chunk }) => chunk.key);
    const written: ChunkRows[] = [];
    const { primary, newId } = this.options;
    const { lastWritten } = this;
    // One text at a time, so that a disk can be storing one while the next is packed.
    await primary.update([FORMAT_KEY, ...storedKeys], function* ([marker, ...texts]) {
      deadline.check();
      yield* markerUpdate(marker);
      for (const { chunk, rows, isNew } of chunks) {
        let merged = rows;
        if (!isNew) {
          const text = texts.shift() ?? writeChunk([]);
          const last = lastWritten.get(chunk.type);
          const stored =
            last?.text === text ? { rows: last.rows, damaged: false } : readChunk(chunk.type, text);
          if (stored.damaged) yield [`damaged.${chunk.key}.${newId()}`, text];
          merged = newestRows(stored.rows.concat(rows));
        }
        written.push({ chunk, rows: merged });
        const packed = writeChunk(merged);
        lastWritten.set(chunk.type, { text: packed, rows: merged });
        yield [chunk.key, packed];
      }
    });
    this.spare.copy(chunks.map(({ chunk }) => chunk.key));
    return written;
  }

  /**
   * The same, for a deletion. A full disk refuses even a write that frees space, so the second copy
   * makes way for it, and is then made again. Every chunk must have been read first.
   */
  async writeMakingRoom(chunks: readonly ChunkRows[], deadline: Deadline): Promise<ChunkRows[]> {
    try {
      return await this.write(chunks, deadline);
    } catch (error) {
      if (this.spareIsNeeded || !DISK_FULL.test(String(error))) throw error;
    }
    const keys = await this.options.primary.keys();
    deadline.allowFor(keys.length);
    await this.spare.clear();
    this.spare.lacks(keys);
    try {
      return await this.write(chunks, deadline);
    } finally {
      this.spare.catchUp();
    }
  }

  /** The second copy goes first: if it outlived the other, it would bring everything back. */
  async clear(): Promise<void> {
    await this.spare.clear();
    await this.options.primary.clear();
    this.lastWritten.clear();
    this.markerIsOld = this.spareIsNeeded = false;
  }

  /** An older app takes a newer row for damage, so both copies must turn it away before there is one. */
  private async renewMarker(): Promise<void> {
    if (!this.markerIsOld) return;
    await this.options.primary.update([FORMAT_KEY], ([marker]) => markerUpdate(marker));
    this.markerIsOld = false;
    await this.spare.copyMarker();
  }

  private async repair(unsound: UnsoundChunk[], deadline: Deadline): Promise<ChunkRows[]> {
    const { onRecovery, onError } = this.options;
    const copies = await this.spare.read(unsound.map(({ chunk }) => chunk.key));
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
    await this.write(repaired, deadline).catch((error: unknown) => {
      this.spareIsNeeded = true;
      onError(error);
    });
    onRecovery(outcome);
    return repaired;
  }
}

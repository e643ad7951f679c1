import { CHUNK_MAX_ROWS, chunkKey, weekOf } from './chunk-keys';
import { RECORD_TYPES, type RecordChange, type RecordType, type Row } from './rows';
import type { ChunkRows } from './chunk-store';

interface HeldRow {
  row: Row;
  home: ChunkRows;
}

const hasRoom = ({ rows }: ChunkRows): boolean => rows.length < CHUNK_MAX_ROWS;

/** The rows in memory, and which chunk each lives in. */
export class RowTable {
  private readonly held = Object.fromEntries(
    RECORD_TYPES.map((type) => [type, new Map()]),
  ) as Record<RecordType, Map<string, HeldRow>>;
  private readonly chunks = new Map<string, ChunkRows>();
  private readonly roomyByBucket = new Map<string, ChunkRows>();
  private readonly withUnsent = new Set<ChunkRows>();

  row(type: RecordType, id: string): Row | undefined {
    return this.held[type].get(id)?.row;
  }

  rows(type: RecordType): Row[] {
    return Array.from(this.held[type].values(), ({ row }) => row);
  }

  unsent(limit: number): Row[] {
    const found: Row[] = [];
    for (const { rows } of this.withUnsent) {
      if (found.length >= limit) break;
      found.push(...rows.filter((row) => row.unsent && this.row(row.type, row.record.id) === row));
    }
    return found.slice(0, limit);
  }

  /** The chunks that must be written to store these rows, each with what it holds already. */
  place(rows: readonly Row[], newId: () => string): ChunkRows[] {
    const planned = new Map<string, ChunkRows>();
    const filling = new Map<string, ChunkRows>();
    const plan = (home: ChunkRows): ChunkRows => {
      const draft = planned.get(home.chunk.key) ?? { ...home, rows: [...home.rows] };
      planned.set(home.chunk.key, draft);
      return draft;
    };
    let latest: ChunkRows | undefined;
    const chunkWithRoom = (row: Row): ChunkRows => {
      const week = weekOf(row);
      if (latest?.chunk.week === week && latest.chunk.type === row.type && hasRoom(latest))
        return latest;
      const fresh = chunkKey(row.type, week, newId());
      const known = filling.get(fresh.bucket) ?? this.roomyByBucket.get(fresh.bucket);
      latest = plan(known && hasRoom(known) ? known : { chunk: fresh, rows: [], isNew: true });
      filling.set(fresh.bucket, latest);
      return latest;
    };
    for (const row of rows) {
      const home = this.homeOf(row);
      (home ? plan(home) : chunkWithRoom(row)).rows.push(row);
    }
    return [...planned.values()];
  }

  /** Takes in chunks as they now stand on disk, and returns the records that are new or changed. */
  absorb(chunks: readonly ChunkRows[]): RecordChange[] {
    const changes: RecordChange[] = [];
    for (const { chunk, rows } of chunks) {
      const home = this.chunks.get(chunk.key) ?? { chunk, rows };
      this.chunks.set(chunk.key, home);
      home.rows = rows;
      if (hasRoom(home)) this.roomyByBucket.set(chunk.bucket, home);
      if (rows.some((row) => row.unsent)) this.withUnsent.add(home);
      else this.withUnsent.delete(home);
      const byId = this.held[chunk.type];
      for (const row of rows) {
        const { type, record, unsent } = row;
        const before = byId.get(record.id)?.row.record;
        if (before && before.updatedAt > record.updatedAt) continue;
        byId.set(record.id, { row, home });
        if (record !== before) changes.push({ type, record, unsent, before } as RecordChange);
      }
    }
    return changes;
  }

  /** A tombstone from another device has no date, so a record that it gives way to moves to its week. */
  private homeOf(row: Row): ChunkRows | undefined {
    const held = this.held[row.type].get(row.record.id);
    const revived = held?.row.record.deleted && !row.record.deleted;
    return revived && held.home.chunk.week !== weekOf(row) ? undefined : held?.home;
  }
}

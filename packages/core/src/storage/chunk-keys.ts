import { RECORD_TYPES, type RecordType, type Row } from './rows';

// A chunk's key is `type.bucket.name`. Solves and drill attempts are bucketed by week, so that the
// newest can be loaded first with no index to keep in step. Other types are few, and use bucket 0.
const BUCKET_MS = 7 * 86_400_000;

export const CHUNK_MAX_ROWS = 200;

export function isHistoryType(type: RecordType): boolean {
  return type === 'solve' || type === 'drillAttempt';
}

export function weekOf(row: Row): number {
  const atMs =
    row.type === 'solve' ? row.record.order : row.type === 'drillAttempt' ? row.record.at : 0;
  return Math.floor(atMs / BUCKET_MS);
}

export interface ChunkKey {
  key: string;
  type: RecordType;
  bucket: string;
  week: number;
}

export function chunkKey(type: RecordType, week: number, name: string): ChunkKey {
  return { key: `${type}.${week}.${name}`, type, bucket: `${type}.${week}`, week };
}

/** Null for a key that isn't a chunk's. */
export function parseChunkKey(key: string): ChunkKey | null {
  const [prefix, week, ...name] = key.split('.');
  const type = RECORD_TYPES.find((known) => known === prefix);
  return type ? chunkKey(type, Number(week), name.join('.')) : null;
}

const FIRST_SLICE_CHUNKS = 3;
const SLICE_CHUNKS = 40;

/**
 * The order of loading. The first slice holds the small types and the newest solves. A slice never
 * ends inside a week, so what has been loaded is always the whole of the recent history.
 */
export function loadingSlices(keys: readonly string[]): ChunkKey[][] {
  const chunks = keys.map(parseChunkKey).filter((chunk) => chunk !== null);
  const newestFirst = (type: RecordType): ChunkKey[] =>
    chunks.filter((chunk) => chunk.type === type).sort((a, b) => b.week - a.week);
  const slices = [chunks.filter(({ type }) => !isHistoryType(type))];
  let room = FIRST_SLICE_CHUNKS;
  let bucket = '';
  for (const chunk of [...newestFirst('solve'), ...newestFirst('drillAttempt')]) {
    if (room <= 0 && chunk.bucket !== bucket) {
      slices.push([]);
      room = SLICE_CHUNKS;
    }
    slices[slices.length - 1].push(chunk);
    bucket = chunk.bucket;
    room--;
  }
  return slices;
}

import { mergeVersions } from '../edits';
import type { RecordBase } from '../records';
import { DATA_MAX_CHARS, type WireRecord } from './sync';

export function recordKey({ type, id }: { type: string; id: string }): string {
  return `${type}/${id}`;
}

export function unwrapped({ id, updatedAt, deleted, data }: WireRecord): RecordBase {
  return { ...data, id, updatedAt, deleted };
}

export function wrapped(type: WireRecord['type'], record: RecordBase): WireRecord {
  const { id, updatedAt, deleted, ...data } = record;
  return { type, id, updatedAt, deleted, data };
}

/** Null if the offered version adds nothing to the stored one. */
function winnerOf(offered: WireRecord, stored: WireRecord): WireRecord | null {
  const held = unwrapped(stored);
  const merged = mergeVersions(unwrapped(offered), held);
  if (merged === held) return null;
  const winner = wrapped(offered.type, merged);
  // Keys that are kept from one version to the next must not grow a record past its limit.
  const fits = JSON.stringify(winner.data).length <= DATA_MAX_CHARS;
  return fits ? winner : { ...offered, updatedAt: winner.updatedAt };
}

/** What the server must store for these records, one of each, given its own by `recordKey`. */
export function winningRecords(
  offered: readonly WireRecord[],
  storedRecord: (key: string) => WireRecord | undefined,
): WireRecord[] {
  const winners = new Map<string, WireRecord>();
  for (const record of offered) {
    const key = recordKey(record);
    const stored = winners.get(key) ?? storedRecord(key);
    const winner = stored ? winnerOf(record, stored) : record;
    if (winner) winners.set(key, winner);
  }
  return [...winners.values()];
}

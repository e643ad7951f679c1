import {
  recordKey,
  unwrapped,
  wireRecordSchema,
  wrapped,
  type WireRecord,
} from '@cube-timer/shared/contract';
import { fieldOf, isSameValue, mergeVersions } from '@cube-timer/shared/edits';
import { tombstoneOf } from '@cube-timer/shared/record-types';
import { RECORD_SCHEMAS, type RecordBase } from '@cube-timer/shared/records';
import type { RecordStore, Row } from '../storage';
import { joinedVersion } from './joining';
import type { Joining } from './state';

// `data` is checked by its own type's schema, which is stricter than the server's.
const envelopeSchema = wireRecordSchema.omit({ data: true });

export function rowKey({ type, record }: Row): string {
  return recordKey({ type, id: record.id });
}

function parsed(type: WireRecord['type'], record: RecordBase): RecordBase | undefined {
  return RECORD_SCHEMAS[type].safeParse(record.deleted ? tombstoneOf(type, record) : record).data;
}

/** Null for a record that the server would refuse, or that another device couldn't read. */
export function toWire({ type, record }: Row): WireRecord | null {
  const envelope = envelopeSchema.safeParse({ ...record, type }).data;
  const sound = envelope && parsed(envelope.type, record);
  return sound ? wrapped(envelope.type, sound) : null;
}

/** Null for a record that this version of the app can't read. */
export function fromWire(wire: unknown): Row | null {
  const envelope = envelopeSchema.safeParse(wire).data;
  const record = envelope && parsed(envelope.type, unwrapped(wire as WireRecord));
  return record ? ({ type: envelope.type, record, unsent: false } as Row) : null;
}

function isSameVersion(local: RecordBase, other: RecordBase): boolean {
  if (local === other) return true;
  if (local.updatedAt !== other.updatedAt) return false;
  return Object.keys(other).every((field) =>
    isSameValue(fieldOf(local, field), fieldOf(other, field)),
  );
}

/**
 * What to store after a reply: the sent rows that haven't changed since, and each received record
 * with the user's changes carried onto it. If there are any, it is unsent.
 */
export function rowsAfterReply(
  records: RecordStore,
  sent: readonly Row[],
  received: readonly Row[],
  joining: Joining | undefined,
): Row[] {
  const rows = new Map<string, Row>();
  for (const row of sent) {
    const local = records.find(row.type, row.record.id);
    if (local && isSameVersion(local, row.record))
      rows.set(rowKey(row), { type: row.type, record: local, unsent: false } as Row);
  }
  for (const row of received) {
    const { type, record: remote } = row;
    const local = records.row(type, remote.id);
    if (!local) {
      rows.set(rowKey(row), row);
      continue;
    }
    const merged = joining
      ? joinedVersion(records, local, remote, joining)
      : mergeVersions<RecordBase>(local.record, remote);
    const record = isSameVersion(local.record, merged) ? local.record : merged;
    const unsent = merged !== remote;
    if (record === local.record && unsent === local.unsent) rows.delete(rowKey(row));
    else rows.set(rowKey(row), { type, record, unsent } as Row);
  }
  return [...rows.values()];
}

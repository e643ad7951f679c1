import {
  beatsServer,
  recordKey,
  wireRecordSchema,
  type WireRecord,
} from '@cube-timer/shared/contract';
import { RECORD_SCHEMAS, type RecordBase } from '@cube-timer/shared/records';
import type { RecordStore, Row } from '../storage';

// `data` is checked by its own type's schema, which is stricter than the server's.
const envelopeSchema = wireRecordSchema.omit({ data: true });

export function rowKey({ type, record }: Row): string {
  return recordKey({ type, id: record.id });
}

/** Null for a record that the server would refuse, or that another device couldn't read. */
export function toWire({ type, record }: Row): WireRecord | null {
  const sound = type === 'device' ? undefined : RECORD_SCHEMAS[type].safeParse(record).data;
  if (!sound) return null;
  const { id, updatedAt, deleted, ...data } = sound;
  const envelope = envelopeSchema.safeParse({ type, id, updatedAt, deleted }).data;
  return envelope ? { ...envelope, data } : null;
}

/** Null for a record that this version of the app can't read. */
export function fromWire(wire: unknown): Row | null {
  const envelope = envelopeSchema.safeParse(wire).data;
  if (!envelope) return null;
  const { type, ...base } = envelope;
  const record = RECORD_SCHEMAS[type].safeParse({ ...(wire as WireRecord).data, ...base }).data;
  return record ? ({ type, record, unsent: false } as Row) : null;
}

function isSameVersion(local: RecordBase, other: RecordBase): boolean {
  if (local === other) return true;
  if (local.updatedAt !== other.updatedAt) return false;
  return (Object.keys(other) as (keyof RecordBase)[]).every(
    (field) =>
      local[field] === other[field] ||
      JSON.stringify(local[field]) === JSON.stringify(other[field]),
  );
}

/** What to store after a reply: the sent rows that haven't changed since, and the server's winners. */
export function rowsAfterReply(
  records: RecordStore,
  sent: readonly Row[],
  received: readonly Row[],
): Row[] {
  const rows = new Map<string, Row>();
  for (const row of sent) {
    const local = records.find(row.type, row.record.id);
    if (local && isSameVersion(local, row.record))
      rows.set(rowKey(row), { type: row.type, record: local, unsent: false } as Row);
  }
  for (const row of received) {
    const local = records.find(row.type, row.record.id);
    const keepsLocal =
      local &&
      (beatsServer(local.updatedAt, row.record.updatedAt) || isSameVersion(local, row.record));
    if (!keepsLocal) rows.set(rowKey(row), row);
  }
  return [...rows.values()];
}

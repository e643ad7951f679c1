import type { FieldEdits, RecordBase } from '../records';

const NOT_CONTENT = new Set(['id', 'updatedAt', 'deleted', 'edits']);

export function contentFields(record: RecordBase): string[] {
  return Object.keys(record).filter((field) => !NOT_CONTENT.has(field));
}

export function fieldOf(record: RecordBase, field: string): unknown {
  return record[field as keyof RecordBase];
}

export function isSameValue(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

/** A record with no `edits` was last written as a whole. */
export function editsOf({ edits, updatedAt }: RecordBase): FieldEdits {
  return edits ?? { baseAt: updatedAt, fieldsAt: {} };
}

/** The same version under a later stamp, which is no edit to any field. */
export function restamped<R extends RecordBase>(record: R, updatedAt: number): R {
  return { ...record, updatedAt, edits: editsOf(record) };
}

/** `record`, which is an edit to `previous`, with a note of the fields that it changes. */
export function withEdits<R extends RecordBase>(record: R, previous: RecordBase): R {
  const { updatedAt, deleted } = record;
  if (deleted && !record.edits) return record;
  // Deleting and bringing back write the record as a whole, and change no field.
  if (deleted || previous.deleted)
    return { ...record, edits: { ...editsOf(record), baseAt: updatedAt } };
  const { baseAt, fieldsAt } = editsOf(previous);
  const changed = contentFields(record)
    .filter((field) => !isSameValue(fieldOf(record, field), fieldOf(previous, field)))
    .map((field) => [field, updatedAt]);
  return {
    ...record,
    edits: { baseAt, fieldsAt: { ...fieldsAt, ...Object.fromEntries(changed) } },
  };
}

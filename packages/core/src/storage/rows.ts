import { withEdits } from '@cube-timer/shared/edits';
import { SYNCED_TYPES, USER_RECORD_TYPES } from '@cube-timer/shared/record-types';
import type { RecordBase, UserRecords } from '@cube-timer/shared/records';

/** A value that belongs to this device, and is neither synced nor exported. */
export interface DeviceValue extends RecordBase {
  value: unknown;
}

export interface StoredRecords extends UserRecords {
  device: DeviceValue;
}

export type RecordType = keyof StoredRecords;

export interface RowOf<T extends RecordType> {
  type: T;
  record: StoredRecords[T];
  /** True until the sync server has this version. */
  unsent: boolean;
}

export type Row = { [T in RecordType]: RowOf<T> }[RecordType];

export type ChangeOf<T extends RecordType> = RowOf<T> & { before: StoredRecords[T] | undefined };
export type RecordChange = { [T in RecordType]: ChangeOf<T> }[RecordType];

export type Draft<T extends RecordType> = Omit<StoredRecords[T], 'updatedAt' | 'deleted'> & {
  deleted?: boolean;
};

export const RECORD_TYPES: readonly RecordType[] = ['device', ...USER_RECORD_TYPES];

export function isSyncedType(type: RecordType): boolean {
  return (SYNCED_TYPES as readonly RecordType[]).includes(type);
}

/**
 * An edit always wins over the version that it replaces, even if the clock has run back. Fields that
 * the draft lacks are kept, since a newer version of the app may have added them.
 */
export function editedRow<T extends RecordType>(
  type: T,
  draft: Draft<T>,
  previous: { record: RecordBase } | undefined,
  nowMs: number,
): Row {
  const updatedAt = Math.max(nowMs, (previous?.record.updatedAt ?? 0) + 1);
  const record = {
    ...previous?.record,
    ...draft,
    deleted: draft.deleted ?? false,
    updatedAt,
  } as unknown as RecordBase;
  const unsent = isSyncedType(type);
  const edited = unsent && previous ? withEdits(record, previous.record) : record;
  return { type, record: edited, unsent } as Row;
}

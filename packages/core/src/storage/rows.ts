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

export const RECORD_TYPES: readonly RecordType[] = [
  'device',
  'profile',
  'session',
  'algProgress',
  'lessonProgress',
  'badge',
  'routinePlan',
  'drillAttempt',
  'solve',
];

/** Device values and the day's routine stay on the device. */
export function isSyncedType(type: RecordType): boolean {
  return type !== 'device' && type !== 'routinePlan';
}

/** An edit always wins over the version that it replaces, even if the clock has run back. */
export function editedRow<T extends RecordType>(
  type: T,
  draft: Draft<T>,
  previous: RecordBase | undefined,
  nowMs: number,
): Row {
  const updatedAt = Math.max(nowMs, (previous?.updatedAt ?? 0) + 1);
  const record = { ...draft, deleted: draft.deleted ?? false, updatedAt };
  return { type, record, unsent: isSyncedType(type) } as unknown as Row;
}

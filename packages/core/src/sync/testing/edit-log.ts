import { fieldOf } from '@cube-timer/shared/edits';
import {
  FIRST_SESSION_ID,
  type RecordChange,
  type RecordStore,
  type RecordType,
} from '../../storage';
import { rowKey } from '../wire';

/** The simulated users never give one of these the same value twice. */
const WATCHED_FIELDS = ['note', 'inspectionMs', 'name', 'goalMs', 'voiceLocale', 'userAlg'];

export interface FieldEdit {
  key: string;
  type: RecordType;
  id: string;
  field: string;
  /** The values that the user wrote over, which must never come back. */
  replaced: readonly unknown[];
}

/** Whether the edit must outlast its device's joining an account that has its own such record. */
export function outlastsJoining({ type, id, field }: FieldEdit): boolean {
  return (
    field !== 'deleted' && (type === 'solve' || (type === 'session' && id !== FIRST_SESSION_ID))
  );
}

/** Works out the users' edits from the values alone, and never reads a stamp. */
export class EditLog {
  private readonly replacedBy = new Map<string, readonly unknown[]>();
  private readonly deleted = new Set<string>();
  private readonly broughtBack = new Set<string>();

  /** The edits in a change that a user has made. An import repeats values, which are not edits. */
  editsIn(change: RecordChange): FieldEdit[] {
    const { type, record, before } = change;
    const place = { key: rowKey(change), type, id: record.id };
    if (record.deleted) {
      this.deleted.add(place.key);
      return [{ ...place, field: 'deleted', replaced: [false] }];
    }
    if (before?.deleted) this.broughtBack.add(place.key);
    return WATCHED_FIELDS.flatMap((field) => {
      const nameOf = (value: unknown): string => `${place.key} ${field} ${value}`;
      const [value, old] = [fieldOf(record, field), before && fieldOf(before, field)];
      if (!value || value === old || this.replacedBy.has(nameOf(value))) return [];
      const replaced = [old ?? null, ...(this.replacedBy.get(nameOf(old)) ?? [])];
      this.replacedBy.set(nameOf(value), replaced);
      return before ? { ...place, field, replaced } : [];
    });
  }

  /** Joining may undo the device's own deletions, and that of a session in which it has solves. */
  noteJoined(change: RecordChange): void {
    const { type, record, before, unsent } = change;
    if (!record.deleted && (before?.deleted || (type === 'session' && unsent)))
      this.broughtBack.add(rowKey(change));
  }

  /** An edit may give way to a rival edit of the same field or to a deletion, and to nothing else. */
  lost(edits: readonly FieldEdit[], records: RecordStore): string[] {
    return edits
      .filter(({ key, type, id, field, replaced }) => {
        if ((field === 'deleted' ? this.broughtBack : this.deleted).has(key)) return false;
        const record = records.find(type, id);
        return !record || replaced.includes(fieldOf(record, field));
      })
      .map(({ key, field }) => `${field} of ${key}`);
  }
}

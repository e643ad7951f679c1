// The Timer loads this folder, so it imports no schema.
import type { RecordBase, UserRecords } from '../records';

/** Every type of the user's records, in the order of an export. */
const RECORD_KINDS = {
  session: 'synced',
  solve: 'synced',
  algProgress: 'synced',
  drillAttempt: 'synced',
  lessonProgress: 'synced',
  badge: 'synced',
  profile: 'synced',
  routinePlan: 'local',
} as const;

export type UserRecordType = keyof typeof RECORD_KINDS;
export type SyncedType = {
  [T in UserRecordType]: (typeof RECORD_KINDS)[T] extends 'synced' ? T : never;
}[UserRecordType];

export const USER_RECORD_TYPES = Object.keys(RECORD_KINDS) as readonly UserRecordType[];

export const SYNCED_TYPES = USER_RECORD_TYPES.filter(
  (type): type is SyncedType => RECORD_KINDS[type] === 'synced',
);

export const SOLVE_MODES = ['voice', 'tap', 'tournament', 'beginner'] as const;
export const PENALTIES = ['none', 'plus2', 'dnf'] as const;
export const TIME_SOURCES = ['word', 'burst', 'delay', 'touch'] as const;

/**
 * What stands in a deleted record's fields. They can't be left out: the first release checks a
 * tombstone against the whole schema, and keeps its own copy if that fails. The user deletes no
 * record of the other types.
 */
export const BLANKS: { [T in UserRecordType]?: Omit<UserRecords[T], keyof RecordBase> } = {
  // Solves that another device added meanwhile are listed under this name.
  session: { name: 'Recovered', createdAt: 0 },
  solve: {
    sessionId: '-',
    mode: 'tap',
    scramble: '',
    timeMs: 0,
    penalty: 'dnf',
    splitsMs: null,
    inspectionMs: null,
    note: '',
    createdAt: 0,
    day: '1970-01-01',
    order: 0,
    voiceLost: false,
    markSources: null,
  },
  drillAttempt: { caseId: '-', correct: false, timeMs: null, at: 0, day: '1970-01-01' },
};

/**
 * The record as it is kept once deleted: its id and its stamps, and nothing of its content. A practice
 * session stays one, so that solves which another device added to it meanwhile give no bests.
 */
export function tombstoneOf<R extends Omit<RecordBase, 'deleted'>>(type: string, record: R): R {
  const { id, updatedAt, edits } = record;
  const blank = BLANKS[type as UserRecordType];
  if (!blank) return { ...record, deleted: true };
  // A merge can leave the record's stamp later than its deletion.
  const deletion = edits && edits.baseAt !== updatedAt && { edits: { ...edits, fieldsAt: {} } };
  const isPractice = type === 'session' && 'practice' in record && record.practice === true;
  const kept = { id, updatedAt, ...deletion, ...(isPractice && { practice: true }) };
  return { ...blank, ...kept, deleted: true } as never;
}

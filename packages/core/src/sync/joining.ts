import {
  contentFields,
  editsOf,
  fieldOf,
  mergeVersions,
  restamped,
  withEdits,
} from '@cube-timer/shared/edits';
import type { RecordBase } from '@cube-timer/shared/records';
import { FIRST_SESSION_ID, STARTING_PROFILE, type RecordStore, type Row } from '../storage';
import type { Joining } from './state';

/** Other ids are fixed, so that two people's records can share one and have nothing else in common. */
function hasOwnId({ type, record }: Row): boolean {
  return type === 'session'
    ? record.id !== FIRST_SESSION_ID
    : type === 'solve' || type === 'drillAttempt';
}

/** The device's choices for which the account has made none. */
function additions({ type, record }: Row, remote: RecordBase, joining: Joining): string[] {
  const open = contentFields(record).filter(
    (field) =>
      !(field in editsOf(remote).fieldsAt) && fieldOf(record, field) !== fieldOf(remote, field),
  );
  if (type === 'algProgress') return open.filter((field) => fieldOf(remote, field) === null);
  if (type !== 'profile' || joining === 'otherOwner') return [];
  // Onboarding asks for the level, so the account's was chosen even if it is the default.
  return open.filter(
    (field) =>
      field !== 'level' &&
      field in editsOf(record).fieldsAt &&
      fieldOf(remote, field) === fieldOf(STARTING_PROFILE, field),
  );
}

/**
 * The merge for a device's first download of an account. What it did before belongs to no account, or
 * to another, so it may add to this one but deletes and replaces nothing in it. Returns `remote`
 * itself if there is nothing to send.
 */
export function joinedVersion(
  records: RecordStore,
  local: Row,
  remote: RecordBase,
  joining: Joining,
): RecordBase {
  const { type, record } = local;
  const updatedAt = Math.max(record.updatedAt, remote.updatedAt + 1);
  if (!record.deleted && !remote.deleted) {
    if (hasOwnId(local)) return mergeVersions<RecordBase>(record, remote);
    const added = additions(local, remote, joining).map((field) => [field, fieldOf(record, field)]);
    if (added.length > 0)
      return withEdits({ ...remote, ...Object.fromEntries(added), updatedAt }, remote);
  } else if (type === 'session' && !record.deleted) {
    // The account once deleted this session, but not the solves that the device has in it.
    if (records.list('solve').some(({ sessionId }) => sessionId === record.id))
      return withEdits({ ...record, updatedAt }, remote);
  }
  // The device ignores a version that is older than its own.
  return record.updatedAt > remote.updatedAt ? restamped(remote, updatedAt) : remote;
}

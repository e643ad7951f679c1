// What a device remembers about its account. The Timer loads this folder, so it imports no schema.
import { deviceValueIn, parse, type RecordStore } from '../storage';

/** The server refused the token: because the account is gone, or for any other reason. */
export interface EndedSignIn {
  phase: 'deleted' | 'expired';
  username: string;
}

export type AuthState =
  | { phase: 'signedOut' }
  | EndedSignIn
  | { phase: 'signedIn'; username: string; serverUrl: string; signInId: string };

/** Whose the device's data was when it signed in to an account for the first time. */
export type Joining = 'unowned' | 'otherOwner';

/** The account that this device's data belongs to, and how far they have synced. It outlasts a sign-out. */
export interface Checkpoint {
  accountId: string;
  username: string;
  cursor: number;
  /** The last revision of the account that this device has seen. */
  mark: string | null;
  /** Every record must be flagged as unsent before the next request. */
  resend: boolean;
  /** Nothing is sent until the whole account has been fetched. */
  joining?: Joining;
  lastSyncAt: number | null;
  /** How many of the account's records this version of the app could not read. */
  unreadable: number;
}

/** By the ids that they are stored under. */
interface SyncValues {
  membership: AuthState;
  bookmark: Checkpoint;
}

export const SIGNED_OUT: AuthState = { phase: 'signedOut' };

const parseSignedIn = parse.object({
  phase: parse.oneOf(['signedIn']),
  username: parse.string,
  serverUrl: parse.string,
  signInId: parse.string,
});

const parseEnded = parse.object({
  phase: parse.oneOf(['expired', 'deleted']),
  username: parse.string,
});

function parseAuthState(stored: unknown): AuthState {
  const { phase } = parse.object({ phase: parse.string })(stored);
  if (phase === 'signedOut') return SIGNED_OUT;
  return phase === 'signedIn' ? parseSignedIn(stored) : parseEnded(stored);
}

const parseCheckpoint = parse.object<Checkpoint>({
  accountId: parse.string,
  username: parse.string,
  cursor: parse.number,
  mark: parse.nullable(parse.string),
  resend: parse.boolean,
  joining: parse.optional(parse.oneOf(['unowned', 'otherOwner'])),
  lastSyncAt: parse.nullable(parse.number),
  unreadable: parse.number,
});

export function authStateIn(records: RecordStore): AuthState {
  return deviceValueIn(records, 'membership', parseAuthState) ?? SIGNED_OUT;
}

export function checkpointIn(records: RecordStore): Checkpoint | undefined {
  return deviceValueIn(records, 'bookmark', parseCheckpoint);
}

/** The solves whose latest version is on no server. The whole history must be loaded. */
export function unsentSolveCount(records: RecordStore): number {
  if (checkpointIn(records)?.resend) return records.list('solve').length;
  return records
    .unsentRows(Infinity)
    .filter(({ type, record }) => type === 'solve' && !record.deleted).length;
}

/** `next` runs when no other write is under way. Nothing is stored if it returns undefined. */
export function storeSyncValue<K extends keyof SyncValues>(
  records: RecordStore,
  id: K,
  next: () => SyncValues[K] | undefined,
): Promise<void> {
  return records.commit(() => {
    const value = next();
    return value ? [records.edited('device', { id, value })] : [];
  });
}

/** The user has read that the server ended their sign-in. */
export function dismissEndedSignIn(records: RecordStore): Promise<void> {
  return storeSyncValue(records, 'membership', () =>
    authStateIn(records).phase === 'signedIn' ? undefined : SIGNED_OUT,
  );
}

/** Makes the next sync download the whole account again. */
export function rewindCheckpoint(records: RecordStore): Promise<void> {
  return storeSyncValue(records, 'bookmark', () => {
    const checkpoint = checkpointIn(records);
    return checkpoint && { ...checkpoint, cursor: 0 };
  });
}

/** Repaired storage may lack records that are below the cursor. Call this before the store opens. */
export function rewindAfterRepairs(records: RecordStore, onError: (error: unknown) => void): void {
  records.on('repaired', () => void rewindCheckpoint(records).catch(onError));
}

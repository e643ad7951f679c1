// What a device remembers about its account. The Timer loads this folder, so it imports no schema.
import type { RecordStore } from '../storage';

export type AuthState =
  | { phase: 'signedOut' }
  /** The server refused the token. */
  | { phase: 'expired'; username: string }
  | { phase: 'signedIn'; username: string; serverUrl: string; signInId: string };

/** The account that this device's data belongs to, and how far they have synced. It outlasts a sign-out. */
export interface Checkpoint {
  accountId: string;
  username: string;
  cursor: number;
  /** The last revision of the account that this device has seen. */
  mark: string | null;
  /** Every record must be flagged as unsent before the next request. */
  resend: boolean;
  lastSyncAt: number | null;
  /** How many of the account's records this version of the app could not read. */
  unreadable: number;
}

interface SyncValues {
  membership: AuthState;
  bookmark: Checkpoint;
}

export const SIGNED_OUT: AuthState = { phase: 'signedOut' };

function storedValue<K extends keyof SyncValues>(
  records: RecordStore,
  id: K,
): SyncValues[K] | undefined {
  return records.get('device', id)?.value as SyncValues[K] | undefined;
}

export function authStateIn(records: RecordStore): AuthState {
  return storedValue(records, 'membership') ?? SIGNED_OUT;
}

export function checkpointIn(records: RecordStore): Checkpoint | undefined {
  return storedValue(records, 'bookmark');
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

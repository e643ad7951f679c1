import { parse } from '@cube-timer/core/storage';
import type { SyncProgress } from '@cube-timer/core/sync';
import {
  checkpointIn,
  authStateIn,
  rewindAfterRepairs,
  type Checkpoint,
  type AuthState,
  type EndedSignIn,
} from '@cube-timer/core/sync/state.ts';
import { create } from 'zustand';
import { builtInServerUrl } from '../lib/api/built-in-server';
import { logError } from '../lib/device/errors';
import { deviceValue } from './device-value';
import { records, useFromRecords } from './records';

export type SyncFailure =
  /** It is tried again by itself. */
  | { kind: 'offline' }
  /** It won't pass by itself: the account is full, or the device's disk is. */
  | { kind: 'stuck'; message: string };

interface SyncStatus {
  /** Null unless a sync is under way. */
  progress: SyncProgress | null;
  /** Why the last sync failed. It stays until one succeeds. */
  failure: SyncFailure | null;
  unsendable: number;
}

export const NO_SYNC_YET: SyncStatus = { progress: null, failure: null, unsendable: 0 };

export const useSyncStatus = create<SyncStatus>(() => NO_SYNC_YET);

/** Null for the built-in address. */
export const chosenServerUrl = deviceValue('serverUrl', parse.nullable(parse.string), null);

rewindAfterRepairs(records, logError);

export function useServerUrl(): string {
  return chosenServerUrl.useValue() ?? builtInServerUrl();
}

export function useAuthState(): AuthState {
  return useFromRecords(() => authStateIn(records));
}

/** Set from when the server refuses the token until the user signs in or dismisses the notice. */
export function useEndedSignIn(): EndedSignIn | undefined {
  const auth = useAuthState();
  return auth.phase === 'signedIn' || auth.phase === 'signedOut' ? undefined : auth;
}

export function useCheckpoint(): Checkpoint | undefined {
  return useFromRecords(() => checkpointIn(records));
}

export function useHasUnsent(): boolean {
  return useFromRecords(() => records.unsentRows(1).length > 0);
}

/** Part of the account has arrived on this device, and the rest has yet to. */
export function isHalfFetched(): boolean {
  const checkpoint = checkpointIn(records);
  const isSignedIn = authStateIn(records).phase === 'signedIn';
  return isSignedIn && checkpoint?.joining !== undefined && checkpoint.cursor > 0;
}

export function useIsHalfFetched(): boolean {
  return useFromRecords(isHalfFetched);
}

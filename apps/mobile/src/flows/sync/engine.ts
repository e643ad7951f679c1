import {
  AccountClient,
  SyncClient,
  isPassingFailure,
  type SyncOutcome,
  type SyncParts,
} from '@cube-timer/core/sync';
import { checkpointIn, rewindCheckpoint } from '@cube-timer/core/sync/state.ts';
import { QueryClient, QueryObserver, focusManager, queryOptions } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { onReconnect } from '../../lib/api/connection';
import { transportTo } from '../../lib/api/http-transport';
import { inSyncTurn } from '../../lib/api/sync-lock';
import { tokenVault } from '../../lib/api/token-vault';
import { deviceClock } from '../../lib/device/clock';
import { causeOf, logError } from '../../lib/device/errors';
import { newId } from '../../lib/device/ids';
import { records } from '../../store/records';
import { NO_SYNC_YET, isHalfFetched, useSyncStatus } from '../../store/sync-status';
import { betweenSolves } from '../between-solves';
import { keepSessionInUse, resumeLastSession } from '../session-choice';

const AFTER_CHANGE_MS = 1500;
const POLL_MS = 60_000;

const parts: SyncParts = {
  records,
  vault: tokenVault,
  transportTo,
  clock: deviceClock,
  newId,
  pause: betweenSolves,
  inTurn: inSyncTurn,
  onError: logError,
};

export const accountClient = new AccountClient(parts);

const syncClient = new SyncClient(parts);
const queries = new QueryClient();

async function syncOnce(): Promise<SyncOutcome> {
  try {
    if (!isHalfFetched()) await keepSessionInUse();
    const outcome = await syncClient.sync((progress) => useSyncStatus.setState({ progress }));
    if (outcome.kind === 'synced') await resumeLastSession();
    const unsendable = outcome.kind === 'synced' ? outcome.unsendable : 0;
    useSyncStatus.setState({ ...NO_SYNC_YET, unsendable });
    return outcome;
  } catch (error) {
    useSyncStatus.setState({
      progress: null,
      failure: isPassingFailure(error)
        ? { kind: 'offline' }
        : { kind: 'stuck', message: causeOf(error) },
    });
    throw error;
  }
}

const SYNC_QUERY = queryOptions({
  queryKey: ['sync'],
  queryFn: syncOnce,
  // The server may be on this machine or this network, so "offline" is no reason not to try.
  networkMode: 'always',
  retry: (_count, error) => isPassingFailure(error),
  gcTime: Infinity,
});

/** Cancelling first cuts short the wait before a retry. */
async function syncAgain(): Promise<void> {
  await queries.cancelQueries(SYNC_QUERY);
  await queries.refetchQueries({ queryKey: SYNC_QUERY.queryKey, type: 'active' });
}

/** Also fetches again any records that an older version of the app could not read. */
export async function syncNow(): Promise<void> {
  if (checkpointIn(records)?.unreadable) await rewindCheckpoint(records);
  void syncAgain();
}

/** Syncs now, after changes, on returning, on reconnecting and every minute. Returns its stop. */
export function keepSyncing(): () => void {
  let cancelPending = (): void => {};
  const appState = AppState.addEventListener('change', (state) => {
    // Retries and the poll rest in the background. Leaving syncs at once, while the app still can.
    focusManager.setFocused(state !== 'background');
    if (state === 'active' || records.unsentRows(1).length > 0) void syncAgain();
  });
  const stops = [
    new QueryObserver(queries, { ...SYNC_QUERY, refetchInterval: POLL_MS }).subscribe(() => {}),
    onReconnect(syncAgain),
    records.on('changed', (changes) => {
      if (!changes.some(({ unsent }) => unsent)) return;
      cancelPending();
      cancelPending = deviceClock.after(AFTER_CHANGE_MS, syncAgain);
    }),
  ];
  return () => {
    for (const stop of stops) stop();
    cancelPending();
    appState.remove();
    queries.clear();
    useSyncStatus.setState(NO_SYNC_YET);
  };
}

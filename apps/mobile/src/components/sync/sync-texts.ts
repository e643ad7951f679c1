import type { EndedSignIn } from '@cube-timer/core/sync/state.ts';
import type { SyncFailure } from '../../store/sync-status';

export function failureText(failure: SyncFailure): string {
  return failure.kind === 'offline' ? 'Will sync when online' : `Not synced. ${failure.message}`;
}

export function endedText({ phase, username }: EndedSignIn): string {
  return phase === 'deleted'
    ? `The account ${username} no longer exists. Your data is still here.`
    : 'The server signed you out. Your data is still here. Sign in to sync again.';
}

import { authStateIn } from '@cube-timer/core/sync/state.ts';
import { useEffect } from 'react';
import { dropLeftoverToken } from '../../lib/api/token-vault';
import { logError } from '../../lib/device/errors';
import { records } from '../../store/records';
import { useAuthState, useSyncStatus } from '../../store/sync-status';
import { betweenSolves } from '../../flows/between-solves';
import { loadSyncEngine } from '../../flows/sync/load-engine';

async function startSyncing(): Promise<(() => void) | undefined> {
  try {
    await betweenSolves();
    return (await loadSyncEngine()).keepSyncing();
  } catch (error) {
    logError(error);
    const message = 'Sync could not start. Open the app again when you are online.';
    useSyncStatus.setState({ failure: { kind: 'stuck', message } });
  }
}

/** Keeps a signed-in device in step with its account. Mount it once the records are open. */
export function AutoSync(): null {
  const authState = useAuthState();
  const signInId = authState.phase === 'signedIn' ? authState.signInId : null;

  useEffect(() => {
    if (authStateIn(records).phase !== 'signedIn') dropLeftoverToken().catch(logError);
  }, []);

  useEffect(() => {
    if (signInId === null) return;
    const started = startSyncing();
    return () => void started.then((stop) => stop?.());
  }, [signInId]);

  return null;
}

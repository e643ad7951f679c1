import { authStateIn } from '@cube-timer/core/sync/state.ts';
import { records } from '../../store/records';
import { loadSyncEngine } from './load-engine';

/** Signs out, with no wait for the network. The server's copy of the records stays. */
export async function forgetAccount(): Promise<void> {
  if (authStateIn(records).phase === 'signedIn')
    await (await loadSyncEngine()).accountClient.signOut();
}

import type { PendingSignIn } from '@cube-timer/core/sync';
import { chosenServerUrl } from '../../store/sync-status';
import { eraseAllData } from '../erase';

/** Signs in with none of this device's records. Nothing is erased if the server refuses. */
export function signInAfresh(pending: PendingSignIn): Promise<void> {
  return pending.accept(async () => {
    const serverUrl = chosenServerUrl.get();
    await eraseAllData();
    await chosenServerUrl.update(() => serverUrl);
  });
}

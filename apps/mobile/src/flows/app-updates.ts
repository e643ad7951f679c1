import { keepAvailableOffline } from '../lib/device/offline';
import { whenNoClockRuns } from '../store/running-clocks';
import { records } from '../store/records';
import { showToast } from '../ui/toasts';

/** A new version starts when the user asks for it, or else once every tab has been closed. */
export function offerUpdates(): void {
  keepAvailableOffline(async (update) => {
    await whenNoClockRuns();
    showToast('A new version is ready.', {
      label: 'Reload',
      onPress: () =>
        void whenNoClockRuns()
          .then(() => records.flushed())
          .then(update),
    });
  });
}

import { closingWouldLoseWork } from '../lib/device/closing';
import { deviceClock } from '../lib/device/clock';
import { keepAvailableOffline } from '../lib/device/offline';
import { records } from '../store/records';
import { isAnyClockRunning, whenNoClockRuns } from '../store/running-clocks';
import { showToast } from '../ui/toasts';
import { betweenSolves } from './between-solves';

const LOOK_AGAIN_MS = 500;

/**
 * A new version starts when the user asks for it in any tab, or else once every tab has been closed.
 * Each tab then restarts as soon as that interrupts nothing.
 */
export function offerUpdates(): void {
  let askedHere = false;
  // In the tab where the user asked, the browser asks in turn about work that would be lost.
  const isBusy = (): boolean =>
    isAnyClockRunning() || records.isWritingInBatches || (!askedHere && closingWouldLoseWork());

  keepAvailableOffline({
    async onWaiting(install) {
      await whenNoClockRuns();
      showToast('A new version is ready.', {
        label: 'Reload',
        onPress() {
          askedHere = true;
          install();
        },
      });
    },
    async onInstalled(restart) {
      for (;;) {
        await betweenSolves();
        await records.flushed();
        if (!isBusy()) return restart();
        await new Promise<void>((resolve) => deviceClock.after(LOOK_AGAIN_MS, resolve));
      }
    },
  });
}

import { deviceClock } from '../lib/device/clock';
import { betweenSolves } from './between-solves';

/** Drawing a bar more often than this only slows the work. */
const PROGRESS_EVERY_MS = 200;

/** A pause between slices of long work, which now and then shows the share that is done. */
export function pacedProgress(show: (share: number) => void): (share?: number) => Promise<void> {
  let shownAtMs = -Infinity;
  return (share = 0) => {
    if (deviceClock.monotonicMs() - shownAtMs >= PROGRESS_EVERY_MS) {
      shownAtMs = deviceClock.monotonicMs();
      show(share);
    }
    return betweenSolves();
  };
}

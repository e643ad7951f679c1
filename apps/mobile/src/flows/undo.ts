import { deviceClock } from '../lib/device/clock';
import { records } from '../store/records';
import { TOAST_MS, showToast } from '../ui/toasts';

/** Offers Undo for as long as `stands` finds the change in place, so it never overwrites a newer one. */
export function offerUndo(text: string, stands: () => boolean, undo: () => void): void {
  const withdraw = showToast(text, { label: 'Undo', onPress: () => stands() && undo() });
  const stopWatching = records.on('changed', () => stands() || withdraw());
  deviceClock.after(TOAST_MS, stopWatching);
}

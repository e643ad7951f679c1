import { localDayOf } from '@cube-timer/core/results';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { deviceClock } from '../lib/device/clock';

export function currentDay(): string {
  return localDayOf(deviceClock.wallMs());
}

/** Calls back at each midnight, and on a return to the app, whose timers stood still meanwhile. */
export function followDay(onChange: () => void): () => void {
  let cancelMidnight = (): void => {};
  const awaitMidnight = (): void => {
    cancelMidnight();
    cancelMidnight = deviceClock.after(startOfTomorrow().getTime() - deviceClock.wallMs(), check);
  };
  const check = (): void => {
    awaitMidnight();
    onChange();
  };
  awaitMidnight();
  const waking = AppState.addEventListener('change', check);
  return () => {
    waking.remove();
    cancelMidnight();
  };
}

export function useToday(): string {
  return useSyncExternalStore(followDay, currentDay);
}

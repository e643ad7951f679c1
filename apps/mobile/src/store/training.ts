import type { CrossLength } from '@cube-timer/core/cross';
import { localDayOf } from '@cube-timer/core/results';
import { DEFAULT_ROUTINE_MINUTES } from '@cube-timer/core/training';
import { deviceClock } from '../lib/device/clock';
import { deviceValue } from './device-value';

export type DrillTiming = 'off' | 'tap' | 'voice';

export const routineMinutes = deviceValue<number>('routine-minutes', DEFAULT_ROUTINE_MINUTES);
export const drillTiming = deviceValue<DrillTiming>('drill-timing', 'off');
export const pickedCaseIds = deviceValue<string[]>('picked-cases', []);
/** Null until the user chooses one. Their pace decides it until then. */
export const chosenCrossLength = deviceValue<CrossLength | null>('cross-length', null);

const crossTally = deviceValue('crosses-practised', { day: '', count: 0 });

export function currentDay(): string {
  return localDayOf(deviceClock.wallMs());
}

export function crossesToday(): number {
  const { day, count } = crossTally.get();
  return day === currentDay() ? count : 0;
}

export function countCross(): Promise<void> {
  return crossTally.update(() => ({ day: currentDay(), count: crossesToday() + 1 }));
}

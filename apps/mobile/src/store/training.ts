import { CROSS_LENGTHS } from '@cube-timer/core/cross';
import { parse } from '@cube-timer/core/storage';
import { DEFAULT_ROUTINE_MINUTES } from '@cube-timer/core/training';
import { deviceValue } from './device-value';
import { currentDay } from './today';

const DRILL_TIMINGS = ['off', 'tap', 'voice'] as const;

export type DrillTiming = (typeof DRILL_TIMINGS)[number];

export const routineMinutes = deviceValue(
  'routine-minutes',
  parse.between(1, 24 * 60),
  DEFAULT_ROUTINE_MINUTES,
);
export const drillTiming = deviceValue('drill-timing', parse.oneOf(DRILL_TIMINGS), 'off');
export const pickedCaseIds = deviceValue('picked-cases', parse.list(parse.string), []);
/** Null until the user chooses one. Their pace decides it until then. */
export const chosenCrossLength = deviceValue(
  'cross-length',
  parse.nullable(parse.oneOf(CROSS_LENGTHS)),
  null,
);

const crossTally = deviceValue(
  'crosses-practised',
  parse.object({ day: parse.string, count: parse.number }),
  { day: '', count: 0 },
);

export function crossesToday(): number {
  const { day, count } = crossTally.get();
  return day === currentDay() ? count : 0;
}

export function countCross(): Promise<void> {
  return crossTally.update(() => ({ day: currentDay(), count: crossesToday() + 1 }));
}

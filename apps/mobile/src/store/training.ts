import { CROSS_LENGTHS } from '@cube-timer/core/cross';
import { parse } from '@cube-timer/core/storage';
import { DEFAULT_ROUTINE_MINUTES } from '@cube-timer/core/training';
import { deviceValue } from './device-value';

const DRILL_TIMINGS = ['off', 'tap', 'voice'] as const;

/** In turns a second. */
export const METRONOME_RATES = [0, 1, 1.5, 2, 3, 4] as const;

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
export const routineByVoice = deviceValue('routine-by-voice', parse.boolean, true);
export const drillHidesNames = deviceValue('drill-hides-names', parse.boolean, false);
export const practiceTiming = deviceValue('practice-timing', parse.oneOf(DRILL_TIMINGS), 'tap');
export const metronomeRate = deviceValue('metronome', parse.oneOf(METRONOME_RATES), 2);
/** Not drill attempts, which every release would count towards a case being known. */
export const quizRuns = deviceValue('quiz-runs', parse.map(parse.number), {});

import type { CoachPlace } from '@cube-timer/core/coach/beginner';
import { parse } from '@cube-timer/core/storage';
import { deviceValue } from './device-value';

/** The unfinished coached solve. It isn't synced, because the cube is beside this device. */
export const coachPlace = deviceValue<CoachPlace | null>(
  'coach-place',
  parse.nullable(
    parse.object({
      source: parse.oneOf(['scan', 'practice']),
      start: parse.string,
      now: parse.string,
      move: parse.number,
      step: parse.oneOf([1, 2, 3, 4, 5, 6, 7]),
      slip: parse.optional(parse.string),
      helped: parse.optional(parse.boolean),
    }),
  ),
  null,
);

export const useCoachPlace = coachPlace.useValue;

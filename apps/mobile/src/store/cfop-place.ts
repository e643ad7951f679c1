import type { CfopPlace } from '@cube-timer/core/coach/cfop';
import { STAGES } from '@cube-timer/core/results';
import { parse } from '@cube-timer/core/storage';
import { parseColour } from './cfop-coach-options';
import { deviceValue } from './device-value';

/** The CFOP coach's unfinished solve. It isn't synced, because the cube is beside this device. */
export const cfopPlace = deviceValue<CfopPlace | null>(
  'cfop-place',
  parse.nullable(
    parse.object({
      stickers: parse.string,
      scramble: parse.optional(parse.string),
      cross: parseColour,
      oneLook: parse.boolean,
      untouched: parse.optional(parse.boolean),
      stage: parse.oneOf(STAGES),
      now: parse.string,
      moves: parse.string,
      move: parse.number,
    }),
  ),
  null,
);

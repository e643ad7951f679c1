import { COLOUR_NAMES, type Colour } from '@cube-timer/core/cube';
import { parse } from '@cube-timer/core/storage';
import { deviceValue } from './device-value';

export const parseColour = parse.oneOf(Object.keys(COLOUR_NAMES) as Colour[]);

export const crossColour = deviceValue<Colour>('cfop-cross-colour', parseColour, 'W');
/** Whether the CFOP coach asks before it tells. */
export const tryFirst = deviceValue('cfop-try-first', parse.boolean, false);

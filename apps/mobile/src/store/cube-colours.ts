import type { Colour } from '@cube-timer/core/cube';
import { parse } from '@cube-timer/core/storage';
import { deviceValue } from './device-value';

/** The colour opposite white on the cube that this device saw last. */
export const lastLayerColour = deviceValue<Colour>(
  'last-layer-colour',
  parse.oneOf(['Y', 'G', 'B', 'O', 'R']),
  'Y',
);

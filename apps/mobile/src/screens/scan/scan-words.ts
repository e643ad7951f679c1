import { COLOUR_NAMES, type Colour } from '@cube-timer/core/cube';
import type { ScanView } from '@cube-timer/core/scan';

export const SCAN_TITLE = 'Scan your cube';
export const BY_HAND = 'Enter by hand';

export function colourTitle(colour: Colour): string {
  const name = COLOUR_NAMES[colour];
  return name[0].toUpperCase() + name.slice(1);
}

/** In colours, because left and right depend on which side of the cube the camera is. */
export function viewHold({ centres }: ScanView, towards: 'the camera' | 'you'): string {
  return `${colourTitle(centres.F)} centre facing ${towards}, ${COLOUR_NAMES[centres.U]} centre on top`;
}

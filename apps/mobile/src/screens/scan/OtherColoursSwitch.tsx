import type { Colour } from '@cube-timer/core/cube';
import { colourTitle } from '@cube-timer/core/scan';
import type { ReactElement } from 'react';
import { reportingFailure } from '../../flows/report-failure';
import { lastLayerColour } from '../../store/cube-colours';
import { SwitchRow } from '../../ui/rows';

/** Some cubes have blue opposite white, and so can't be held as the scan usually asks. */
export function OtherColoursSwitch({
  onChange,
}: {
  onChange?: (lastLayer: Colour) => void;
}): ReactElement {
  const colour = lastLayerColour.useValue();
  const other = colour === 'Y' ? 'B' : colour;
  return (
    <SwitchRow
      label={`${colourTitle(other)} is opposite white on my cube`}
      help="On most cubes, yellow is."
      value={colour === other}
      onChange={(on) => {
        const chosen = on ? other : 'Y';
        void reportingFailure(lastLayerColour.set(chosen));
        onChange?.(chosen);
      }}
    />
  );
}

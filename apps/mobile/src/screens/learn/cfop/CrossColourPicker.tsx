import { CROSS_COLOURS } from '@cube-timer/core/coach/cfop';
import { capitalised } from '@cube-timer/core/coach/wording.ts';
import { COLOUR_NAMES, type Colour } from '@cube-timer/core/cube';
import type { ReactElement } from 'react';
import { RowGroup } from '../../../ui/rows';
import { Selector } from '../../../ui/Selector';

const CHOICES = CROSS_COLOURS.map((value) => ({ value, label: capitalised(COLOUR_NAMES[value]) }));

export function CrossColourPicker(props: {
  value: Colour;
  onChange: (colour: Colour) => void;
}): ReactElement {
  return (
    <RowGroup label="Cross colour">
      <Selector label="Cross colour" choices={CHOICES} {...props} />
    </RowGroup>
  );
}

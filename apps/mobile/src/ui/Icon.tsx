import type { ComponentProps, ReactElement } from 'react';
import type { Tone } from './AppText';
import { IconFont } from './IconFont';
import { usePalette } from './palette';

export type IconName = ComponentProps<typeof IconFont>['name'];

/** Always decoration: the control around it carries the label. */
export function Icon({
  name,
  size = 20,
  tone = 'text',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactElement {
  return <IconFont aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}

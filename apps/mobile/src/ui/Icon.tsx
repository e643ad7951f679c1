import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import type { Tone } from './AppText';
import { usePalette } from './palette';

export type IconName = ComponentProps<typeof Ionicons>['name'];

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
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}

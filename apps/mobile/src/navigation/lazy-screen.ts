import type { ComponentType } from 'react';
import type { ScreenProps, StackParams } from '../types/routes';
import { lazyPart } from '../ui/lazy-part';
import { Waiting } from '../ui/Waiting';

export type RouteTable = {
  [Name in keyof StackParams]?: { path: string; component: ComponentType<ScreenProps<Name>> };
};

/** A screen whose code loads when it is first opened, so that the timer never waits for it. */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return lazyPart(load, Waiting);
}

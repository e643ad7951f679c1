import { lazy, type ComponentType } from 'react';
import type { ScreenProps, StackParams } from '../types/routes';

export type RouteTable = {
  [Name in keyof StackParams]?: { path: string; component: ComponentType<ScreenProps<Name>> };
};

/** A screen whose code loads when it is first opened, so that the timer never waits for it. */
export function lazyScreen<Props>(load: () => Promise<ComponentType<Props>>): ComponentType<Props> {
  return lazy(async () => ({ default: await load() })) as ComponentType<Props>;
}

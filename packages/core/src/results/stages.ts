import type { Stage } from '@cube-timer/shared/tokens';
import { cutToHundredths } from './results';

export type { Stage };

/** In the order of a solve, and of its splits. */
export const STAGES: readonly Stage[] = ['cross', 'f2l', 'oll', 'pll'];

export const STAGE_NAMES: Record<Stage, string> = {
  cross: 'Cross',
  f2l: 'F2L',
  oll: 'OLL',
  pll: 'PLL',
};

/** A split as it is shown and counted. Each mark is cut to hundredths, so the splits add up to the time. */
export function shownSplitMs(splitsMs: readonly number[], index: number): number {
  let beforeMs = 0;
  for (let earlier = 0; earlier < index; earlier++) beforeMs += splitsMs[earlier];
  return cutToHundredths(beforeMs + splitsMs[index]) - cutToHundredths(beforeMs);
}

export function byStage<T>(read: (stage: Stage, index: number) => T): Record<Stage, T> {
  const [cross, f2l, oll, pll] = STAGES.map(read);
  return { cross, f2l, oll, pll };
}

import type { Stage } from '@cube-timer/shared/tokens';

export type { Stage };

/** In the order of a solve, and of its splits. */
export const STAGES: readonly Stage[] = ['cross', 'f2l', 'oll', 'pll'];

export const STAGE_NAMES: Record<Stage, string> = {
  cross: 'Cross',
  f2l: 'F2L',
  oll: 'OLL',
  pll: 'PLL',
};

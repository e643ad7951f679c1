import type { SolveMode } from '@cube-timer/shared/records';

export const MODE_NAMES: Record<SolveMode, string> = {
  voice: 'Voice',
  tap: 'Tap',
  tournament: 'Tournament',
  beginner: 'Beginner',
};

export const MODES = Object.keys(MODE_NAMES) as SolveMode[];

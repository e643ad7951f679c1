import type { RoutineBlock } from '@cube-timer/shared/records';
import type { CrossLength } from '../cross';
import type { Stage } from '../results';

/** A stage by itself, or a whole solve at a slow beat. None is a solve, so none is in an average. */
export const PRACTICES = ['cross', 'f2l', 'lastLayer', 'slow'] as const;
export type Practice = (typeof PRACTICES)[number];

export const PRACTICE_OF_STAGE = {
  cross: 'cross',
  f2l: 'f2l',
  oll: 'lastLayer',
  pll: 'lastLayer',
} as const satisfies Record<Stage, Practice>;

const ID_PREFIX = 'practice-';

/** The `caseId` that its attempts are stored under. Every release syncs them, and none counts a case. */
export function practiceId(practice: Practice): string {
  return ID_PREFIX + practice;
}

export function isPracticeId(caseId: string): boolean {
  return caseId.startsWith(ID_PREFIX);
}

export function practiceOfBlock({ type, stage }: RoutineBlock): Practice | null {
  if (type === 'slowSolves') return 'slow';
  return type === 'cross' ? (stage ?? 'cross') : null;
}

export function crossLengthFor(paceMs: number): CrossLength {
  if (paceMs > 60_000) return 3;
  if (paceMs > 30_000) return 4;
  return paceMs > 20_000 ? 5 : 6;
}

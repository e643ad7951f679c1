import type { Solve } from '@cube-timer/shared/records';

const FASTEST_PLAUSIBLE_MS = 3000;
const PLAUSIBLE_SHARE_OF_AVERAGE = 0.6;

/** `averageMs` is the session's Ao12, or else its Ao5. A DNF average says nothing about pace. */
export function isDoubtfulTime(timeMs: number, averageMs: number | null): boolean {
  if (timeMs < FASTEST_PLAUSIBLE_MS) return true;
  if (averageMs === null || averageMs === Infinity) return false;
  return timeMs < averageMs * PLAUSIBLE_SHARE_OF_AVERAGE;
}

/** Whether its time says nothing sure about the solver's speed. A DNF has no time to question. */
export function isUnproven(solve: Pick<Solve, 'penalty' | 'doubtful' | 'retry'>): boolean {
  return solve.penalty !== 'dnf' && Boolean(solve.doubtful || solve.retry);
}

/** Whether it can be a best or earn a badge, if its session is counted. */
export function canBeBest(solve: Pick<Solve, 'penalty' | 'doubtful' | 'retry'>): boolean {
  return solve.penalty !== 'dnf' && !isUnproven(solve);
}

/** Whether its splits count towards the stage figures and the weakest stage. */
export function hasTrustedSplits(
  solve: Pick<Solve, 'penalty' | 'splitsMs' | 'doubtful' | 'splitsDoubtful' | 'earlierMs'>,
): boolean {
  const { splitsMs, penalty, doubtful, splitsDoubtful, earlierMs } = solve;
  const isInQuestion = doubtful || splitsDoubtful || typeof earlierMs === 'number';
  return splitsMs !== null && penalty !== 'dnf' && !isInQuestion;
}

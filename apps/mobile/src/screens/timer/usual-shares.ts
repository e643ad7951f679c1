import { COMPARISON_MIN_SOLVES, REFERENCE_SHARES, usualStages } from '@cube-timer/core/stats';
import type { StageShares } from '@cube-timer/core/timer';
import type { Solve } from '@cube-timer/shared/records';
import { solveStats } from '../../store/solve-stats';

/** From the solver's other recent solves, or a typical solver's until there are enough. */
export function usualShares({ id, sessionId }: Solve): StageShares {
  const { solveCount, meanShare } = usualStages(solveStats, sessionId, id);
  return solveCount < COMPARISON_MIN_SOLVES ? REFERENCE_SHARES : meanShare;
}

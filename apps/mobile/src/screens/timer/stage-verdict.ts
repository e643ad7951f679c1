import { STAGE_SAMPLE_SOLVES, summariseStages } from '@cube-timer/core/stats';
import { judgeStages, type StageVerdict } from '@cube-timer/core/timing';
import type { Splits } from '@cube-timer/shared/records';
import { solveStats } from '../../store/solve-stats';

/** Compares a solve's stages with the solver's other recent voice solves. */
export function verdictOn(solveId: string, splitsMs: Splits): StageVerdict {
  const others = solveStats
    .recentSplitSolves(STAGE_SAMPLE_SOLVES + 1)
    .filter(({ id }) => id !== solveId);
  return judgeStages(splitsMs, summariseStages(others));
}

import type { Solve, Splits } from '@cube-timer/shared/records';
import { STAGES, byStage, hasTrustedSplits, type Stage } from '../results';

export const REFERENCE_SHARES: Record<Stage, number> = {
  cross: 0.15,
  f2l: 0.45,
  oll: 0.17,
  pll: 0.23,
};
export const STAGE_SAMPLE_SOLVES = 50;
export const WEAKEST_STAGE_MIN_SOLVES = 10;

export type SplitSolve = Solve & { splitsMs: Splits };

export function countsForStages(solve: Solve): solve is SplitSolve {
  return hasTrustedSplits(solve) && !solve.retry && solve.timeMs > 0;
}

/** The stage's share of a balanced solve in the goal time. */
export function stageTargetMs(stage: Stage, goalMs: number): number {
  return Math.round(goalMs * REFERENCE_SHARES[stage]);
}

export interface StageSummary {
  solveCount: number;
  /** Each stage's mean time, and its mean share of a solve. Both are 0 with no solves. */
  meanMs: Record<Stage, number>;
  meanShare: Record<Stage, number>;
  /** The stage furthest over its reference share, or none with fewer than ten solves. */
  weakest: Stage | 'none';
}

/** Sums up the last 50 of these solves. */
export function summariseStages(solves: readonly SplitSolve[]): StageSummary {
  const sample = solves.slice(-STAGE_SAMPLE_SOLVES);
  const meanOf = (measure: (splitMs: number, timeMs: number) => number): Record<Stage, number> =>
    byStage(
      (_, index) =>
        sample.reduce((sum, { splitsMs, timeMs }) => sum + measure(splitsMs[index], timeMs), 0) /
        (sample.length || 1),
    );
  const meanShare = meanOf((splitMs, timeMs) => splitMs / timeMs);
  const excess = (stage: Stage): number => meanShare[stage] / REFERENCE_SHARES[stage];
  const weakest = STAGES.reduce((worst, stage) => (excess(stage) > excess(worst) ? stage : worst));
  return {
    solveCount: sample.length,
    meanMs: meanOf((splitMs) => splitMs),
    meanShare,
    weakest: sample.length < WEAKEST_STAGE_MIN_SOLVES ? 'none' : weakest,
  };
}

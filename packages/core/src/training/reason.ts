import { GOAL_MIN_MS } from '@cube-timer/shared/limits';
import type { Profile } from '@cube-timer/shared/records';
import {
  STAGE_SAMPLE_SOLVES,
  WEAKEST_STAGE_MIN_SOLVES,
  stageTargetMs,
  summariseStages,
  type SolveStats,
  type SplitSolve,
} from '../stats';
import { STAGES, type Stage } from '../results';
import { paceOf, recentAverage } from './recent-average';

const GOAL_STEPS_MS = [90_000, 60_000, 45_000, 30_000, 20_000, 15_000, 10_000];

/** The next round time under this average. Below the last it is the next whole second, down to 5. */
export function nextGoalMs(averageMs: number): number {
  return (
    GOAL_STEPS_MS.find((stepMs) => stepMs < averageMs) ??
    Math.max(GOAL_MIN_MS, Math.ceil(averageMs / 1000) * 1000 - 1000)
  );
}

/**
 * The user's goal or, with none or one that they have passed, the next round time under their pace.
 * The stages' targets are shares of it, so it is also under what their splits add up to.
 */
export function aimedGoalMs(profile: Pick<Profile, 'level' | 'goalMs'>, stats: SolveStats): number {
  const averageMs = recentAverage(stats)?.ms ?? null;
  const { goalMs } = profile;
  const stillAhead = goalMs !== null && goalMs < (averageMs ?? Infinity);
  const aimMs = stillAhead ? goalMs : nextGoalMs(paceOf(profile.level, averageMs));
  const { weakest, meanMs } = summariseStages(stats.recentSplitSolves());
  const splitsMs = STAGES.reduce((sum, stage) => sum + meanMs[stage], 0);
  return weakest === 'none' || aimMs < splitsMs ? aimMs : nextGoalMs(splitsMs);
}

export interface StagePace {
  stage: Stage;
  meanMs: number;
  /** The stage's reference share of the goal time. */
  targetMs: number;
  /** Negative when it has got faster. Null until there are enough solves to compare. */
  movedMs: number | null;
}

export interface RoutineReason {
  solveCount: number;
  weakest: Stage | 'none';
  /** The movement compares this many of the latest solves with as many before them. */
  comparedSolves: number;
  stages: StagePace[];
}

/** Takes up to the latest 100 voice solves with splits, oldest first. */
export function routineReason(solves: readonly SplitSolve[], goalMs: number): RoutineReason {
  const { solveCount, weakest, meanMs } = summariseStages(solves);
  const half = Math.min(STAGE_SAMPLE_SOLVES, Math.floor(solves.length / 2));
  const comparedSolves = half < WEAKEST_STAGE_MIN_SOLVES ? 0 : half;
  const later = summariseStages(solves.slice(-half)).meanMs;
  const earlier = summariseStages(solves.slice(-2 * half, -half)).meanMs;
  const stages = STAGES.map((stage) => ({
    stage,
    meanMs: meanMs[stage],
    targetMs: stageTargetMs(stage, goalMs),
    movedMs: comparedSolves > 0 ? later[stage] - earlier[stage] : null,
  }));
  return { solveCount, weakest, comparedSolves, stages };
}

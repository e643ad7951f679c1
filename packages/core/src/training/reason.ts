import { GOAL_MIN_MS } from '@cube-timer/shared/limits';
import {
  STAGE_SAMPLE_SOLVES,
  WEAKEST_STAGE_MIN_SOLVES,
  stageTargetMs,
  summariseStages,
  type SplitSolve,
} from '../stats';
import { STAGES, type Stage } from '../results';

const GOAL_STEPS_MS = [90_000, 60_000, 45_000, 30_000, 20_000, 15_000, 10_000];

/** The next round time under this average. Below the last it is the next whole second, down to 5. */
export function nextGoalMs(averageMs: number): number {
  return (
    GOAL_STEPS_MS.find((stepMs) => stepMs < averageMs) ??
    Math.max(GOAL_MIN_MS, Math.ceil(averageMs / 1000) * 1000 - 1000)
  );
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

import type { Solve } from '@cube-timer/shared/records';
import { STAGES, byStage, canBeBest, countedMs, madeOn, type Stage } from '../results';
import { compareSolves } from '../storage';
import { finiteOrNull, meanOf } from './averages';
import type { SolveStats } from './solve-stats';
import { clearestChange, compareStages, stageAverageMs, type StageChange } from './stage-changes';
import { COMPARISON_MIN_SOLVES } from './stage-verdict';
import { STAGE_SAMPLE_SOLVES, countsForStages } from './weakest-stage';

const DAYS_BEFORE_SOLVES = 2 * STAGE_SAMPLE_SOLVES;

export interface RecapStage {
  ms: number;
  /** Against the days before: null when they have too few solves. */
  change: StageChange | null;
}

export interface Recap {
  day: string;
  /** Oldest first, and at least one. */
  solves: Solve[];
  meanMs: number | null;
  bestMs: number | null;
  /** Null when none of the day's solves counts for the stages. */
  stages: Record<Stage, RecapStage> | null;
  /** The stage that has clearly got slower, if any has. */
  slipped: Stage | null;
}

/** A day's solves in these sessions, summed up. Null if there were none. */
export function recapOf(stats: SolveStats, sessionIds: string[], day: string): Recap | null {
  const solves = sessionIds.flatMap((id) => madeOn(day, stats.solvesOf(id))).sort(compareSolves);
  if (solves.length === 0) return null;
  const finishedMs = solves.map(countedMs).filter(Number.isFinite);
  const bestMs = solves
    .filter(canBeBest)
    .reduce((best, solve) => Math.min(best, countedMs(solve)), Infinity);

  const split = solves.filter(countsForStages);
  const recent = stats.recentSplitSolves(split.length + DAYS_BEFORE_SOLVES, sessionIds, 'any');
  const before = recent.filter((solve) => solve.day < day);
  const changes =
    split.length > 0 && before.length >= COMPARISON_MIN_SOLVES
      ? compareStages(before, split)
      : null;
  const slipped =
    changes &&
    clearestChange(
      changes,
      STAGES.filter((stage) => changes[stage].byMs > 0),
    );
  const stageOf = (stage: Stage): RecapStage => ({
    ms: stageAverageMs(split, stage),
    change: changes?.[stage] ?? null,
  });
  return {
    day,
    solves,
    meanMs: finishedMs.length > 0 ? meanOf(finishedMs) : null,
    bestMs: finiteOrNull(bestMs),
    stages: split.length > 0 ? byStage(stageOf) : null,
    slipped,
  };
}

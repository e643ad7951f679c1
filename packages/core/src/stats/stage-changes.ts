import { STAGES, byStage, type Stage } from '../results';
import { countingTimes, meanOf, trimmedMean } from './averages';
import { stageMs } from './stage-tally';
import { EXCESS_MIN_MS } from './stage-verdict';
import type { SplitSolve } from './weakest-stage';

/** With fewer on either side, the spread itself is unknown. */
export const CHANGE_MIN_SOLVES = 5;
/** In standard errors. It is over the usual two, since four stages are tested at once. */
const CLEAR_FROM_ERRORS = 2.7;

export interface StageChange {
  /** The later solves' average. */
  ms: number;
  /** Negative when it has got faster. */
  byMs: number;
  /** Whether it is more than the luck of a few solves would give. */
  clear: boolean;
}

const timesOf = (solves: readonly SplitSolve[], stage: Stage): number[] =>
  solves.map((solve) => stageMs(solve, stage));

/** Trimmed like any average, so that one long pause doesn't pass for a bad day. */
export function stageAverageMs(solves: readonly SplitSolve[], stage: Stage): number {
  return trimmedMean(timesOf(solves, stage));
}

interface StageSample {
  ms: number;
  spreadMs: number;
  /** The standard error of the trimmed mean, as in Yuen's test. */
  errorMs: number;
}

function summarise(solves: readonly SplitSolve[], stage: Stage): StageSample {
  const counting = countingTimes(timesOf(solves, stage));
  const { length } = counting;
  const ms = meanOf(counting);
  const squares = counting.reduce((sum, each) => sum + (each - ms) ** 2, 0);
  const edges = (counting[0] - ms) ** 2 + (counting[length - 1] - ms) ** 2;
  const freedom = Math.max(1, length - 1);
  return {
    ms,
    spreadMs: Math.sqrt(squares / freedom),
    errorMs: Math.sqrt((squares + (edges * (solves.length - length)) / 2) / (length * freedom)),
  };
}

/** The standard deviation of the times that count towards the stage's average. */
export function stageSpreadMs(solves: readonly SplitSolve[], stage: Stage): number {
  return Math.round(summarise(solves, stage).spreadMs / 10) * 10;
}

export function compareStages(
  earlier: readonly SplitSolve[],
  later: readonly SplitSolve[],
): Record<Stage, StageChange> {
  const enough = Math.min(earlier.length, later.length) >= CHANGE_MIN_SOLVES;
  return byStage((stage) => {
    const [from, to] = [summarise(earlier, stage), summarise(later, stage)];
    const byMs = to.ms - from.ms;
    const errorMs = Math.hypot(from.errorMs, to.errorMs);
    const clearFromMs = Math.max(EXCESS_MIN_MS, CLEAR_FROM_ERRORS * errorMs);
    return { ms: to.ms, byMs, clear: enough && Math.abs(byMs) >= clearFromMs };
  });
}

/** The stage that has changed by the most seconds, of those whose change is clear. */
export function clearestChange(changes: Record<Stage, StageChange>, among = STAGES): Stage | null {
  const [stage] = among
    .filter((each) => changes[each].clear)
    .sort((a, b) => Math.abs(changes[b].byMs) - Math.abs(changes[a].byMs));
  return stage ?? null;
}

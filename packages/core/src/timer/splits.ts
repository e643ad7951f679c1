import type { Splits } from '@cube-timer/shared/records';
import { STAGES, cutToHundredths, type Stage } from '../results';
import { elapsedMs } from './solve-timing';

/** With fewer solves than this, an average says too little to compare a stage with. */
const COMPARISON_MIN_SOLVES = 3;
/** The excess is shown in tenths, so a smaller one would read as 0.0. */
const EXCESS_MIN_MS = 100;

function differences(runningTotals: readonly number[]): number[] {
  return runningTotals.map((total, index) => total - (runningTotals[index - 1] ?? 0));
}

const sumOf = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0);

/** The time from each mark to the next. Rounding from the start makes them add up exactly. */
export function splitsBetween(startedAtMs: number, marksAtMs: readonly number[]): number[] {
  return differences(marksAtMs.map((atMs) => elapsedMs(startedAtMs, atMs)));
}

/** Splits in hundredths that add up to the time shown: each mark is cut, and not each split. */
export function shownSplitsMs(splitsMs: readonly number[]): number[] {
  return differences(
    splitsMs.map((_, index) => cutToHundredths(sumOf(splitsMs.slice(0, index + 1)))),
  );
}

/** Whole percentages that add up to 100, by largest remainder. */
export function splitPercentages(splitsMs: Splits): number[] {
  const totalMs = sumOf(splitsMs);
  const exact = splitsMs.map((ms) => 100 * (totalMs > 0 ? ms / totalMs : 1 / splitsMs.length));
  const roundedUp = exact
    .map((share, index) => ({ index, remainder: share % 1 }))
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, 100 - sumOf(exact.map(Math.floor)))
    .map(({ index }) => index);
  return exact.map((share, index) => Math.floor(share) + Number(roundedUp.includes(index)));
}

export type StageVerdict =
  | { kind: 'over'; stage: Stage; byMs: number }
  /** There is no average to compare with yet. */
  | { kind: 'longest'; stage: Stage }
  | { kind: 'on pace' };

/** The stage that cost this solve the most against the solver's own average. */
export function judgeStages(
  splitsMs: Splits,
  usual: { solveCount: number; meanMs: Record<Stage, number> },
): StageVerdict {
  const comparable = usual.solveCount >= COMPARISON_MIN_SOLVES;
  const costsMs = STAGES.map(
    (stage, index) => splitsMs[index] - (comparable ? usual.meanMs[stage] : 0),
  );
  const byMs = Math.max(...costsMs);
  const stage = STAGES[costsMs.indexOf(byMs)];
  if (!comparable) return { kind: 'longest', stage };
  return byMs >= EXCESS_MIN_MS ? { kind: 'over', stage, byMs } : { kind: 'on pace' };
}

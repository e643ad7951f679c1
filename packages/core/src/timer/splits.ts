import type { Splits } from '@cube-timer/shared/records';
import { shownSplitMs } from '../results';
import { elapsedMs } from './solve-timing';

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
  return splitsMs.map((_, index) => shownSplitMs(splitsMs, index));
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

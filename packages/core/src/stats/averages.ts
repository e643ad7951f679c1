import { countedMs, type TimedSolve } from '../results';

export const AVERAGE_SIZES = [5, 12, 50, 100] as const;
export type AverageSize = (typeof AVERAGE_SIZES)[number];

/** The best and the worst 5%, rounded up: 1, 1, 3 and 5 solves. */
export function trimmedEachSide(size: number): number {
  return Math.ceil(size / 20);
}

/** A mean of times that are cut to hundredths, rounded half up to hundredths (WCA 9f1). */
export function roundedMean(sumMs: number, count: number): number {
  return Math.round(sumMs / (10 * count)) * 10;
}

/** The WCA average of 5, 12, 50 or 100 solves, in milliseconds. Infinity is a DNF. */
export function averageOf(solves: readonly TimedSolve[]): number {
  if (!AVERAGE_SIZES.some((size) => size === solves.length)) {
    throw new RangeError(`An average takes 5, 12, 50 or 100 solves, not ${solves.length}.`);
  }
  const trim = trimmedEachSide(solves.length);
  const counting = solves
    .map(countedMs)
    .sort((a, b) => (a === b ? 0 : a - b))
    .slice(trim, -trim);
  return roundedMean(
    counting.reduce((sum, ms) => sum + ms),
    counting.length,
  );
}

/** The average of the last `size` solves, or null until there are that many. */
export function currentAverage(solves: readonly TimedSolve[], size: AverageSize): number | null {
  return solves.length < size ? null : averageOf(solves.slice(-size));
}

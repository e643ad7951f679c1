import { countedMs, type TimedSolve } from '../results';

export const AVERAGE_SIZES = [5, 12, 50, 100] as const;
export type AverageSize = (typeof AVERAGE_SIZES)[number];
/** A single, or an average of so many solves. */
export type ResultSize = 1 | AverageSize;
export const RESULT_SIZES: readonly ResultSize[] = [1, ...AVERAGE_SIZES];

export function resultName(size: ResultSize): string {
  return size === 1 ? 'Single' : `Ao${size}`;
}

export function finiteOrNull(ms: number | null | undefined): number | null {
  return typeof ms === 'number' && Number.isFinite(ms) ? ms : null;
}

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
  return trimmedMean(solves.map(countedMs));
}

/** The times that an average keeps, fastest first. Under five, that is all of them. */
export function countingTimes(timesMs: readonly number[]): Float64Array {
  const trim = timesMs.length < AVERAGE_SIZES[0] ? 0 : trimmedEachSide(timesMs.length);
  return new Float64Array(timesMs).sort().subarray(trim, timesMs.length - trim);
}

/** The average of any number of times from one up. */
export function trimmedMean(timesMs: readonly number[]): number {
  return meanOf(countingTimes(timesMs));
}

export function meanOf(timesMs: readonly number[] | Float64Array): number {
  let sumMs = 0;
  for (let index = 0; index < timesMs.length; index++) sumMs += timesMs[index];
  return roundedMean(sumMs, timesMs.length);
}

/** For each solve of an average, whether it is one of the best or worst that are left out. */
export function trimmedFlags(solves: readonly TimedSolve[]): boolean[] {
  const timesMs = solves.map(countedMs);
  const trim = trimmedEachSide(solves.length);
  const ranked = timesMs
    .map((_, index) => index)
    .sort((a, b) => (timesMs[a] === timesMs[b] ? a - b : timesMs[a] - timesMs[b]));
  const trimmed = new Set([...ranked.slice(0, trim), ...ranked.slice(-trim)]);
  return timesMs.map((_, index) => trimmed.has(index));
}

/** The average of the last `size` solves, or null until there are that many. */
export function currentAverage(solves: readonly TimedSolve[], size: AverageSize): number | null {
  return solves.length < size ? null : averageOf(solves.slice(-size));
}

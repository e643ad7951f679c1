import type { DrillAttempt } from '@cube-timer/shared/records';
import { cutToHundredths } from '../results';
import { trimmedMean } from '../stats';
import type { Trend } from '../stats/trend';
import type { Practice } from './practice';

const TREND_ATTEMPTS = 100;
/** A shorter time is a false start. */
const FASTEST_MS: Record<Practice, number> = { cross: 500, f2l: 2000, lastLayer: 1000, slow: 3000 };

export interface PracticeTrend extends Trend {
  /** When each point's attempt was made. */
  momentsMs: number[];
  bestMs: number | null;
  ao5Ms: number | null;
  ao12Ms: number | null;
}

export function countsInPractice(practice: Practice, timeMs: number | null): timeMs is number {
  return timeMs !== null && timeMs >= FASTEST_MS[practice];
}

/** From a practice's attempts, oldest first. Crosses are compared with others of the same `turns`. */
export function practiceTrend(
  practice: Practice,
  history: readonly DrillAttempt[],
  turns?: number,
): PracticeTrend {
  const timed = history.flatMap(({ timeMs, at, ...attempt }) =>
    countsInPractice(practice, timeMs) && (attempt.turns ?? turns) === turns
      ? { ms: cutToHundredths(timeMs), at }
      : [],
  );
  const timesMs = timed.map(({ ms }) => ms);
  const averageMs = (size: number, end = timesMs.length): number | null =>
    end < size ? null : trimmedMean(timesMs.slice(end - size, end));
  const from = Math.max(0, timed.length - TREND_ATTEMPTS);
  return {
    points: timesMs.slice(from).map((timeMs, index) => {
      const solve = from + index + 1;
      return { solve, timeMs, averageMs: averageMs(5, solve) };
    }),
    averageSize: 5,
    solvesAPoint: 1,
    momentsMs: timed.slice(from).map(({ at }) => at),
    bestMs: timed.length > 0 ? timesMs.reduce((best, ms) => Math.min(best, ms)) : null,
    ao5Ms: averageMs(5),
    ao12Ms: averageMs(12),
  };
}

import type { DrillAttempt } from '@cube-timer/shared/records';
import { roundedMean } from '../stats';
import { cutToHundredths } from '../results';
import { findCase } from './catalogue';

const RECENT_DRILL_TIMES = 5;
/** Nobody starts the clock, turns and stops it again faster than these. */
const FASTEST_MS = 500;
const FASTEST_MS_A_TURN = 60;

type TimedAttempt = Pick<DrillAttempt, 'caseId' | 'correct' | 'timeMs'>;

export function isFalseStart({ caseId, timeMs }: TimedAttempt): boolean {
  const turns = findCase(caseId)?.defaultAlg.split(' ').length ?? 0;
  return timeMs !== null && timeMs < Math.max(FASTEST_MS, turns * FASTEST_MS_A_TURN);
}

/** The times that count, in order. A miss has none, and nor has a false start. */
function countedDrillTimes(attempts: readonly TimedAttempt[]): number[] {
  return attempts.flatMap((attempt) =>
    attempt.correct && attempt.timeMs !== null && !isFalseStart(attempt)
      ? cutToHundredths(attempt.timeMs)
      : [],
  );
}

export function meanDrillMs(attempts: readonly TimedAttempt[]): number | null {
  const times = countedDrillTimes(attempts);
  return times.length > 0 ? times.reduce((sum, ms) => sum + ms) / times.length : null;
}

export interface DrillTimes {
  bestMs: number | null;
  /** The mean of the last five times, or of as many as there are. */
  recentMs: number | null;
}

/** From a case's attempts, oldest first. */
export function drillTimes(history: readonly DrillAttempt[]): DrillTimes {
  const times = countedDrillTimes(history);
  if (times.length === 0) return { bestMs: null, recentMs: null };
  const recent = times.slice(-RECENT_DRILL_TIMES);
  return {
    bestMs: times.reduce((best, ms) => Math.min(best, ms)),
    recentMs: roundedMean(
      recent.reduce((sum, ms) => sum + ms),
      recent.length,
    ),
  };
}

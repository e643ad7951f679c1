import type { DrillAttempt } from '@cube-timer/shared/records';
import { roundedMean } from '../stats';
import { countedMs } from '../results';

const RECENT_DRILL_TIMES = 5;

export interface DrillTimes {
  bestMs: number | null;
  /** The mean of the last five times, or of as many as there are. */
  recentMs: number | null;
}

/** From a case's attempts, oldest first. A miss has no time worth counting. */
export function drillTimes(history: readonly DrillAttempt[]): DrillTimes {
  const times = history.flatMap(({ correct, timeMs }) =>
    correct && timeMs !== null ? countedMs({ timeMs, penalty: 'none' }) : [],
  );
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

import { finiteOrNull, type AverageSize } from './averages';
import type { SessionTally } from './session-tally';

const TREND_MAX_POINTS = 200;

export interface TrendPoint {
  /** The solve's number in its session, from 1. */
  solve: number;
  /** Null for a DNF, and where there is no average yet. */
  timeMs: number | null;
  averageMs: number | null;
}

export interface Trend {
  points: TrendPoint[];
  averageSize: AverageSize;
  /** How many solves each point stands for. Above one, its time is their mean. */
  solvesAPoint: number;
}

/** The last `count` times for a chart, with a rolling average that suits so many. */
export function trendOf(tally: SessionTally, count: number): Trend {
  const { timesMs } = tally;
  const shown = Math.min(count, timesMs.length);
  const averageSize = shown < 25 ? 5 : shown <= 500 ? 12 : 100;
  const averages = tally.averages(averageSize);
  const solvesAPoint = Math.max(1, Math.ceil(shown / TREND_MAX_POINTS));
  const first = timesMs.length - shown;
  const points: TrendPoint[] = [];
  for (let solve = timesMs.length; solve > first; solve -= solvesAPoint) {
    const finished = timesMs
      .slice(Math.max(first, solve - solvesAPoint), solve)
      .filter(Number.isFinite);
    const meanMs = finished.reduce((sum, ms) => sum + ms, 0) / finished.length;
    points.unshift({
      solve,
      timeMs: finiteOrNull(meanMs),
      averageMs: finiteOrNull(averages[solve - averageSize]),
    });
  }
  return { points, averageSize, solvesAPoint };
}

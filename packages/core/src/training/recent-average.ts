import type { Solve, SolverLevel } from '@cube-timer/shared/records';
import { isUnproven } from '../results';
import { currentAverage, type SolveStats } from '../stats';
import { compareSolves } from '../storage';

export interface RecentAverage {
  ms: number;
  size: 5 | 12;
}

/** For someone with too few solves to have an average. */
const ASSUMED_PACE_MS: Record<SolverLevel, number> = {
  never: 180_000,
  can: 60_000,
  subGoal: 40_000,
};

export function paceOf(level: SolverLevel, averageMs: number | null): number {
  return averageMs ?? ASSUMED_PACE_MS[level];
}

function latestProven(solves: readonly Solve[], count: number): Solve[] {
  const latest: Solve[] = [];
  for (let index = solves.length - 1; index >= 0 && latest.length < count; index--) {
    if (!isUnproven(solves[index])) latest.unshift(solves[index]);
  }
  return latest;
}

/** The Ao12 of the latest counted session that has an average, or its Ao5 if that is missing or a DNF. */
export function recentAverage(stats: SolveStats): RecentAverage | null {
  const latestFirst = stats
    .countedSessionIds()
    .map((id) => stats.solvesOf(id))
    .sort((a, b) => compareSolves(b[b.length - 1], a[a.length - 1]));
  for (const solves of latestFirst) {
    for (const size of [12, 5] as const) {
      const ms = currentAverage(latestProven(solves, size), size);
      if (ms !== null && ms !== Infinity) return { ms, size };
    }
  }
  return null;
}

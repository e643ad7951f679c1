import { currentAverage } from '../stats';
import { compareSolves, type SessionSolves } from '../storage';

export interface RecentAverage {
  ms: number;
  size: 5 | 12;
}

/** The Ao12 of the latest session that has an average, or its Ao5 if that is missing or a DNF. */
export function recentAverage(sessions: SessionSolves): RecentAverage | null {
  const latestFirst = sessions
    .sessionIds()
    .map((id) => sessions.of(id).solves)
    .sort((a, b) => compareSolves(b[b.length - 1], a[a.length - 1]));
  for (const solves of latestFirst) {
    for (const size of [12, 5] as const) {
      const ms = currentAverage(solves, size);
      if (ms !== null && ms !== Infinity) return { ms, size };
    }
  }
  return null;
}

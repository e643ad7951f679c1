import { madeOn } from '@cube-timer/core/results';
import {
  judgeSplits,
  newBestsOf,
  type JudgedSplits,
  type NewBest,
  type SolveStats,
} from '@cube-timer/core/stats';
import type { Solve } from '@cube-timer/shared/records';
import { createContext, useContext, useEffect, useReducer } from 'react';
import { records, useFromRecords } from '../store/records';
import { solveStats } from '../store/solve-stats';
import { currentDay } from '../store/today';
import { betweenSolves } from './between-solves';

/** Under this, figures follow the given revision of the stats, which may lag, and not each change at once. */
export const StatsRevision = createContext<number | null>(null);

/** The figures. The caller renders again whenever a solve or a session changes. */
export function useSolveStats(): SolveStats {
  const given = useContext(StatsRevision);
  useFromRecords(() => given ?? solveStats.revision);
  return solveStats;
}

/** Works through a long history between frames, so that no stop or screen has to wait for it. */
export async function prepareStats(isWanted = (): boolean => true): Promise<void> {
  for (solveStats.advance(); isWanted() && !solveStats.isComplete; solveStats.advance())
    await betweenSolves();
}

/** Whether every best has been worked out. It sees to that if not. */
export function useStatsReady(): boolean {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const progress = useFromRecords(() =>
    !records.isLoaded ? 'loading' : solveStats.isComplete ? 'ready' : 'working',
  );

  useEffect(() => {
    if (progress !== 'working') return;
    let wanted = true;
    void prepareStats(() => wanted).then(() => wanted && renderAgain());
    return () => {
      wanted = false;
    };
  });

  return progress === 'ready';
}

/** The personal bests that a solve has set, the single first. They follow any edit to it. */
export function useNewBests(solve: Solve): NewBest[] {
  const ready = useStatsReady();
  const stats = useSolveStats();
  return ready ? newBestsOf(stats, solve) : [];
}

export function useJudgedSplits(solve: Solve): JudgedSplits | null {
  return judgeSplits(useSolveStats(), solve);
}

/** Whether today's recap has anything to show. */
export function hasRecap(sessionId: string, today = currentDay()): boolean {
  return solveStats
    .peersOf(sessionId)
    .some((id) => madeOn(today, solveStats.solvesOf(id)).length > 0);
}

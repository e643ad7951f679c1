import { useEffect, useReducer } from 'react';
import { betweenSolves } from '../../flows/between-solves';
import { records, useFromRecords } from '../../store/records';
import { solveStats } from '../../store/solve-stats';

/** Whether every best has been worked out. A long history is worked through between frames. */
export function useStatsReady(): boolean {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const progress = useFromRecords(() =>
    !records.isLoaded ? 'loading' : solveStats.isComplete ? 'ready' : 'working',
  );

  useEffect(() => {
    if (progress !== 'working') return;
    let wanted = true;
    void (async () => {
      for (solveStats.advance(); wanted && !solveStats.isComplete; solveStats.advance())
        await betweenSolves();
      if (wanted) renderAgain();
    })();
    return () => {
      wanted = false;
    };
  });

  return progress === 'ready';
}

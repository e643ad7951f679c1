import { questionOn } from '@cube-timer/core/timer';
import type { Solve } from '@cube-timer/shared/records';
import { shownSolve, useLastSolve } from '../../store/last-solve';
import { useFromRecords } from '../../store/records';

/** The card follows edits made anywhere. */
export function useShownSolve(): Solve | undefined {
  useLastSolve((state) => state.shown);
  return useFromRecords(shownSolve);
}

export function useHasOpenQuestion(): boolean {
  return useFromRecords(() => {
    const solve = shownSolve();
    return solve !== undefined && questionOn(solve) !== null;
  });
}

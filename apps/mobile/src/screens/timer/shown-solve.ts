import type { Solve } from '@cube-timer/shared/records';
import { useCurrentSession } from '../../store/current-session';
import { useLastSolve, type ShownResult } from '../../store/last-solve';
import { useRecord } from '../../store/records';

/** The last solve as it is stored now, so the card follows edits made anywhere. Null until saved. */
export function useShownSolve(): (ShownResult & { solve: Solve }) | null {
  const shown = useLastSolve((state) => state.shown);
  const solve = useRecord('solve', shown?.solveId ?? '');
  const session = useCurrentSession();
  return shown && solve && solve.sessionId === session?.id ? { ...shown, solve } : null;
}

import { localDayOf } from '@cube-timer/core/results';
import type { SolveTiming } from '@cube-timer/core/timer';
import { AppState } from 'react-native';
import { deviceClock } from '../../lib/device/clock';
import { askBeforeClosing } from '../../lib/device/closing';
import { causeOf, logError } from '../../lib/device/errors';
import { newId } from '../../lib/device/ids';
import { currentSession } from '../../store/current-session';
import { unsettledSolve, useLastSolve, type FinishedSolve } from '../../store/last-solve';
import { records, sessionSolves } from '../../store/records';
import { solveStats } from '../../store/solve-stats';
import { drawScramble, modeOf, useTimerState } from '../../store/timer-state';
import { sessionIdForNewSolve } from '../active-session';

/** The solve on the Timer now, with its scramble and session. */
export function finishedSolve(timing: SolveTiming): FinishedSolve {
  const state = useTimerState.getState();
  return {
    ...timing,
    id: newId(),
    mode: modeOf(state),
    scramble: state.scramble,
    createdAt: deviceClock.wallMs(),
    sessionId: currentSession()?.id ?? null,
  };
}

async function writeSolve(solve: FinishedSolve): Promise<void> {
  const sessionId =
    records.get('session', solve.sessionId ?? '')?.id ?? (await sessionIdForNewSolve());
  await records.commit(() => [
    records.edited('solve', {
      ...solve,
      sessionId,
      note: '',
      day: localDayOf(solve.createdAt),
      order: sessionSolves.nextOrder(sessionId, solve.createdAt),
    }),
  ]);
  useLastSolve.setState(({ unsaved }) => ({ unsaved: unsaved.filter((other) => other !== solve) }));
  forgetUnsettledSolve(solve.id);
}

let writing = Promise.resolve();

/** Writes every solve that is waiting, in order. A failure leaves them waiting, with its cause. */
export function writeUnsavedSolves(): Promise<void> {
  writing = writing.then(async () => {
    try {
      for (const solve of useLastSolve.getState().unsaved) await writeSolve(solve);
      useLastSolve.setState({ failure: null });
    } catch (error) {
      useLastSolve.setState({ failure: causeOf(error) });
    }
  });
  return writing;
}

/**
 * While a solve is unsaved, tries again whenever the user leaves the app or returns, perhaps from
 * freeing some space, and asks before a tab closes. Returns a function that stops both.
 */
export function guardUnsavedSolves(): () => void {
  const anyUnsaved = (): boolean => useLastSolve.getState().unsaved.length > 0;
  const stopAsking = askBeforeClosing(anyUnsaved);
  const switching = AppState.addEventListener('change', () => {
    if (anyUnsaved()) void writeUnsavedSolves();
  });
  return () => {
    stopAsking();
    switching.remove();
  };
}

export function saveSolve(solve: FinishedSolve, earlier: SolveTiming | null = null): Promise<void> {
  const bestBeforeMs = records.isLoaded ? solveStats.bestSingleMs() : null;
  useLastSolve.setState(({ unsaved }) => ({
    shown: { solveId: solve.id, bestBeforeMs, earlier },
    unsaved: [...unsaved, solve],
  }));
  return writeUnsavedSolves();
}

/** Ends a solve that was timed by touch. */
export function saveAndScramble(timing: SolveTiming): void {
  void saveSolve(finishedSolve(timing));
  drawScramble();
}

export function keepUnsettledSolve(solve: FinishedSolve): void {
  // Only a precaution. If the disk is failing, the save that follows will say so.
  unsettledSolve.set(solve).catch(logError);
}

export function forgetUnsettledSolve(id: string): void {
  unsettledSolve.update((solve) => (solve?.id === id ? null : solve)).catch(logError);
}

/** Saves a voice solve that had stopped when the app was killed. */
export function recoverUnsettledSolve(): void {
  const solve = unsettledSolve.get();
  if (!solve || useLastSolve.getState().unsaved.some(({ id }) => id === solve.id)) return;
  if (records.find('solve', solve.id)) forgetUnsettledSolve(solve.id);
  else void saveSolve(solve);
}

import { localDayOf } from '@cube-timer/core/results';
import { paceSolves } from '@cube-timer/core/sessions';
import type { Row } from '@cube-timer/core/storage';
import {
  isDoubtfulAfter,
  markSolved,
  withInspection,
  type SolveTiming,
} from '@cube-timer/core/timer';
import { AppState } from 'react-native';
import { deviceClock } from '../../lib/device/clock';
import { askBeforeClosing } from '../../lib/device/closing';
import { causeOf, logError } from '../../lib/device/errors';
import { newId } from '../../lib/device/ids';
import { currentSession } from '../../store/current-session';
import { unsettledSolve, useLastSolve, type FinishedSolve } from '../../store/last-solve';
import { records, sessionSolves } from '../../store/records';
import { changeScrambles, drawScramble, modeOf, useTimerState } from '../../store/timer-state';
import { sessionIdForNewSolve } from '../active-session';

/** A write that takes longer is shown as not saved, whatever is holding it up. */
const SLOW_WRITE_MS = 3000;

/** What a timing leaves out when all is well. A stored field is only cleared by writing over it. */
const NO_DOUBTS = { doubtful: false, splitsDoubtful: false, earlierMs: null, dnfReason: null };

/** The solve on the Timer now, with its scramble and session. */
export function finishedSolve(timing: SolveTiming): FinishedSolve {
  const state = useTimerState.getState();
  const { moves, solved } = state.scrambles.current;
  return {
    ...timing,
    id: newId(),
    mode: modeOf(state),
    scramble: moves,
    ...(solved && { retry: true }),
    createdAt: deviceClock.wallMs(),
    sessionId: currentSession()?.id ?? null,
  };
}

/** A solve that carried on after an early Stop is stored already, and takes its new timing. */
function rowFor(solve: FinishedSolve, sessionId: string): Row {
  const stored = records.get('solve', solve.id);
  const { solves } = sessionSolves.of(sessionId);
  const earlier = stored ? solves.slice(0, -1) : solves;
  const pace = paceSolves(records, sessionSolves, sessionId, earlier);
  const doubtful = solve.doubtful || isDoubtfulAfter(pace, solve.timeMs);
  return records.edited('solve', {
    ...(stored && NO_DOUBTS),
    ...withInspection(solve, solve.inspectionMs ?? stored?.inspectionMs ?? null),
    ...(doubtful && { doubtful }),
    sessionId,
    note: stored?.note ?? '',
    day: localDayOf(solve.createdAt),
    order: stored?.order ?? sessionSolves.nextOrder(sessionId, solve.createdAt),
  });
}

async function writeSolve(solve: FinishedSolve): Promise<void> {
  const sessionId =
    records.get('session', solve.sessionId ?? '')?.id ?? (await sessionIdForNewSolve());
  await records.commit(() => [rowFor(solve, sessionId)]);
  useLastSolve.setState(({ unsaved }) => ({ unsaved: unsaved.filter((other) => other !== solve) }));
  forgetUnsettledSolve(solve.id);
}

let writing = Promise.resolve();

/** Writes every solve that is waiting, in order. A failure leaves them waiting, with its cause. */
export function writeUnsavedSolves(): Promise<void> {
  const cancelWarning = deviceClock.after(SLOW_WRITE_MS, () =>
    useLastSolve.setState(({ failure }) => ({ failure: failure ?? 'Still trying.' })),
  );
  writing = writing.then(async () => {
    try {
      for (const solve of useLastSolve.getState().unsaved) await writeSolve(solve);
      useLastSolve.setState({ failure: null });
    } catch (error) {
      useLastSolve.setState({ failure: causeOf(error) });
    }
    cancelWarning();
  });
  return writing;
}

/** Resolves when every write so far has succeeded or failed. */
export function afterWrites(): Promise<void> {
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

export function saveSolve(solve: FinishedSolve): Promise<void> {
  useLastSolve.setState(({ unsaved }) => ({
    shown: solve.id,
    unsaved: [...unsaved.filter(({ id }) => id !== solve.id), solve],
  }));
  changeScrambles((scrambles) => markSolved(scrambles, solve.scramble));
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
  const stored = records.find('solve', solve.id);
  // One that is stored with a shorter time was carried on after an early Stop.
  if (stored && (stored.deleted || stored.timeMs >= solve.timeMs)) forgetUnsettledSolve(solve.id);
  else void saveSolve(solve);
}

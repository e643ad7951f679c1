import {
  IDLE_DISARM_MS,
  formatSpokenResult,
  readVoiceSolve,
  type SolveTiming,
  type VoiceSolve,
} from '@cube-timer/core/timer';
import type { HeardKeyword } from '@cube-timer/core/interfaces';
import { useEffect, useEffectEvent } from 'react';
import { deviceClock } from '../../lib/device/clock';
import { logError } from '../../lib/device/errors';
import { onSolveClock, solveClock } from '../../lib/device/solve-clock';
import { useLastSolve, type FinishedSolve } from '../../store/last-solve';
import { records } from '../../store/records';
import {
  drawScramble,
  useTimerState,
  voiceSolveOf,
  type TimerState,
} from '../../store/timer-state';
import { voiceOptions } from '../../store/voice-options';
import { showToast } from '../../ui/toasts';
import { useKeywordListener } from '../voice/keyword-listener';
import { playTick, speak } from '../voice/sounds';
import { finishedSolve, forgetUnsettledSolve, keepUnsettledSolve, saveSolve } from './save-solve';
import { disarm, sendVoice } from './timer-input';
import { obey } from './voice-commands';

/** The listener settles within 1.5 s. Should it never answer, the solve is saved all the same. */
const SETTLE_LIMIT_MS = 2000;

const currentSolve = (): VoiceSolve => voiceSolveOf(useTimerState.getState());

function stagesEnded(): number {
  const solve = currentSolve();
  return solve.phase === 'solving' ? solve.splitsMs.length : 0;
}

function hear(heard: HeardKeyword): void {
  const before = stagesEnded();
  sendVoice({ type: 'keyword', heard: onSolveClock(heard) });
  if (stagesEnded() > before && voiceOptions().tick) playTick();
}

/** Names the mark that has ended the solve, so that the wait begins again if another takes over. */
function endingOf({ voice }: TimerState): string | null {
  const solve = readVoiceSolve(voice);
  return 'endId' in solve ? `${solve.endId} ${voice.hand}` : null;
}

/** The solve that was saved last, for the solver who carries on with it. */
let lastSaved: FinishedSolve | null = null;

/** `timing` for the solve that `first` stands for, with nothing left of an earlier timing. */
function retimed(first: FinishedSolve, timing: SolveTiming): FinishedSolve {
  const { id, mode, scramble, retry, createdAt, sessionId } = first;
  return { ...timing, id, mode, scramble, createdAt, sessionId, ...(retry && { retry }) };
}

/** Only the saved solve says whether it is doubtful against the session's pace. */
function readAloud(solve: FinishedSolve): void {
  if (voiceOptions().readResult)
    void speak(formatSpokenResult(records.get('solve', solve.id) ?? solve));
}

function closeSolve(draft: FinishedSolve): void {
  const solve = currentSolve();
  if (!('timing' in solve)) return;
  const settled = retimed(draft, solve.timing);
  if (solve.phase === 'cancelled') {
    useLastSolve.setState({ shown: null });
    showToast('Solve cancelled', { label: 'Undo', onPress: () => void saveSolve(settled) });
  } else {
    lastSaved = settled;
    void saveSolve(settled).then(() => readAloud(settled));
  }
  if (!solve.resumed) drawScramble();
  sendVoice({ type: 'closed' });
}

/** Waits for the recogniser's last word on a solve that has ended. Returns a way to stop waiting. */
function awaitFinal(settle: () => Promise<void>): (() => void) | undefined {
  const solve = currentSolve();
  if (!('timing' in solve)) return;
  const draft =
    solve.resumed && lastSaved ? retimed(lastSaved, solve.timing) : finishedSolve(solve.timing);
  if (solve.phase === 'stopped') keepUnsettledSolve(draft);
  let waiting = true;
  const close = (): void => {
    // The word may have been withdrawn too recently for React to have ended this wait.
    const now = currentSolve();
    if (!waiting || !('endId' in now) || now.endId !== solve.endId) return;
    // The hand that stopped the clock must leave before there are controls under it.
    if (useTimerState.getState().voice.hand === 'stopping') return;
    waiting = false;
    closeSolve(draft);
  };
  const cancelLimit = deviceClock.after(SETTLE_LIMIT_MS, close);
  void settle().catch(logError).then(close);
  return () => {
    cancelLimit();
    if (waiting && currentSolve().phase !== 'stopped') forgetUnsettledSolve(draft.id);
    waiting = false;
  };
}

/** Runs Voice mode: keeps the microphone open while armed, and sees each solve through to its save. */
export function useVoiceTimer(): { listening: boolean } {
  const armed = useTimerState((state) => state.armed);
  const waiting = useTimerState(({ voice }) => readVoiceSolve(voice).phase === 'waiting');
  const ending = useTimerState(endingOf);
  const { listening, settle } = useKeywordListener({
    active: armed,
    expecting: waiting ? 'go' : 'solve',
    onKeyword: hear,
    onRevised: (heard) => sendVoice({ type: 'revised', heard: onSolveClock(heard) }),
    onWithdrawn: (withdrawal) => sendVoice({ type: 'withdrawn', ...withdrawal }),
    onCommand: ({ command, atMs }) => void obey(command, solveClock.fromMonotonic(atMs)),
    onLost: disarm,
  });

  const settleMarks = useEffectEvent(settle);
  useEffect(() => (ending === null ? undefined : awaitFinal(settleMarks)), [ending]);

  useEffect(() => {
    if (!armed || !waiting) return;
    return deviceClock.after(IDLE_DISARM_MS, () => {
      disarm();
      showToast('Microphone off after ten idle minutes');
    });
  }, [armed, waiting]);

  return { listening };
}

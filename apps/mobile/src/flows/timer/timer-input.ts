import {
  STRAY_TOUCH_MS,
  readVoiceSolve,
  reduceTap,
  reduceTournament,
  reduceVoice,
  type PadEvent,
  type SolveTiming,
  type TournamentEvent,
  type VoiceEvent,
} from '@cube-timer/core/timer';
import type { SolveMode } from '@cube-timer/shared/records';
import { logError } from '../../lib/device/errors';
import { guardScreen } from '../../lib/device/press-guard';
import { currentSession } from '../../store/current-session';
import { useLastSolve } from '../../store/last-solve';
import { isTiming, modeOf, rememberedMode, useTimerState } from '../../store/timer-state';
import { hasRecap } from '../stats';
import { saveAndScramble } from './save-solve';

const { getState, setState } = useTimerState;

function stopByTouch(timing: SolveTiming): void {
  guardScreen(STRAY_TOUCH_MS);
  saveAndScramble(timing);
}

function sendTap(event: PadEvent): void {
  const before = getState().tap;
  const tap = reduceTap(before, event);
  setState({ tap });
  if (tap !== before && tap.phase === 'stopped') stopByTouch(tap.timing);
}

export function sendTournament(event: TournamentEvent): void {
  const before = getState().tournament;
  const tournament = reduceTournament(before, event);
  setState({ tournament });
  if (tournament !== before && tournament.phase === 'stopped') stopByTouch(tournament.timing);
}

export function sendVoice(event: VoiceEvent): void {
  const before = getState().voice;
  const voice = reduceVoice(before, event);
  setState({ voice, ...(event.type === 'closed' && { voiceInspectionFromMs: null }) });
  if (voice.hand === 'stopping' && before.hand !== 'stopping') guardScreen(STRAY_TOUCH_MS);
  const cancels = event.type === 'keyword' && event.heard.word === 'cancel';
  if (event.type === 'lost' || (cancels && !event.heard.doubtful)) abandonVoiceInspection();
}

function abandonVoiceInspection(): void {
  if (readVoiceSolve(getState().voice).phase !== 'waiting') return;
  setState({ voiceInspectionFromMs: null });
}

/** Saves nothing. A solve that has started is left to run. */
export function abandonInspection(): void {
  sendTournament({ type: 'abandon' });
  abandonVoiceInspection();
}

/** Hands a touch, or the space bar, to the current mode. */
export function sendPad(event: PadEvent): void {
  const state = getState();
  const mode = modeOf(state);
  if (mode === 'tournament') sendTournament(event);
  else if (mode !== 'voice') sendTap(event);
  else if (state.armed || isTiming(state)) sendVoice(event);
}

export function arm(): void {
  setState((state) => ({ armed: modeOf(state) === 'voice', recapping: false }));
}

/** Closes the microphone. A solve in progress runs on, as "Voice lost". */
export function disarm(): void {
  setState({ armed: false, outcome: null });
  sendVoice({ type: 'lost' });
}

/** The user's own Disarm, which sums up their day. */
export function finishPractice(): void {
  disarm();
  setState({ recapping: hasRecap(currentSession()?.id ?? '') });
}

/** For a recogniser that has gone deaf without saying so. Arming again starts a fresh one. */
export function stopByHold(fromMs: number): void {
  sendVoice({ type: 'held', atMs: fromMs });
  disarm();
}

/** Ends whatever waits on the user. A running clock is left to run. */
export function standDown(): void {
  sendPad({ type: 'interrupted' });
  abandonInspection();
  disarm();
  setState({ recapping: false });
}

export function chooseMode(mode: SolveMode): void {
  if (mode === modeOf(getState()) || isTiming(getState())) return;
  standDown();
  setState({ mode });
  useLastSolve.setState({ shown: null });
  // The mode has changed either way, and would only be forgotten at the next start.
  rememberedMode.set(mode).catch(logError);
}

import { randomScramble } from '@cube-timer/core/cube';
import { parse } from '@cube-timer/core/storage';
import {
  NO_MARKS,
  TAP_IDLE,
  TOURNAMENT_IDLE,
  countdownFromMs,
  readVoiceSolve,
  type TapState,
  type TournamentState,
  type VoiceMarks,
} from '@cube-timer/core/timer';
import { SOLVE_MODES } from '@cube-timer/shared/record-types';
import type { SolveMode } from '@cube-timer/shared/records';
import { create } from 'zustand';
import { deviceValue } from './device-value';
import { records } from './records';
import { userProfile } from './user-profile';

export interface TimerState {
  /** Null until the Timer opens. It is held here so that another browser tab can't change it. */
  mode: SolveMode | null;
  scramble: string;
  tap: TapState;
  tournament: TournamentState;
  voice: VoiceMarks;
  armed: boolean;
}

export const rememberedMode = deviceValue(
  'timerMode',
  parse.nullable(parse.oneOf(SOLVE_MODES)),
  null,
);

export const useTimerState = create<TimerState>(() => ({
  mode: null,
  scramble: randomScramble(Math.random),
  tap: TAP_IDLE,
  tournament: TOURNAMENT_IDLE,
  voice: NO_MARKS,
  armed: false,
}));

records.on('erased', () => useTimerState.setState(useTimerState.getInitialState()));

export function modeOf({ mode }: TimerState): SolveMode {
  return mode ?? rememberedMode.get() ?? (userProfile().level === 'never' ? 'beginner' : 'voice');
}

/** Whether a solve or its inspection has the screen. */
export function isTiming({ tap, tournament, voice }: TimerState): boolean {
  const tournamentAtRest =
    (tournament.phase === 'idle' || tournament.phase === 'holding') &&
    countdownFromMs(tournament) === null;
  return (
    tap.phase === 'running' ||
    tap.phase === 'stopped' ||
    !tournamentAtRest ||
    readVoiceSolve(voice).phase !== 'waiting'
  );
}

/** Whether a hand is on the screen, about to start a solve. */
export function isPoised({ tap, tournament, voice }: TimerState): boolean {
  return tap.phase === 'pressed' || tournament.phase === 'holding' || voice.hand === 'starting';
}

export function drawScramble(): void {
  useTimerState.setState({ scramble: randomScramble(Math.random) });
}

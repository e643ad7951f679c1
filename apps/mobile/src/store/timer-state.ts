import { randomScramble } from '@cube-timer/core/cube';
import { parse } from '@cube-timer/core/storage';
import {
  NO_MARKS,
  TAP_IDLE,
  TOURNAMENT_IDLE,
  countdownFromMs,
  elapsedMs,
  firstScramble,
  nextScramble,
  readVoiceSolve,
  withInspection,
  type Scrambles,
  type TapState,
  type TournamentState,
  type VoiceMarks,
  type VoiceSolve,
} from '@cube-timer/core/timer';
import { SOLVE_MODES } from '@cube-timer/shared/record-types';
import type { SolveMode } from '@cube-timer/shared/records';
import { create } from 'zustand';
import { deviceValue } from './device-value';
import { records } from './records';
import { userProfile } from './user-profile';

/** What a spoken command did, or why it did nothing. */
export interface CommandOutcome {
  text: string;
  undo?: () => void;
}

export interface TimerState {
  /** Null until the Timer opens. It is held here so that another browser tab can't change it. */
  mode: SolveMode | null;
  scrambles: Scrambles;
  tap: TapState;
  tournament: TournamentState;
  voice: VoiceMarks;
  /** When "Inspect" was said. It is kept until that solve has been closed. */
  voiceInspectionFromMs: number | null;
  armed: boolean;
  outcome: CommandOutcome | null;
  recapping: boolean;
}

export const rememberedMode = deviceValue(
  'timerMode',
  parse.nullable(parse.oneOf(SOLVE_MODES)),
  null,
);

export const useTimerState = create<TimerState>(() => ({
  mode: null,
  scrambles: firstScramble(randomScramble(Math.random)),
  tap: TAP_IDLE,
  tournament: TOURNAMENT_IDLE,
  voice: NO_MARKS,
  voiceInspectionFromMs: null,
  armed: false,
  outcome: null,
  recapping: false,
}));

records.on('erased', () => useTimerState.setState(useTimerState.getInitialState()));

export function modeOf({ mode }: TimerState): SolveMode {
  return mode ?? rememberedMode.get() ?? (userProfile().level === 'never' ? 'beginner' : 'voice');
}

/** The voice solve, with the penalty of the inspection before it. */
export function voiceSolveOf({
  voice,
  voiceInspectionFromMs: fromMs,
}: Pick<TimerState, 'voice' | 'voiceInspectionFromMs'>): VoiceSolve {
  const solve = readVoiceSolve(voice);
  if (fromMs === null || !('timing' in solve)) return solve;
  return { ...solve, timing: withInspection(solve.timing, elapsedMs(fromMs, solve.startedAtMs)) };
}

/** Whether a solve or its inspection has the screen. */
export function isTiming({ tap, tournament, voice, voiceInspectionFromMs }: TimerState): boolean {
  const tournamentAtRest =
    (tournament.phase === 'idle' || tournament.phase === 'holding') &&
    countdownFromMs(tournament) === null;
  return (
    tap.phase === 'running' ||
    tap.phase === 'stopped' ||
    !tournamentAtRest ||
    voiceInspectionFromMs !== null ||
    readVoiceSolve(voice).phase !== 'waiting'
  );
}

/** Whether a hand is on the screen, about to start a solve. */
export function isPoised({ tap, tournament, voice }: TimerState): boolean {
  return tap.phase === 'pressed' || tournament.phase === 'holding' || voice.hand === 'starting';
}

export function changeScrambles(change: (scrambles: Scrambles) => Scrambles): void {
  useTimerState.setState(({ scrambles }) => ({ scrambles: change(scrambles) }));
}

export function drawScramble(): void {
  changeScrambles((scrambles) => nextScramble(scrambles, randomScramble(Math.random)));
}

import { IDLE_DISARM_MS, NO_MARKS, type VoiceEvent } from '@cube-timer/core/timer';
import { readDrillClock, reduceDrillClock, type DrillClock } from '@cube-timer/core/training';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { useKeywordListener } from '../../../flows/voice/keyword-listener';
import { deviceClock } from '../../../lib/device/clock';
import { logError } from '../../../lib/device/errors';
import { useScreenAwake } from '../../../lib/device/keep-awake';
import { onSolveClock } from '../../../lib/device/solve-clock';
import { listenToTimerKeys } from '../../../lib/device/timer-keys';
import { useRunningClock } from '../../../store/running-clocks';
import type { DrillTiming } from '../../../store/training';

/** Resolves with whether the answer was taken. */
export type StoreAnswer = (correct: boolean, timeMs: number | null) => Promise<boolean>;

export interface DrillClockControls {
  clock: DrillClock;
  microphone: 'off' | 'starting' | 'listening';
  setArmed(armed: boolean): void;
  handDown(atMs: number): void;
  handUp(atMs: number): void;
  /** Stores the answer with the time on the clock, which is cleared only once that has worked. */
  answer(correct: boolean): Promise<boolean>;
  /** Clears the time, ready for the next case. */
  reset(): void;
}

/** Times one case after another, by touch, space bar or voice. A spoken end is also the answer. */
export function useDrillClock(timing: DrillTiming, store: StoreAnswer): DrillClockControls {
  const [marks, send] = useReducer(reduceDrillClock, NO_MARKS);
  const [armed, setArmed] = useState(false);
  const focused = useIsFocused();
  const clock = readDrillClock(marks);
  const waiting = clock.phase === 'waiting';
  const active = armed && focused && timing === 'voice';
  const { listening, settle } = useKeywordListener({
    active,
    expecting: waiting ? 'go' : 'solve',
    onKeyword: (heard) => send({ type: 'keyword', heard: onSolveClock(heard) }),
    onRevised: (heard) => send({ type: 'revised', heard: onSolveClock(heard) }),
    onWithdrawn: (withdrawal) => send({ type: 'withdrawn', ...withdrawal }),
    onLost: () => setArmed(false),
  });
  useRunningClock(focused && clock.phase === 'running');
  useScreenAwake(focused);

  const answer = async (correct: boolean): Promise<boolean> => {
    const timeMs = correct && 'timeMs' in clock ? clock.timeMs : null;
    const stored = await store(correct, timeMs);
    if (stored) send({ type: 'reset' });
    return stored;
  };

  // A spoken answer waits for the recogniser's last word, which may correct the time or take Done back.
  const [settledId, setSettledId] = useState<number | null>(null);
  const endId = clock.phase === 'said' ? clock.wordId : null;
  const settleWord = useEffectEvent((id: number) => {
    settle().then(() => setSettledId(id), logError);
  });
  const giveAnswer = useEffectEvent(() => clock.phase === 'said' && void answer(clock.correct));
  useEffect(() => {
    if (endId === null) return;
    if (endId === settledId) giveAnswer();
    else settleWord(endId);
  }, [endId, settledId]);

  useEffect(() => {
    if (active && waiting) return deviceClock.after(IDLE_DISARM_MS, () => setArmed(false));
  }, [active, waiting]);

  const keysWanted = focused && timing !== 'off';
  useEffect(() => {
    if (!keysWanted) return;
    return listenToTimerKeys({
      onSpaceDown: (atMs) => send(down(atMs)),
      onSpaceUp: (atMs) => send(up(atMs)),
      onBlur: () => send({ type: 'interrupted' }),
      onEscape: () => send({ type: 'reset' }),
    });
  }, [keysWanted]);

  return {
    clock,
    microphone: active ? (listening ? 'listening' : 'starting') : 'off',
    setArmed,
    handDown: (atMs) => send(down(atMs)),
    handUp: (atMs) => send(up(atMs)),
    answer,
    reset: () => send({ type: 'reset' }),
  };
}

const down = (atMs: number): VoiceEvent => ({ type: 'down', fingersBefore: 0, fingers: 1, atMs });
const up = (atMs: number): VoiceEvent => ({ type: 'up', fingers: 0, atMs });

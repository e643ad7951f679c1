import { formatMoves, parseMoves, type Move } from '@cube-timer/core/cube';
import {
  PLAYBACK_START,
  movesOf,
  stepPlayback,
  stickersAlong,
  turningMove,
  type Playback,
  type PlaybackAction,
  type Sequence,
} from '@cube-timer/core/playback';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from '../reduced-motion';
import type { Cube3DProps } from './Cube3D';

const QUARTER_TURN_MS = 550;
const HALF_TURN_MS = 850;
/** Between two moves, with the next one's arrow showing. */
const REST_MS = 450;

function turnMs({ turns }: Move): number {
  return Math.abs(turns) === 2 ? HALF_TURN_MS : QUARTER_TURN_MS;
}

export interface PlaybackControls extends Playback {
  moves: readonly Move[];
  finished: boolean;
  send: (action: PlaybackAction) => void;
  /** Spread these on a `Cube3D`. */
  cube: Pick<Cube3DProps, 'stickers' | 'arrow' | 'turn' | 'subject'>;
}

interface PlaybackOptions {
  speed?: number;
  /** Holds the next move back, as while the last is still being read aloud. */
  waiting?: boolean;
  /** The position to open at. */
  startAt?: number;
}

/**
 * Plays a sequence, from paused, and rewinds when it or the cube changes. Timers keep the pace and
 * the drawing only follows, so it plays just the same on the flat picture.
 */
export function usePlayback(
  stickers: string,
  sequence: Sequence,
  { speed = 1, waiting = false, startAt = 0 }: PlaybackOptions = {},
): PlaybackControls {
  const notation = formatMoves(movesOf(sequence));
  const subject = `${stickers} ${notation}`;
  const moves = useMemo(() => parseMoves(notation), [notation]);
  const states = useMemo(() => stickersAlong(stickers, moves), [stickers, moves]);
  const opening = stepPlayback(PLAYBACK_START, { type: 'jump', position: startAt }, moves.length);
  const [kept, keep] = useState({ subject, state: opening });
  if (kept.subject !== subject) keep({ subject, state: opening });
  const state = kept.subject === subject ? kept.state : opening;
  const { position, turning, playing } = state;
  const send = useCallback(
    (action: PlaybackAction) =>
      keep((last) => ({ ...last, state: stepPlayback(last.state, action, moves.length) })),
    [moves],
  );

  // A turn keeps the speed that it began with, or it would start over as the slider moves.
  const [turnSpeed, setTurnSpeed] = useState(speed);
  if (turning === null && turnSpeed !== speed) setTurnSpeed(speed);
  const reducedMotion = useReducedMotion();
  const turn = useMemo(() => {
    const move = turningMove(moves, { position, turning });
    return move ? { move, durationMs: turnMs(move) / turnSpeed } : undefined;
  }, [moves, position, turning, turnSpeed]);
  useEffect(() => {
    if (!turn) return;
    const timer = setTimeout(() => send({ type: 'turned' }), reducedMotion ? 0 : turn.durationMs);
    return () => clearTimeout(timer);
  }, [turn, reducedMotion, send]);

  const resting = playing && !turn && !waiting;
  const restMs = (REST_MS + (reducedMotion ? QUARTER_TURN_MS : 0)) / speed;
  useEffect(() => {
    if (!resting) return;
    const timer = setTimeout(() => send({ type: 'rested' }), restMs);
    return () => clearTimeout(timer);
  }, [resting, restMs, position, send]);

  if (!useIsFocused() && playing) send({ type: 'pause' });

  return {
    ...state,
    moves,
    finished: position === moves.length && !turn,
    send,
    cube: {
      subject,
      stickers: states[position],
      arrow: turn?.move ?? moves[position],
      turn: reducedMotion ? undefined : turn,
    },
  };
}

import { applyMoves, type Move } from '../cube';

export interface Playback {
  /** How many moves have been made on the cube that is shown. */
  position: number;
  /** The turn under way: 1 makes the next move, and -1 takes back the last. */
  turning: 1 | -1 | null;
  playing: boolean;
}

export type PlaybackAction =
  | { type: 'play' | 'pause' | 'forward' | 'back' | 'turned' }
  | { type: 'jump'; position: number }
  /** The wait between two moves is over. */
  | { type: 'rested' };

export const PLAYBACK_START: Playback = { position: 0, turning: null, playing: false };

/** A step during a turn completes that turn at once, so quick taps are never lost. */
export function stepPlayback(state: Playback, action: PlaybackAction, length: number): Playback {
  const landed = state.position + (state.turning ?? 0);
  switch (action.type) {
    case 'play':
      if (length === 0) return state;
      if (state.turning === null && landed === length) return { ...PLAYBACK_START, playing: true };
      return { ...state, turning: state.turning ?? 1, playing: true };
    case 'pause':
      return { ...state, playing: false };
    case 'forward':
      return { position: landed, turning: landed < length ? 1 : null, playing: false };
    case 'back':
      return { position: landed, turning: landed > 0 ? -1 : null, playing: false };
    case 'jump':
      return { ...PLAYBACK_START, position: Math.max(0, Math.min(length, action.position)) };
    case 'turned':
      return { position: landed, turning: null, playing: state.playing && landed < length };
    case 'rested':
      return state.playing && state.turning === null ? { ...state, turning: 1 } : state;
  }
}

/** The move that the layer is making now. Going back, a half turn retraces its own way. */
export function turningMove(
  moves: readonly Move[],
  { position, turning }: Omit<Playback, 'playing'>,
): Move | null {
  if (turning === null) return null;
  if (turning === 1) return moves[position];
  const { layer, turns } = moves[position - 1];
  return { layer, turns: -turns as Move['turns'] };
}

/** The cube before each move, and after the last. */
export function stickersAlong(start: string, moves: readonly Move[]): string[] {
  const states = [start];
  for (const move of moves) states.push(applyMoves(states[states.length - 1], [move]));
  return states;
}

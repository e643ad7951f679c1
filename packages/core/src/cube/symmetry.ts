import { invertMove, type Layer, type Move } from './notation';

/** What each layer was called before a `y`. A minus marks one that then turned the other way. */
const BEFORE_Y: Partial<Record<Layer, Layer | `-${Layer}`>> = {
  ...{ F: 'R', R: 'B', B: 'L', L: 'F', f: 'r', r: 'b', b: 'l', l: 'f' },
  ...{ M: 'S', S: '-M', x: '-z', z: 'x' },
};
const OTHER_HAND: Partial<Record<Layer, Layer>> = { R: 'L', L: 'R', r: 'l', l: 'r' };

function beforeY(move: Move): Move {
  const name = BEFORE_Y[move.layer] ?? move.layer;
  const renamed = { ...move, layer: name.slice(-1) as Layer };
  return name.startsWith('-') ? invertMove(renamed) : renamed;
}

/** Moves that were meant to follow so many `y` rotations, as they are made without rotating. */
export function withoutSpin(moves: readonly Move[], quarters: number): Move[] {
  return quarters === 0 ? [...moves] : withoutSpin(moves.map(beforeY), quarters - 1);
}

/** The same moves for the other hand: `R U R'` becomes `L' U' L`. */
export function mirrorMoves(moves: readonly Move[]): Move[] {
  return moves.map((move) =>
    move.layer === 'M' || move.layer === 'x'
      ? move
      : invertMove({ ...move, layer: OTHER_HAND[move.layer] ?? move.layer }),
  );
}

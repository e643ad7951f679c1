import type { Layer, Move } from './notation';

/** By the number of quarter turns, clockwise. */
const AMOUNTS = [undefined, 1, 2, -1] as const;

export function isRotation({ layer }: Move): boolean {
  return layer === 'x' || layer === 'y' || layer === 'z';
}

/** A half turn or a slice is one turn, and turning the whole cube is none. */
export function countTurns(moves: readonly Move[]): number {
  return moves.filter((move) => !isRotation(move)).length;
}

/** All the turns of one layer among these, as one move or none. */
export function netTurn(moves: readonly Move[], layer: Layer): Move[] {
  const quarters = moves.reduce(
    (sum, move) => sum + (move.layer === layer ? move.turns + 4 : 0),
    0,
  );
  const turns = AMOUNTS[quarters % 4];
  return turns ? [{ layer, turns }] : [];
}

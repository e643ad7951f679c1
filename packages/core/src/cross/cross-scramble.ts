import {
  formatMoves,
  invertMoves,
  oppositeFace,
  parseMoves,
  randomScramble,
  type Face,
  type Move,
} from '../cube';
import type { Random } from '../interfaces';
import { SOLVED_CROSS, crossAfter, shortestCross, type CrossState } from './cross-search';

/** Only 1 cross in 1,100 is shorter, and 1 in 1,860 is longer. */
export const CROSS_LENGTHS = [3, 4, 5, 6, 7] as const;
export type CrossLength = (typeof CROSS_LENGTHS)[number];

/** From here up, a random scramble has the length often enough to wait for one. */
const COMMON_FROM_TURNS = 5;
/** The commonest distance between two cross states. */
const OPENING_TURNS = 6;
const AFTER_Z2: Record<Face, Face> = { U: 'D', D: 'U', R: 'L', L: 'R', F: 'F', B: 'B' };

function randomCross(length: CrossLength, random: Random): CrossState {
  for (;;) {
    const walk = parseMoves(randomScramble(random));
    const state = crossAfter(
      SOLVED_CROSS,
      length < COMMON_FROM_TURNS ? walk.slice(0, length) : walk,
    );
    if (shortestCross(state).length === length) return state;
  }
}

function hasNothingToMerge(moves: readonly Move[]): boolean {
  return moves.every(({ layer }, index) => {
    const last = moves[index - 1]?.layer;
    const sandwiched = layer === moves[index - 2]?.layer && last === oppositeFace(layer as Face);
    return layer !== last && !sandwiched;
  });
}

/**
 * A 20-move scramble, for white on top, whose shortest white cross has this many turns. Its opening
 * moves are the ones worked out, so that its last moves say nothing about the solution.
 */
export function crossScramble(length: CrossLength, random: Random): string {
  const wanted = randomCross(length, random);
  for (;;) {
    const ending = parseMoves(randomScramble(random)).slice(OPENING_TURNS);
    const opening = invertMoves(shortestCross(crossAfter(wanted, invertMoves(ending))));
    const moves = [...opening, ...ending];
    if (opening.length === OPENING_TURNS && hasNothingToMerge(moves)) {
      return formatMoves(moves.map((move) => ({ ...move, layer: AFTER_Z2[move.layer as Face] })));
    }
  }
}

import {
  NotationError,
  SOLVED_FACELETS,
  WHITE_ON_TOP,
  applyMoves,
  formatMoves,
  paintFacelets,
  parseMoves,
  type Colour,
} from '../../cube';
import { withLastLayer } from '../../lessons/lesson';
import { stepOfStickers } from './find-step';

const PRACTICE_MAX_MOVES = 100;

export type PracticeCube =
  { error?: undefined; scramble: string; solved: string; scrambled: string } | { error: string };

/** The cube that a typed scramble makes, from solved with white on top and green in front. */
export function practiceCube(typed: string, lastLayer: Colour = 'Y'): PracticeCube {
  try {
    const moves = parseMoves(typed);
    if (moves.length > PRACTICE_MAX_MOVES) {
      return { error: `Use a scramble of at most ${PRACTICE_MAX_MOVES} moves.` };
    }
    const solved = withLastLayer(paintFacelets(SOLVED_FACELETS, WHITE_ON_TOP), lastLayer);
    const scrambled = applyMoves(solved, moves);
    return stepOfStickers(scrambled) === 'solved'
      ? { error: 'That leaves the cube solved. Add some moves.' }
      : { scramble: formatMoves(moves), solved, scrambled };
  } catch (error) {
    if (error instanceof NotationError) return { error: error.message };
    throw error;
  }
}

import {
  NotationError,
  SOLVED_FACELETS,
  WHITE_ON_TOP,
  applyMoves,
  paintFacelets,
} from '@cube-timer/core/cube';

export const SCRAMBLE_HOLD = 'White top, green front';

/** The scrambled cube. Null when there are no moves to read, as an imported solve may have. */
export function scrambledStickers(scramble: string): string | null {
  if (scramble.trim() === '') return null;
  try {
    return applyMoves(paintFacelets(SOLVED_FACELETS, WHITE_ON_TOP), scramble);
  } catch (error) {
    if (error instanceof NotationError) return null;
    throw error;
  }
}

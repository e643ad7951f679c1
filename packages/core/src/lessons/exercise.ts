import { COLOUR_NAMES, applyMoves, formatMoves, parseMoves, type Colour } from '../cube';
import { PIECE_KINDS, PIECE_SLOTS, startingStickers, type TryPage } from './lesson';

export type Attempt =
  | { status: 'done' }
  /** `next` is the button to press, if one fits. */
  | { status: 'going'; next: string | undefined }
  | { status: 'astray' };

/** Judges the buttons pressed so far by the cube that they leave, so any way there counts. */
export function judgeAttempt(page: TryPage, pressed: readonly string[]): Attempt {
  const start = startingStickers(page.cube);
  const answer = parseMoves(page.moves);
  const made = parseMoves(pressed.join(' '));
  const now = applyMoves(start, made);
  const goal = applyMoves(start, answer);
  // Where the point is to come back to the start, a move and its undoing is not the lesson.
  if (now === goal && (goal !== start || made.length >= answer.length)) return { status: 'done' };
  for (let count = Math.min(made.length, answer.length - 1); count >= 0; count--) {
    if (applyMoves(start, answer.slice(0, count)) !== now) continue;
    const rest = `${formatMoves(answer.slice(count))} `;
    const next = page.buttons.find(({ move }) => rest.startsWith(`${move} `));
    return { status: 'going', next: next?.move };
  }
  return { status: 'astray' };
}

/** The facelets of the piece that carries this one. */
export function pieceAt(facelet: number): readonly number[] {
  return PIECE_SLOTS.find((slot) => slot.includes(facelet)) ?? [];
}

/** "white, green and red corner" */
export function namePiece(stickers: string, slot: readonly number[]): string {
  const colours = slot.map((index) => COLOUR_NAMES[stickers[index].toUpperCase() as Colour]);
  return `${colours.join(', ').replace(/, (\w+)$/, ' and $1')} ${PIECE_KINDS[slot.length - 1]}`;
}

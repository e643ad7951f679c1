import { applyMoves, formatMoves, parseMoves } from '../cube';
import { startingStickers, type TryPage } from './lesson';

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

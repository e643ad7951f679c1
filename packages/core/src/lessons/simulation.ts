import { SOLVED_FACELETS, STICKER_PLACES, applyMoves, namedByCentres, stickersAt } from '../cube';
import { judgeAttempt } from './exercise';
import {
  PIECE_SLOTS,
  focusedFacelets,
  startingStickers,
  type Claim,
  type Lesson,
  type LessonPage,
  type TryPage,
} from './lesson';
import { movesOf } from '../playback';

function solvedTo(stickers: string): Claim['solvedTo'] {
  const facelets = namedByCentres(stickers);
  const wrong = STICKER_PLACES.filter(({ face }, index) => facelets[index] !== face);
  if (wrong.some(({ position: [x, y, z] }) => y === -1 && x * z === 0)) return 'nothing';
  if (wrong.some(({ position: [, y] }) => y < 1)) return 'cross';
  if (wrong.some(({ face }) => face === 'U')) return 'f2l';
  return wrong.length > 0 ? 'oll' : 'cube';
}

function coloursAt(stickers: string, place: string): string {
  const slot = PIECE_SLOTS.find(
    (facelets) =>
      facelets.length === place.length &&
      facelets.every((index) => place.includes(SOLVED_FACELETS[index])),
  );
  if (!slot) return 'no piece';
  const faces = stickersAt(SOLVED_FACELETS, slot);
  return Array.from(place, (face) => stickers[slot[faces.indexOf(face)]]).join('');
}

/** Each way in which the cube differs from what is claimed of it. */
function claimErrors(dimmed: string, claim: Claim): string[] {
  const stickers = dimmed.toUpperCase();
  const comparisons = Object.entries(claim.shows ?? {}).map(([place, colours]) => [
    place,
    coloursAt(stickers, place),
    colours,
  ]);
  if (claim.solvedTo) comparisons.push(['solvedTo', `${solvedTo(stickers)}`, claim.solvedTo]);
  if (comparisons.length === 0) return ['nothing is claimed'];
  return comparisons
    .filter(([, found, claimed]) => found !== claimed)
    .map(([what, found, claimed]) => `${what} is ${found}, not ${claimed}`);
}

function hintsFinish(page: TryPage, pressed: readonly string[] = []): boolean {
  const attempt = judgeAttempt(page, pressed);
  if (attempt.status !== 'going') return attempt.status === 'done';
  return attempt.next !== undefined && hintsFinish(page, [...pressed, attempt.next]);
}

function pageErrors(page: LessonPage): string[] {
  const start = startingStickers(page.cube);
  const errors = [...(page.cube.focus ?? []), ...(page.kind === 'find' ? [page.target] : [])]
    .filter((entry) => focusedFacelets(start.toUpperCase(), entry).length === 0)
    .map((entry) => `no piece is “${entry}”`);
  const check = (when: string, stickers: string, claim: Claim = {}): void => {
    errors.push(...claimErrors(stickers, claim).map((error) => `at the ${when}, ${error}`));
  };
  if ('moves' in page && page.moves) {
    check('start', start, page.cube.starts);
    check('end', applyMoves(start, movesOf(page.moves)), page.ends);
  } else if (page.cube.starts) {
    check('start', start, page.cube.starts);
  }
  if (page.kind === 'try' && !hintsFinish(page)) errors.push('its buttons can’t make its moves');
  if (page.kind === 'check' && !page.choices.some(({ label }) => label === page.answer)) {
    errors.push('the answer is not among the choices');
  }
  return errors;
}

/** Simulates every page. A sound lesson has no errors; a page with moves must claim both ends. */
export function lessonErrors({ pages }: Lesson): string[] {
  return pages.flatMap((page) => pageErrors(page).map((error) => `${page.title}: ${error}`));
}

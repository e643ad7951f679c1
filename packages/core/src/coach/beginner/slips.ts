import {
  SOLVED_FACELETS,
  applyMoves,
  formatMoves,
  invertMove,
  invertMoves,
  netTurn,
  parseMoves,
  type Move,
} from '../../cube';
import { movesOf, turningPart } from '../../playback';
import { holdNow } from '../page';
import { playing, type CoachPage } from './coach-pages';
import { doRest, doSequence, doTurn, isSequenceName, type Action } from './sequences';

/** A likely way to have gone wrong on a page. */
export interface Slip {
  title: string;
  /** The moves really made, from the page's start. */
  moves: string;
  cube: string;
}

/** `dropped` moves of the page, from `at`, gave way to `added`. */
interface Edit {
  title: string;
  at: number;
  dropped: number;
  added: readonly Move[];
}

const MOST_SLIPS = 6;

function misturned(move: Move, at: number): Edit {
  const part = turningPart(move);
  return Math.abs(move.turns) === 2
    ? { title: `I turned the ${part} only once`, at, dropped: 1, added: [{ ...move, turns: 1 }] }
    : { title: `I turned the ${part} the wrong way`, at, dropped: 1, added: [invertMove(move)] };
}

function miscounted(label: string, moves: readonly Move[], end: number): Edit[] {
  const name = label === 'Corner cycle' ? 'corner cycle' : label;
  return [
    { title: `One ${name} too few`, at: end - moves.length, dropped: moves.length, added: [] },
    { title: `One ${name} too many`, at: end, dropped: 0, added: moves },
    { title: `I left out the ${name}’s last move`, at: end - 1, dropped: 1, added: [] },
  ];
}

/** The likeliest first: the latest sequence's count, a lone turn, then any recent turn. */
function editsOf({ actions, groups }: CoachPage, made: number): Edit[] {
  const meant = movesOf(groups);
  const counts: Edit[][] = [];
  const loneTurns: Edit[] = [];
  let end = 0;
  for (const { label, moves: notation, times } of actions) {
    const moves = parseMoves(notation);
    end += moves.length * times;
    if (end > made) break;
    if (isSequenceName(label)) counts.unshift(miscounted(label, moves, end));
    else if (moves.length === 1) loneTurns.push(misturned(moves[0], end - 1));
  }
  const recent = meant.slice(0, made).map(misturned).reverse();
  const [latest = [], ...earlier] = counts;
  const justNow = made < meant.length ? recent.slice(0, 1) : [];
  return [...justNow, ...latest, ...loneTurns, ...earlier.flat(), ...recent];
}

/** The stickers of the three faces that a picture of this page shows. */
function inPicture(cube: string, { view }: CoachPage): string {
  const faces = view === 'left' ? 'UFL' : view === 'bottom' ? 'DFR' : 'UFR';
  return Array.from(cube)
    .filter((_, index) => faces.includes(SOLVED_FACELETS[index]))
    .join('');
}

/**
 * What the cube may have become, `made` moves into a page. Nobody slips before the first move, so 0
 * stands for all of them. No two look alike in a picture, and none looks like the right cube.
 */
export function likelySlips(page: CoachPage, made: number): Slip[] {
  const all = movesOf(page.groups);
  const meant = made > 0 ? all.slice(0, made) : all;
  const pictures = new Set([inPicture(applyMoves(page.before, meant), page)]);
  const slips: Slip[] = [];
  for (const { title, at, dropped, added } of editsOf(page, meant.length)) {
    const moves = [...meant.slice(0, at), ...added, ...meant.slice(at + dropped)];
    const cube = applyMoves(page.before, moves);
    if (pictures.has(inPicture(cube, page))) continue;
    pictures.add(inPicture(cube, page));
    slips.push({ title, moves: formatMoves(moves), cube });
  }
  return slips.slice(0, MOST_SLIPS);
}

/** What is left of these actions once `made` of their moves have been made. */
function actionsAfter([first, ...later]: readonly Action[], made: number): Action[] {
  if (!first) return [];
  if (made === 0) return [first, ...later];
  const moves = first.moves.split(' ');
  if (made >= moves.length * first.times) {
    return actionsAfter(later, made - moves.length * first.times);
  }
  const begun = made % moves.length;
  const times = first.times - Math.ceil(made / moves.length);
  return [
    ...(begun > 0 ? doRest('The rest of it', moves.slice(begun).join(' ')) : []),
    ...(times > 0 && isSequenceName(first.label) ? [doSequence(first.label, times)] : []),
    ...later,
  ];
}

/** The page that leads from a slip to where `page` should have led. */
export function mendingPage(page: CoachPage, slipped: string): CoachPage {
  const meant = movesOf(page.groups);
  const made = parseMoves(slipped);
  const firstWrong = made.findIndex(
    ({ layer, turns }, at) => layer !== meant.at(at)?.layer || turns !== meant[at].turns,
  );
  const right = firstWrong < 0 ? made.length : firstWrong;
  const back = invertMoves(made.slice(right));
  // A layer that was turned wrongly goes straight to where it should be.
  const [last, next] = [back.at(-1), meant.at(right)];
  const merges = last !== undefined && last.layer === next?.layer;
  const undo = merges ? [...back.slice(0, -1), ...netTurn([last, next], last.layer)] : back;
  const cube = applyMoves(page.before, made);
  return {
    ...playing(cube, [
      ...doTurn('Put it right', formatMoves(undo)),
      ...actionsAfter(page.actions, merges ? right + 1 : right),
    ]),
    kind: 'piece',
    step: page.step,
    title: 'Put it right',
    hold: holdNow(page, cube),
    why: 'Nothing is lost. Everyone slips, and these moves mend it.',
    outcome: page.outcome,
    shown: cube,
    view: page.view,
  };
}

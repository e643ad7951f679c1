import {
  EDGE_SLOTS,
  ORIENTATIONS,
  SOLVED_FACELETS,
  WHITE_ON_TOP,
  applyMoves,
  centreIndex,
  dimStickers,
  formatMoves,
  namedByCentres,
  paintFacelets,
  pieceShowing,
  stickersAt,
  type Move,
} from '../cube';
import { crossStateOf, shortestCrosses } from './cross-search';

/** Up to `most` shortest solutions of the cross on D, in face turns. */
export function crossSolutions(facelets: string, most: number): Move[][] {
  if (facelets.length !== 54) {
    throw new RangeError(`A cube has 54 stickers, not ${facelets.length}.`);
  }
  const named = namedByCentres(facelets);
  const edges = EDGE_SLOTS.map((slot) => pieceShowing(stickersAt(named, slot)));
  const state = crossStateOf((home) => {
    const slot = edges.findIndex((edge) => edge?.home === home);
    const edge = edges[slot];
    if (!edge) throw new RangeError('One of the four cross edges is missing.');
    return slot * 2 + edge.twist;
  });
  return shortestCrosses(state, most);
}

/** A shortest solution of the cross on D. It is empty if the cross is solved. */
export function solveCross(facelets: string): string {
  return formatMoves(crossSolutions(facelets, 1)[0]);
}

export interface WhiteCross {
  /** The scrambled cube, as held for the scramble, with all but the centres and cross edges dimmed. */
  stickers: string;
  /** Puts white on the bottom: `z2`, unless the scramble itself turned the cube. */
  rotation: string;
  solution: string;
  turns: number;
}

/** For a scramble applied with white on top and green in front. Bad notation throws. */
export function bestWhiteCross(scramble: string): WhiteCross {
  const painted = paintFacelets(SOLVED_FACELETS, WHITE_ON_TOP);
  const whiteEdges = EDGE_SLOTS.filter((slot) => stickersAt(painted, slot).includes('W')).flat();
  const dimmed = dimStickers(painted, (index) => index % 9 === 4 || whiteEdges.includes(index));
  const stickers = applyMoves(dimmed, scramble);
  const rotation = ORIENTATIONS.find(
    (candidate) => applyMoves(stickers, candidate)[centreIndex('D')] === 'W',
  ) as string;
  const solution = solveCross(applyMoves(stickers, rotation).toUpperCase());
  return { stickers, rotation, solution, turns: solution === '' ? 0 : solution.split(' ').length };
}

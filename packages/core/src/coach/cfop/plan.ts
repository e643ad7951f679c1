import {
  ORIENTATIONS,
  WHITE_ON_TOP,
  paintFacelets,
  validateCube,
  type Colour,
  type Face,
} from '../../cube';
import { holdsWith, turned } from '../../cube/held-cube';
import type { Stage } from '../../results';
import { chooseCross, crossPage } from './cross-page';
import { lastLayerPage } from './last-layer';
import { notationOf } from './overview';
import type { CfopPage } from './page';
import { choosePair } from './pair-order';
import { pairPages } from './pair-pages';
import { solverWith, type Solver } from './solver';

function nextPages(cube: string, solver: Solver): CfopPage[] {
  const choice = choosePair(cube, solver);
  if (choice) return pairPages(cube, choice);
  const look = lastLayerPage(cube, solver);
  return look ? [look] : [];
}

/**
 * The rest of the solve, for a cube given as colour letters and held in any way. Each page is
 * worked out only when it is asked for.
 */
export function* cfopPages(stickers: string, cross: Colour, solver: Solver): Generator<CfopPage> {
  const { reason } = validateCube(stickers);
  if (reason) throw new RangeError(`Turning cannot solve this cube: ${reason}.`);
  const held = turned(stickers, holdsWith(stickers, cross, 'D')[0]);
  const choice = chooseCross(held, solver);
  let pages = choice.moves.length > 0 ? [crossPage(held, choice)] : nextPages(held, solver);
  while (pages.length > 0) {
    yield* pages;
    pages = nextPages(pages[pages.length - 1].after, solver);
  }
}

/** The rotation that takes a cube from one hold to another. */
function rotationBetween(stickers: string, held: string): string {
  return ORIENTATIONS.filter((rotation) => turned(stickers, rotation) === held)[0];
}

export interface CfopInstruction {
  stage: Stage;
  caseId: string | null;
  moves: string;
  instruction: string;
}

/**
 * A CFOP solve with the cross in the colour that `crossFace` stands for. `known` lists case ids,
 * and is all of them by default. Colours are named as for a scramble: U is white and F is green.
 */
export function planCfopSolve(
  facelets: string,
  crossFace: Face,
  known?: readonly string[],
): CfopInstruction[] {
  const stickers = paintFacelets(facelets, WHITE_ON_TOP);
  const pages = [...cfopPages(stickers, WHITE_ON_TOP[crossFace], solverWith(known))];
  return pages.map((page, index) => {
    const { stage, caseId, hold, title, why, recipe, doing, outcome, before } = page;
    const rotation = index === 0 ? rotationBetween(stickers, before) : '';
    const sentences = [
      hold.words,
      `${title}.`,
      why,
      recipe.replace(/\.?$/, '.'),
      ...doing,
      outcome,
    ];
    return {
      stage,
      caseId,
      moves: `${rotation} ${notationOf(page)}`.trim(),
      instruction: sentences.join(' '),
    };
  });
}

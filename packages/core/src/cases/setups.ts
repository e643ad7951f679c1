import content from '../content/cases/setups.json' with { type: 'json' };
import {
  SOLVED_FACELETS,
  YELLOW_ON_TOP,
  applyMoves,
  formatMoves,
  netTurn,
  paintFacelets,
  parseMoves,
  pickOne,
} from '../cube';
import { undone } from '../cube/held-cube';
import type { Random } from '../interfaces';
import type { AlgCase } from './catalogue';
import { TOP_TURNS, patternOf } from './patterns';

const SETUPS: Record<string, string[]> = content;

export interface CaseSetup {
  /** Made on a solved cube, with yellow on top and green in front. */
  moves: string;
  /** What the moves leave, with the stickers that the case ignores blank. */
  stickers: string;
  /** The turn of the top that brings it to the library's picture, where every algorithm starts. */
  lineUp: string;
  /** The turn of the top that a PLL still needs after its algorithm. */
  finish: string;
}

/** Each gives the case exactly as pictured, and none is its algorithm backwards. */
export function setupsOf({ id }: AlgCase): readonly string[] {
  return SETUPS[id];
}

/** Joins two sequences, and makes one move of the U turns that meet. */
export function joinAtTopTurn(first: string, second: string): string {
  const [, head, ending = ''] = /^(.*?)\s*(U2?'?)?$/.exec(first) ?? [];
  const [, opening = '', tail] = /^(U2?'?)?\s*(.*)$/.exec(second) ?? [];
  const turn = formatMoves(netTurn(parseMoves(ending + opening), 'U'));
  return [head, turn, tail].filter(Boolean).join(' ');
}

/** One of the case's setups at any of four angles, and for a PLL in any of four colourings. */
export function caseSetup(algCase: AlgCase, random: Random): CaseSetup {
  const first = algCase.set === 'PLL' ? pickOne(TOP_TURNS, random) : '';
  const last = pickOne(TOP_TURNS, random);
  const moves = joinAtTopTurn(joinAtTopTurn(first, pickOne(setupsOf(algCase), random)), last);
  const pattern = patternOf(applyMoves(SOLVED_FACELETS, moves), algCase.set);
  return {
    moves,
    stickers: paintFacelets(pattern, YELLOW_ON_TOP),
    lineUp: undone(last),
    finish: undone(first),
  };
}

import { COLOUR_NAMES, countTurns, dimStickers, type Colour, type Face } from '../../cube';
import { CENTRES, centreOf, turned } from '../../cube/held-cube';
import { movesOf } from '../../playback';
import type { Stage } from '../../results';
import { holdOf, type PlayerPage, type Prompt } from '../page';
import { capitalised } from '../wording';

/** The cross, a pair, a lifted piece, one look at the last layer, or its last turn. */
export interface CfopPage extends PlayerPage {
  recipe: string;
  stage: Stage;
  /** The case whose algorithm it uses. */
  caseId: string | null;
  /** In F2L, the side colours of the pair. */
  pair?: string;
  /** A first look at OLL, in which the corners don't count. */
  byEdges?: boolean;
  /** On the first of two looks, the case that would do it in one. */
  oneLookId?: string;
  /** For someone who wants to try first: a question, then a hint. */
  prompts: Prompt[];
  turns: number;
}

type Draft = Omit<CfopPage, 'kind' | 'hold' | 'before' | 'after' | 'turns'>;

export function colourName(sticker: string): string {
  return COLOUR_NAMES[sticker as Colour];
}

export function centreColour(cube: string, face: Face): string {
  return colourName(centreOf(cube, face));
}

export function turnsInWords(turns: number): string {
  return `${turns} ${turns === 1 ? 'turn' : 'turns'}`;
}

/** The cube with only these facelets and the centres bright. */
export function spotlight(cube: string, facelets: readonly number[]): string {
  return dimStickers(cube, (index) => facelets.includes(index) || CENTRES.includes(index));
}

export function pageFrom(before: string, draft: Draft): CfopPage {
  const groups = draft.groups.filter(({ moves }) => moves !== '');
  const hold = `${centreColour(before, 'U')} on top, ${centreColour(before, 'F')} in front.`;
  return {
    ...draft,
    kind: 'piece',
    groups,
    hold: holdOf(before, capitalised(hold)),
    before,
    after: groups.reduce((cube, { moves }) => turned(cube, moves), before),
    turns: countTurns(movesOf(groups)),
  };
}

import { applyMoves, dimStickers, validateCube } from '../../cube';
import { turned, type Slot } from '../../cube/held-cube';
import type { Viewpoint } from '../../playback';
import { holdByColours, holdOf, type PlayerPage } from '../page';
import { colourSchemeOf } from './colour-scheme';
import type { StepNumber } from './find-step';
import { planForStickers, type CoachInstruction } from './plan';
import { doTurn, groupsOfActions, movesOfActions, type Action } from './sequences';
import { beginnerSteps } from './steps';

/** One screenful of coaching: a piece to solve, or the warning before step 7. */
export interface CoachPage extends PlayerPage {
  step: StepNumber;
  actions: readonly Action[];
  /** The case of the step that it is, and where its piece starts, for the coach's questions. */
  caseId?: string;
  piece?: Slot;
}

const SEEN_FROM: Partial<Record<string, Viewpoint>> = {
  'edge-on-left': 'left',
  'middle-goes-left': 'left',
  'edge-underneath': 'bottom',
  'white-layer-turned': 'bottom',
  'yellow-dot': 'above',
  'yellow-l': 'above',
  'yellow-line': 'above',
};
const FIRST_TWISTS = ['twist-twice', 'twist-four-times'];

/** The parts of a page that follow from its cube and its actions. */
export function playing(
  before: string,
  actions: readonly Action[],
): Pick<CoachPage, 'before' | 'after' | 'actions' | 'doing' | 'groups'> {
  return {
    before,
    after: applyMoves(before, movesOfActions(actions)),
    actions,
    doing: actions.map(({ words }) => words),
    groups: groupsOfActions(actions),
  };
}

function piecePage(instruction: CoachInstruction): CoachPage {
  const { step, caseId, piece, title, why, outcome, actions, held, focus } = instruction;
  const hold = holdOf(held, instruction.hold);
  return {
    ...playing(held, actions),
    kind: 'piece',
    step,
    caseId,
    piece,
    title,
    hold,
    why,
    outcome,
    shown: dimStickers(held, (index) => focus.includes(index)),
    view: hold.top === 'W' ? 'bottom' : (SEEN_FROM[caseId] ?? 'top'),
  };
}

function warningPage({ held }: CoachInstruction): CoachPage {
  const upright = turned(held, 'z2');
  return {
    ...playing(upright, doTurn('Turn it over', 'z2')),
    kind: 'warning',
    step: 7,
    title: 'Before the last step',
    hold: holdByColours(upright),
    why: beginnerSteps[6].warning ?? '',
    outcome: colourSchemeOf(held).reword('White is on top, and yellow is underneath.'),
    shown: upright,
    view: 'top',
  };
}

/** Whether these are the colours of a cube that can be solved. */
export function canBeCoached(stickers: string): boolean {
  return /^[WYGBOR]{54}$/.test(stickers) && validateCube(stickers).ok;
}

export function coachPages(stickers: string): CoachPage[] {
  return planForStickers(stickers).flatMap((instruction) =>
    FIRST_TWISTS.includes(instruction.caseId)
      ? [warningPage(instruction), piecePage(instruction)]
      : piecePage(instruction),
  );
}

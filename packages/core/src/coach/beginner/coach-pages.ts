import { dimStickers, validateCube } from '../../cube';
import type { Viewpoint } from '../../playback';
import { holdOf, type PlayerPage } from '../page';
import type { StepNumber } from './find-step';
import { centreOf, holdsWith, turned } from '../../cube/held-cube';
import { planForStickers, type CoachInstruction } from './plan';
import { groupsOfActions, movesOfActions, type Action } from './sequences';
import { beginnerSteps } from './steps';
import { listed } from '../wording';

/** One screenful of coaching: a piece to solve, or the warning before step 7. */
export interface CoachPage extends PlayerPage {
  step: StepNumber;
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

function recipeOf(actions: readonly Action[]): string {
  if (actions.length === 1) return actions[0].words;
  const names = actions.map(({ label, times }) => (times > 1 ? `${label} × ${times}` : label));
  return `Moves: ${names.join(', ')}.`;
}

function piecePage(instruction: CoachInstruction): CoachPage {
  const { step, caseId, title, why, outcome, actions, held, focus } = instruction;
  const hold = holdOf(held, instruction.hold);
  return {
    kind: 'piece',
    step,
    title,
    hold,
    why,
    recipe: recipeOf(actions),
    doing: actions.map(({ words }) => words),
    outcome,
    before: held,
    after: turned(held, movesOfActions(actions)),
    shown: dimStickers(held, (index) => focus.includes(index)),
    groups: groupsOfActions(actions),
    view: hold.top === 'W' ? 'bottom' : (SEEN_FROM[caseId] ?? 'top'),
  };
}

function warningPage({ held, hold }: CoachInstruction): CoachPage {
  const upright = turned(held, 'z2');
  return {
    kind: 'warning',
    step: 7,
    title: 'Before the last step',
    hold: holdOf(upright, hold.replace('white', 'yellow')),
    why: beginnerSteps[6].warning ?? '',
    recipe: 'Turn it over.',
    doing: ['Turn the whole cube upside down, keeping the same side in front.'],
    outcome: 'White is on top, and yellow is underneath.',
    before: upright,
    after: held,
    shown: upright,
    groups: [{ name: 'A new move, called z2', moves: 'z2' }],
    view: 'top',
  };
}

/** Whether these are the colours of a cube that can be solved, with yellow opposite white. */
export function canBeCoached(stickers: string): boolean {
  return (
    /^[WYGBOR]{54}$/.test(stickers) &&
    validateCube(stickers).ok &&
    centreOf(turned(stickers, holdsWith(stickers, 'W', 'D')[0]), 'U') === 'Y'
  );
}

export function coachPages(stickers: string): CoachPage[] {
  return planForStickers(stickers).flatMap((instruction) =>
    FIRST_TWISTS.includes(instruction.caseId)
      ? [warningPage(instruction), piecePage(instruction)]
      : piecePage(instruction),
  );
}

/** What to say on opening a page that begins a step, so that a skipped step isn't a puzzle. */
export function newsAt(pages: readonly CoachPage[], index: number): string | undefined {
  if (index === 0) return 'The centres tell you how to hold it.';
  const finished = beginnerSteps.slice(pages[index - 1].step - 1, pages[index].step - 1);
  if (finished.length === 0) return undefined;
  const [{ number }, ...skipped] = finished;
  const numbers = listed(skipped.map((step) => String(step.number)));
  const luck = skipped.length > 1 ? `so are steps ${numbers}` : `so is step ${numbers}`;
  return `Step ${number} is done${skipped.length > 0 ? ` and, by luck, ${luck}` : ''}.`;
}

/** Where a learner is in a coached solve. It holds cubes, so it outlives a change to the planner. */
export interface CoachPlace {
  source: 'scan' | 'practice';
  /** The cube as the coach first saw it. */
  start: string;
  /** The `before` of the open page. */
  now: string;
  /** How many of that page's moves have been made. */
  move: number;
  step: StepNumber;
}

export function placeAt(
  { source, start }: Pick<CoachPlace, 'source' | 'start'>,
  { before, step }: CoachPage,
): CoachPlace {
  return { source, start, now: before, move: 0, step };
}

/** The pages that a place belongs to. One of them starts at `now`. */
export function pagesAround({ start, now }: Pick<CoachPlace, 'start' | 'now'>): CoachPage[] {
  const pages = coachPages(start);
  return pages.some(({ before }) => before === now) ? pages : coachPages(now);
}

/**
 * The lessons that are done once the page at `index` is passed. A scanned cube shows the steps
 * before the coach's first as done too; a practice scramble that happens to skip them doesn't.
 */
export function lessonsDoneBy(
  pages: readonly CoachPage[],
  index: number,
  source: CoachPlace['source'],
): string[] {
  const first = source === 'scan' ? 1 : pages[0].step;
  const next = pages[index + 1]?.step ?? Infinity;
  return beginnerSteps
    .filter(({ number }) => number >= first && number < next)
    .map(({ lessonId }) => lessonId);
}

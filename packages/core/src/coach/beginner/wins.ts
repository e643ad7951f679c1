import { EDGE_SLOTS, dimStickers } from '../../cube';
import {
  BOTTOM_CORNERS,
  CENTRES,
  MIDDLE_EDGES,
  TOP_CORNERS,
  TOP_EDGES,
  carries,
  holdsWith,
  turned,
} from '../../cube/held-cube';
import { startingStickers } from '../../lessons/lesson';
import type { Viewpoint } from '../../playback';
import { listed } from '../wording';
import { colourSchemeOf } from './colour-scheme';
import type { StepNumber } from './find-step';
import { beginnerSteps, type BeginnerStep } from './steps';

/** A finished step, as it is celebrated. */
export interface Win {
  title: string;
  text: string;
  /** The cube, with only what has been won so far in colour. */
  stickers: string;
  view?: Viewpoint;
  /** How many of the seven steps are behind. */
  done: number;
}

/** The pieces that steps 3 to 6 each add to the white edges. */
const WON_FROM_STEP_3 = [BOTTOM_CORNERS, MIDDLE_EDGES, TOP_EDGES, TOP_CORNERS];

/** The cube has just finished `step`. Any steps before `next` needed no moves. */
export function winOf(step: StepNumber, stickers: string, next: number = step + 1): Win {
  const cube = turned(stickers, holdsWith(stickers, 'W', 'D')[0]);
  const { won, goal } = beginnerSteps[step - 1];
  const { reword } = colourSchemeOf(cube);
  const lit = [
    ...CENTRES,
    ...EDGE_SLOTS.filter((slot) => carries(cube, slot, 'W')).flat(),
    ...WON_FROM_STEP_3.slice(0, Math.max(0, next - 3)).flat(2),
  ];
  const skipped = beginnerSteps.slice(step, next - 1).map(({ number }) => String(number));
  const luck = skipped.length > 1 ? `steps ${listed(skipped)} are` : `step ${skipped[0]} is`;
  return {
    title: reword(won.title),
    text: skipped.length > 0 ? `And what luck: ${luck} done too.` : reword(won.text),
    stickers: dimStickers(cube, (index) => lit.includes(index)),
    view: goal.cube.view,
    done: next - 1,
  };
}

/** For a learner whose own cube the app hasn't seen. */
export function pictureWin({ number, goal }: BeginnerStep): Win {
  return winOf(number, startingStickers({ ...goal.cube, focus: undefined }));
}

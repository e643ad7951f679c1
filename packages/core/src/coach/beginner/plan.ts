import { FACES, centreIndex, oppositeFace, validateCube, type Face } from '../../cube';
import { colourSchemeOf } from './colour-scheme';
import { beginnerStateOf, type BeginnerState, type StepNumber } from './find-step';
import {
  BOTTOM_EDGES,
  CENTRES,
  DFR,
  TOP_CORNERS,
  TOP_EDGES,
  centreOf,
  facesOut,
  holdsWith,
  turned,
} from '../../cube/held-cube';
import { middleEdgeTasks } from './middle-edges';
import { doTurn, movesOfActions } from './sequences';
import type { Task, TaskFinder } from './task';
import { bringLayersBack, canKeepGoing, lastTurn, twistTasks } from './twist-corners';
import { whiteCornerTasks } from './white-corners';
import { daisyTasks, whiteCrossTasks } from './white-edges';
import { holdWords, type ColourNames } from './wording';
import { finishHalfDone, placeCornerTasks, yellowCrossTasks } from './yellow-layer';

export interface CoachInstruction extends Omit<Task, 'detour'> {
  step: StepNumber;
  /** Every move, beginning with the turns of the whole cube that reach the hold. */
  moves: string;
  /** All the words, in the order in which they are needed. */
  instruction: string;
  hold: string;
  /** The cube in that hold, before the first action. `focus` points into it, centres included. */
  held: string;
}

/** Tasks to do one after another, once the cube has been turned to this hold. */
interface Stint {
  rotation: string;
  tasks: Task[];
}

const FINDERS: Record<Exclude<StepNumber, 7>, TaskFinder> = {
  1: daisyTasks,
  2: whiteCrossTasks,
  3: whiteCornerTasks,
  4: middleEdgeTasks,
  5: yellowCrossTasks,
  6: placeCornerTasks,
};
const DETOUR_MOVES = 100;

function effortOf({ actions, detour }: Task): number {
  return movesOfActions(actions).split(' ').length + (detour ? DETOUR_MOVES : 0);
}

function easiestTask(cube: string, white: string, names: ColourNames, find: TaskFinder): Stint {
  const [{ rotation, task }] = holdsWith(cube, white, 'D')
    .flatMap((rotation, regrip) =>
      find(turned(cube, rotation), names).map((task) => ({
        rotation,
        task,
        effort: effortOf(task) + regrip / 4,
      })),
    )
    .sort((one, other) => one.effort - other.effort);
  return { rotation, tasks: [task] };
}

function lineUpWhiteLayer(turn: string): Task {
  return {
    caseId: 'white-layer-turned',
    title: 'Line up the white cross',
    why: 'Nothing is lost. The bottom layer has only been turned.',
    focus: BOTTOM_EDGES.flat(),
    actions: doTurn('Line up', turn),
    outcome: 'The side of each white edge matches the centre above it.',
  };
}

function finishStepSeven(cube: string, white: string, names: ColourNames): Stint {
  const [upright] = holdsWith(cube, white, 'D');
  const held = turned(cube, upright);
  if (TOP_CORNERS.every((slot) => facesOut(held, slot))) {
    return centreOf(cube, 'U') === white
      ? { rotation: '', tasks: lastTurn(cube, 'D', BOTTOM_EDGES) }
      : { rotation: upright, tasks: lastTurn(held, 'U', TOP_EDGES) };
  }
  const [rotation] = holdsWith(cube, white, 'U').filter(
    (hold) => !facesOut(turned(cube, hold), DFR),
  );
  return { rotation, tasks: twistTasks(turned(cube, rotation), names) };
}

function nextStint(
  cube: string,
  white: string,
  names: ColourNames,
  state: Exclude<BeginnerState, { kind: 'solved' }>,
): Stint {
  if (state.kind === 'layer-turned') {
    return { rotation: holdsWith(cube, white, 'D')[0], tasks: [lineUpWhiteLayer(state.turn)] };
  }
  if (state.kind === 'half-done') {
    return { rotation: state.ending.rotation, tasks: [finishHalfDone(state.ending)] };
  }
  if (state.kind === 'paused') {
    const { pause } = state;
    const held = turned(cube, pause.rotation);
    return {
      rotation: pause.rotation,
      tasks: canKeepGoing(pause) ? twistTasks(held, names, pause) : [bringLayersBack(held, pause)],
    };
  }
  return state.step === 7
    ? finishStepSeven(cube, white, names)
    : easiestTask(cube, white, names, FINDERS[state.step]);
}

function instructionFor(
  { detour: _, ...task }: Task,
  step: StepNumber,
  cube: string,
  rotation: string,
  names: ColourNames,
): CoachInstruction {
  const hold = holdWords(cube, rotation, names);
  const doing = task.actions.map(({ words }) => words).join(' ');
  return {
    ...task,
    step,
    hold,
    held: turned(cube, rotation),
    focus: [...task.focus, ...CENTRES],
    moves: `${rotation} ${movesOfActions(task.actions)}`.trim(),
    instruction: `${hold} ${task.title}. ${task.why} ${doing} Afterwards: ${task.outcome}`,
  };
}

// The cube is read afresh after each piece, as a scan would read it, so that scanning part of the
// way through never changes the step.
function planFrom(start: string, white: string, names: ColourNames): CoachInstruction[] {
  const { reason } = validateCube(start);
  if (reason) throw new RangeError(`Turning cannot solve this cube: ${reason}.`);
  const plan: CoachInstruction[] = [];
  let cube = start;
  for (;;) {
    const state = beginnerStateOf(cube, white);
    if (state.kind === 'solved') return plan;
    const { rotation, tasks } = nextStint(cube, white, names, state);
    for (const [index, task] of tasks.entries()) {
      const next = instructionFor(task, state.step, cube, index === 0 ? rotation : '', names);
      plan.push(next);
      cube = turned(next.held, movesOfActions(task.actions));
    }
  }
}

/**
 * The rest of the solve, one piece at a time. `whiteFace` is the letter that stands for white.
 * Facelets don't tell the side colours, so pieces and holds are named by where they are.
 */
export function planBeginnerSolve(facelets: string, whiteFace: Face): CoachInstruction[] {
  const at = FACES.find((face) => facelets[centreIndex(face)] === whiteFace) ?? whiteFace;
  const yellow = facelets[centreIndex(oppositeFace(at))];
  return planFrom(facelets, whiteFace, { [whiteFace]: 'white', [yellow]: 'yellow' });
}

/** The same, for a cube given as colour letters. Pieces and holds are named by their colours. */
export function planForStickers(stickers: string): CoachInstruction[] {
  const { names, reword } = colourSchemeOf(stickers);
  return planFrom(stickers, 'W', names).map((next) => ({
    ...next,
    title: reword(next.title),
    hold: reword(next.hold),
    why: reword(next.why),
    outcome: reword(next.outcome),
    instruction: reword(next.instruction),
    actions: next.actions.map((action) => ({ ...action, words: reword(action.words) })),
  }));
}

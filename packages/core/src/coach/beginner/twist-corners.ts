import { formatMoves, invertMoves, parseMoves } from '../../cube';
import { isStrayStart, movesMade, type Pause } from './find-step';
import {
  BOTTOM_CORNERS,
  BOTTOM_EDGES,
  DFR,
  DLF,
  areSolved,
  centreOf,
  facesOut,
  turnUntil,
  turned,
  type Slot,
} from '../../cube/held-cube';
import {
  NAMED_SEQUENCES,
  doRest,
  doSequence,
  doTurn,
  movesOfActions,
  type Action,
  type Hand,
} from './sequences';
import type { Task } from './task';
import { capitalised, placeName } from '../wording';
import { pieceName, type ColourNames } from './wording';

// Everything here has the cube upside down: yellow on the bottom.

const WORKING_CORNER: Record<Hand, { slot: Slot; place: string }> = {
  Righty: { slot: DFR, place: 'front right' },
  Lefty: { slot: DLF, place: 'front left' },
};

function untwisted(cube: string): boolean {
  return BOTTOM_CORNERS.every((slot) => facesOut(cube, slot));
}

function outcomeOf(cube: string): string {
  return untwisted(cube)
    ? 'The whole bottom is yellow, and the rest of the cube has come back.'
    : 'Its yellow square faces down. The rest may look mixed up. Keep the same side in front.';
}

function timesUntilYellowDown(cube: string, hand: Hand): number {
  let times = 0;
  for (let state = cube; !facesOut(state, WORKING_CORNER[hand].slot); times++) {
    state = turned(state, NAMED_SEQUENCES[hand]);
  }
  return times;
}

function finishSequence({ hand, movesLeft }: Pause): Action[] {
  const rest = parseMoves(NAMED_SEQUENCES[hand]).slice(4 - (movesLeft % 4));
  return doRest(`Finish ${hand}`, formatMoves(rest));
}

function repeat(hand: Hand, times: number): Action[] {
  return times > 0 ? [doSequence(hand, times)] : [];
}

function twistNextCorner(cube: string, hand: Hand, names: ColourNames): Task {
  const { slot, place } = WORKING_CORNER[hand];
  const bring = turnUntil(cube, 'D', (tried) => !facesOut(tried, slot)) ?? '';
  const ready = turned(cube, bring);
  const times = timesUntilYellowDown(ready, hand);
  const colours = slot.map((index) => ready[index]);
  const [from] = BOTTOM_CORNERS.filter((corner) =>
    corner.every((index) => colours.includes(cube[index])),
  );
  const actions = [
    ...doTurn('Turn only the bottom', bring, `That brings the corner to the ${place}.`),
    doSequence(hand, times),
  ];
  return {
    caseId: bring ? 'twist-next' : times === 2 ? 'twist-twice' : 'twist-four-times',
    title: capitalised(pieceName(cube, from, names)),
    why: `It is ${placeName(from)}. Its yellow square needs to face down.`,
    focus: from,
    piece: from,
    actions,
    outcome: outcomeOf(turned(cube, movesOfActions(actions))),
  };
}

function keepGoing(cube: string, pause: Pause): Task[] {
  const finish = finishSequence(pause);
  const times = timesUntilYellowDown(turned(cube, movesOfActions(finish)), pause.hand);
  const actions = [...finish, ...repeat(pause.hand, times)];
  if (actions.length === 0) return [];
  return [
    {
      caseId: 'twist-paused',
      title: 'Keep going',
      why: `Nothing is lost. You are part of the way through twisting the corner at the bottom ${WORKING_CORNER[pause.hand].place}.`,
      focus: Array.from(cube).flatMap((colour, index) =>
        colour === centreOf(cube, 'D') ? index : [],
      ),
      actions,
      outcome: outcomeOf(turned(cube, movesOfActions(actions))),
    },
  ];
}

export function lastTurn(cube: string, layer: 'U' | 'D', edges: readonly Slot[]): Task[] {
  const turn = turnUntil(cube, layer, (tried) => areSolved(tried, edges));
  return doTurn('Last turn', turn).map((action) => ({
    caseId: 'last-turn',
    title: 'The last turn',
    why: 'The yellow layer is finished. It only needs lining up.',
    focus: Array.from(cube, (_, index) => index),
    actions: [action],
    outcome: 'Every side is one colour. Solved!',
  }));
}

/** The rest of the solve. The hold never changes, so it is planned in one go. */
export function twistTasks(start: string, names: ColourNames, pause?: Pause): Task[] {
  const tasks = pause ? keepGoing(start, pause) : [];
  let cube = turned(start, movesOfActions(tasks.flatMap(({ actions }) => actions)));
  while (!untwisted(cube)) {
    const task = twistNextCorner(cube, pause?.hand ?? 'Righty', names);
    tasks.push(task);
    cube = turned(cube, movesOfActions(task.actions));
  }
  return [...tasks, ...lastTurn(cube, 'D', BOTTOM_EDGES)];
}

/** Whether the learner can carry on from a pause, or began the Rightys before step 7 needed them. */
export function canKeepGoing(pause: Pause): boolean {
  return (pause.then === 7 || pause.then === 'solved') && !isStrayStart(pause);
}

export function bringLayersBack(cube: string, pause: Pause): Task {
  const { hand, movesLeft } = pause;
  const stray = parseMoves(NAMED_SEQUENCES[hand]).slice(0, movesMade(pause));
  const way = isStrayStart(pause)
    ? {
        why: 'Nothing is lost. A turn or two by accident is hiding your first two layers.',
        actions: doTurn('Undo', formatMoves(invertMoves(stray)), 'That undoes the slip.'),
      }
    : {
        why: `Nothing is lost. An unfinished set of ${hand}s is hiding your first two layers.`,
        actions: [...finishSequence(pause), ...repeat(hand, Math.floor(movesLeft / 4))],
      };
  return {
    ...way,
    caseId: 'twist-too-soon',
    title: 'Bring your layers back',
    focus: Array.from(cube, (_, index) => index),
    outcome: 'The white layer and the middle layer are whole again.',
  };
}

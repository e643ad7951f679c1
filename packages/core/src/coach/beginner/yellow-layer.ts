import type { Ending } from './half-done';
import {
  TOP_CORNERS,
  TOP_EDGES,
  UB,
  UF,
  UL,
  UR,
  URF,
  areSolved,
  belongsIn,
  centreOf,
  facesOut,
  turnUntil,
  turned,
} from '../../cube/held-cube';
import { NAMED_SEQUENCES, doRest, doSequence, doTurn, type Action } from './sequences';
import type { Task, TaskFinder } from './task';
import { pieceName } from './wording';

const GROW_CROSS = [
  ...doTurn('Turn the front', 'F'),
  doSequence('Righty'),
  ...doTurn('Turn it back', "F'"),
];

const SHAPES = [
  {
    caseId: 'yellow-line',
    arms: [UL, UR],
    title: 'Yellow line',
    why: 'Two yellow edges make a line, from left to right. Ignore the corners.',
    outcome: 'There is a yellow cross on top.',
  },
  {
    caseId: 'yellow-l',
    arms: [UB, UL],
    title: 'Yellow L shape',
    why: 'Two yellow edges make an L shape, at the back and the left. Ignore the corners.',
    outcome: 'The L shape has become a yellow line.',
  },
  {
    caseId: 'yellow-dot',
    arms: [],
    title: 'Yellow dot',
    why: 'No edge has yellow on top yet. Ignore the corners.',
    outcome: 'The dot has become a yellow L shape.',
  },
];

function lineUpYellowEdges(cube: string): Action[] {
  return doTurn(
    'Match the centres',
    turnUntil(cube, 'U', (tried) => areSolved(tried, TOP_EDGES)),
    'Now all four yellow edges match their centres.',
  );
}

function growCross(cube: string): Task[] {
  const focus = TOP_EDGES.flat().filter((index) => cube[index] === centreOf(cube, 'U'));
  return SHAPES.filter(({ arms }) =>
    TOP_EDGES.every((slot) => facesOut(cube, slot) === arms.includes(slot)),
  ).map(({ arms: _, ...words }) => ({ ...words, actions: GROW_CROSS, focus }));
}

function matchCross(cube: string): Task[] {
  const about = { title: 'Sides of the yellow cross', focus: TOP_EDGES.flat() };
  const sune = doSequence('Sune');
  const neighbours = turnUntil(cube, 'U', (tried) => areSolved(tried, [UB, UR]));
  if (neighbours !== undefined) {
    return [
      {
        ...about,
        caseId: 'match-neighbours',
        why: 'Only two yellow edges can match their centres, and they are next to each other.',
        actions: [
          ...doTurn('Match the centres', neighbours, 'Now the back and right edges match.'),
          sune,
          ...lineUpYellowEdges(turned(turned(cube, neighbours), sune.moves)),
        ],
        outcome: 'All four yellow edges match their centres.',
      },
    ];
  }
  const opposite = turnUntil(cube, 'U', (tried) => areSolved(tried, [UF, UB]));
  if (opposite === undefined) return [];
  return [
    {
      ...about,
      caseId: 'match-opposite',
      why: 'Only two yellow edges can match their centres, and they are opposite each other.',
      actions: [sune],
      outcome: 'The yellow cross is back, with its edges in a better order.',
    },
  ];
}

export function finishHalfDone({ moves, after }: Ending): Task {
  return {
    caseId: 'half-done',
    title: 'Finish your sequence',
    why: 'Nothing is lost. You stopped part of the way through, and that hides your first two layers.',
    focus: Array.from(after, (_, index) => index),
    actions: doRest('The rest of it', moves),
    outcome: 'The white layer and the middle layer are whole again.',
  };
}

export const yellowCrossTasks: TaskFinder = (cube) =>
  TOP_EDGES.every((slot) => facesOut(cube, slot)) ? matchCross(cube) : growCross(cube);

export const placeCornerTasks: TaskFinder = (cube, names) => {
  const lineUp = lineUpYellowEdges(cube);
  const linedUp = turned(cube, lineUp[0]?.moves ?? '');
  const placed = (state: string): number =>
    TOP_CORNERS.filter((slot) => belongsIn(state, slot, slot)).length;
  const about = { title: 'Yellow corners', focus: TOP_CORNERS.flat() };
  if (placed(linedUp) === 0) {
    return [
      {
        ...about,
        caseId: 'place-none',
        why: 'With the yellow edges matched, no corner is between its own three centres.',
        actions: [...lineUp, doSequence('Corner cycle')],
        outcome: 'One yellow corner is in its home. It may be twisted.',
      },
    ];
  }
  if (!belongsIn(linedUp, URF, URF)) return [];
  const times = placed(turned(linedUp, NAMED_SEQUENCES['Corner cycle'])) === 4 ? 1 : 2;
  const keeper = pieceName(linedUp, URF, names);
  return [
    {
      ...about,
      caseId: times === 1 ? 'place-once' : 'place-twice',
      why: `With the yellow edges matched, the ${keeper} at the front right is in its home. The other three must swap round.`,
      actions: [...lineUp, doSequence('Corner cycle', times)],
      outcome: 'Every yellow corner is in its home. Some may be twisted.',
    },
  ];
};

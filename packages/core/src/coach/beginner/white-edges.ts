import { stepByGoals } from './find-step';
import {
  DF,
  FL,
  FR,
  TOP_EDGES,
  UF,
  UL,
  UR,
  belongsIn,
  centreOf,
  isPetal,
  isSolvedAt,
  turnUntil,
  turned,
  type Slot,
} from '../../cube/held-cube';
import { doTurn, movesOfActions, type Action } from './sequences';
import { aboutPiece, type TaskFinder } from './task';
import { centreName } from './wording';

/** A turn of one side, and the top edge that it would knock out. */
interface Lift {
  label: string;
  move: string;
  result: string;
  knocksOut: Slot;
  side: string;
}

const LIFTED = 'That lifts the edge to the top.';
const RIGHT_UP: Lift = {
  label: 'Lift',
  move: 'R',
  result: LIFTED,
  knocksOut: UR,
  side: 'right',
};
const LEFT_UP: Lift = {
  label: 'Lift',
  move: "L'",
  result: LIFTED,
  knocksOut: UL,
  side: 'left',
};
const FRONT = { knocksOut: UF, side: 'front' };
const TO_THE_RIGHT = {
  ...FRONT,
  label: 'Edge to the side',
  result: 'That brings the edge to the right.',
};
const FACES_YOU = 'Its white square faces you, and needs to face up.';

const WHITE_EDGE_CASES = [
  { caseId: 'edge-on-right', slot: FR, white: FR[0], why: FACES_YOU, lifts: [RIGHT_UP] },
  { caseId: 'edge-on-left', slot: FL, white: FL[0], why: FACES_YOU, lifts: [LEFT_UP] },
  {
    caseId: 'edge-underneath',
    slot: DF,
    white: DF[0],
    why: 'Its white square faces down, and needs to face up.',
    lifts: [{ ...FRONT, label: 'Lift', move: 'F2', result: LIFTED }],
  },
  {
    caseId: 'edge-on-top',
    slot: UF,
    white: UF[1],
    why: FACES_YOU,
    lifts: [{ ...TO_THE_RIGHT, move: 'F' }, RIGHT_UP],
  },
  {
    caseId: 'edge-at-bottom',
    slot: DF,
    white: DF[1],
    why: FACES_YOU,
    lifts: [{ ...TO_THE_RIGHT, move: "F'" }, RIGHT_UP],
  },
];

function liftSparingPetals(cube: string, lifts: readonly Lift[]): Action[] {
  return lifts.reduce<Action[]>((actions, { label, move, result, knocksOut, side }) => {
    const soFar = turned(cube, movesOfActions(actions));
    const room = turnUntil(soFar, 'U', (tried) => !isPetal(tried, knocksOut));
    return [
      ...actions,
      ...doTurn('Make room', room, `Now no petal is in the way at the ${side}.`),
      ...doTurn(label, move, result),
    ];
  }, []);
}

function daisyOutcome(cube: string): string {
  const petals = TOP_EDGES.filter((slot) => isPetal(cube, slot)).length;
  if (petals === 4) return 'Four white petals surround the yellow centre. That is the daisy.';
  const made = `White faces up, beside the yellow centre. That is petal number ${petals}.`;
  return stepByGoals(cube) === 1
    ? made
    : `${made} You need no more: every other white edge is already right, on the bottom.`;
}

export const daisyTasks: TaskFinder = (cube, names) =>
  WHITE_EDGE_CASES.filter(
    ({ slot, white }) => cube[white] === centreOf(cube, 'D') && !isSolvedAt(cube, slot),
  ).map(({ caseId, slot, why, lifts }) => {
    const actions = liftSparingPetals(cube, lifts);
    const outcome = daisyOutcome(turned(cube, movesOfActions(actions)));
    const petals = TOP_EDGES.filter((edge) => isPetal(cube, edge)).map(([top]) => top);
    const focus = [...slot, ...petals];
    return { caseId, ...aboutPiece(cube, slot, names, why), focus, actions, outcome };
  });

export const whiteCrossTasks: TaskFinder = (cube, names) =>
  TOP_EDGES.filter((slot) => isPetal(cube, slot) && belongsIn(cube, slot, DF)).map((slot) => {
    const front = centreName(cube, 'F', names);
    const match = turnUntil(cube, 'U', (tried) => belongsIn(tried, UF, DF));
    return {
      caseId: match ? 'petal-unmatched' : 'petal-matched',
      ...aboutPiece(cube, slot, names, `This petal belongs under the ${front} centre.`),
      actions: [
        ...doTurn('Match the centre', match, `Now the petal’s side matches the ${front} centre.`),
        ...doTurn('Send down', 'F2', 'That sends the petal down.'),
      ],
      outcome: `Its white square faces down, and its side matches the ${front} centre.`,
    };
  });

import {
  DFR,
  TOP_CORNERS,
  URF,
  belongsIn,
  carries,
  centreOf,
  isSolvedAt,
  turnUntil,
  turned,
} from '../../cube/held-cube';
import { doSequence, doTurn } from './sequences';
import { aboutPiece, type Task, type TaskFinder } from './task';
import { centreName, type ColourNames } from './wording';

/** By where the white sticker is among the facelets of URF. */
const FROM_ABOVE = [
  { caseId: 'corner-white-up', faces: 'up', times: 3 },
  { caseId: 'corner-white-right', faces: 'right', times: 1 },
  { caseId: 'corner-white-front', faces: 'you', times: 5 },
];
const AT_HOME = 'It sits at the bottom front right with white down, and both its sides match.';

function cornersFromAbove(cube: string, names: ColourNames): Task[] {
  return TOP_CORNERS.filter((slot) => belongsIn(cube, slot, DFR)).map((slot) => {
    const line = turnUntil(cube, 'U', (tried) => belongsIn(tried, URF, DFR)) ?? '';
    const above = turned(cube, line);
    const { caseId, faces, times } =
      FROM_ABOVE[URF.findIndex((index) => above[index] === centreOf(cube, 'D'))];
    const righty = doSequence('Righty', times);
    const centres = `${centreName(cube, 'F', names)} and ${centreName(cube, 'R', names)} centres`;
    return {
      caseId,
      ...aboutPiece(cube, slot, names, `Its home is at the bottom, between the ${centres}.`),
      actions: [
        ...doTurn('Line up', line, 'Now the corner is above its home.'),
        { ...righty, words: `Its white square faces ${faces}. ${righty.words}` },
      ],
      outcome: AT_HOME,
    };
  });
}

function cornerStuckBelow(cube: string, names: ColourNames): Task[] {
  const white = centreOf(cube, 'D');
  if (!carries(cube, DFR, white) || isSolvedAt(cube, DFR)) return [];
  if (belongsIn(cube, DFR, DFR)) {
    return [
      {
        caseId: cube[DFR[2]] === white ? 'corner-twisted-right' : 'corner-twisted-front',
        ...aboutPiece(cube, DFR, names, 'That is its home, but white does not face down yet.'),
        actions: [doSequence('Righty', cube[DFR[2]] === white ? 2 : 4)],
        outcome: AT_HOME,
      },
    ];
  }
  return [
    {
      caseId: 'corner-wrong-home',
      ...aboutPiece(cube, DFR, names, 'That is another corner’s home, so it has to come out.'),
      actions: [doSequence('Righty')],
      outcome: 'It is in the top layer, ready to go to its own home.',
      detour: true,
    },
  ];
}

export const whiteCornerTasks: TaskFinder = (cube, names) => [
  ...cornersFromAbove(cube, names),
  ...cornerStuckBelow(cube, names),
];

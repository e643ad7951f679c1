import {
  FR,
  TOP_EDGES,
  UF,
  belongsIn,
  carries,
  centreOf,
  isSolvedAt,
  turnUntil,
} from '../../cube/held-cube';
import { doSequence, doTurn } from './sequences';
import { aboutPiece, type Task, type TaskFinder } from './task';
import { centreName, type ColourNames } from './wording';

const AWAY = 'That takes the front edge away from the gap.';
const SEND_RIGHT = [
  ...doTurn('Away from the gap', 'U', AWAY),
  doSequence('Righty'),
  ...doTurn('Turn the whole cube', 'y', 'Now the side that was on the right faces you.'),
  doSequence('Lefty'),
];
const SEND_LEFT = [
  ...doTurn('Away from the gap', "U'", AWAY),
  doSequence('Lefty'),
  ...doTurn('Turn the whole cube', "y'", 'Now the side that was on the left faces you.'),
  doSequence('Righty'),
];

function edgesFromAbove(cube: string, names: ColourNames): Task[] {
  const front = centreOf(cube, 'F');
  return TOP_EDGES.filter(
    (slot) => cube[slot[1]] === front && !carries(cube, slot, centreOf(cube, 'U')),
  ).map((slot) => {
    const top = cube[slot[0]];
    const goesRight = top === centreOf(cube, 'R');
    const side = goesRight ? 'right' : 'left';
    const match = turnUntil(cube, 'U', (tried) => tried[UF[0]] === top && tried[UF[1]] === front);
    const frontName = centreName(cube, 'F', names);
    const centres = `${frontName} and ${centreName(cube, goesRight ? 'R' : 'L', names)} centres`;
    return {
      caseId: `middle-goes-${side}`,
      ...aboutPiece(cube, slot, names, `Its home is the gap between the ${centres}.`),
      actions: [
        ...doTurn(
          'Match the centre',
          match,
          `Now the edge’s side matches the ${frontName} centre.`,
        ),
        ...(goesRight ? SEND_RIGHT : SEND_LEFT),
      ],
      outcome: 'It sits in the middle layer and matches both centres. The white layer is whole.',
    };
  });
}

function edgeStuckInMiddle(cube: string, names: ColourNames): Task[] {
  if (isSolvedAt(cube, FR) || carries(cube, FR, centreOf(cube, 'U'))) return [];
  const flipped = belongsIn(cube, FR, FR);
  const problem = flipped ? 'It is the wrong way round' : 'That is another edge’s home';
  return [
    {
      caseId: flipped ? 'middle-flipped' : 'middle-wrong-home',
      ...aboutPiece(cube, FR, names, `${problem}, so push it out with an edge from the top.`),
      actions: SEND_RIGHT,
      outcome: 'It is in the top layer, ready to go in properly. The white layer is whole.',
      detour: true,
    },
  ];
}

export const middleEdgeTasks: TaskFinder = (cube, names) => [
  ...edgesFromAbove(cube, names),
  ...edgeStuckInMiddle(cube, names),
];

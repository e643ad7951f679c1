import {
  TOP_TURNS,
  caseNickname,
  caseOnCube,
  caseTitle,
  casesWithIds,
  viewerGroups,
  type AlgCase,
  type NamedCase,
} from '../../cases';
import { STICKER_PLACES, formatMoves, netTurn, parseMoves } from '../../cube';
import {
  TOP_CORNERS,
  TOP_EDGES,
  areSolved,
  centreOf,
  facesOut,
  turnUntil,
  turned,
} from '../../cube/held-cube';
import { EDGE_SHAPES } from '../../lessons/ladder';
import type { MoveGroup } from '../../playback';
import { cheapest } from './choosing';
import { centreColour, pageFrom, spotlight, type CfopPage } from './page';
import type { Solver } from './solver';

const TOP_PIECES = [...TOP_CORNERS, ...TOP_EDGES];

/** The algorithms that put the corners right, as the first of two looks at PLL. */
const CORNER_SWAPS: Record<string, string> = {
  'PLL-T': 'Only one side has headlights. Hold it on the left.',
  'PLL-Y': 'No side has headlights, so start from any side.',
};

const hasTopCross = (cube: string): boolean => TOP_EDGES.every((edge) => facesOut(cube, edge));
const turnThatSolves = (cube: string, pieces = TOP_PIECES): string | undefined =>
  turnUntil(cube, 'U', (tried) => areSolved(tried, pieces));
const hasCornersRight = (cube: string): boolean => turnThatSolves(cube, TOP_CORNERS) !== undefined;

/** An algorithm, made from the right angle. */
interface Look {
  algCase: AlgCase;
  lineUp: string;
  /** With its brackets, and without the top turns at its two ends. */
  algorithm: string;
  /** False if the algorithm starts from another angle than the library's picture. */
  asPictured: boolean;
  after: string;
}

function lookWith(cube: string, algCase: AlgCase, lineUp: string, solver: Solver): Look {
  const [, opening = '', algorithm] =
    /^(U2?'? )?(.*?)( U2?'?)?$/.exec(solver.algorithmOf(algCase)) ?? [];
  const turn = formatMoves(netTurn(parseMoves(`${lineUp} ${opening}`), 'U'));
  const after = turned(turned(cube, turn), algorithm);
  return { algCase, lineUp: turn, algorithm, asPictured: opening === '', after };
}

/** Where a case looks the same from two sides, the one with fewer turns of the top is taken. */
function wholeLook(cube: string, { algCase, lineUps }: NamedCase, solver: Solver): Look {
  return cheapest(
    lineUps.map((lineUp) => lookWith(cube, algCase, lineUp, solver)),
    ({ lineUp, after }) =>
      Number(lineUp !== '') + Number(algCase.set === 'PLL' && turnThatSolves(after) !== ''),
  );
}

/** The first angle that works, with no eye to what it leaves. */
function firstLook(
  cube: string,
  ids: string[],
  isDone: (cube: string) => boolean,
  solver: Solver,
): Look {
  const looks = casesWithIds(ids).flatMap((algCase) =>
    TOP_TURNS.map((lineUp) => lookWith(cube, algCase, lineUp, solver)),
  );
  return cheapest(
    looks.filter(({ after }) => isDone(after)),
    ({ lineUp }) => Number(lineUp !== ''),
  );
}

interface LookWords {
  question: string;
  title: string;
  recognition: string;
  /** Leads into a recognition that describes the case as it stands after the line-up. */
  onceLinedUp?: string;
  outcome: string;
}

function lookPage(cube: string, look: Look, words: LookWords, lastTurn = ''): CfopPage {
  const { algCase, lineUp, algorithm, asPictured } = look;
  const top = centreOf(cube, 'U');
  const isOll = algCase.set === 'OLL';
  const lead = asPictured ? lineUp && words.onceLinedUp : 'As the library pictures it: ';
  const recognition = words.recognition.replaceAll('yellow', centreColour(cube, 'U'));
  const why = lead ? lead + recognition[0].toLowerCase() + recognition.slice(1) : recognition;
  const facelets = TOP_PIECES.flat().filter((index) =>
    isOll ? cube[index] === top : STICKER_PLACES[index].face !== 'U',
  );
  const shown = spotlight(cube, facelets);
  const groups: MoveGroup[] = [
    { name: 'Line up', moves: lineUp },
    ...viewerGroups(algorithm),
    { name: 'Last turn', moves: lastTurn },
  ];
  const parts = [
    lineUp && `Line up with ${lineUp}, then `,
    algorithm,
    lastTurn && `, then ${lastTurn}`,
  ];
  return pageFrom(cube, {
    stage: isOll ? 'oll' : 'pll',
    caseId: algCase.id,
    title: words.title,
    why,
    recipe: parts.join(''),
    doing: [],
    outcome: words.outcome,
    shown,
    groups,
    view: isOll ? 'above' : 'top',
    prompts: [
      { title: 'Name the case', text: words.question, shown: cube },
      { title: words.title, text: why, shown },
    ],
  });
}

function wholeCaseWords(algCase: AlgCase): Omit<LookWords, 'question' | 'outcome'> {
  return {
    title: [caseTitle(algCase), caseNickname(algCase)].filter(Boolean).join(', '),
    recognition: algCase.recognition,
    onceLinedUp: 'Once lined up: ',
  };
}

function ollPage(cube: string, named: NamedCase, solver: Solver): CfopPage {
  const { algCase } = named;
  const top = centreColour(cube, 'U');
  if (solver.knows(algCase) || hasTopCross(cube) || algCase.id in EDGE_SHAPES) {
    return lookPage(cube, wholeLook(cube, named, solver), {
      question: `Look only at ${top}, on the top and round its sides. Which case is it, and how do you hold it?`,
      ...wholeCaseWords(algCase),
      outcome: `The top is all ${top}.`,
    });
  }
  const look = firstLook(cube, Object.keys(EDGE_SHAPES), hasTopCross, solver);
  const { name = '', hold = '' } = EDGE_SHAPES[look.algCase.id] ?? {};
  const page = lookPage(cube, look, {
    question: `Ignore the corners. Do the ${top} edges on top make a line, an L or just a dot?`,
    title: `First look: the ${name.length > 1 ? name.toLowerCase() : name}`,
    recognition: hold,
    outcome: `There is a ${top} cross on top.`,
  });
  return { ...page, byEdges: true, oneLookId: algCase.id };
}

function pllPage(cube: string, named: NamedCase, solver: Solver): CfopPage {
  const { algCase } = named;
  if (solver.knows(algCase) || hasCornersRight(cube) || algCase.id in CORNER_SWAPS) {
    const look = wholeLook(cube, named, solver);
    const words = {
      question: 'Look round the top layer for bars, blocks and headlights. Which case is it?',
      ...wholeCaseWords(algCase),
      outcome: 'The cube is solved.',
    };
    return lookPage(cube, look, words, turnThatSolves(look.after));
  }
  const look = firstLook(cube, Object.keys(CORNER_SWAPS), hasCornersRight, solver);
  const page = lookPage(cube, look, {
    question: 'Look only at the top corners. Do the two on any side match, as headlights?',
    title: `First look: ${caseTitle(look.algCase)} for the corners`,
    recognition: CORNER_SWAPS[look.algCase.id],
    outcome: 'Every side has headlights.',
  });
  return { ...page, oneLookId: algCase.id };
}

function lastTurnPage(cube: string, turn: string): CfopPage {
  return pageFrom(cube, {
    stage: 'pll',
    caseId: null,
    title: 'One last turn',
    why: 'The top layer’s pieces are already in the right order, so no PLL is needed.',
    recipe: `Line it up with ${turn}.`,
    doing: [],
    outcome: 'The cube is solved.',
    shown: cube,
    groups: [{ name: 'Last turn', moves: turn }],
    view: 'top',
    prompts: [],
  });
}

/** The next look at a cube with two layers done. Undefined once it is solved. */
export function lastLayerPage(cube: string, solver: Solver): CfopPage | undefined {
  const oll = caseOnCube(cube, 'OLL');
  if (oll) return ollPage(cube, oll, solver);
  const pll = caseOnCube(cube, 'PLL');
  if (pll) return pllPage(cube, pll, solver);
  const turn = turnThatSolves(cube);
  return turn ? lastTurnPage(cube, turn) : undefined;
}

import { crossSolutions } from '../../cross';
import { STICKER_PLACES, applyMoves, formatMoves, type Move } from '../../cube';
import { BOTTOM_EDGES, centreOf, slotHolding, turned } from '../../cube/held-cube';
import { withoutSpin } from '../../cube/symmetry';
import { stickersAlong, type MoveGroup } from '../../playback';
import { capitalised, listed, sidesName } from '../wording';
import { cheapest } from './choosing';
import { centreColour, colourName, pageFrom, spotlight, turnsInWords, type CfopPage } from './page';
import { routesFrom } from './pair-order';
import { SPINS, openSlots } from './slots';
import type { Solver } from './solver';

const CROSSES_COMPARED = 12;
/** What a pair usually takes, and so what a cross saves by keeping or solving one. */
const USUAL_PAIR_TURNS = 7;
const TURN_EFFORTS: Partial<Record<Move['layer'], number>> = { B: 3, F: 1 };
const LAYER_WORDS = ['on the bottom', 'in the middle', 'on top'];

export interface CrossChoice {
  /** Turns the cube to the side from which the moves are easiest. */
  spin: string;
  moves: Move[];
}

/** Of the shortest crosses, the one that leaves the easiest first pair. The cross goes on D. */
export function chooseCross(cube: string, solver: Solver): CrossChoice {
  const solutions = crossSolutions(cube, CROSSES_COMPARED);
  if (solutions[0].length === 0) return { spin: '', moves: [] };
  const best = cheapest(solutions, (moves) => {
    const crossed = applyMoves(cube, moves);
    const [first] = routesFrom(crossed, solver);
    return first ? first.turns + (openSlots(crossed).length - 1) * USUAL_PAIR_TURNS : 0;
  });
  return cheapest(
    SPINS.map((spin, quarters) => ({ spin, moves: withoutSpin(best, (4 - quarters) % 4) })),
    ({ moves }) => moves.reduce((sum, { layer }) => sum + (TURN_EFFORTS[layer] ?? 0), 0),
  );
}

interface CrossEdge {
  colour: string;
  place: string;
  /** How many moves have been made when it comes down for good. */
  downAfter: number;
}

function crossEdges(cube: string, moves: readonly Move[]): CrossEdge[] {
  const states = stickersAlong(cube, moves);
  const solved = states[moves.length];
  return BOTTOM_EDGES.map((home) => {
    const isDown = states.map((state) => {
      const slot = slotHolding(state, home);
      return BOTTOM_EDGES.includes(slot) && state[slot[0]] === centreOf(cube, 'D');
    });
    const slot = slotHolding(cube, home);
    const layer = LAYER_WORDS[STICKER_PLACES[slot[0]].position[1] + 1];
    return {
      colour: colourName(solved[home[1]]),
      place: `${BOTTOM_EDGES.includes(slot) && !isDown[0] ? 'flipped ' : ''}${layer} at the ${sidesName(slot)}`,
      downAfter: isDown.lastIndexOf(false) + 1,
    };
  }).sort((a, b) => a.downAfter - b.downAfter);
}

export function crossPage(cube: string, { spin, moves }: CrossChoice): CfopPage {
  const held = turned(cube, spin);
  const cross = centreColour(held, 'D');
  const edges = crossEdges(held, moves);
  const moving = edges.filter(({ downAfter }) => downAfter > 0);
  const parts = moving.map(({ colour, downAfter }, index) => ({
    name: `${capitalised(colour)} edge`,
    moves: formatMoves(moves.slice(moving[index - 1]?.downAfter ?? 0, downAfter)),
    effect: `puts the ${colour} edge on the bottom`,
  }));
  const lineUp = formatMoves(moves.slice(edges[3].downAfter));
  if (lineUp !== '') {
    parts.push({ name: 'Line up', moves: lineUp, effect: 'lines all four up with their centres' });
  }
  const order =
    moving.length === 0
      ? 'All four are on the bottom, in the right order.'
      : moving.length === 1
        ? `Only the ${moving[0].colour} edge has to be placed.`
        : `Place them in this order: ${listed(moving.map(({ colour }) => colour))}.`;
  const places = listed(edges.map(({ colour, place }) => `${colour} ${place}`));
  const recipe = `${turnsInWords(moves.length)}, the fewest possible: ${formatMoves(moves)}`;
  const shown = spotlight(
    held,
    BOTTOM_EDGES.flatMap((home) => slotHolding(held, home)),
  );
  return pageFrom(held, {
    stage: 'cross',
    caseId: null,
    title: `The ${cross} cross`,
    why: `Find its edges: ${places}.`,
    recipe,
    doing: parts.map(({ moves: part, effect }) => `${part} ${effect}.`),
    outcome: `The ${cross} cross is on the bottom, and each edge matches its centre.`,
    shown,
    groups: parts.map(({ name, moves: part }): MoveGroup => ({ name, moves: part })),
    view: 'bottom',
    prompts: [
      {
        title: 'Plan the cross',
        text: `Find the four ${cross} edges. How much can you plan before your first turn?`,
        shown: held,
      },
      { title: `Look for ${turnsInWords(moves.length)}`, text: order, shown },
    ],
  });
}

import { munkres } from 'munkres';
import { CORNER_SLOTS, EDGE_SLOTS, FACES, centreIndex } from '../cube';
import { photoOf, type Misfits } from './colour-model';

export const CENTRES = FACES.map(centreIndex);
const OUTER_SQUARES = [...CORNER_SLOTS, ...EDGE_SLOTS].flat();

/** Gives each row a column of its own, at the least total cost. */
export function cheapestColumns(costs: Misfits): number[] {
  const columns: number[] = [];
  for (const [row, column] of munkres(costs)) columns[row] = column;
  return columns;
}

export function nearestColour(misfits: readonly number[]): number {
  return misfits.indexOf(Math.min(...misfits));
}

/** Gives each colour to the same number of these squares. */
function shareOut(misfits: Misfits, squares: readonly number[]): number[] {
  const each = squares.length / FACES.length;
  const nearest = squares.map((square) => nearestColour(misfits[square]));
  const even = FACES.every((_, colour) => nearest.filter((one) => one === colour).length === each);
  if (even) return nearest;
  const places = squares.map((_, place) => place % FACES.length);
  const costs = squares.map((square) => places.map((colour) => misfits[square][colour]));
  return cheapestColumns(costs).map((place) => places[place]);
}

/** The best reading with six different centres and nine of each colour. */
export function nineOfEach(misfits: Misfits): number[] {
  const colours: number[] = [];
  for (const squares of [CENTRES, OUTER_SQUARES]) {
    shareOut(misfits, squares).forEach((colour, at) => (colours[squares[at]] = colour));
  }
  return colours;
}

/**
 * The best reading in which every piece of a real cube appears once. It leaves twists, flips and
 * swaps as it finds them: forcing a solvable cube would hide a misread or a twisted corner.
 */
export function wholePieces(misfits: Misfits): number[] {
  const centres = shareOut(misfits, CENTRES);
  const colours: number[] = [];
  CENTRES.forEach((square, face) => (colours[square] = centres[face]));
  for (const slots of [CORNER_SLOTS, EDGE_SLOTS]) {
    const pieces = slots.map((slot) => slot.map((square) => centres[photoOf(square)]));
    const fits = slots.map((slot) => pieces.map((piece) => bestTwist(misfits, slot, piece)));
    cheapestColumns(fits.map((row) => row.map(({ cost }) => cost))).forEach((piece, at) => {
      const { twist } = fits[at][piece];
      slots[at].forEach((square, side, { length }) => {
        colours[square] = pieces[piece][(side + twist) % length];
      });
    });
  }
  return colours;
}

function bestTwist(
  misfits: Misfits,
  slot: readonly number[],
  piece: readonly number[],
): { twist: number; cost: number } {
  let best = { twist: 0, cost: Infinity };
  for (let twist = 0; twist < slot.length; twist++) {
    let cost = 0;
    for (let side = 0; side < slot.length; side++) {
      cost += misfits[slot[side]][piece[(side + twist) % slot.length]];
    }
    if (cost < best.cost) best = { twist, cost };
  }
  return best;
}

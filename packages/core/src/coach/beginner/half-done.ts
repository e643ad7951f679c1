import {
  BOTTOM_CORNERS,
  BOTTOM_EDGES,
  MIDDLE_EDGES,
  centreBeside,
  holdsWith,
  tableOf,
  turned,
} from '../../cube/held-cube';
import { NAMED_SEQUENCES } from './sequences';

/** A way to finish a sequence of step 5 or 6 that was broken off. */
export interface Ending {
  /** Brings yellow to the top, and the side that was in front to the front. */
  rotation: string;
  moves: string;
  /** The step that teaches the sequence. */
  step: 5 | 6;
  /** The cube after those moves. */
  after: string;
}

const LOWER_TWO_LAYERS = [...BOTTOM_CORNERS, ...MIDDLE_EDGES, ...BOTTOM_EDGES].flat();

const SEQUENCES = [
  [5, `F ${NAMED_SEQUENCES.Righty} F'`],
  [5, NAMED_SEQUENCES.Sune],
  [6, NAMED_SEQUENCES['Corner cycle']],
] as const;

const LAST_MOVES = SEQUENCES.flatMap(([step, sequence]) =>
  sequence
    .split(' ')
    .slice(1)
    .map((_, made, moves) => ({ step, moves: moves.slice(made).join(' ') })),
);

/** Every ending that brings the first two layers back, the shortest first. */
export function endingsFor(cube: string, white: string): Ending[] {
  return holdsWith(cube, white, 'D')
    .flatMap((rotation) => {
      const held = turned(cube, rotation);
      return LAST_MOVES.filter(({ moves }) => {
        const table = tableOf(moves);
        return LOWER_TWO_LAYERS.every((index) => held[table[index]] === held[centreBeside(index)]);
      }).map((last) => ({ ...last, rotation, after: turned(held, last.moves) }));
    })
    .sort((one, other) => one.moves.length - other.moves.length);
}

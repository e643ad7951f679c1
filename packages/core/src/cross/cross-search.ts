import { EDGE_SLOTS, FACES, permutationOfMove, type Move } from '../cube';

// A cross state is where the four bottom edges' bottom stickers are. Each is on one of 24 edge
// facelets, so a state is a four-digit number in base 24. Of those, 190,080 can happen.
const PLACES = 24;
const PAIRS = PLACES * PLACES;
const BOTTOM_EDGES = [4, 5, 6, 7];
/** No cross needs more than 8 turns, so a table of 4 leaves at most 4 to search for. */
const TABLE_TURNS = 4;
const LONGEST_CROSS = 8;

export type CrossState = number;

export const FACE_TURNS: readonly Move[] = FACES.flatMap((layer) =>
  ([1, -1, 2] as const).map((turns) => ({ layer, turns })),
);

const ALL_TURNS = FACE_TURNS.map((_, turn) => turn);

/** `placeOf` gives the edge facelet, from 0 to 23, that holds this slot's first sticker. */
export function crossStateOf(placeOf: (homeSlot: number) => number): CrossState {
  return BOTTOM_EDGES.reduce((state, slot) => state * PLACES + placeOf(slot), 0);
}

export const SOLVED_CROSS = crossStateOf((slot) => slot * 2);

interface Tables {
  /** For each face turn, where it takes each pair of places. */
  pairsAfter: Uint16Array[];
  /** One more than the turns from solved, for the 11,377 nearest states, and 0 for the rest. */
  nearness: Uint8Array;
  /** For each face turn, those that may come next. */
  turnsAfter: number[][];
}

let built: Tables | undefined;

function pairTable(move: Move): Uint16Array {
  const facelets = EDGE_SLOTS.flat();
  const sources = permutationOfMove(move);
  const after = facelets.map((facelet) => facelets.indexOf(sources.indexOf(facelet)));
  const table = new Uint16Array(PAIRS);
  for (let pair = 0; pair < PAIRS; pair++) {
    table[pair] = after[(pair / PLACES) | 0] * PLACES + after[pair % PLACES];
  }
  return table;
}

function moved(state: CrossState, pairs: Uint16Array): CrossState {
  return pairs[(state / PAIRS) | 0] * PAIRS + pairs[state % PAIRS];
}

function tables(): Tables {
  if (built) return built;
  const pairsAfter = FACE_TURNS.map(pairTable);
  const nearness = new Uint8Array(PAIRS * PAIRS);
  nearness[SOLVED_CROSS] = 1;
  const queue = [SOLVED_CROSS];
  for (let at = 0; nearness[queue[at]] <= TABLE_TURNS; at++) {
    for (let turn = 0; turn < pairsAfter.length; turn++) {
      const next = moved(queue[at], pairsAfter[turn]);
      if (nearness[next] > 0) continue;
      nearness[next] = nearness[queue[at]] + 1;
      queue.push(next);
    }
  }
  const turnsAfter = ALL_TURNS.map((last) => ALL_TURNS.filter((turn) => canFollow(turn, last)));
  return (built = { pairsAfter, nearness, turnsAfter });
}

/** The moves must be face turns. */
export function crossAfter(state: CrossState, moves: readonly Move[]): CrossState {
  const { pairsAfter } = tables();
  return moves.reduce((soFar, move) => {
    const turns = move.turns === -2 ? 2 : move.turns;
    const turn = FACE_TURNS.findIndex(
      (known) => known.layer === move.layer && known.turns === turns,
    );
    return moved(soFar, pairsAfter[turn]);
  }, state);
}

/** Opposite faces commute, so only one of their two orders is tried. */
function canFollow(turn: number, lastTurn: number): boolean {
  const [face, lastFace] = [Math.floor(turn / 3), Math.floor(lastTurn / 3)];
  return face !== lastFace && face !== lastFace - 3;
}

/** Up to `most` of the solutions that have exactly `length` turns. */
function crossesOfLength(start: CrossState, length: number, most: number): Move[][] {
  const { pairsAfter, nearness, turnsAfter } = tables();
  const found: Move[][] = [];
  const path: Move[] = [];
  const search = (state: CrossState, left: number, turns: readonly number[]): void => {
    if (left === 0) found.push([...path]);
    for (let at = 0; left > 0 && at < turns.length && found.length < most; at++) {
      const next = moved(state, pairsAfter[turns[at]]);
      // The table holds each distance plus one.
      if (left - 1 <= TABLE_TURNS && nearness[next] !== left) continue;
      path[length - left] = FACE_TURNS[turns[at]];
      search(next, left - 1, turnsAfter[turns[at]]);
    }
  };
  search(start, length, ALL_TURNS);
  return found;
}

/** Up to `most` different solutions, none longer than it has to be. */
export function shortestCrosses(start: CrossState, most: number): Move[][] {
  const { nearness } = tables();
  const least = nearness[start] > 0 ? nearness[start] - 1 : TABLE_TURNS + 1;
  for (let length = least; length <= LONGEST_CROSS; length++) {
    const found = crossesOfLength(start, length, most);
    if (found.length > 0) return found;
  }
  throw new RangeError('No cube has its bottom edges in those places.');
}

export function shortestCross(start: CrossState): Move[] {
  return shortestCrosses(start, 1)[0];
}

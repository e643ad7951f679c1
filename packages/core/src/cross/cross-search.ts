import { EDGE_SLOTS, FACES, permutationOfMove, type Move } from '../cube';

// A cross state is where the four bottom edges' bottom stickers are. Each is on one of 24 edge
// facelets, so a state is a four-digit number in base 24. Of those, 190,080 can happen.
const PLACES = 24;
const PAIRS = PLACES * PLACES;
const BOTTOM_EDGES = [4, 5, 6, 7];
/** No cross needs more than 8 turns, so a table of 4 leaves at most 4 to search for. */
const TABLE_TURNS = 4;
const SEARCH_TURNS = 4;

export type CrossState = number;

export const FACE_TURNS: readonly Move[] = FACES.flatMap((layer) =>
  ([1, -1, 2] as const).map((turns) => ({ layer, turns })),
);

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
  return (built = { pairsAfter, nearness });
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

/** Exactly `depth` turns that reach the table, or null if there are none. */
function turnsIntoTable(
  { pairsAfter, nearness }: Tables,
  start: CrossState,
  depth: number,
): Move[] | null {
  const search = (state: CrossState, left: number, lastFace: number): Move[] | null => {
    if (left === 0) return nearness[state] > 0 ? [] : null;
    for (let turn = 0; turn < pairsAfter.length; turn++) {
      const face = (turn / 3) | 0;
      // Opposite faces commute, so only one of their two orders is tried.
      if (face === lastFace || face === lastFace - 3) continue;
      const rest = search(moved(state, pairsAfter[turn]), left - 1, face);
      if (rest) return [FACE_TURNS[turn], ...rest];
    }
    return null;
  };
  return search(start, depth, -1);
}

/** The first depth that reaches the table reaches its rim, so the whole path is a shortest one. */
export function shortestCross(start: CrossState): Move[] {
  const { pairsAfter, nearness } = tables();
  for (let depth = 0; depth <= SEARCH_TURNS; depth++) {
    const moves = turnsIntoTable(tables(), start, depth);
    if (!moves) continue;
    for (let state = crossAfter(start, moves); state !== SOLVED_CROSS;) {
      const closer = nearness[state] - 1;
      const turn = pairsAfter.findIndex((pairs) => nearness[moved(state, pairs)] === closer);
      moves.push(FACE_TURNS[turn]);
      state = moved(state, pairsAfter[turn]);
    }
    return moves;
  }
  throw new RangeError('No cube has its bottom edges in those places.');
}

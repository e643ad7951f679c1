// Writes src/content/cases/setups.json. Run it after changing a case's pattern or algorithm:
//   pnpm exec tsx packages/core/scripts/generate-setups.js && pnpm format
import Cube from 'cubejs';
import { writeFileSync } from 'node:fs';
import { patternOf } from '../src/cases/patterns';
import cases from '../src/content/cases/cases.json';
import {
  SOLVED_FACELETS,
  applyMoves,
  formatMoves,
  invertMoves,
  parseMoves,
  permutationOf,
  permute,
} from '../src/cube';

const SETUPS_PER_CASE = 4;
const MIN_MOVES = 8;
const TABLE_DEPTH = 7;
/** A solution gives the answer away when this many of its first moves follow the algorithm. */
const TELLTALE_MOVES = 3;
const WATCHED_MOVES = 5;
const PLL_OPENINGS = ['R2', 'F2', 'L2', 'B2', 'U R2', "U' F2", "U' L2", 'U B2', 'D R2', "D' F2"];

const EASY_TURNS = [...'RUF']
  .flatMap((face) => [face, `${face}'`, `${face}2`])
  .map((move) => [move, permutationOf(move)]);

const undo = (moves) => formatMoves(invertMoves(parseMoves(moves)));
const split = (moves) => formatMoves(parseMoves(moves)).split(' ');

/** Every state that `depth` turns of R, U and F reach, with those turns. */
function* reached(state, depth, moves = '', lastFace = '') {
  if (depth === 0) return yield [state, moves];
  for (const [move, permutation] of EASY_TURNS) {
    if (move[0] === lastFace) continue;
    yield* reached(permute(state, permutation), depth - 1, `${moves} ${move}`, move[0]);
  }
}

const tables = new Map();

function tableOf(set) {
  if (tables.has(set)) return tables.get(set);
  const table = new Map();
  for (let depth = 0; depth <= TABLE_DEPTH; depth++) {
    for (const [state, moves] of reached(patternOf(SOLVED_FACELETS, set), depth)) {
      if (!table.has(state)) table.set(state, moves);
    }
  }
  return tables.set(set, table).get(set);
}

/**
 * cubejs solves whole cubes only, in about 21 moves. F2L and OLL ignore many stickers, so a search
 * that meets in the middle finds far shorter solutions. They come shortest first.
 */
function* searchedSolutions({ set, stickerPattern }) {
  const table = tableOf(set);
  for (let depth = 1; ; depth++) {
    for (const [state, moves] of reached(stickerPattern, depth)) {
      if (table.has(state)) yield `${moves} ${undo(table.get(state))}`;
    }
  }
}

/** cubejs always begins with a quarter turn, which a PLL doesn't need, so it is given one to undo. */
function solvedSolutions({ stickerPattern }) {
  return PLL_OPENINGS.flatMap((opening) =>
    [...'RF'].flatMap((bait) => {
      if (opening.includes(bait)) return [];
      const baited = applyMoves(stickerPattern, `${opening} ${bait}`);
      const [first, ...rest] = split(Cube.fromString(baited).solve());
      if (first[0] !== bait) return [];
      return [opening, first === bait ? `${bait}2` : '', ...rest].join(' ');
    }),
  ).sort((a, b) => split(a).length - split(b).length);
}

function givesAway(solution, algorithm) {
  const known = ` ${split(algorithm).join(' ')} `;
  return Array.from({ length: WATCHED_MOVES - TELLTALE_MOVES + 1 }, (_, from) =>
    solution.slice(from, from + TELLTALE_MOVES).join(' '),
  ).some((run) => known.includes(` ${run} `));
}

function setupsOf(algCase) {
  const byEnding = new Map();
  for (const found of (algCase.set === 'PLL' ? solvedSolutions : searchedSolutions)(algCase)) {
    const solution = split(found);
    const wasteful = /([URFDLB])\S? \1|R\S? L\S? R|L\S? R\S? L|F\S? B\S? F|B\S? F\S? B/;
    if (solution.length < MIN_MOVES || wasteful.test(solution.join(' '))) continue;
    if (givesAway(solution, algCase.groupedAlg)) continue;
    byEnding.set(solution.slice(0, TELLTALE_MOVES).join(), undo(found));
    if (byEnding.size === SETUPS_PER_CASE) return [...byEnding.values()];
  }
  throw new Error(`Too few setups for ${algCase.id}.`);
}

Cube.initSolver();
const setups = Object.fromEntries(cases.map((algCase) => [algCase.id, setupsOf(algCase)]));
writeFileSync(new URL('../src/content/cases/setups.json', import.meta.url), JSON.stringify(setups));

import type { Solve } from '@cube-timer/shared/records';
import { STAGES, countedMs, hasTrustedSplits, shownSplitMs, type Stage } from '../results';

export type SolveSort = 'date' | 'time' | Stage;

/** Longer than any solve, and small enough that a rank times the number of solves stays exact. */
const LAST_MS = 2 ** 30;

function measureOf(sort: 'time' | Stage): (solve: Solve) => number {
  if (sort === 'time') return countedMs;
  const index = STAGES.indexOf(sort);
  return (solve) =>
    solve.splitsMs && hasTrustedSplits(solve) ? shownSplitMs(solve.splitsMs, index) : Infinity;
}

/**
 * Gives the index of the solve in each row: the latest or the fastest first, unless `reversed`.
 * Solves with no such time come last either way.
 */
export function solveOrder(
  solves: readonly Solve[],
  sort: SolveSort,
  reversed: boolean,
): (row: number) => number {
  const { length } = solves;
  if (sort === 'date') return (row) => (reversed ? row : length - 1 - row);
  const measure = measureOf(sort);
  // Each rank and its index are one number, which the engine sorts without calling back.
  const keys = new Float64Array(length);
  for (let index = 0; index < length; index++) {
    const ms = measure(solves[index]);
    const rank = ms >= LAST_MS ? LAST_MS + 1 : reversed ? LAST_MS - ms : ms;
    keys[index] = rank * length + index;
  }
  keys.sort();
  return (row) => keys[row] % length;
}

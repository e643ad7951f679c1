import type { Burst } from './bursts';

/** Where a word's vowel can lie, and where it most likely does. */
export interface SearchWindow {
  fromMs: number;
  toMs: number;
  expectedMs: number;
}

interface Fit {
  score: number;
  lastMs: number;
  matched: (Burst | null)[];
}

/** What a burst loses for lying a second from where it was expected. It grows with the square. */
const OFF_BY_A_SECOND_DB = 12;
const CLOSEST_VOWELS_MS = 250;

function bestOf(fits: readonly Fit[]): Fit | undefined {
  return fits.reduce<Fit | undefined>(
    (best, fit) => (!best || fit.score > best.score ? fit : best),
    undefined,
  );
}

/** Shares the bursts after `afterMs` out among the words, in order, for the best fit over them all. */
export function matchBursts(
  windows: readonly SearchWindow[],
  bursts: readonly Burst[],
  afterMs: number,
): (Burst | null)[] {
  let fits: Fit[] = [{ score: 0, lastMs: afterMs, matched: [] }];
  for (const { fromMs, toMs, expectedMs } of windows) {
    const earlier = fits;
    const taking = bursts.flatMap((burst) => {
      const { vowelMs, marginDb } = burst;
      const fit = bestOf(earlier.filter(({ lastMs }) => vowelMs - lastMs >= CLOSEST_VOWELS_MS));
      if (!fit || vowelMs < fromMs || vowelMs > toMs) return [];
      const offDb = ((vowelMs - expectedMs) / 1000) ** 2 * OFF_BY_A_SECOND_DB;
      const score = fit.score + marginDb - offDb;
      return { score, lastMs: vowelMs, matched: [...fit.matched, burst] };
    });
    fits = [...earlier.map((fit) => ({ ...fit, matched: [...fit.matched, null] })), ...taking];
  }
  return bestOf(fits)?.matched ?? [];
}

/** Gives each word the latest burst that it can have, or gives up if one would go without. */
export function latestBursts(
  windows: readonly Omit<SearchWindow, 'expectedMs'>[],
  bursts: readonly Burst[],
  afterMs: number,
): Burst[] | null {
  const matched: Burst[] = [];
  for (const { fromMs, toMs } of [...windows].reverse()) {
    const earliestMs = Math.max(fromMs, afterMs + CLOSEST_VOWELS_MS);
    const latestMs = Math.min(toMs, (matched[0]?.vowelMs ?? Infinity) - CLOSEST_VOWELS_MS);
    const burst = bursts
      .filter(({ vowelMs }) => vowelMs >= earliestMs && vowelMs <= latestMs)
      .pop();
    if (!burst) return null;
    matched.unshift(burst);
  }
  return matched;
}

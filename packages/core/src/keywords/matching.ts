import { isPlainlySpeech, type Burst } from './bursts';

/** Where a word's vowel can lie, and where it most likely does. */
export interface SearchWindow {
  fromMs: number;
  toMs: number;
  expectedMs: number;
  /** Of several loud sounds in a row, the one that the transcript says it is. */
  place: 'first' | 'last' | null;
  /** Up to 1: how likely it is that the solver said it. The likelier word wins a burst. */
  likelihood: number;
  /** A sound is no likelier to be the word for being louder than this. */
  enoughDb: number;
}

interface Fit {
  score: number;
  lastMs: number;
  matched: (Burst | null)[];
}

/** What a burst loses for lying a second from where it was expected. It grows with the square. */
const OFF_BY_A_SECOND_DB = 12;
export const CLOSEST_VOWELS_MS = 250;
/** A sound this soon after a word's vowel may be the end of that word. */
export const WORD_TAIL_MS = 450;
const LIKELY_DB = 30;
/** A keyword is said by itself, so a sound with none near it is the likelier. */
const SOLITARY_DB = 8;
const IN_A_ROW_MS = 700;
/** A shout can be this much louder than the word before it. */
const SHOUT_DB = 14;

export const isSameSound = (a: Burst, b: Burst | null): boolean =>
  b !== null && Math.abs(a.vowelMs - b.vowelMs) < CLOSEST_VOWELS_MS;

/** The other sounds that are plainly speech, perhaps by the same voice, and close to this one. */
export function neighboursOf(burst: Burst, bursts: readonly Burst[]): Burst[] {
  return bursts.filter(
    (other) =>
      other !== burst &&
      isPlainlySpeech(other) &&
      other.db > burst.db - SHOUT_DB &&
      Math.abs(other.vowelMs - burst.vowelMs) < IN_A_ROW_MS,
  );
}

/** Whether the word must rather be one of the burst's neighbours, however loud the burst is. */
function isOutOfPlace(
  { vowelMs }: Burst,
  neighbours: readonly Burst[],
  { place, fromMs, toMs }: SearchWindow,
  lastMs: number,
): boolean {
  const earliestMs = Math.max(fromMs, lastMs + WORD_TAIL_MS);
  return neighbours.some(({ vowelMs: otherMs }) =>
    otherMs < vowelMs
      ? place === 'first' && otherMs >= earliestMs
      : place === 'last' && otherMs <= toMs,
  );
}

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
  const leastLikely = Math.min(...windows.map(({ likelihood }) => likelihood));
  for (const window of windows) {
    const { fromMs, toMs, expectedMs, likelihood, enoughDb } = window;
    const earlier = fits;
    const taking = bursts.flatMap((burst) => {
      const { vowelMs } = burst;
      const strengthDb = burst.strengthDb - Math.max(0, burst.db - enoughDb);
      if (vowelMs < fromMs || vowelMs > toMs) return [];
      const neighbours = neighboursOf(burst, bursts);
      const fit = bestOf(
        earlier.filter(
          ({ lastMs }) =>
            vowelMs - lastMs >= CLOSEST_VOWELS_MS &&
            !isOutOfPlace(burst, neighbours, window, lastMs),
        ),
      );
      if (!fit) return [];
      const offDb = ((vowelMs - expectedMs) / 1000) ** 2 * OFF_BY_A_SECOND_DB;
      const likelyDb = (likelihood - leastLikely) * LIKELY_DB * burst.trust;
      const solitaryDb = neighbours.length === 0 && isPlainlySpeech(burst) ? SOLITARY_DB : 0;
      const score = fit.score + strengthDb - offDb + likelyDb + solitaryDb;
      return { score, lastMs: vowelMs, matched: [...fit.matched, burst] };
    });
    fits = [...earlier.map((fit) => ({ ...fit, matched: [...fit.matched, null] })), ...taking];
  }
  return bestOf(fits)?.matched ?? [];
}

/** Gives each word the latest burst that it can have, or gives up if one would go without. */
export function latestBursts(
  windows: readonly Pick<SearchWindow, 'fromMs' | 'toMs'>[],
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

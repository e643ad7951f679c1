import type { HeardKeyword, Keyword } from '../interfaces';

export const MIN_CONFIDENCE = 0.6;
export const MIN_GAP_MS = 300;
/** They end Cross, F2L and OLL. PLL runs to the stop. */
export const CHECKS_A_SOLVE = 3;

export const isStop = ({ word }: { word: Keyword | null }): boolean =>
  word === 'stop' || word === 'done';

type Gated = Pick<HeardKeyword, 'word' | 'confidence' | 'atMs' | 'doubtful'>;

/** The keywords that count, in the order in which they were said. */
export function acceptedKeywords<T extends Gated>(heard: readonly T[]): T[] {
  const accepted: T[] = [];
  for (const keyword of [...heard].sort((a, b) => a.atMs - b.atMs)) {
    const last: T | undefined = accepted[accepted.length - 1];
    // A word that may be someone else's shuts out only itself.
    const isTooSoon =
      keyword.atMs - (last?.atMs ?? -Infinity) < MIN_GAP_MS &&
      (!last.doubtful || last.word === keyword.word);
    if (keyword.confidence >= MIN_CONFIDENCE && !isTooSoon) accepted.push(keyword);
  }
  return accepted;
}

import type { HeardKeyword, Keyword } from '../interfaces';

export const MIN_CONFIDENCE = 0.6;
export const MIN_GAP_MS = 300;
/** They end Cross, F2L and OLL. PLL runs to the stop. */
export const CHECKS_A_SOLVE = 3;

export const isStop = ({ word }: { word: Keyword | null }): boolean =>
  word === 'stop' || word === 'done';

/** The keywords that count, in the order in which they were said. */
export function acceptedKeywords<T extends Pick<HeardKeyword, 'confidence' | 'atMs'>>(
  heard: readonly T[],
): T[] {
  const accepted: T[] = [];
  let lastMs = -Infinity;
  for (const keyword of [...heard].sort((a, b) => a.atMs - b.atMs)) {
    if (keyword.confidence >= MIN_CONFIDENCE && keyword.atMs - lastMs >= MIN_GAP_MS) {
      accepted.push(keyword);
      lastMs = keyword.atMs;
    }
  }
  return accepted;
}

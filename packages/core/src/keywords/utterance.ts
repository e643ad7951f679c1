import type { Expecting } from '../interfaces';
import { alignTokens, alike, type Token } from './transcript';

/** A word of the open utterance, followed through every rewrite. */
export interface SpokenWord extends Token {
  id: number;
  /** When the recogniser first reported a word in this place, whatever it took it for. */
  seenMs: number;
  /** How many words after it were first reported together with it. */
  followers: number;
  /** A final waits for a pause, so a word that no interim had was said earlier than it seems. */
  seenInFinal: boolean;
  expecting: Expecting;
  ownSpeech: boolean;
}

export type Sighting = Pick<SpokenWord, 'seenMs' | 'followers' | 'seenInFinal'>;

const LATEST_INTERIM_REWRITE_MS = 1000;

/** Clatter can leave a stray word hanging, and the next real word then takes its place. */
function isDisplaced(old: SpokenWord, token: Token, final: boolean, nowMs: number): boolean {
  const isSecondThought = final || token.score !== null;
  return !isSecondThought && !alike(old, token) && nowMs - old.seenMs > LATEST_INTERIM_REWRITE_MS;
}

/** The open utterance after one more result. */
export function followWords(
  open: readonly SpokenWord[],
  incoming: readonly Token[],
  { nowMs, final }: { nowMs: number; final: boolean },
  newWord: (token: Token, sighting: Sighting) => SpokenWord,
): SpokenWord[] {
  const origins = alignTokens(open, incoming);
  const words: SpokenWord[] = [];
  let next: SpokenWord | undefined;
  for (let index = incoming.length - 1; index >= 0; index--) {
    const token = incoming[index];
    const origin = origins[index];
    // A word inserted late was said before the one that follows it.
    next =
      origin && !isDisplaced(origin, token, final, nowMs)
        ? { ...origin, ...token, startMs: token.startMs ?? origin.startMs }
        : newWord(token, {
            seenMs: next?.seenMs ?? nowMs,
            followers: next ? next.followers + 1 : 0,
            seenInFinal: next?.seenInFinal ?? final,
          });
    words.push(next);
  }
  return words.reverse();
}

/** Whether it was first reported together with a later mark, for which it may have waited. */
export function cameWithLater(word: SpokenWord, keywords: readonly SpokenWord[]): boolean {
  const later = keywords.slice(keywords.indexOf(word) + 1);
  return later.some(({ keyword, seenMs }) => keyword !== 'go' && seenMs === word.seenMs);
}

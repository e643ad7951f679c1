import type { Expecting, IgnoredReason } from '../interfaces';
import { alignTokens, alike, type Token } from './transcript';
import type { Vocabulary } from './vocabulary';

/** A word of the open utterance, followed through every rewrite. */
export interface SpokenWord extends Token {
  id: number;
  /** When the recogniser first reported a word in this place, whatever it took it for. */
  seenMs: number;
  /** How many words after it were first reported together with it. */
  followers: number;
  expecting: Expecting;
  ownSpeech: boolean;
}

type NewWord = (token: Token, seenMs: number, followers: number) => SpokenWord;

const EARLIER_WORD_BREATH_MS = 900;
const LATER_WORD_BREATH_MS = 600;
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
  newWord: NewWord,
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
        : newWord(token, next?.seenMs ?? nowMs, next ? next.followers + 1 : 0);
    words.push(next);
  }
  return words.reverse();
}

/** Whether it was first reported together with a later mark, for which it may have waited. */
export function cameWithLater(word: SpokenWord, keywords: readonly SpokenWord[]): boolean {
  const later = keywords.slice(keywords.indexOf(word) + 1);
  return later.some(({ keyword, seenMs }) => keyword !== 'go' && seenMs === word.seenMs);
}

function gapMs(earlier: SpokenWord, later: SpokenWord): number {
  return earlier.startMs !== null && later.startMs !== null
    ? later.startMs - earlier.startMs
    : later.seenMs - earlier.seenMs;
}

/** Why the word at `index` can't be a keyword, whatever its score. */
export function refusalOf(
  words: readonly SpokenWord[],
  index: number,
  { leadIns }: Vocabulary,
): IgnoredReason | null {
  const word = words[index];
  if (word.ownSpeech) return 'own-speech';
  if (!word.keyword) return 'other-word';
  if (word.keyword !== 'go') return null;

  const isTalk = (other?: SpokenWord): other is SpokenWord =>
    other !== undefined && !other.keyword && !other.ownSpeech && !leadIns.has(other.text);
  const [earlier, later] = [words[index - 1], words[index + 1]];
  const inSentence =
    word.expecting === 'solve' ||
    (isTalk(earlier) && gapMs(earlier, word) < EARLIER_WORD_BREATH_MS) ||
    (isTalk(later) && gapMs(word, later) < LATER_WORD_BREATH_MS);
  return inSentence ? 'in-sentence' : null;
}

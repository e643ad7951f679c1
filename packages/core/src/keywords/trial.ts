import type { Keyword, IgnoredReason, WordReport } from '../interfaces';
import { acceptedKeywords } from './accepted';
import { quantile } from './levels';
import { KEYWORDS, type AdoptedWords } from './vocabulary';

/** A word heard in the keyword test, and the keyword that the user was being asked for. */
export interface TrialWord extends WordReport {
  asked: Keyword | null;
}

export type Verdict = 'accepted' | 'pending' | 'too-soon' | IgnoredReason;

export interface Trial {
  words: readonly TrialWord[];
  skipped: readonly Keyword[];
}

export const NEW_TRIAL: Trial = { words: [], skipped: [] };

const WORDS_KEPT = 200;
const DELAYS_NEEDED = 3;
const MISHEARINGS_NEEDED = 2;

/** The verdict on each word, in order. */
export function verdictsOf({ words }: Trial): Verdict[] {
  const standing = words.flatMap(({ heard, refusal }) => (heard && !refusal ? heard : []));
  const accepted = new Set(acceptedKeywords(standing));
  return words.map(({ heard, refusal, settled }) => {
    if (!settled) return 'pending';
    return refusal ?? (heard && accepted.has(heard) ? 'accepted' : 'too-soon');
  });
}

export function passedKeywords(trial: Trial): Keyword[] {
  const verdicts = verdictsOf(trial);
  return KEYWORDS.filter((keyword) =>
    trial.words.some(
      ({ heard }, index) => heard?.word === keyword && verdicts[index] === 'accepted',
    ),
  );
}

/** The keyword to ask for next, or null when the test is over. */
export function askedKeyword(trial: Trial): Keyword | null {
  const over = [...passedKeywords(trial), ...trial.skipped];
  return KEYWORDS.find((keyword) => !over.includes(keyword)) ?? null;
}

export function withWord(trial: Trial, report: WordReport): Trial {
  const words = trial.words.some(({ id }) => id === report.id)
    ? trial.words.map((word) => (word.id === report.id ? { ...word, ...report } : word))
    : [...trial.words, { ...report, asked: askedKeyword(trial) }];
  // Only talk is forgotten, so that a long test keeps the keywords that it has passed.
  return {
    ...trial,
    words: words.filter(({ heard }, index) => heard || index >= words.length - WORDS_KEPT),
  };
}

/** How late this recogniser reports a word, once enough of them have been timed. */
export function trialDelayMs({ words }: Trial): number | null {
  const delaysMs = words.flatMap(({ settled, refusal, delayMs }) =>
    settled && !refusal && delayMs !== null ? delayMs : [],
  );
  return delaysMs.length < DELAYS_NEEDED ? null : Math.round(quantile(delaysMs, 0.5) / 10) * 10;
}

/** The word that keeps being heard in place of the keyword asked for, if there is one. */
export function mishearingOf(
  trial: Trial,
  adopted: AdoptedWords = {},
): { text: string; keyword: Keyword } | null {
  const keyword = askedKeyword(trial);
  const texts = trial.words
    .filter(
      ({ asked, refusal, settled }) => asked === keyword && refusal === 'other-word' && settled,
    )
    .map(({ text }) => text);
  const text = texts[texts.length - 1];
  const times = texts.filter((other) => other === text).length;
  // A word that merely recurs in talk is not most of what was heard.
  const recurs = times >= MISHEARINGS_NEEDED && times * 2 >= texts.length;
  return keyword && recurs && adopted[text] !== keyword ? { text, keyword } : null;
}

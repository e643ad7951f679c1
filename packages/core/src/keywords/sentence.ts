import { isStop } from './accepted';
import { meaningOf } from './transcript';
import type { SpokenWord } from './utterance';
import type { Side, Vocabulary } from './vocabulary';

/** What the transcript says of the words around a keyword or a command. */
export interface Setting {
  /** Talk runs up to it with no pause, or up to the keywords and lead-ins that it is said with. */
  talkBefore: boolean;
  talkAfter: boolean;
  /** The talk within a few seconds, pause or no pause. `word` is one short one, as in "stop it". */
  talkNearby: 'none' | 'word' | 'more';
  /** The signs that it is part of a sentence: a neighbour that reads on with it, or a form like "stops". */
  links: number;
  /** The sides on which it breaks into talk that doesn't read on with it. */
  clashes: number;
  /** As in "okay, go". */
  ledIn: boolean;
  /** As in "let's go", which is as often talk as not. */
  loose: boolean;
  /** As in "done, yes!". */
  exclaimed: boolean;
  /** Its own, with those of its lead-in and its exclamation. */
  syllables: number;
}

// From the start of one word to the start of the next. They are wide, since most results carry no
// word times and each word is late by its own amount.
const BREATH_BEFORE_MS = 900;
const BREATH_AFTER_MS = 600;
const TIMED_BREATH_MS = 700;
/** A command is several words long, and is acted on for good. */
const COMMAND_BREATH_MS = 1200;
/** Two words of a sentence can arrive this far apart. */
const LINK_MS = 1300;
const NEARBY_MS = 2000;
export const TALKING_PACE_MS = 300;
const FINAL_WAITS_MS = 500;
const SHORT_WORD_LETTERS = 4;

export const isInSentence = ({ talkBefore, talkAfter }: Setting): boolean =>
  talkBefore || talkAfter;

function gapMs(earlier: SpokenWord, later: SpokenWord): number {
  if (earlier.startMs !== null && later.startMs !== null) return later.startMs - earlier.startMs;
  const waitedMs = later.seenInFinal && !meaningOf(later) ? FINAL_WAITS_MS : 0;
  return later.seenMs - later.followers * TALKING_PACE_MS - waitedMs - earlier.seenMs;
}

/** Near enough from the spelling. A short word's last "e" is silent, and "dnf" is spelt out. */
function syllablesOf({ text }: SpokenWord): number {
  return text.replace(/^(.{3})e$/, '$1').match(/[aeiouy]+/g)?.length ?? text.length;
}

function breathMs(earlier: SpokenWord, later: SpokenWord, step: 1 | -1): number {
  if ((step > 0 ? earlier : later).command) return COMMAND_BREATH_MS;
  if (step > 0 || meaningOf(earlier)) return BREATH_AFTER_MS;
  return earlier.startMs === null ? BREATH_BEFORE_MS : TIMED_BREATH_MS;
}

/** The words that run on from the one at `index` with no pause, nearest first. */
function runFrom(words: readonly SpokenWord[], index: number, step: 1 | -1): SpokenWord[] {
  const run: SpokenWord[] = [];
  for (let at = index + step; words[at] && !words[at].ownSpeech; at += step) {
    const [earlier, later] = step > 0 ? [words[at - 1], words[at]] : [words[at], words[at + 1]];
    if (gapMs(earlier, later) >= breathMs(earlier, later, step)) break;
    run.push(words[at]);
  }
  return run;
}

function amountOf([first, second]: readonly SpokenWord[]): Setting['talkNearby'] {
  if (!first) return 'none';
  return !second && first.text.length <= SHORT_WORD_LETTERS ? 'word' : 'more';
}

function takeWhile<T>(items: readonly T[], holds: (item: T) => boolean): T[] {
  const end = items.findIndex((item) => !holds(item));
  return items.slice(0, end < 0 ? items.length : end);
}

export function settingOf(
  words: readonly SpokenWord[],
  index: number,
  { leadIns, countIns, looseForms, exclamations, readsOn, names }: Vocabulary,
): Setting {
  const word = words[index];
  const [before, after] = [runFrom(words, index, -1), runFrom(words, index, 1)];
  const saidUpTo = [word, ...before];
  const form = looseForms
    .filter((texts) => texts.every((text, at) => saidUpTo[texts.length - 1 - at]?.text === text))
    .pop();
  const counted = word.keyword === 'go' && countIns.has(before[0]?.text);
  const lead = takeWhile(
    before,
    (other) =>
      leadIns.has(other.text) ||
      before.indexOf(other) < (form?.length ?? 0) - 1 ||
      (counted && other === before[0]),
  );
  const exclamation = isStop({ word: word.keyword })
    ? takeWhile(after, ({ text }) => exclamations.has(text))
    : [];

  const isTalk = (other: SpokenWord): boolean =>
    !other.ownSpeech &&
    !lead.includes(other) &&
    !exclamation.includes(other) &&
    // Keywords can be said together, but a command has to be by itself.
    (word.command !== null || !meaningOf(other));
  // A lead-in belongs to whichever keyword follows it, and an exclamation to the one before.
  const isAside = (other: SpokenWord): boolean => {
    const at = words.indexOf(other);
    return (
      (leadIns.has(other.text) && Boolean(words[at + 1]?.keyword)) ||
      (exclamations.has(other.text) && isStop({ word: words[at - 1]?.keyword }))
    );
  };
  const hasTalk = (run: readonly SpokenWord[]): boolean =>
    run.some((other) => isTalk(other) && !isAside(other));
  const nearby = words.filter(
    (other) => other !== word && isTalk(other) && Math.abs(other.seenMs - word.seenMs) < NEARBY_MS,
  );
  const talk = {
    before: !counted && hasTalk(before),
    after: exclamation.length === 0 && hasTalk(after),
  };
  const linkOn = (side: Side): boolean | undefined => {
    const other = words[side === 'before' ? index - 1 : index + 1];
    if (!word.keyword || !other) return undefined;
    const link = readsOn(word.keyword, side, other.text);
    if (talk[side]) return link;
    const apartMs = side === 'before' ? gapMs(other, word) : gapMs(word, other);
    return link && isTalk(other) && !isAside(other) && apartMs < LINK_MS ? true : undefined;
  };
  const links = [linkOn('before'), linkOn('after')];
  const isInflected = (talk.before || talk.after) && !names.has(word.text);
  return {
    talkBefore: talk.before,
    talkAfter: talk.after,
    links: links.filter(Boolean).length + Number(isInflected),
    // A clause can begin with a keyword after any word, as in "hold on, stop it".
    clashes: links[1] || isInflected ? 0 : links.filter((link) => link === false).length,
    talkNearby: counted || exclamation.length > 0 ? 'none' : amountOf(nearby),
    ledIn: lead.length > 0,
    loose: form !== undefined,
    exclaimed: exclamation.length > 0,
    syllables: [word, ...lead, ...exclamation].reduce((sum, said) => sum + syllablesOf(said), 0),
  };
}

import type { Command, Keyword } from '../interfaces';
import { COMMANDS } from '../keywords/vocabulary';
import * as parse from '../storage/parse';
import { EMBEDDING_SIZE } from './frame';
import { distanceBetween, templateOf, type Take } from './take';
import WEIGHTS_VERSION from './weights-version.json';

export type TaughtWord = Keyword | Command;

export const isCommand = (word: TaughtWord): word is Command =>
  COMMANDS.some((command) => command === word);

/** All that is kept of a voice. */
export interface TaughtVoice {
  /** The version of the weights that made the takes. They mean nothing to any other. */
  weights: string;
  words: Partial<Record<TaughtWord, Take[]>>;
}

export const TAKES_TO_TEACH = 3;
export const MOST_TAKES = 8;
/** Two words nearer than this would be taken for each other. */
const TOO_ALIKE = 0.17;

export const UNTAUGHT_VOICE: TaughtVoice = { weights: WEIGHTS_VERSION, words: {} };

function parseEmbeddings(stored: unknown): string {
  const text = parse.string(stored);
  if (text !== '' && text.length % EMBEDDING_SIZE === 0) return text;
  throw new TypeError('A stored take is not a whole number of frames.');
}

export const parseTaughtVoice: parse.Parser<TaughtVoice> = parse.object<TaughtVoice>({
  weights: parse.string,
  words: parse.map(
    parse.list(parse.object<Take>({ embeddings: parseEmbeddings, peakDb: parse.number })),
  ),
});

/** It was taught to another version of the app, and must be taught again. */
export const isStale = (voice: TaughtVoice): boolean => voice.weights !== WEIGHTS_VERSION;

/** Each word that has takes, with them. */
export function taughtWords(voice: TaughtVoice): [TaughtWord, Take[]][] {
  const entries = Object.entries(voice.words) as [TaughtWord, Take[]][];
  return isStale(voice) ? [] : entries.filter(([, takes]) => takes.length > 0);
}

/** Teaches a word afresh. With no takes, it forgets the word. */
export function withWord(
  voice: TaughtVoice,
  word: TaughtWord,
  takes: readonly Take[],
): TaughtVoice {
  const words = { ...Object.fromEntries(taughtWords(voice)), [word]: takes.slice(-MOST_TAKES) };
  return { weights: WEIGHTS_VERSION, words };
}

/** Adds to a word's takes. Past the limit, the oldest go. */
export function withMoreTakes(
  voice: TaughtVoice,
  word: TaughtWord,
  takes: readonly Take[],
): TaughtVoice {
  const [, earlier = []] = taughtWords(voice).find(([taught]) => taught === word) ?? [];
  return withWord(voice, word, [...earlier, ...takes]);
}

/** Stop and Done do the same, so it is no matter if they are mixed up. */
const meaningOf = (word: TaughtWord): TaughtWord => (word === 'done' ? 'stop' : word);

/** The pairs of words that are likely to be taken for each other. */
export function wordsTooAlike(voice: TaughtVoice): [TaughtWord, TaughtWord][] {
  const words = taughtWords(voice).map(([word, takes]) => ({ word, template: templateOf(takes) }));
  return words.flatMap((first, index) =>
    words
      .slice(index + 1)
      .filter(({ word }) => meaningOf(word) !== meaningOf(first.word))
      .filter(({ template }) => distanceBetween(first.template, template) < TOO_ALIKE)
      .map(({ word }): [TaughtWord, TaughtWord] => [first.word, word]),
  );
}

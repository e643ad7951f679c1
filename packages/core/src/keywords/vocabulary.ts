import LANGUAGES from '../content/voice/languages.json';
import type { Command, Keyword } from '../interfaces';

interface Language {
  locales: Record<string, string>;
  words: Record<Keyword, string>;
  heardAs: Record<Keyword, string[]>;
  /** Each command as it is shown, and then as recognisers also spell it. */
  commands: Record<Command, string[]>;
  /** What people say just before a keyword that they mean. */
  leadIns: string[];
  /** The last word of a count-in. A Go after one counts whatever came before. */
  countIns: string[];
  /** Phrases that end in a keyword, and are said as often in talk as to the timer. */
  looseForms: string[];
  /** What people say just after a Stop or Done that they mean. */
  exclamations: string[];
  /** The kinds of word that come next to each keyword in a sentence, from `wordKinds` or by an ending. */
  neighbours?: Record<Keyword, Record<Side, string[]>>;
  /** Each kind's words, with spaces between them. */
  wordKinds?: Record<string, string>;
}

export type Side = 'before' | 'after';

/** Words that a user has told the app to take as keywords, by their plain spelling. */
export type AdoptedWords = Record<string, Keyword>;

export interface Vocabulary {
  keywords: Map<string, Keyword>;
  /** By their plain words, joined with spaces. */
  commands: Map<string, Command>;
  leadIns: Set<string>;
  countIns: Set<string>;
  looseForms: string[][];
  exclamations: Set<string>;
  /** Whether `text` reads on as a sentence with the keyword. Undefined where that isn't known. */
  readsOn(keyword: Keyword, side: Side, text: string): boolean | undefined;
  /** The keywords as they are rightly spelt. */
  names: Set<string>;
  hints: string[];
}

export const KEYWORDS: readonly Keyword[] = ['go', 'check', 'stop', 'done', 'cancel'];

export const COMMANDS: readonly Command[] = ['plusTwo', 'dnf', 'delete', 'newScramble', 'inspect'];

const ALL_LANGUAGES: Record<string, Language> = LANGUAGES;
const ENGLISH: Language = LANGUAGES.en;

export const VOICE_LOCALES: readonly { locale: string; name: string }[] = Object.values(
  ALL_LANGUAGES,
).flatMap(({ locales }) => Object.entries(locales).map(([locale, name]) => ({ locale, name })));

function languageOf(locale: string): Language {
  const [, language = ENGLISH] =
    Object.entries(ALL_LANGUAGES).find(([code]) => locale.split('-')[0] === code) ?? [];
  return language;
}

export function voiceLocaleName(locale: string): string {
  return VOICE_LOCALES.find((known) => known.locale === locale)?.name ?? locale;
}

/** The first of `candidates` that is a voice locale with the same words as `locale`. */
export function siblingLocale(locale: string, candidates: readonly string[]): string | undefined {
  return candidates.find((candidate) => candidate in languageOf(locale).locales);
}

/** The five words as they are shown. The English ones work in every language. */
export function keywordNames(locale = 'en'): Record<Keyword, string> {
  return languageOf(locale).words;
}

/** A command as it is shown. The English ones work in every language. */
export function commandName(command: Command, locale = 'en'): string {
  return languageOf(locale).commands[command][0];
}

/** Whole words, in lower case and without accents or punctuation. */
export function plainWords(text: string): string[] {
  const unaccented = text.normalize('NFD').replace(/[\u0300-\u036f'’]/g, '');
  // Recognisers write "plus two" as "+2".
  return (
    unaccented
      .toLowerCase()
      .replace(/\+/g, ' plus ')
      .match(/[a-z0-9ßœ]+/g) ?? []
  );
}

function readsOnIn({ neighbours, wordKinds }: Language): Vocabulary['readsOn'] {
  if (!neighbours || !wordKinds) return () => undefined;
  const kinds = new Map(Object.entries(wordKinds).map(([kind, list]) => [kind, plainWords(list)]));
  return (keyword, side, text) =>
    neighbours[keyword][side].some((kind) =>
      kind.startsWith('-') ? text.endsWith(kind.slice(1)) : kinds.get(kind)?.includes(text),
    );
}

export function vocabularyFor(locale: string, adopted: AdoptedWords = {}): Vocabulary {
  const languages = [ENGLISH, languageOf(locale)];
  const keywords = new Map(Object.entries(adopted));
  for (const { words, heardAs } of languages) {
    for (const keyword of KEYWORDS) {
      for (const spelling of [words[keyword], ...heardAs[keyword]].flatMap(plainWords)) {
        keywords.set(spelling, keyword);
      }
    }
  }
  const setOf = (list: 'leadIns' | 'countIns' | 'exclamations'): Set<string> =>
    new Set(languages.flatMap((language) => language[list].flatMap(plainWords)));
  const spellings = languages.flatMap(({ commands }) =>
    COMMANDS.flatMap((command) =>
      commands[command].map((text): [string, Command] => [plainWords(text).join(' '), command]),
    ),
  );
  const hints = languages.flatMap(({ words, commands }) => [
    ...Object.values(words),
    ...Object.values(commands).map(([shown]) => shown),
  ]);
  return {
    keywords,
    commands: new Map(spellings),
    leadIns: setOf('leadIns'),
    countIns: setOf('countIns'),
    looseForms: languages.flatMap(({ looseForms }) => looseForms.map(plainWords)),
    exclamations: setOf('exclamations'),
    readsOn: readsOnIn(languageOf(locale)),
    names: new Set(languages.flatMap(({ words }) => Object.values(words).flatMap(plainWords))),
    hints: [...new Set(hints)],
  };
}

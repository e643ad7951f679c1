import type { Keyword } from '../interfaces';
import { KEYWORDS } from '../keywords/vocabulary';
import {
  TAKES_TO_TEACH,
  oddTakeOf,
  taughtWords,
  type FoundTake,
  type Take,
  type TakeProblem,
  type TaughtVoice,
  type TaughtWord,
} from '../recogniser';

export type RefusedTake = TakeProblem | 'unlike';

/** Some words being taught, one after another. */
export interface Round {
  words: readonly TaughtWord[];
  /** Which of them is being asked for. */
  at: number;
  /** The takes join those that the word has, in place of replacing them. */
  adding: boolean;
  takes: Take[];
  /** Why the last take is asked for again. */
  problem: RefusedTake | null;
  unlikeTakes: number;
}

/** Some people never say a word the same way twice. They must get through, and the trial will tell. */
const MOST_UNLIKE_TAKES = 4;
const LONGEST_WORD_NAME = 20;

export function newRound(words: readonly TaughtWord[], adding: boolean, at = 0): Round {
  return { words, at, adding, takes: [], problem: null, unlikeTakes: 0 };
}

export const hasAllTakes = ({ takes }: Round): boolean => takes.length === TAKES_TO_TEACH;

export function withTake(round: Round, { take, problem }: FoundTake): Round {
  if (hasAllTakes(round)) return round;
  if (problem) return { ...round, problem };
  const takes = [...round.takes, take];
  const odd = round.unlikeTakes < MOST_UNLIKE_TAKES ? oddTakeOf(takes) : null;
  if (odd === null) return { ...round, takes, problem: null };
  return {
    ...round,
    takes: takes.filter((_, index) => index !== odd),
    problem: 'unlike',
    unlikeTakes: round.unlikeTakes + 1,
  };
}

/** Null after the last word. */
export function nextWord({ words, adding, at }: Round): Round | null {
  return at + 1 < words.length ? newRound(words, adding, at + 1) : null;
}

export function takeCount(voice: TaughtVoice, word: TaughtWord): number {
  return taughtWords(voice).find(([taught]) => taught === word)?.[1].length ?? 0;
}

/** The built-in recogniser can be used once there are none. */
export function untaughtKeywords(voice: TaughtVoice): Keyword[] {
  return KEYWORDS.filter((word) => takeCount(voice, word) === 0);
}

export function wordNameError(name: string): string | undefined {
  const { length } = [...name.trim()];
  if (length === 0) return 'Type the word, so that the app can show it.';
  return length > LONGEST_WORD_NAME ? `Use at most ${LONGEST_WORD_NAME} letters.` : undefined;
}

import type { Keyword } from '../interfaces';
import { KEYWORDS } from '../keywords/vocabulary';

export const TRIAL_SOLVE: readonly Keyword[] = ['go', 'check', 'check', 'check', 'done'];

export interface TrialSolve {
  /** Whether each word of `TRIAL_SOLVE` has been heard. */
  heard: boolean[];
  /** What was heard besides. */
  extra: Keyword[];
}

export const NEW_TRIAL_SOLVE: TrialSolve = { heard: TRIAL_SOLVE.map(() => false), extra: [] };

/** A word fills its next place. Places that it passes were missed, as they would be in a solve. */
export function withTrialWord(trial: TrialSolve, word: Keyword): TrialSolve {
  const said = word === 'stop' ? 'done' : word;
  const place = TRIAL_SOLVE.indexOf(said, trial.heard.lastIndexOf(true) + 1);
  return place < 0
    ? { ...trial, extra: [...trial.extra, word] }
    : { ...trial, heard: trial.heard.map((was, index) => was || index === place) };
}

export function isTrialOver({ heard }: TrialSolve): boolean {
  return heard[heard.length - 1];
}

export function missedWords({ heard }: TrialSolve): Keyword[] {
  return KEYWORDS.filter((word) => TRIAL_SOLVE.some((said, at) => said === word && !heard[at]));
}

import type { TimeSource } from '@cube-timer/shared/records';
import type { HeardKeyword, Keyword } from '../interfaces';
import { CHECKS_A_SOLVE, isStop } from '../keywords';

/** A keyword, or a touch that does a keyword's job. */
export interface Mark extends Partial<HeardKeyword> {
  word: Keyword;
  atMs: number;
  source: TimeSource;
  /** The recogniser took it back together with the rest of its solve. */
  restored?: boolean;
}

/** How the solver has called their last few solves. */
export interface Habit {
  saysChecks: boolean;
  last: readonly { endWord: Keyword; timeMs: number }[];
}

/** A Go this soon after the start is the same call, said twice. */
export const SAME_START_MS = 1500;
/** A word this much louder than another is from a nearer voice. */
export const NEARER_DB = 9;
/** For a listener that says only whether a word is doubtful. */
const PLAIN_ODDS = { sure: 4, doubtful: -1 };
/** The Check that ends PLL comes at most this long before the Stop, more in a slower solve. */
const LAST_CHECK = { leastMs: 800, mostMs: 1500, share: 0.1 };

export const isSure = ({ doubtful, talk }: Mark): boolean => !doubtful && !talk;

/** It was taken for talk and does nothing by itself, but the solve's other words can bear it out. */
export const isHeld = ({ talk, odds }: Mark): boolean => talk === true && odds !== undefined;

export const oddsOf = ({ odds, doubtful }: Mark): number =>
  odds ?? PLAIN_ODDS[doubtful ? 'doubtful' : 'sure'];

export const checksIn = (marks: readonly Mark[]): Mark[] =>
  marks.filter(({ word }) => word === 'check');

export function usualTimeMs({ last }: Habit): number | undefined {
  return last.map(({ timeMs }) => timeMs).sort((a, b) => a - b)[Math.floor(last.length / 2)];
}

/** "Stop" from a solver who says "Done", or the other way round. Most say "Done". */
export function isUnusualEnd(end: Mark, { last }: Habit): boolean {
  const words = last.length > 0 ? last.map(({ endWord }) => endWord) : ['done'];
  return isStop(end) && end.source !== 'touch' && !words.includes(end.word);
}

/** Leaves out a fourth Check that only ends PLL, as in "Check, Done". */
export function stageChecks(checks: readonly Mark[], start: Mark, end: Mark): Mark[] {
  const { leastMs, mostMs, share } = LAST_CHECK;
  const withinMs = Math.min(mostMs, Math.max(leastMs, (end.atMs - start.atMs) * share));
  return checks.filter(({ atMs }, index) => index < CHECKS_A_SOLVE || end.atMs - atMs > withinMs);
}

/** Whether a Stop after these marks would come where this solver's Stops do. */
export function isStopDue(before: readonly Mark[], { saysChecks }: Habit): boolean {
  const checks = checksIn(before).length;
  return checks >= CHECKS_A_SOLVE || (checks === 0 && !saysChecks);
}

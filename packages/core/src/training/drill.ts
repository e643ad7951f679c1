import { meanDrillMs } from '../cases';
import type { Random } from '../interfaces';
import type { DrillAnswer } from './case-progress-index';
import type { ProgressOf } from './spacing';

/** A case is slow when it takes this much longer than the middle case of its drill. */
const SLOW_RATIO = 1.2;

export interface Drill {
  caseIds: readonly string[];
  /** What is left of this round. The first is the case on show. */
  round: readonly string[];
  answers: readonly DrillAnswer[];
}

/** The cases that take clearly longer than the middle one, from the slowest. */
export function slowCaseIds(cases: readonly { caseId: string; meanMs: number | null }[]): string[] {
  const timed = cases
    .flatMap(({ caseId, meanMs }) => (meanMs === null ? [] : { caseId, meanMs }))
    .sort((a, b) => b.meanMs - a.meanMs);
  const middleMs = timed[timed.length >> 1]?.meanMs ?? 0;
  return timed.filter(({ meanMs }) => meanMs > middleMs * SLOW_RATIO).map(({ caseId }) => caseId);
}

/** Every case once: those last missed, then the slow ones from the slowest, then the rest at random. */
function dealRound(caseIds: readonly string[], progressOf: ProgressOf, random: Random): string[] {
  const cases = caseIds.map(progressOf).map((progress) => ({
    caseId: progress.caseId,
    missed: progress.history.length > 0 && progress.run === 0,
    meanMs: progress.recentMs,
    luck: random(),
  }));
  const slow = slowCaseIds(cases).reverse();
  return cases
    .sort(
      (a, b) =>
        +b.missed - +a.missed || slow.indexOf(b.caseId) - slow.indexOf(a.caseId) || a.luck - b.luck,
    )
    .map(({ caseId }) => caseId);
}

/** A drill that teaches begins `inOrder`, since its later cases build on the earlier ones. */
export function startDrill(
  caseIds: readonly string[],
  progressOf: ProgressOf,
  random: Random,
  inOrder = false,
): Drill {
  const round = inOrder ? caseIds : dealRound(caseIds, progressOf, random);
  return { caseIds, round, answers: [] };
}

/** Moves on from the case on show. `progressOf` already counts this answer. */
export function answerDrill(
  { caseIds, round, answers }: Drill,
  answer: DrillAnswer,
  progressOf: ProgressOf,
  random: Random,
): Drill {
  const next = round.length > 1 ? round.slice(1) : dealRound(caseIds, progressOf, random);
  // The same case twice running would test nothing but the last few seconds.
  if (next[0] === answer.caseId && next.length > 1) [next[0], next[1]] = [next[1], next[0]];
  return { caseIds, round: next, answers: [...answers, answer] };
}

export interface DrillTally {
  attempts: number;
  correct: number;
  /** Of the correct answers that were timed. */
  meanMs: number | null;
}

export interface DrillSummary extends DrillTally {
  /** The most missed first, then the slowest. */
  cases: (DrillTally & { caseId: string })[];
  missedCaseIds: string[];
}

function tally(answers: readonly DrillAnswer[]): DrillTally {
  return {
    attempts: answers.length,
    correct: answers.filter(({ correct }) => correct).length,
    meanMs: meanDrillMs(answers),
  };
}

export function summariseDrill({ caseIds, answers }: Drill): DrillSummary {
  const misses = ({ attempts, correct }: DrillTally): number => attempts - correct;
  const cases = caseIds
    .map((caseId) => ({ caseId, ...tally(answers.filter((answer) => answer.caseId === caseId)) }))
    .filter(({ attempts }) => attempts > 0)
    .sort((a, b) => misses(b) - misses(a) || (b.meanMs ?? 0) - (a.meanMs ?? 0));
  const missedCaseIds = cases.filter((each) => misses(each) > 0).map(({ caseId }) => caseId);
  return { ...tally(answers), cases, missedCaseIds };
}

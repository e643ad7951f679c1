import type { Stage } from '../../results';
import { findRung, ladderRungs, type Rung } from './rungs';

/** Stored as a finished lesson once the user has said which sets they know. */
export const PLACEMENT_ID = 'placement';

/** Stored as a finished lesson, again each time, when one part of a long lesson has been read. */
export function sittingId(lessonId: string): string {
  return `${lessonId}-sitting`;
}

const DRILL_MAX_NEW_CASES = 3;
/** The rungs from here down refine what the earlier ones teach, and wait for the solver's times. */
const REFINING_FROM_MS = 30_000;

export interface LadderLearning {
  knownCaseIds: ReadonlySet<string>;
  completedLessonIds: ReadonlySet<string>;
}

export interface LadderPosition extends LadderLearning {
  /** The cases that were known until a miss. */
  lapsedCaseIds: ReadonlySet<string>;
  /** The lessons that were finished today. */
  todaysLessonIds: ReadonlySet<string>;
  paceMs: number;
}

export interface RungProgress {
  done: number;
  total: number;
  finished: boolean;
}

/** A rung with cases is finished by knowing them, and any other by finishing its lesson. */
export function rungProgress(rung: Rung, learning: LadderLearning): RungProgress {
  const steps =
    rung.caseIds.length > 0
      ? rung.caseIds.map((id) => learning.knownCaseIds.has(id))
      : [learning.completedLessonIds.has(rung.lessonId)];
  const done = steps.filter(Boolean).length;
  return { done, total: steps.length, finished: done === steps.length };
}

/** A slip brings its case back for review, and doesn't send the solver back down the ladder. */
export function isLearnt(rung: Rung, position: LadderPosition): boolean {
  const { knownCaseIds, lapsedCaseIds, completedLessonIds } = position;
  return rung.caseIds.length > 0
    ? rung.caseIds.every((id) => knownCaseIds.has(id) || lapsedCaseIds.has(id))
    : completedLessonIds.has(rung.lessonId);
}

/**
 * Whether the solver's times, or the sets that they know, stand in for a rung. Once they have said
 * what they know, that holds.
 */
export function isOutgrown(rung: Rung, position: LadderPosition): boolean {
  const { paceMs, completedLessonIds } = position;
  const answered = rung.caseIds.length > 0 && completedLessonIds.has(PLACEMENT_ID);
  if (answered || completedLessonIds.has(rung.lessonId)) return false;
  return (
    paceMs < rung.outgrownBelowMs ||
    ladderRungs.some((other) => rung.impliedBy?.includes(other.id) && isLearnt(other, position))
  );
}

function isPassed(rung: Rung, position: LadderPosition): boolean {
  // A lesson with a practice of its own keeps the rest of its day for that.
  const practising =
    (rung.practice === 'cross' || rung.practice === 'slow') &&
    position.todaysLessonIds.has(rung.lessonId);
  return (isLearnt(rung, position) && !practising) || isOutgrown(rung, position);
}

function isInReach(rung: Rung, position: LadderPosition): boolean {
  if (rung.startsAtMs > REFINING_FROM_MS || position.paceMs <= rung.startsAtMs) return true;
  return ladderRungs
    .slice(0, ladderRungs.indexOf(rung))
    .every((earlier) => earlier.caseIds.length === 0 || isPassed(earlier, position));
}

function firstNeededFor(rung: Rung, position: LadderPosition): Rung {
  const earlier = findRung(rung.after ?? '');
  return earlier && !isPassed(earlier, position) ? firstNeededFor(earlier, position) : rung;
}

/**
 * The rung to work on: the lowest that the stage still needs, or with no stage the lowest of all.
 * Null when there is nothing new to learn for it yet.
 */
export function suggestRung(position: LadderPosition, stage: Stage | 'none'): Rung | null {
  const own = ladderRungs.filter((rung) => stage === 'none' || rung.stage === stage);
  const wanted = ladderRungs.find(
    (rung) =>
      own.some(({ id, pairedWith }) => rung.id === id || rung.id === pairedWith) &&
      !isPassed(rung, position) &&
      isInReach(rung, position),
  );
  return wanted ? firstNeededFor(wanted, position) : null;
}

/** The next few cases to learn. A rung that is known is reviewed whole. */
export function nextRungCases(rung: Rung, knownCaseIds: ReadonlySet<string>): string[] {
  const unknown = rung.caseIds.filter((id) => !knownCaseIds.has(id));
  return unknown.length > 0 ? unknown.slice(0, DRILL_MAX_NEW_CASES) : rung.caseIds;
}

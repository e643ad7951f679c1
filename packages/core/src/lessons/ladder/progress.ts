import type { SolverLevel } from '@cube-timer/shared/records';
import { ladderRungs, type Rung } from './rungs';

export interface LadderLearning {
  knownCaseIds: ReadonlySet<string>;
  completedLessonIds: ReadonlySet<string>;
}

export interface LadderPosition extends LadderLearning {
  level: SolverLevel;
  /** A recent average, or null with too few solves. */
  averageMs: number | null;
}

export interface RungProgress {
  done: number;
  total: number;
  finished: boolean;
}

/** Someone who is chasing a goal, and has no times here yet, is taken to be past the basics. */
const ASSUMED_AVERAGE_MS: Record<SolverLevel, number> = {
  never: Infinity,
  can: Infinity,
  subGoal: 40_000,
};

const DRILL_MAX_NEW_CASES = 4;

/** A rung with cases is finished by knowing them, and any other by finishing its lesson. */
export function rungProgress(rung: Rung, learning: LadderLearning): RungProgress {
  const steps =
    rung.caseIds.length > 0
      ? rung.caseIds.map((id) => learning.knownCaseIds.has(id))
      : [learning.completedLessonIds.has(rung.lessonId)];
  const done = steps.filter(Boolean).length;
  return { done, total: steps.length, finished: done === steps.length };
}

/**
 * The lowest unfinished rung that the solver's times have not outgrown. With none, it is the highest
 * that is unfinished, and at last the top rung.
 */
export function suggestRung(position: LadderPosition): Rung {
  const averageMs = position.averageMs ?? ASSUMED_AVERAGE_MS[position.level];
  const open = ladderRungs.filter((rung) => !rungProgress(rung, position).finished);
  return (
    open.find((rung) => averageMs >= rung.outgrownBelowMs) ??
    open[open.length - 1] ??
    ladderRungs[ladderRungs.length - 1]
  );
}

/** The next few cases to learn, all from one batch. A rung that is known is reviewed whole. */
export function nextRungCases(rung: Rung, knownCaseIds: ReadonlySet<string>): string[] {
  const unknown = rung.batches
    .map(({ caseIds }) => caseIds.filter((id) => !knownCaseIds.has(id)))
    .find((caseIds) => caseIds.length > 0);
  return unknown?.slice(0, DRILL_MAX_NEW_CASES) ?? rung.caseIds;
}

import type { LessonProgress, SolverLevel } from '@cube-timer/shared/records';

export type NextUp =
  { kind: 'basics' | 'step'; index: number } | { kind: 'coach' | 'timer' | 'rung' };

export interface Learner {
  level: SolverLevel;
  progress: readonly Pick<LessonProgress, 'lessonId' | 'completed' | 'updatedAt'>[];
  /** When they last followed the coach on a cube that is still unsolved. */
  coachedAt: number | null;
  hasTimedSolve: boolean;
}

export interface Course {
  basicsIds: readonly string[];
  stepIds: readonly string[];
}

const SAME_MOMENT_MS = 2000;

/** The one thing to do next. Nothing is locked, so it follows those who skip ahead. */
export function findNextUp(learner: Learner, { basicsIds, stepIds }: Course): NextUp {
  const finished = learner.progress.filter(({ completed }) => completed);
  const done = new Set(finished.map(({ lessonId }) => lessonId));
  const isPastCourse = [...done].some((id) => !basicsIds.includes(id) && !stepIds.includes(id));
  if (learner.level !== 'never' || isPastCourse) return { kind: 'rung' };

  const step = stepIds.map((id) => done.has(id)).lastIndexOf(true) + 1;
  if (step === stepIds.length) return { kind: learner.hasTimedSolve ? 'rung' : 'timer' };

  // The coach ticks off steps as it goes, so only a later lesson shows that its cube was put aside.
  const { coachedAt } = learner;
  const isCoaching =
    coachedAt !== null && finished.every(({ updatedAt }) => updatedAt < coachedAt + SAME_MOMENT_MS);
  if (isCoaching) return { kind: 'coach' };

  const basic = basicsIds.findIndex((id) => !done.has(id));
  return step === 0 && basic >= 0
    ? { kind: 'basics', index: basic }
    : { kind: 'step', index: step };
}

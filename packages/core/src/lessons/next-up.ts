import type { LessonProgress } from '@cube-timer/shared/records';

/** Something left to do before CFOP. Its id is a lesson's, or stands for one in the routine. */
export type CourseTask = { id: string } & (
  { kind: 'basics' | 'step' | 'alone'; index: number } | { kind: 'coach' | 'timer' }
);

/** The way to solving alone, and what this device knows of the learner's place on it. */
export interface Course {
  basicsIds: readonly string[];
  stepIds: readonly string[];
  /** The steps, from 1, that they can't yet do alone. */
  stepsNeedingHelp: readonly number[];
  /** When they last followed the coach on a cube that is still unsolved. */
  coachedAt: number | null;
}

export interface Learner {
  finished: readonly Pick<LessonProgress, 'lessonId' | 'updatedAt'>[];
  hasTimedSolve: boolean;
}

const SAME_MOMENT_MS = 2000;

export function aloneTask(index: number): CourseTask {
  return { kind: 'alone', id: `alone-${index + 1}`, index };
}

/** What is left of the course, in order. Nothing is locked, so it follows those who skip ahead. */
export function courseTasks({ finished, hasTimedSolve }: Learner, course: Course): CourseTask[] {
  const { basicsIds, stepIds, coachedAt } = course;
  // The coach ticks off steps as it goes, so only a later lesson shows that its cube was put aside.
  const isCoaching =
    coachedAt !== null && finished.every(({ updatedAt }) => updatedAt < coachedAt + SAME_MOMENT_MS);
  if (isCoaching) return [{ kind: 'coach', id: 'coach' }];

  const done = new Set(finished.map(({ lessonId }) => lessonId));
  const step = stepIds.map((id) => done.has(id)).lastIndexOf(true) + 1;
  if (step === stepIds.length) {
    const alone = course.stepsNeedingHelp.map((number) => aloneTask(number - 1));
    return hasTimedSolve ? alone : [...alone, { kind: 'timer', id: 'timer' }];
  }

  const basics = basicsIds.map((id, index): CourseTask => ({ kind: 'basics', id, index }));
  const steps = stepIds.map((id, index): CourseTask => ({ kind: 'step', id, index }));
  return [...basics.filter(({ id }) => step === 0 && !done.has(id)), ...steps.slice(step)];
}

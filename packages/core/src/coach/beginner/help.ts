import type { StepNumber } from './find-step';

// What a learner can do is kept as finished lessons, which every release syncs and exports.

/**
 * How the coach treats a step. It tells every move of a first solve. After that it asks before it
 * tells, and once a step's questions have all been answered it offers the whole step to do alone.
 */
export type Help = 'told' | 'asked' | 'alone';

/** How a learner got through a step, after their first solve. */
export type Showing = 'helped' | 'answered' | 'alone';

export const STEP_NUMBERS: readonly StepNumber[] = [1, 2, 3, 4, 5, 6, 7];

export const stepLessonId = (step: StepNumber): string => `step-${step}`;
const answeredId = (step: StepNumber): string => `answered-${step}`;
const aloneId = (step: StepNumber): string => `alone-${step}`;

export function helpWith(step: StepNumber, finished: ReadonlySet<string>): Help {
  if (!finished.has(stepLessonId(7))) return 'told';
  return finished.has(aloneId(step)) || finished.has(answeredId(step)) ? 'alone' : 'asked';
}

/** The steps that have not been done alone, in the order of a solve. */
export function stepsNeedingHelp(finished: ReadonlySet<string>): StepNumber[] {
  return STEP_NUMBERS.filter((step) => !finished.has(aloneId(step)));
}

/** The lessons to mark as finished, or as not finished, after such a showing. */
export function lessonsAfter(step: StepNumber, showing: Showing): Record<string, boolean> {
  if (showing === 'helped') return { [answeredId(step)]: false, [aloneId(step)]: false };
  return { [showing === 'alone' ? aloneId(step) : answeredId(step)]: true };
}

import { STEP_NUMBERS, stepLessonId, type StepNumber } from '@cube-timer/core/coach/beginner';
import { cfopPlace } from '../store/cfop-place';
import { coachPlace } from '../store/coach-place';
import { markLessons, marksUndoing } from '../store/lesson-progress';
import { reportingFailure } from './report-failure';

/**
 * Records a step that was finished away from the coach, with any other `marks`. The coach's cube is
 * closed if the real one has now passed it. Resolves with the way to undo that, unless it failed.
 */
export async function finishStep(
  step: StepNumber,
  marks: Record<string, boolean> = {},
): Promise<(() => void) | undefined> {
  const place = coachPlace.get();
  const passed = place !== null && place.step <= step;
  const lessons = { ...marks, [stepLessonId(step)]: true };
  const before = marksUndoing(lessons);
  const write = (state: Record<string, boolean>, cube: typeof place): Promise<boolean> =>
    reportingFailure(Promise.all([markLessons(state), passed && coachPlace.set(cube)]));
  return (await write(lessons, null)) ? () => void write(before, place) : undefined;
}

/** A scan found the cube solved. Only someone who had reached the last step is credited with it. */
export function closeSolvedCube(): void {
  if (cfopPlace.get()) void reportingFailure(cfopPlace.set(null));
  const step = coachPlace.get()?.step;
  if (step === STEP_NUMBERS.length) void finishStep(step);
  else if (step) void reportingFailure(coachPlace.set(null));
}

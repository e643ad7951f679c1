/** Long work that stops now and then to give the share of it that is done, from 0 to 1. */
export type Steps<Result> = Generator<number, Result>;

export const RECORDS_A_STEP = 5000;

export function finishSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Runs the work with a pause at each stop, in which a screen can draw its progress. */
export async function paceSteps<Result>(
  steps: Steps<Result>,
  pause: (share: number) => Promise<void>,
): Promise<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    await pause(step.value);
  }
}

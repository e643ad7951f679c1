import type { Clock } from '../interfaces';

export const DISK_DEADLINE_MS = 5000;

const EXTRA_MS_A_CHUNK = 100;
// Time is counted in short steps, so that an app that was suspended or busy doesn't blame the disk.
const STEP_MS = 100;

export class DiskTimeoutError extends Error {
  constructor() {
    super('The device’s storage is not responding.');
  }
}

export interface Deadline {
  /** Gives the time that it takes to read or write this many chunks. */
  allowFor(chunks: number): void;
  hasPassed(): boolean;
  /** Throws once it has passed, so that work that resumes late changes nothing. */
  check(): void;
}

/** Fails with `DiskTimeoutError` if `work` takes too long. */
export async function withinDeadline(
  clock: Pick<Clock, 'after'>,
  work: (deadline: Deadline) => Promise<void>,
): Promise<void> {
  let leftMs = DISK_DEADLINE_MS;
  let passed = false;
  let cancelStep = (): void => {};
  const wait = async (): Promise<never> => {
    for (; leftMs > 0; leftMs -= STEP_MS)
      await new Promise<void>((resolve) => (cancelStep = clock.after(STEP_MS, resolve)));
    passed = true;
    throw new DiskTimeoutError();
  };
  const working = work({
    allowFor: (chunks) => void (leftMs += chunks * EXTRA_MS_A_CHUNK),
    hasPassed: () => passed,
    check() {
      if (passed) throw new DiskTimeoutError();
    },
  });
  try {
    await Promise.race([working, wait()]);
  } finally {
    leftMs = 0;
    cancelStep();
  }
}

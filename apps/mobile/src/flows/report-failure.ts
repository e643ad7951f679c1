import { causeOf } from '../lib/device/errors';
import { showToast } from '../ui/toasts';

/** Runs a write, and tells the user if it fails. Resolves with whether it worked. */
export async function reportingFailure(
  work: Promise<unknown>,
  what = 'Not saved.',
): Promise<boolean> {
  try {
    await work;
    return true;
  } catch (error) {
    showToast(`${what} ${causeOf(error)}`);
    return false;
  }
}

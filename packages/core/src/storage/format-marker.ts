import type { KeyedText } from '../interfaces';
import { STORAGE_FORMAT_VERSION } from './migrations';

// Every version of the app reads this key before it writes, and stops if the number is above its own.
export const FORMAT_KEY = 'format';

export class NewerFormatError extends Error {
  constructor() {
    super(
      'Your data was saved by a newer version of the app. Update the app to open it. Nothing was changed.',
    );
  }
}

/** What must be written ahead of any row, on a disk whose marker is `stored`. */
export function markerUpdate(stored: string | null): KeyedText[] {
  if (Number(stored) > STORAGE_FORMAT_VERSION) throw new NewerFormatError();
  const current = String(STORAGE_FORMAT_VERSION);
  return stored === current ? [] : [[FORMAT_KEY, current]];
}

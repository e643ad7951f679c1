import { NotationError } from '@cube-timer/core/cube';

/** A link, or an imported solve, can hold any text where moves should be. */
export function orNotationError<T>(read: () => T): T | NotationError {
  try {
    return read();
  } catch (error) {
    if (error instanceof NotationError) return error;
    throw error;
  }
}

import type { Session, Solve } from '@cube-timer/shared/records';
import type { Row } from '../storage';

/** About 250,000 solves in our own format, and a million in csTimer's. */
export const IMPORT_MAX_BYTES = 100 * 1024 * 1024;

/** Its message names the cause, in words for the user. */
export class ImportError extends Error {}

export function refuseOversized(size: number): void {
  if (size > IMPORT_MAX_BYTES) {
    throw new ImportError(`The file is over the limit of ${IMPORT_MAX_BYTES / 2 ** 20} MB.`);
  }
}

export interface LeftOutSession {
  name: string;
  puzzle: string;
  solveCount: number;
}

export interface ImportFile {
  source: 'Voice Cube Timer' | 'csTimer' | 'Twisty Timer';
  sessions: Session[];
  /** Each session's solves are in the order in which they were made. */
  solves: Solve[];
  /** Progress, badges and settings, which only our own export has. */
  otherRows: Row[];
  leftOut: LeftOutSession[];
  /** How many comments were cut to the length of a note. */
  cutNotes: number;
}

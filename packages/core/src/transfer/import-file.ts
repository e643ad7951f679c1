import type { Session, Solve } from '@cube-timer/shared/records';
import type { Row } from '../storage';

/** About 580,000 solves in our own format. Hermes holds no longer string than 256 MB. */
export const FILE_MAX_BYTES = 250 * 2 ** 20;

/** Its message names the cause, in words for the user. */
export class ImportError extends Error {}

export function refuseOversized(size: number): void {
  if (size > FILE_MAX_BYTES) {
    throw new ImportError(`The file is over the limit of ${FILE_MAX_BYTES / 2 ** 20} MB.`);
  }
}

export const OWN_SOURCE = 'Voice Cube Timer';

export type OtherTimer = 'csTimer' | 'Twisty Timer' | 'CubeTime' | 'CubeDesk';

/** The solves of one session that were of another puzzle. */
export interface LeftOutSession {
  name: string;
  solveCount: number;
}

export interface ImportFile {
  source: typeof OWN_SOURCE | OtherTimer;
  /** `practice` is set on those of another timer's that aren't ordinary 3×3 solving. */
  sessions: Session[];
  /** Each session's solves are in the order in which they were made. */
  solves: Solve[];
  /** Progress, badges and the profile, which only our own export has. */
  otherRows: Row[];
  /** Settings that aren't synced, by id. Only our own export has these too. */
  deviceValues: Record<string, unknown>;
  leftOut: LeftOutSession[];
  /** How many comments were cut to the length of a note. */
  cutNotes: number;
}

export function emptyFile(source: ImportFile['source']): ImportFile {
  return {
    source,
    sessions: [],
    solves: [],
    otherRows: [],
    deviceValues: {},
    leftOut: [],
    cutNotes: 0,
  };
}

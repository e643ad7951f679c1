import { CaseProgressIndex, type ProgressOf } from '@cube-timer/core/training';
import type { CaseStatus } from '@cube-timer/shared/records';
import { deviceClock } from '../lib/device/clock';
import { logError } from '../lib/device/errors';
import { records, useFromRecords } from './records';

export const caseProgressIndex = new CaseProgressIndex(records, deviceClock, logError);

/** Looks up any case. Its `run` and `history` are empty until the history has loaded. */
export function useCaseProgress(): ProgressOf {
  return useFromRecords(() => caseProgressIndex.progressOf);
}

export function setCaseStatus(caseId: string, status: CaseStatus): Promise<void> {
  return caseProgressIndex.setStatus(caseId, status);
}

/** The caller has checked that it solves the case. Null goes back to the main algorithm. */
export function setUserAlg(caseId: string, userAlg: string | null): Promise<void> {
  return caseProgressIndex.setUserAlg(caseId, userAlg);
}

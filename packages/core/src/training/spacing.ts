import type { AlgProgress, CaseStatus, DrillAttempt } from '@cube-timer/shared/records';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { localDayOf } from '../results';

export const KNOWN_AFTER_RUN = 3;
/** By the run of correct answers. A miss is a run of none. */
const DUE_IN_DAYS = [1, 1, 3, 7, 14];

export interface CaseProgress extends Pick<
  AlgProgress,
  'caseId' | 'status' | 'userAlg' | 'attempts' | 'successes' | 'lastDrilledAt' | 'nextDueAt'
> {
  /** Correct answers since the last miss. */
  run: number;
  /** Oldest first. */
  history: readonly DrillAttempt[];
}

/** The progress of any case, drilled or not. */
export type ProgressOf = (caseId: string) => CaseProgress;

export function dayAfter(day: string, days: number): string {
  return localDayOf(addDays(parseISO(day), days).getTime());
}

function runOf(history: readonly DrillAttempt[]): number {
  let run = 0;
  while (history[history.length - 1 - run]?.correct) run++;
  return run;
}

function statusOf(
  history: readonly DrillAttempt[],
  run: number,
  setByHand: AlgProgress['setByHand'] | undefined,
): CaseStatus {
  const overrules = (attempt: DrillAttempt | undefined): boolean =>
    attempt !== undefined && (!setByHand || attempt.at > setByHand.at);
  if (!overrules(history[history.length - 1])) return setByHand?.status ?? 'new';
  if (run >= KNOWN_AFTER_RUN) return 'known';
  const lastMiss = history[history.length - 1 - run];
  return setByHand?.status === 'known' && !overrules(lastMiss) ? 'known' : 'learning';
}

/** What a case's attempts, oldest first, and the user's own edits come to. */
export function deriveProgress(
  caseId: string,
  history: readonly DrillAttempt[],
  edits?: Pick<AlgProgress, 'setByHand' | 'userAlg'>,
): CaseProgress {
  const run = runOf(history);
  const last: DrillAttempt | undefined = history[history.length - 1];
  let successes = 0;
  for (let index = 0; index < history.length; index++) if (history[index].correct) successes++;
  return {
    caseId,
    status: statusOf(history, run, edits?.setByHand),
    userAlg: edits?.userAlg ?? null,
    attempts: history.length,
    successes,
    lastDrilledAt: last?.at ?? null,
    nextDueAt: last ? dayAfter(last.day, DUE_IN_DAYS[Math.min(run, DUE_IN_DAYS.length - 1)]) : null,
    run,
    history,
  };
}

/** A case that the user has put back to new is no longer due. */
export function isDue({ status, nextDueAt }: CaseProgress, today: string): boolean {
  return status !== 'new' && nextDueAt !== null && nextDueAt <= today;
}

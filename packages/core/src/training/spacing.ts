import type { AlgProgress, DrillAttempt } from '@cube-timer/shared/records';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { meanDrillMs } from '../cases';
import { ladderCaseIds } from '../lessons/ladder';
import { localDayOf } from '../results';

export const KNOWN_AFTER_RUN = 3;
/** By the run of correct answers. A miss is a run of none. */
const DUE_IN_DAYS = [1, 1, 3, 7, 14];
/** Cases that are marked known fall due over this many days, so that a set never comes at once. */
const SPREAD_DAYS = 14;
/** After a case became known in one sitting: the next day, and three days after that. */
const FOLLOW_UP_DAYS = [1, 4];
const RECENT_ATTEMPTS = 5;

export interface CaseProgress extends Pick<
  AlgProgress,
  | 'caseId'
  | 'status'
  | 'setByHand'
  | 'userAlg'
  | 'attempts'
  | 'successes'
  | 'lastDrilledAt'
  | 'nextDueAt'
> {
  /** Correct answers since the last miss, or since the status was set by hand. */
  run: number;
  /** It is known, or was until a miss. */
  learnt: boolean;
  /** When the routine reviews it ahead of its due date. */
  followUpAt: string | null;
  /** The mean of the times among its last five attempts. */
  recentMs: number | null;
  /** Oldest first. */
  history: readonly DrillAttempt[];
}

/** The progress of any case, drilled or not. */
export type ProgressOf = (caseId: string) => CaseProgress;

export function dayAfter(day: string, days: number): string {
  return localDayOf(addDays(parseISO(day), days).getTime());
}

function dueByHand(caseId: string, setByHand: AlgProgress['setByHand']): string | null {
  if (!setByHand || setByHand.status === 'new') return null;
  const days = setByHand.status === 'known' ? 1 + (ladderCaseIds.indexOf(caseId) % SPREAD_DAYS) : 0;
  return dayAfter(localDayOf(setByHand.at), days);
}

function followUpOf(history: readonly DrillAttempt[], run: number): string | null {
  const { day } = history[history.length - run];
  if (history[history.length - run + KNOWN_AFTER_RUN - 1].day !== day) return null;
  const lastDay = history[history.length - 1].day;
  return FOLLOW_UP_DAYS.map((days) => dayAfter(day, days)).find((each) => each > lastDay) ?? null;
}

function standingOf(
  caseId: string,
  history: readonly DrillAttempt[],
  setByHand: AlgProgress['setByHand'],
): Pick<CaseProgress, 'status' | 'run' | 'nextDueAt' | 'followUpAt'> {
  const counts = (back: number): boolean =>
    (history[history.length - 1 - back]?.at ?? -1) > (setByHand?.at ?? -1);
  if (!counts(0)) {
    const nextDueAt = dueByHand(caseId, setByHand);
    return { status: setByHand?.status ?? 'new', run: 0, nextDueAt, followUpAt: null };
  }
  let run = 0;
  while (counts(run) && history[history.length - 1 - run].correct) run++;
  const stillKnown = setByHand?.status === 'known' && !counts(run);
  const learnt = !stillKnown && run >= KNOWN_AFTER_RUN;
  const days = DUE_IN_DAYS[Math.min(run, DUE_IN_DAYS.length - 1)];
  return {
    status: stillKnown || learnt ? 'known' : 'learning',
    run,
    nextDueAt: dayAfter(history[history.length - 1].day, days),
    followUpAt: learnt ? followUpOf(history, run) : null,
  };
}

/** What a case's attempts, oldest first, and the user's own edits come to. */
export function deriveProgress(
  caseId: string,
  history: readonly DrillAttempt[],
  edits?: Pick<AlgProgress, 'setByHand' | 'userAlg'>,
): CaseProgress {
  const setByHand = edits?.setByHand ?? null;
  let successes = 0;
  let learnt = setByHand?.status === 'known';
  for (let index = 0, run = 0; index < history.length; index++) {
    const { correct, at } = history[index];
    if (correct) successes++;
    run = correct && at > (setByHand?.at ?? -1) ? run + 1 : 0;
    learnt ||= run >= KNOWN_AFTER_RUN;
  }
  return {
    caseId,
    ...standingOf(caseId, history, setByHand),
    learnt,
    setByHand,
    userAlg: edits?.userAlg ?? null,
    attempts: history.length,
    successes,
    lastDrilledAt: history[history.length - 1]?.at ?? null,
    recentMs: meanDrillMs(history.slice(-RECENT_ATTEMPTS)),
    history,
  };
}

export function isDue({ nextDueAt }: CaseProgress, today: string): boolean {
  return nextDueAt !== null && nextDueAt <= today;
}

/** The day from which the routine offers a case: its due date, or a follow-up before that. */
export function reviewDay({ nextDueAt, followUpAt }: CaseProgress): string | null {
  return followUpAt !== null && nextDueAt !== null && followUpAt < nextDueAt
    ? followUpAt
    : nextDueAt;
}

export function needsReview(progress: CaseProgress, today: string): boolean {
  const day = reviewDay(progress);
  return day !== null && day <= today;
}

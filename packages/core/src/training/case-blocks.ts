import type { RoutineBlock } from '@cube-timer/shared/records';
import { KNOWN_AFTER_RUN, isDue, type CaseProgress } from './spacing';

/** Setting a case up, recognising it and solving it takes about 30 s. */
const ATTEMPTS_A_MINUTE = 2;
/** A case that is being learnt gets at most six attempts while there are others to go over. */
const MINUTES_A_LEARNT_CASE = 3;
const LEARNING_AT_ONCE = 3;
/** A long routine has room for more: one for each five minutes of drilling. */
const MINUTES_A_NEW_CASE = 5;

export function routineBlock(
  type: RoutineBlock['type'],
  minutes: number,
  target: number,
  fields?: Partial<RoutineBlock>,
): RoutineBlock {
  return { type, minutes, target, caseIds: [], lessonId: null, openedAt: null, ...fields };
}

function drillBlock(
  type: 'learn' | 'review',
  minutes: number,
  cases: readonly CaseProgress[],
): RoutineBlock[] {
  const caseIds = cases.map(({ caseId }) => caseId);
  return minutes > 0 ? [routineBlock(type, minutes, minutes * ATTEMPTS_A_MINUTE, { caseIds })] : [];
}

/** The longest overdue first. Ties keep their order, which is the ladder's. */
function soonestDue(cases: readonly CaseProgress[]): CaseProgress[] {
  const dayOf = ({ nextDueAt }: CaseProgress): string => nextDueAt ?? '';
  return [...cases].sort((a, b) => +(dayOf(a) > dayOf(b)) - +(dayOf(a) < dayOf(b)));
}

export interface CasePool {
  /** In ladder order. */
  cases: readonly CaseProgress[];
  /** The cases that it suits the solver to start on. */
  inReach: ReadonlySet<string>;
  today: string;
}

/**
 * Fills these minutes with a block of cases to learn, a block of known ones to go over, or both.
 * It gives none only when no case has been started and none is in reach.
 */
export function caseBlocks(minutes: number, { cases, inReach, today }: CasePool): RoutineBlock[] {
  const known = soonestDue(cases.filter(({ status }) => status === 'known'));
  const learning = soonestDue(cases.filter(({ status }) => status === 'learning'));
  const due = known.filter((progress) => isDue(progress, today));
  const dueMinutes = Math.ceil(due.length / ATTEMPTS_A_MINUTE);
  const halfMinutes = Math.floor(minutes / 2);

  // New cases wait while the due ones would take more than half the time.
  const atOnce = Math.max(LEARNING_AT_ONCE, Math.floor(minutes / MINUTES_A_NEW_CASE));
  const fresh = cases
    .filter(({ status, caseId }) => status === 'new' && inReach.has(caseId))
    .slice(0, dueMinutes > halfMinutes ? 0 : Math.max(0, atOnce - learning.length));

  const roomMinutes = minutes - Math.min(dueMinutes, halfMinutes);
  const toLearn = [...learning, ...fresh].slice(
    0,
    Math.floor((roomMinutes * ATTEMPTS_A_MINUTE) / KNOWN_AFTER_RUN),
  );
  const learnMinutes =
    known.length === 0 && toLearn.length > 0
      ? minutes
      : Math.min(roomMinutes, toLearn.length * MINUTES_A_LEARNT_CASE);
  const reviewMinutes = known.length > 0 ? minutes - learnMinutes : 0;
  const toReview = [...due, ...known.filter((progress) => !isDue(progress, today))];
  return [
    ...drillBlock('learn', learnMinutes, toLearn),
    ...drillBlock('review', reviewMinutes, toReview.slice(0, reviewMinutes * ATTEMPTS_A_MINUTE)),
  ];
}

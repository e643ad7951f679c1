import type { RoutineBlock } from '@cube-timer/shared/records';
import { KNOWN_AFTER_RUN, needsReview, reviewDay, type CaseProgress } from './spacing';

/** Setting a case up, recognising it and solving it takes about 30 s. */
const ATTEMPTS_A_MINUTE = 2;
/** Watching a new case and copying it takes as long as this many attempts. */
const ATTEMPTS_TO_TEACH = 2;
/** A case that is being learnt gets at most this long while there are others to go over. */
const MINUTES_A_LEARNT_CASE = 3;
const LEARNING_AT_ONCE = 3;
/** A long routine has room for more: one for each five minutes of drilling. */
const MINUTES_A_NEW_CASE = 5;
const ATTEMPTS_A_SLOW_CASE = 3;

export function routineBlock(
  type: RoutineBlock['type'],
  minutes: number,
  target: number,
  fields?: Partial<RoutineBlock>,
): RoutineBlock {
  return { type, minutes, target, caseIds: [], lessonId: null, openedAt: null, ...fields };
}

const idsOf = (cases: readonly CaseProgress[]): string[] => cases.map(({ caseId }) => caseId);

/** The longest overdue first. Ties keep their order. */
function soonestDue(cases: readonly CaseProgress[]): CaseProgress[] {
  return cases
    .map((progress) => ({ progress, day: reviewDay(progress) ?? '' }))
    .sort((a, b) => +(a.day > b.day) - +(a.day < b.day))
    .map(({ progress }) => progress);
}

export interface CasePool {
  /** In ladder order. */
  cases: readonly CaseProgress[];
  /** The cases of the rung that is being learnt. With none, the known ones are timed. */
  toStart: readonly string[];
  today: string;
}

function learnBlock(minutes: number, cases: readonly CaseProgress[]): RoutineBlock {
  const teaching = cases.filter(({ status }) => status === 'new').length * ATTEMPTS_TO_TEACH;
  const target = Math.max(cases.length, minutes * ATTEMPTS_A_MINUTE - teaching);
  return routineBlock('learn', minutes, target, { caseIds: idsOf(cases) });
}

/** The slowest few, then those that are due, then those that have yet to be timed. */
function timedReview(
  target: number,
  known: readonly CaseProgress[],
  today: string,
): Partial<RoutineBlock> {
  const slowestFirst = [...known].sort((a, b) => (b.recentMs ?? 0) - (a.recentMs ?? 0));
  const slowest = slowestFirst
    .filter(({ recentMs }) => recentMs !== null)
    .slice(0, Math.ceil(target / ATTEMPTS_A_SLOW_CASE));
  const chosen = new Set([
    ...slowest,
    ...soonestDue(slowestFirst.filter((progress) => needsReview(progress, today))),
    ...known.filter(({ recentMs }) => recentMs === null),
  ]);
  return {
    caseIds: idsOf([...chosen]).slice(0, target),
    timed: slowest.length > 0 ? 'slowest' : 'sweep',
  };
}

function reviewBlock(
  minutes: number,
  known: readonly CaseProgress[],
  pool: CasePool,
): RoutineBlock {
  const target = minutes * ATTEMPTS_A_MINUTE;
  const fields =
    pool.toStart.length > 0
      ? { caseIds: idsOf(soonestDue(known)).slice(0, target) }
      : timedReview(target, known, pool.today);
  return routineBlock('review', minutes, target, fields);
}

/**
 * Fills these minutes with a block of cases to learn, a block of known ones to go over, or both.
 * It gives none when there are no minutes, or no case has been started and none is to be.
 */
export function caseBlocks(minutes: number, pool: CasePool): RoutineBlock[] {
  const { cases, toStart, today } = pool;
  if (minutes === 0) return [];
  const known = cases.filter(({ status }) => status === 'known');
  const learning = soonestDue(cases.filter(({ status }) => status === 'learning'));
  const dueCount = known.filter((progress) => needsReview(progress, today)).length;
  const dueMinutes = Math.ceil(dueCount / ATTEMPTS_A_MINUTE);
  const halfMinutes = Math.floor(minutes / 2);

  // New cases wait while the due ones would take more than half the time.
  const atOnce = Math.max(LEARNING_AT_ONCE, Math.floor(minutes / MINUTES_A_NEW_CASE));
  const fresh = cases
    .filter(({ status, caseId }) => status === 'new' && toStart.includes(caseId))
    .slice(0, dueMinutes > halfMinutes ? 0 : Math.max(0, atOnce - learning.length));

  const roomMinutes = minutes - Math.min(dueMinutes, halfMinutes);
  const room = (roomMinutes * ATTEMPTS_A_MINUTE) / (KNOWN_AFTER_RUN + ATTEMPTS_TO_TEACH);
  const toLearn = [...learning, ...fresh].slice(0, Math.max(1, Math.floor(room)));
  if (known.length === 0) return toLearn.length > 0 ? [learnBlock(minutes, toLearn)] : [];
  const learnMinutes = Math.min(roomMinutes, toLearn.length * MINUTES_A_LEARNT_CASE);
  return [
    learnBlock(learnMinutes, toLearn),
    reviewBlock(minutes - learnMinutes, known, pool),
  ].filter((block) => block.minutes > 0);
}

import type { RoutineBlock } from '@cube-timer/shared/records';
import { findCase } from '../cases';
import { ladderCaseIds, suggestRung, type LadderPosition, type Rung } from '../lessons/ladder';
import type { CourseTask } from '../lessons/next-up';
import type { Stage } from '../results';
import { REFERENCE_SHARES } from '../stats';
import { caseBlocks, routineBlock } from './case-blocks';
import type { Path } from './path';
import { PRACTICE_OF_STAGE } from './practice';
import type { ProgressOf } from './spacing';

export const ROUTINE_MINUTES = [10, 20, 30, 60] as const;
export const DEFAULT_ROUTINE_MINUTES = 20;

const MIN_BLOCKS = 3;
const MAX_BLOCKS = 5;
/** The rest are the two blocks of solves. */
const MAX_DRILL_BLOCKS = 3;
const MINUTES_A_LESSON = 5;
const SCRAMBLING_MS = 20_000;
const SLOW_SOLVE_RATIO = 1.5;
const MS_A_CROSS = 60_000;
/** Look-ahead is what holds F2L back from here down. Above it, the cases do. */
const SLOW_SOLVES_FROM_MS = 30_000;

export interface Trainee extends Pick<Path, 'tasks' | 'position' | 'weakest'> {
  progressOf: ProgressOf;
  today: string;
  /** Whether the timed solves are to be made by voice. */
  byVoice: boolean;
}

const minutesOf = (blocks: readonly RoutineBlock[]): number =>
  blocks.reduce((sum, { minutes }) => sum + minutes, 0);

const howMany = (minutes: number, eachMs: number): number =>
  Math.max(1, Math.floor((minutes * 60_000) / eachMs));

export function isSolveBlock({ type }: RoutineBlock): boolean {
  return type === 'warmUp' || type === 'solves' || type === 'slowSolves';
}

function solveBlock(
  type: 'warmUp' | 'solves' | 'slowSolves',
  minutes: number,
  paceMs: number,
): RoutineBlock {
  const eachMs = paceMs * (type === 'slowSolves' ? SLOW_SOLVE_RATIO : 1) + SCRAMBLING_MS;
  return routineBlock(type, minutes, howMany(minutes, eachMs));
}

function practiceBlock(minutes: number, stage: Stage, paceMs: number): RoutineBlock {
  const practice = PRACTICE_OF_STAGE[stage];
  if (practice === 'cross') return routineBlock('cross', minutes, howMany(minutes, MS_A_CROSS));
  const { oll, pll, f2l } = REFERENCE_SHARES;
  const eachMs = paceMs * (practice === 'f2l' ? f2l : oll + pll) + SCRAMBLING_MS;
  return routineBlock('cross', minutes, howMany(minutes, eachMs), { stage: practice });
}

function drillBlocks(minutes: number, rung: Rung | null, trainee: Trainee): RoutineBlock[] {
  const { progressOf, today, position } = trainee;
  const stage = rung?.stage ?? trainee.weakest;
  const cases = ladderCaseIds
    .filter((id) => stage === 'none' || findCase(id)?.set.toLowerCase() === stage)
    .map(progressOf);
  if (rung?.practice === 'cases') {
    // What a lesson leaves of the time goes to the cases that it taught.
    const justTaught = position.todaysLessonIds.has(rung.lessonId);
    const offered = cases.filter(({ status }) => !justTaught || status !== 'known');
    return caseBlocks(minutes, { cases: offered, toStart: rung.caseIds, today });
  }
  const slowest = caseBlocks(Math.ceil(minutes / 2), { cases, toStart: [], today });
  const left = minutes - minutesOf(slowest);
  return [...slowest, practiceBlock(left, stage === 'none' ? 'cross' : stage, position.paceMs)];
}

function afterLesson(position: LadderPosition, lessonId: string): LadderPosition {
  return {
    ...position,
    completedLessonIds: new Set([...position.completedLessonIds, lessonId]),
    todaysLessonIds: new Set([...position.todaysLessonIds, lessonId]),
  };
}

/** Follows the path for these minutes: any lessons that it begins with, then what they lead to. */
function pathBlocks(minutes: number, trainee: Trainee): RoutineBlock[] {
  if (minutes === 0) return [];
  const rung = suggestRung(trainee.position, trainee.weakest);
  if (!rung || trainee.position.completedLessonIds.has(rung.lessonId))
    return drillBlocks(minutes, rung, trainee);
  const { lessonId, lessonInParts } = rung;
  // It may not be finished today, so nothing that depends on it is planned after it.
  if (lessonInParts) return [routineBlock('lesson', minutes, 1, { lessonId })];
  const lesson = routineBlock('lesson', Math.min(minutes, MINUTES_A_LESSON), 1, { lessonId });
  const position = afterLesson(trainee.position, lessonId);
  return [lesson, ...pathBlocks(minutes - lesson.minutes, { ...trainee, position })];
}

/** Slow solves train look-ahead, so they wait for its lesson unless the solver is past that. */
function wantsSlowSolves({ position, weakest }: Trainee): boolean {
  const rung = suggestRung(position, weakest);
  return rung
    ? rung.practice === 'slow'
    : weakest === 'f2l' && position.paceMs <= SLOW_SOLVES_FROM_MS;
}

/** A first timed solve needs no block of its own, since every routine has solves. */
const isLesson = ({ kind }: CourseTask): boolean => kind !== 'timer';

/** The next few tasks. With too few left, timed solves follow them. */
function courseBlocks(minutes: number, { tasks, position }: Trainee, kept: number): RoutineBlock[] {
  const lessons = tasks.filter(isLesson);
  const fitting = Math.min(
    Math.floor(minutes / MINUTES_A_LESSON),
    MAX_BLOCKS - kept,
    lessons.length,
  );
  const count = Math.min(minutes, Math.max(1, MIN_BLOCKS - kept, fitting));
  return Array.from({ length: count }, (_, index) => {
    const share = Math.floor((minutes + index) / count);
    if (index < lessons.length)
      return routineBlock('lesson', share, 1, { lessonId: lessons[index].id });
    return solveBlock(index === count - 1 ? 'solves' : 'warmUp', share, position.paceMs);
  });
}

/**
 * Three to five blocks that add up to these minutes: half follow the path, and half are solves.
 * Blocks that are `kept` from earlier in the day come first, and the rest fill what they leave.
 */
export function planBlocks(
  minutes: number,
  trainee: Trainee,
  kept: readonly RoutineBlock[] = [],
): RoutineBlock[] {
  const left = Math.max(0, minutes - minutesOf(kept));
  if (trainee.tasks.some(isLesson)) return [...kept, ...courseBlocks(left, trainee, kept.length)];

  const half = Math.ceil(minutes / 2);
  const drilled = minutesOf(kept.filter((block) => !isSolveBlock(block)));
  const drills = pathBlocks(Math.max(0, Math.min(left, half - drilled)), trainee)
    .filter((block) => block.minutes > 0)
    .slice(0, MAX_DRILL_BLOCKS);

  const { paceMs } = trainee.position;
  const solveMinutes = left - minutesOf(drills);
  const easyType = wantsSlowSolves(trainee) ? 'slowSolves' : 'warmUp';
  const warm = kept.some((block) => isSolveBlock(block) && block.type !== 'solves');
  const easyMinutes = warm ? 0 : Math.min(solveMinutes, Math.round((minutes - half) / 3));
  const easy = solveBlock(easyType, easyMinutes, paceMs);
  const timed = {
    ...solveBlock('solves', solveMinutes - easyMinutes, paceMs),
    byVoice: trainee.byVoice,
  };
  const fresh = easyType === 'warmUp' ? [easy, ...drills, timed] : [...drills, easy, timed];
  return [...kept, ...fresh.filter((block) => block.minutes > 0)];
}

import type { Profile } from '@cube-timer/shared/records';
import {
  PLACEMENT_ID,
  ladderCaseIds,
  ladderRungs,
  suggestRung,
  type LadderPosition,
  type Rung,
} from '../lessons/ladder';
import { courseTasks, type Course, type CourseTask } from '../lessons/next-up';
import { localDayOf, type Stage } from '../results';
import { summariseStages, type SolveStats } from '../stats';
import type { RecordStore, SessionSolves } from '../storage';
import { paceOf, recentAverage, type RecentAverage } from './recent-average';
import type { CaseProgress, ProgressOf } from './spacing';

/** Over this average, even with ten voice solves, the seven steps are still the work. */
const STILL_LEARNING_OVER_MS = 180_000;
/** An average that shows someone can solve. A quicker one from a beginner is play with the clock. */
const FLUENT_MS = { from: 15_000, to: 90_000 };

export type PathStep =
  | { kind: 'course'; task: CourseTask }
  | { kind: 'rung'; rung: Rung }
  /** Nothing new to learn: the slowest cases, and the stage by itself. */
  | { kind: 'polish' };

export interface PathSources {
  records: RecordStore;
  sessionSolves: SessionSolves;
  solveStats: SolveStats;
  progressOf: ProgressOf;
  profile: Pick<Profile, 'level' | 'goalMs'>;
  course: Course;
  today: string;
}

export interface Path {
  /** The one thing to do next. Learn, the routine and the recap all lead here. */
  now: PathStep;
  /** What is left before CFOP. */
  tasks: readonly CourseTask[];
  position: LadderPosition;
  weakest: Stage | 'none';
  average: RecentAverage | null;
}

function isOnCourse({ profile }: PathSources, facts: Omit<Path, 'now' | 'tasks'>): boolean {
  const { paceMs, completedLessonIds } = facts.position;
  const beyond = [PLACEMENT_ID, ...ladderRungs.map(({ lessonId }) => lessonId)];
  if (profile.level !== 'never' || beyond.some((id) => completedLessonIds.has(id))) return false;
  if (paceMs > STILL_LEARNING_OVER_MS) return true;
  const fluent = paceMs >= FLUENT_MS.from && paceMs <= FLUENT_MS.to;
  return facts.weakest === 'none' && !fluent;
}

/** A day keeps the stage that its routine began with, so that the path doesn't turn mid-session. */
function weakestToday({ records, solveStats, today }: PathSources): Stage | 'none' {
  const planned = records.get('routinePlan', today)?.weakestStage ?? 'none';
  if (planned !== 'none' || !records.isLoaded) return planned;
  return summariseStages(solveStats.recentSplitSolves()).weakest;
}

const isLapsed = ({ learnt, status }: CaseProgress): boolean => learnt && status !== 'known';

/** Where the solver stands. It reads only the recent end of the history. */
export function readPath(sources: PathSources): Path {
  const { records, progressOf, profile, today } = sources;
  const finished = records.list('lessonProgress').filter(({ completed }) => completed);
  const idsOf = (lessons: typeof finished): Set<string> =>
    new Set(lessons.map(({ lessonId }) => lessonId));
  const average = recentAverage(sources.solveStats);
  const weakest = weakestToday(sources);
  const position = {
    paceMs: paceOf(profile.level, average?.ms ?? null),
    knownCaseIds: new Set(ladderCaseIds.filter((id) => progressOf(id).status === 'known')),
    lapsedCaseIds: new Set(ladderCaseIds.filter((id) => isLapsed(progressOf(id)))),
    completedLessonIds: idsOf(finished),
    todaysLessonIds: idsOf(finished.filter(({ updatedAt }) => localDayOf(updatedAt) === today)),
  };
  const facts = { position, weakest, average };

  const hasTimedSolve = sources.sessionSolves.sessionIds().length > 0;
  const tasks = isOnCourse(sources, facts)
    ? courseTasks({ finished, hasTimedSolve }, sources.course)
    : [];
  if (tasks.length > 0) return { ...facts, tasks, now: { kind: 'course', task: tasks[0] } };
  const rung = suggestRung(position, weakest);
  return { ...facts, tasks, now: rung ? { kind: 'rung', rung } : { kind: 'polish' } };
}

export function stepId(step: PathStep): string {
  if (step.kind === 'polish') return step.kind;
  return step.kind === 'rung' ? step.rung.id : step.task.id;
}

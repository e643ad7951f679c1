import type { Profile, RoutinePlan } from '@cube-timer/shared/records';
import { ladderCaseIds } from '../lessons/ladder';
import { madeOn } from '../results';
import { STAGE_SAMPLE_SOLVES, summariseStages, type SolveStats } from '../stats';
import { compareSolves, type Draft, type RecordStore, type SessionSolves } from '../storage';
import { blocksDone } from './block-progress';
import { nextGoalMs, routineReason, type RoutineReason } from './reason';
import { recentAverage } from './recent-average';
import { paceOf, planBlocks } from './routine';
import { isDue, type ProgressOf } from './spacing';

export interface TrainingSources {
  records: RecordStore;
  sessionSolves: SessionSolves;
  solveStats: SolveStats;
  progressOf: ProgressOf;
  profile: Pick<Profile, 'level' | 'goalMs'>;
  /** The lessons that lead to a first solve, in order. */
  firstLessonIds: readonly string[];
  today: string;
  minutes: number;
  crossesToday: number;
}

export interface ReachedGoal {
  goalMs: number;
  ao12Ms: number;
  nextGoalMs: number;
}

export interface TrainingDay {
  plan: Draft<'routinePlan'>;
  /** Whether `plan` differs from the stored one, and should be saved. */
  unsaved: boolean;
  /** How much of each block's target is done. */
  done: number[];
  /** The due cases that the routine leaves out. */
  reviewCaseIds: string[];
  reason: RoutineReason;
  reached: ReachedGoal | null;
  paceMs: number;
}

export function dueCaseIds(progressOf: ProgressOf, today: string): string[] {
  return ladderCaseIds.filter((caseId) => isDue(progressOf(caseId), today));
}

/** A plan stands for its day, unless the minutes change or a general one can now be a pointed one. */
function stands(plan: RoutinePlan, minutes: number, weakest: RoutinePlan['weakestStage']): boolean {
  const planned = plan.blocks.reduce((sum, block) => sum + block.minutes, 0);
  return planned === minutes && (plan.weakestStage !== 'none' || weakest === 'none');
}

function reachedGoal(goalMs: number | null, ao12Ms: number | null): ReachedGoal | null {
  if (goalMs === null || ao12Ms === null || ao12Ms >= goalMs) return null;
  const next = nextGoalMs(ao12Ms);
  return next < goalMs ? { goalMs, ao12Ms, nextGoalMs: next } : null;
}

/** The user's goal or, with none, the next round time under their pace. */
export function aimedGoalMs(profile: TrainingSources['profile'], solveStats: SolveStats): number {
  return profile.goalMs ?? nextGoalMs(paceOf(profile.level, recentAverage(solveStats)?.ms ?? null));
}

/** Everything that Train shows. It reads only the recent end of the history, which must be loaded. */
export function readTrainingDay(sources: TrainingSources): TrainingDay {
  const { records, sessionSolves, progressOf, profile, today, minutes } = sources;
  const average = recentAverage(sources.solveStats);
  const paceMs = paceOf(profile.level, average?.ms ?? null);
  const goalMs = aimedGoalMs(profile, sources.solveStats);
  const splitSolves = sources.solveStats.recentSplitSolves(2 * STAGE_SAMPLE_SOLVES);
  const { weakest } = summariseStages(splitSolves);
  const completedLessonIds = new Set(
    records.list('lessonProgress').flatMap(({ completed, id }) => (completed ? [id] : [])),
  );

  const stored = records.get('routinePlan', today);
  const standing = stored && stands(stored, minutes, weakest) ? stored : undefined;
  const lessonsLeft =
    profile.level === 'never' && average === null && weakest === 'none'
      ? sources.firstLessonIds.filter((id) => !completedLessonIds.has(id))
      : [];
  const blocks =
    standing?.blocks ?? planBlocks(minutes, { paceMs, weakest, progressOf, lessonsLeft }, today);

  const solves = sessionSolves
    .sessionIds()
    .flatMap((id) => madeOn(today, sessionSolves.of(id).solves))
    .sort(compareSolves);
  const work = { progressOf, solves, crosses: sources.crossesToday, completedLessonIds };
  const done = blocksDone({ blocks, date: today }, work);
  const completedBlocks = blocks.filter(({ target }, index) => done[index] >= target).length;
  const weakestStage = standing?.weakestStage ?? weakest;
  const planned = new Set(blocks.flatMap(({ caseIds }) => caseIds));
  return {
    plan: { id: today, date: today, goalMs, weakestStage, blocks, completedBlocks },
    unsaved: standing?.goalMs !== goalMs || standing.completedBlocks !== completedBlocks,
    done,
    reviewCaseIds: dueCaseIds(progressOf, today).filter((caseId) => !planned.has(caseId)),
    reason: routineReason(splitSolves, goalMs),
    reached: reachedGoal(profile.goalMs, average?.size === 12 ? average.ms : null),
    paceMs,
  };
}

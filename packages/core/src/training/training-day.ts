import type { RoutinePlan } from '@cube-timer/shared/records';
import { ladderCaseIds, sittingId } from '../lessons/ladder';
import { madeOn } from '../results';
import { STAGE_SAMPLE_SOLVES } from '../stats';
import { compareSolves, type Draft } from '../storage';
import { blocksDone, blocksToKeep, type DayOfWork } from './block-progress';
import { readPath, stepId, type Path, type PathSources } from './path';
import { aimedGoalMs, nextGoalMs, routineReason, type RoutineReason } from './reason';
import { planBlocks } from './routine';
import { isDue, needsReview, type ProgressOf } from './spacing';

export interface TrainingSources extends PathSources {
  minutes: number;
  /** Whether the timed solves are to be made by voice. */
  byVoice: boolean;
}

export interface ReachedGoal {
  goalMs: number;
  ao12Ms: number;
  nextGoalMs: number;
}

export interface TrainingDay {
  path: Path;
  plan: Draft<'routinePlan'>;
  /** Whether `plan` differs from the stored one, and should be saved. */
  unsaved: boolean;
  /** How much of each block's target is done. */
  done: number[];
  /** The due cases that the routine leaves out. */
  reviewCaseIds: string[];
  reason: RoutineReason;
  reached: ReachedGoal | null;
}

export function dueCaseIds(progressOf: ProgressOf, today: string): string[] {
  return ladderCaseIds.filter((caseId) => isDue(progressOf(caseId), today));
}

function reachedGoal(goalMs: number | null, { average }: Path): ReachedGoal | null {
  if (goalMs === null || average?.size !== 12 || average.ms >= goalMs) return null;
  const next = nextGoalMs(average.ms);
  return next < goalMs ? { goalMs, ao12Ms: average.ms, nextGoalMs: next } : null;
}

function workOf({ sessionSolves, progressOf, today, course }: PathSources, path: Path): DayOfWork {
  const { completedLessonIds, todaysLessonIds } = path.position;
  return {
    progressOf,
    solves: sessionSolves
      .sessionIds()
      .flatMap((id) => madeOn(today, sessionSolves.of(id).solves))
      .sort(compareSolves),
    isLessonDone: (id) =>
      id === 'coach'
        ? course.coachedAt === null
        : completedLessonIds.has(id) || todaysLessonIds.has(sittingId(id)),
  };
}

/** The day's blocks stand until the path moves, a setting changes or a status is set by hand. */
function basisOf(
  { minutes, byVoice, progressOf }: TrainingSources,
  { now, weakest }: Path,
): string {
  const markedAt = Math.max(...ladderCaseIds.map((id) => progressOf(id).setByHand?.at ?? 0));
  return [stepId(now), weakest, minutes, byVoice, markedAt].join(' ');
}

/** Everything that Train shows. It reads only the recent end of the history, which must be loaded. */
export function readTrainingDay(sources: TrainingSources): TrainingDay {
  const { records, solveStats, progressOf, profile, today, minutes, byVoice } = sources;
  const path = readPath(sources);
  const work = workOf(sources, path);
  const basis = basisOf(sources, path);
  const stored: RoutinePlan | undefined = records.get('routinePlan', today);
  const blocks =
    stored?.basis === basis
      ? stored.blocks
      : planBlocks(
          minutes,
          { ...path, progressOf, today, byVoice },
          stored && blocksToKeep(stored, minutes, work),
        );

  const done = blocksDone({ blocks, date: today }, work);
  const completedBlocks = blocks.filter(({ target }, index) => done[index] >= target).length;
  const goalMs = aimedGoalMs(profile, solveStats);
  const planned = new Set(blocks.flatMap(({ caseIds }) => caseIds));
  return {
    path,
    plan: {
      id: today,
      date: today,
      goalMs,
      weakestStage: path.weakest,
      blocks,
      completedBlocks,
      basis,
    },
    unsaved:
      stored?.basis !== basis ||
      stored.goalMs !== goalMs ||
      stored.completedBlocks !== completedBlocks,
    done,
    reviewCaseIds: ladderCaseIds.filter(
      (id) => needsReview(progressOf(id), today) && !planned.has(id),
    ),
    reason: routineReason(solveStats.recentSplitSolves(2 * STAGE_SAMPLE_SOLVES), goalMs),
    reached: reachedGoal(profile.goalMs, path),
  };
}

import type { RoutineBlock, RoutinePlan, Solve } from '@cube-timer/shared/records';
import { madeOn } from '../results';
import { practiceId, practiceOfBlock } from './practice';
import { isSolveBlock } from './routine';
import type { ProgressOf } from './spacing';

export interface DayOfWork {
  progressOf: ProgressOf;
  /** The day's solves, oldest first. */
  solves: readonly Pick<Solve, 'createdAt' | 'mode' | 'splitsMs'>[];
  isLessonDone: (lessonId: string) => boolean;
}

const isKnown =
  (progressOf: ProgressOf) =>
  (caseId: string): boolean =>
    progressOf(caseId).status === 'known';

/**
 * A drill is not done while one of its cases is untried, however many the others have had. It takes
 * its attempts out of `spare`, so that none counts for two blocks.
 */
function takeAttempts(
  block: RoutineBlock,
  spare: Map<string, number>,
  day: string,
  progressOf: ProgressOf,
): number {
  const practice = practiceOfBlock(block);
  const ids = practice ? [practiceId(practice)] : block.caseIds;
  const counts = ids.map((id) => spare.get(id) ?? madeOn(day, progressOf(id).history).length);
  const untried = counts.filter((count) => count === 0).length;
  const made = counts.reduce((sum, count) => sum + count, 0);
  const done = Math.max(0, Math.min(made, block.target - untried));
  for (let taken = 0; taken < done; taken++) counts[counts.indexOf(Math.max(...counts))]--;
  ids.forEach((id, index) => spare.set(id, counts[index]));
  const learnt = block.type === 'learn' && untried === 0 && ids.every(isKnown(progressOf));
  return learnt ? block.target : done;
}

/** A solve goes to the block that was last opened before it, or else to the first that can take it. */
function shareSolves(
  blocks: readonly RoutineBlock[],
  solves: DayOfWork['solves'],
): Map<RoutineBlock, number> {
  const timed = blocks.filter(({ type }) => type === 'warmUp' || type === 'solves');
  const latestOpened = [...timed].sort((a, b) => (b.openedAt ?? 0) - (a.openedAt ?? 0));
  const counts = new Map(timed.map((block) => [block, 0]));
  const countOf = (block: RoutineBlock): number => counts.get(block) ?? 0;
  for (const { createdAt, mode, splitsMs } of solves) {
    const spoken = mode === 'voice' && splitsMs !== null;
    const opened = latestOpened.find(({ openedAt }) => openedAt !== null && openedAt <= createdAt);
    const block = [opened, ...timed].find(
      (each) => each && countOf(each) < each.target && (spoken || !each.byVoice),
    );
    if (block) counts.set(block, countOf(block) + 1);
  }
  return counts;
}

/** How much of each block's target is done. The whole day's work counts, wherever it was started. */
export function blocksDone(
  { blocks, date }: Pick<RoutinePlan, 'blocks' | 'date'>,
  work: DayOfWork,
): number[] {
  const solves = shareSolves(blocks, work.solves);
  const spare = new Map<string, number>();
  return blocks.map((block) => {
    if (block.lessonId !== null) return +work.isLessonDone(block.lessonId);
    return solves.get(block) ?? takeAttempts(block, spare, date, work.progressOf);
  });
}

/** What outlasts a change of plan: finished blocks, and a begun drill that is still worth its time. */
export function blocksToKeep(plan: RoutinePlan, minutes: number, work: DayOfWork): RoutineBlock[] {
  const done = blocksDone(plan, work);
  return plan.blocks.filter((block, index) => {
    if (done[index] >= block.target) return true;
    const needless = block.type === 'learn' && block.caseIds.every(isKnown(work.progressOf));
    return done[index] > 0 && !isSolveBlock(block) && !needless && block.minutes <= minutes / 2;
  });
}

/** What opening a block should do now: what is left of it, with its untried cases, or all of it again. */
export function remainderOf(
  { caseIds, target }: RoutineBlock,
  done: number,
  day: string,
  progressOf: ProgressOf,
): Pick<RoutineBlock, 'caseIds' | 'target'> {
  const left = target - done || target;
  const tries = (caseId: string): number => madeOn(day, progressOf(caseId).history).length;
  return { target: left, caseIds: [...caseIds].sort((a, b) => tries(a) - tries(b)).slice(0, left) };
}

import type { RoutineBlock, RoutinePlan, Solve } from '@cube-timer/shared/records';
import { madeOn } from '../results';
import type { ProgressOf } from './spacing';

export interface DayOfWork {
  progressOf: ProgressOf;
  /** The day's solves, oldest first. */
  solves: readonly Pick<Solve, 'createdAt'>[];
  crosses: number;
  completedLessonIds: ReadonlySet<string>;
}

/** A drill is not done while one of its cases is untried, however many the others have had. */
function attemptsDone({ caseIds, target }: RoutineBlock, day: string, work: DayOfWork): number {
  const counts = caseIds.map((caseId) => madeOn(day, work.progressOf(caseId).history).length);
  const untried = counts.filter((count) => count === 0).length;
  return Math.min(
    counts.reduce((sum, count) => sum + count, 0),
    target - untried,
  );
}

/**
 * A solve goes to the block that was last opened before it, or else to the first with room. Only a
 * solve made from the slow block counts as slow.
 */
function shareSolves(
  blocks: readonly RoutineBlock[],
  solves: DayOfWork['solves'],
): Map<RoutineBlock, number> {
  const timed = blocks.filter(({ type }) => type === 'warmUp' || type === 'solves');
  const latestOpened = [...timed, ...blocks.filter(({ type }) => type === 'slowSolves')].sort(
    (a, b) => (b.openedAt ?? 0) - (a.openedAt ?? 0),
  );
  const counts = new Map<RoutineBlock, number>();
  const countOf = (block: RoutineBlock): number => counts.get(block) ?? 0;
  for (const { createdAt } of solves) {
    const opened = latestOpened.find(({ openedAt }) => openedAt !== null && openedAt <= createdAt);
    const block = [opened, ...timed].find((each) => each && countOf(each) < each.target);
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
  return blocks.map((block) => {
    if (block.lessonId !== null) return +work.completedLessonIds.has(block.lessonId);
    if (block.type === 'cross') return Math.min(work.crosses, block.target);
    return block.caseIds.length > 0 ? attemptsDone(block, date, work) : (solves.get(block) ?? 0);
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

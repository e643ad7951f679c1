import type { Solve } from '@cube-timer/shared/records';
import { STAGES, STAGE_NAMES, formatTime, type Stage } from '../results';
import { placeOfSolve } from '../storage';
import { resultName, type ResultSize } from './averages';
import type { SolveStats } from './solve-stats';
import { unskippedMs } from './stage-tally';
import { countsForStages } from './weakest-stage';

const ANNOUNCED_SIZES: readonly ResultSize[] = [1, 5, 12];

export interface NewBest {
  of: ResultSize | Stage;
  ms: number;
  /** Such as "Ao5" or "F2L". */
  name: string;
  /** "New best" for a single, or else such as "Best Ao5 18.20" and "Best F2L 7.41". */
  label: string;
}

/** Equalling a best doesn't beat it, and the first result of its kind has nothing to beat. */
function standsAlone(bestMs: number, contenders: readonly (readonly number[])[]): boolean {
  let equal = 0;
  let slower = 0;
  for (const results of contenders) {
    for (const ms of results) {
      if (ms === bestMs) equal++;
      else if (ms < Infinity) slower++;
    }
  }
  return equal === 1 && slower > 0;
}

/** The personal bests that this stored solve has set and still holds, the single first. */
export function newBestsOf(stats: SolveStats, solve: Solve): NewBest[] {
  const solves = stats.solvesOf(solve.sessionId);
  const index = placeOfSolve(solves, solve);
  if (solves[index]?.id !== solve.id || stats.isPractice(solve.sessionId)) return [];
  const sessionIds = stats.countedSessionIds();

  const results = ANNOUNCED_SIZES.flatMap((size): NewBest[] => {
    const ms = stats.tally(solve.sessionId).contenderEndingAt(index, size);
    if (ms !== stats.bestMs(size, sessionIds)) return [];
    const contenders = sessionIds.map((id) => stats.tally(id).contenders(size));
    const name = resultName(size);
    const label = size === 1 ? 'New best' : `Best ${name} ${formatTime(ms)}`;
    return standsAlone(ms, contenders) ? [{ of: size, ms, name, label }] : [];
  });
  const stages = STAGES.flatMap((stage): NewBest[] => {
    const ms = countsForStages(solve) ? unskippedMs(solve, stage) : Infinity;
    if (ms !== stats.bestStageMs(stage, sessionIds)) return [];
    const contenders = sessionIds.map((id) => stats.stageTally(id).contenders(stage));
    const name = STAGE_NAMES[stage];
    const label = `Best ${name} ${formatTime(ms)}`;
    return standsAlone(ms, contenders) ? [{ of: stage, ms, name, label }] : [];
  });
  return [...results, ...stages];
}

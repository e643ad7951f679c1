import type { Solve } from '@cube-timer/shared/records';
import { STAGES, byStage, shownSplitMs, type Stage } from '../results';
import { compareSolves, placeOfSolve, type SolveSplice } from '../storage';
import { RunningBest } from './running-best';
import { REFERENCE_SHARES, countsForStages, type SplitSolve } from './weakest-stage';

/** Two words at a normal speaking pace. */
const SKIP_UNDER_MS = 1000;
/** A slower solver also takes longer to see that a stage is done. */
const SKIP_UNDER_SHARE_OF_USUAL = 0.25;

export function stageMs({ splitsMs }: Pick<SplitSolve, 'splitsMs'>, stage: Stage): number {
  return shownSplitMs(splitsMs, STAGES.indexOf(stage));
}

/** The stage's time as a contender for its best: Infinity if the stage was skipped. */
export function unskippedMs(solve: SplitSolve, stage: Stage): number {
  const ms = stageMs(solve, stage);
  const usualMs = solve.timeMs * REFERENCE_SHARES[stage];
  return ms < SKIP_UNDER_MS || ms < usualMs * SKIP_UNDER_SHARE_OF_USUAL ? Infinity : ms;
}

/** Only `voice` splits decide the weakest stage: another timer's four phases need not be CFOP's. */
export type SplitSource = 'voice' | 'any';

const isByVoice = ({ mode }: Solve): boolean => mode === 'voice';

function spliceIn(solves: SplitSolve[], leaving: SplitSolve[], entering: SplitSolve[]): void {
  const [at] = [...leaving, ...entering];
  if (at) solves.splice(placeOfSolve(solves, at), leaving.length, ...entering);
}

/** The first or latest solves of several lists together. Each list, and the result, is oldest first. */
export function endOf(
  lists: readonly (readonly SplitSolve[])[],
  count: number,
  end: 'first' | 'latest',
): SplitSolve[] {
  const take = <T>(items: readonly T[]): T[] =>
    end === 'first' ? items.slice(0, count) : items.slice(-count);
  const outermost = (solves: readonly SplitSolve[]): SplitSolve =>
    solves[end === 'first' ? 0 : solves.length - 1];
  // No more than `count` lists can have a share in it, however many sessions there are.
  const inTurn = lists
    .filter(({ length }) => length > 0)
    .sort((a, b) => compareSolves(outermost(a), outermost(b)));
  return take(take(inTurn).flatMap(take).sort(compareSolves));
}

/** One session's solves that count for the stages, and each stage's best, kept up edit by edit. */
export class StageTally {
  /** Oldest first. */
  readonly solves: SplitSolve[];
  private readonly voiceSolves: SplitSolve[];
  private readonly bests = byStage((stage) => new RunningBest(() => this.contenders(stage)));

  constructor(solves: readonly Solve[]) {
    this.solves = solves.filter(countsForStages);
    this.voiceSolves = this.solves.filter(isByVoice);
  }

  solvesFrom(source: SplitSource): readonly SplitSolve[] {
    return source === 'voice' ? this.voiceSolves : this.solves;
  }

  /** Infinity with none. */
  bestMs(stage: Stage): number {
    return this.bests[stage].value;
  }

  contenders(stage: Stage, solves = this.solves): number[] {
    return solves.map((solve) => unskippedMs(solve, stage));
  }

  apply({ removed, added }: SolveSplice): void {
    const [leaving, entering] = [removed, added].map((solve) =>
      solve && countsForStages(solve) ? [solve] : [],
    );
    spliceIn(this.solves, leaving, entering);
    spliceIn(this.voiceSolves, leaving.filter(isByVoice), entering.filter(isByVoice));
    for (const stage of STAGES)
      this.bests[stage].replace(this.contenders(stage, leaving), this.contenders(stage, entering));
  }
}

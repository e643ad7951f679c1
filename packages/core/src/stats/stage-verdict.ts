import type { Solve, Splits } from '@cube-timer/shared/records';
import { STAGES, STAGE_NAMES, formatTime, type Stage } from '../results';
import type { SolveStats } from './solve-stats';
import { STAGE_SAMPLE_SOLVES, summariseStages, type StageSummary } from './weakest-stage';

/** With fewer solves than this, an average says too little to compare a stage with. */
export const COMPARISON_MIN_SOLVES = 3;
/** The excess is shown in tenths, so a smaller one would read as 0.0. */
export const EXCESS_MIN_MS = 100;

export type StageVerdict =
  | { kind: 'over'; stage: Stage; byMs: number }
  /** There is no average to compare with yet. */
  | { kind: 'longest'; stage: Stage }
  | { kind: 'on pace' };

/** The stage that cost this solve the most against the solver's own average. */
export function judgeStages(
  splitsMs: Splits,
  usual: { solveCount: number; meanMs: Record<Stage, number> },
): StageVerdict {
  const comparable = usual.solveCount >= COMPARISON_MIN_SOLVES;
  const costsMs = STAGES.map(
    (stage, index) => splitsMs[index] - (comparable ? usual.meanMs[stage] : 0),
  );
  const byMs = Math.max(...costsMs);
  const stage = STAGES[costsMs.indexOf(byMs)];
  if (!comparable) return { kind: 'longest', stage };
  return byMs >= EXCESS_MIN_MS ? { kind: 'over', stage, byMs } : { kind: 'on pace' };
}

export function describeVerdict(verdict: StageVerdict): string {
  if (verdict.kind === 'on pace') return 'No stage over your average';
  const stage = STAGE_NAMES[verdict.stage];
  if (verdict.kind === 'longest') return `${stage} took longest`;
  return `${stage}: ${formatTime(verdict.byMs, 1)} s over your average`;
}

/** The solver's recent stages, as a solve in this session is compared with them. */
export function usualStages(stats: SolveStats, sessionId: string, exceptId?: string): StageSummary {
  const recent = stats.recentSplitSolves(STAGE_SAMPLE_SOLVES + 1, stats.peersOf(sessionId), 'any');
  return summariseStages(recent.filter(({ id }) => id !== exceptId));
}

export interface JudgedSplits {
  splitsMs: Splits;
  /** The stage that cost the most. */
  marked: Stage | null;
  verdict: string;
}

/** Compares a solve's stages with the solver's other recent solves. Null without splits. */
export function judgeSplits(
  stats: SolveStats,
  { id, sessionId, splitsMs }: Solve,
): JudgedSplits | null {
  if (!splitsMs) return null;
  const verdict = judgeStages(splitsMs, usualStages(stats, sessionId, id));
  const marked = 'stage' in verdict ? verdict.stage : null;
  return { splitsMs, marked, verdict: describeVerdict(verdict) };
}

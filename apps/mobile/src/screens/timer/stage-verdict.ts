import { STAGE_SAMPLE_SOLVES, summariseStages } from '@cube-timer/core/stats';
import { STAGE_NAMES, formatTime } from '@cube-timer/core/results';
import { judgeStages, type StageVerdict } from '@cube-timer/core/timer';
import type { Solve } from '@cube-timer/shared/records';
import { solveStats } from '../../store/solve-stats';
import type { SplitsProps } from '../../ui/timer/SplitBar';

function describeVerdict(verdict: StageVerdict): string {
  if (verdict.kind === 'on pace') return 'No stage over your average';
  const stage = STAGE_NAMES[verdict.stage];
  if (verdict.kind === 'longest') return `${stage} took longest`;
  return `${stage}: ${formatTime(verdict.byMs, 1)} s over your average`;
}

/** Compares a solve's stages with the solver's other recent voice solves. Null without splits. */
export function judgeSplits({ id, splitsMs }: Solve): (SplitsProps & { verdict: string }) | null {
  if (!splitsMs) return null;
  const others = solveStats
    .recentSplitSolves(STAGE_SAMPLE_SOLVES + 1)
    .filter((other) => other.id !== id);
  const verdict = judgeStages(splitsMs, summariseStages(others));
  const marked = 'stage' in verdict ? verdict.stage : null;
  return { splitsMs, marked, verdict: describeVerdict(verdict) };
}

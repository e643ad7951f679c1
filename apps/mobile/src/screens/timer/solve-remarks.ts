import { STAGE_NAMES, formatTime } from '@cube-timer/core/times';
import { CHECKS_A_SOLVE, inspectionPenalty, type StageVerdict } from '@cube-timer/core/timing';
import type { Solve } from '@cube-timer/shared/records';

/** Why a solve lacks its splits or came with a penalty, in a few words. */
export function remarkOn({ voiceLost, markSources, inspectionMs }: Solve): string | null {
  if (voiceLost) return 'Voice lost. Saved without splits.';
  // Every mark but the start and the stop is a Check.
  const checks = markSources ? markSources.length - 2 : CHECKS_A_SOLVE;
  if (checks < CHECKS_A_SOLVE) {
    return `Heard ${checks} of ${CHECKS_A_SOLVE} checks. Saved without splits.`;
  }
  if (inspectionPenalty(inspectionMs) === 'none') return null;
  return `Inspection took ${formatTime(inspectionMs)} s`;
}

export function describeVerdict(verdict: StageVerdict): string {
  if (verdict.kind === 'on pace') return 'No stage over your average';
  const stage = STAGE_NAMES[verdict.stage];
  if (verdict.kind === 'longest') return `${stage} took longest`;
  return `${stage}: ${formatTime(verdict.byMs, 1)} s over your average`;
}

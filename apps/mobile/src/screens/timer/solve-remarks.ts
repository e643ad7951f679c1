import { formatTime } from '@cube-timer/core/results';
import { CHECKS_A_SOLVE, inspectionPenalty } from '@cube-timer/core/timer';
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

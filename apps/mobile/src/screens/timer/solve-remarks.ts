import { formatTime } from '@cube-timer/core/results';
import { CHECKS_A_SOLVE, checksOf, inspectionPenalty } from '@cube-timer/core/timer';
import type { Solve } from '@cube-timer/shared/records';

export const RETRY_REMARK = 'Retry: never a best';

function penaltyReason({ penalty, dnfReason, inspectionMs }: Solve): string | null {
  if (penalty === 'dnf' && dnfReason === 'undated-start') return 'Go was heard too late to time.';
  if (penalty === 'dnf' && dnfReason === 'cancelled') return 'Cancelled before PLL.';
  if (inspectionPenalty(inspectionMs) === 'none') return null;
  return `Inspection took ${formatTime(inspectionMs)} s`;
}

function missingSplitsReason(solve: Solve): string | null {
  const { splitsMs, voiceLost, marks, markSources } = solve;
  if (splitsMs) return null;
  if (voiceLost) return 'Voice lost. Saved without splits.';
  if (!markSources) return null;
  // Without its marks, a solve still has a source for each Check, and for the start and the stop.
  const checks = marks ? checksOf(solve).length : markSources.length - 2;
  if (checks >= CHECKS_A_SOLVE) return null;
  return `Heard ${checks} of ${CHECKS_A_SOLVE} checks. Saved without splits.`;
}

/** Why a solve came with a penalty or lacks its splits, in a few words. */
export function remarksOn(solve: Solve): string[] {
  return [penaltyReason(solve), missingSplitsReason(solve)].filter((remark) => remark !== null);
}

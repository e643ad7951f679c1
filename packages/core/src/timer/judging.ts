import { isDoubtfulTime, type TimedSolve } from '../results';
import { currentAverage } from '../stats/averages';
import type { SolveTiming } from './solve-timing';
import { inspectionPenalty } from './tournament';

/** Adds an inspection and its penalty. A DNF that the solve already has keeps its own reason. */
export function withInspection<Timing extends SolveTiming>(
  timing: Timing,
  inspectionMs: number | null,
): Timing {
  const penalty = inspectionPenalty(inspectionMs);
  if (penalty === 'none') return { ...timing, inspectionMs };
  if (penalty === 'plus2' && timing.penalty !== 'dnf') return { ...timing, inspectionMs, penalty };
  const dnfReason = timing.dnfReason ?? 'inspection';
  return { ...timing, inspectionMs, penalty: 'dnf', dnfReason };
}

/** Whether a new time is too good to take on trust, after these solves of its session. */
export function isDoubtfulAfter(earlier: readonly TimedSolve[], timeMs: number): boolean {
  const ao12 = currentAverage(earlier, 12);
  return isDoubtfulTime(
    timeMs,
    ao12 === null || ao12 === Infinity ? currentAverage(earlier, 5) : ao12,
  );
}

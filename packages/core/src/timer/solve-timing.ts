import type { Solve } from '@cube-timer/shared/records';
import { effectiveMs, formatCount, formatTime, type TimedSolve } from '../results';

/** All that a timer finds out about a solve. */
export type SolveTiming = Pick<
  Solve,
  | 'timeMs'
  | 'penalty'
  | 'splitsMs'
  | 'inspectionMs'
  | 'voiceLost'
  | 'markSources'
  | 'marks'
  | 'earlierMs'
  | 'dnfReason'
  | 'doubtful'
  | 'splitsDoubtful'
>;

/** Whole milliseconds, and never negative. */
export function elapsedMs(fromMs: number, toMs: number): number {
  return Math.max(0, Math.round(toMs - fromMs));
}

export function plainTiming(startedAtMs: number, stoppedAtMs: number): SolveTiming {
  return {
    timeMs: elapsedMs(startedAtMs, stoppedAtMs),
    penalty: 'none',
    splitsMs: null,
    inspectionMs: null,
    voiceLost: false,
    markSources: null,
  };
}

/** The number of fingers on the screen changed, or the system took the touches away. */
export type PadEvent =
  | { type: 'down'; fingersBefore: number; fingers: number; atMs: number }
  | { type: 'up'; fingers: number; atMs: number }
  | { type: 'interrupted' };

export function leavesPadClear(event: PadEvent): boolean {
  return event.type === 'interrupted' || (event.type === 'up' && event.fingers === 0);
}

/** For reading aloud: "23.41", or "1 minute 2.34", since a voice would read 1:02 as a time of day. */
export function formatSpokenTime(ms: number): string {
  const minutes = Math.floor(ms / 60_000);
  const seconds = formatTime(ms % 60_000);
  return minutes > 0 ? `${formatCount(minutes, 'minute')} ${seconds}` : seconds;
}

export function formatSpokenResult(solve: TimedSolve & { doubtful?: boolean }): string {
  if (solve.penalty === 'dnf') return 'DNF';
  const time = formatSpokenTime(effectiveMs(solve));
  return solve.doubtful ? `${time}. Is this right?` : time;
}

import type { Solve } from '@cube-timer/shared/records';

/** All that a timer finds out about a solve. */
export type SolveTiming = Pick<
  Solve,
  'timeMs' | 'penalty' | 'splitsMs' | 'inspectionMs' | 'voiceLost' | 'markSources'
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

import { CHECKS_A_SOLVE } from '../keywords';
import type { SolveTiming } from './solve-timing';
import { checksIn, courseOf, type VoiceMarks } from './voice-marks';
import { likeliestChecks, missedStops, splitsOf, timingOf } from './voice-timing';

export { CHECKS_A_SOLVE, type VoiceMarks };

export type VoiceSolve =
  | { phase: 'waiting' }
  | {
      phase: 'solving';
      startedAtMs: number;
      /** One for each stage that has ended. */
      splitsMs: number[];
      lost: boolean;
      /** A Stop or Done was heard, but not well enough. */
      missedStop: boolean;
    }
  | {
      phase: 'stopped' | 'cancelled';
      /** For a cancelled solve, what Undo saves. */
      timing: SolveTiming;
      startedAtMs: number;
      endedAtMs: number;
      /** It carries on the solve that was closed last, and replaces it. */
      resumed: boolean;
      /** The keyword that ended it, or null for a touch. */
      endId: number | null;
    };

/** A voice solve is a function of its marks alone, so revising or withdrawing one needs no undoing. */
export function readVoiceSolve(marks: VoiceMarks): VoiceSolve {
  const course = courseOf(marks);
  if (!course) return { phase: 'waiting' };
  const { start, between, end, earlyStop } = course;
  if (!end) {
    return {
      phase: 'solving',
      startedAtMs: start.atMs,
      splitsMs: splitsOf(start, likeliestChecks(checksIn(between)).slice(0, CHECKS_A_SOLVE)),
      lost: marks.lost,
      missedStop: missedStops(course, marks).length > 0,
    };
  }
  return {
    phase: end.word === 'cancel' ? 'cancelled' : 'stopped',
    timing: timingOf(course, end, marks),
    startedAtMs: start.atMs,
    endedAtMs: end.atMs,
    resumed: earlyStop !== undefined,
    endId: end.id ?? null,
  };
}

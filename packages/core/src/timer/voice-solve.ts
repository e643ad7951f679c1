import { CHECKS_A_SOLVE } from '../keywords';
import { memoized } from '../memo';
import type { SolveTiming } from './solve-timing';
import { courseOf, type VoiceMarks } from './voice-course';
import { checksIn, isSure } from './voice-mark';
import { missedStops, splitsOf, timingOf } from './voice-timing';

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
export const readVoiceSolve = memoized((marks: VoiceMarks): VoiceSolve => {
  const course = courseOf(marks);
  if (!course) return { phase: 'waiting' };
  const { start, between, end, earlyStop } = course;
  if (!end) {
    const checks = checksIn(between);
    const sure = checks.filter(isSure);
    return {
      phase: 'solving',
      startedAtMs: start.atMs,
      splitsMs: splitsOf(
        start,
        (sure.length >= CHECKS_A_SOLVE ? sure : checks).slice(0, CHECKS_A_SOLVE),
      ),
      lost: marks.lost,
      missedStop: missedStops(course, marks).length > 0,
    };
  }
  return {
    phase: end.word === 'cancel' ? 'cancelled' : 'stopped',
    ...timingOf(course, end, marks),
    endedAtMs: end.atMs,
    resumed: earlyStop !== undefined,
    endId: end.id ?? null,
  };
});

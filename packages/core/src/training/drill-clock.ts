import {
  NO_MARKS,
  isStrayTouch,
  readVoiceSolve,
  reduceVoice,
  type VoiceEvent,
  type VoiceMarks,
} from '../timer';

export type DrillClock =
  | { phase: 'waiting' }
  /** A "Check" asks for the algorithm. */
  | { phase: 'running'; startedAtMs: number; asked: boolean }
  /** The hand that stopped the clock is still on the screen while `held`. */
  | { phase: 'touched'; timeMs: number; held: boolean }
  | { phase: 'said'; timeMs: number; correct: boolean; wordId: number };

/** The voice timer's rules, except that a touch can always stop the clock. */
export function reduceDrillClock(
  marks: VoiceMarks,
  event: VoiceEvent | { type: 'reset' },
): VoiceMarks {
  const solve = readVoiceSolve(marks);
  const running = solve.phase === 'solving';
  if (event.type === 'reset') {
    // An answer is final, and a Check here ends no stage, so nothing carries over to the next case.
    const { closed, habit } = NO_MARKS;
    return running ? NO_MARKS : { ...reduceVoice(marks, { type: 'closed' }), closed, habit };
  }
  const stopping = running && event.type === 'down' && !isStrayTouch(event.atMs, solve.startedAtMs);
  return reduceVoice(stopping ? reduceVoice(marks, { type: 'lost' }) : marks, event);
}

/** Done or Stop is Got it, and Cancel is Missed. After a touch, the user has yet to say which. */
export function readDrillClock(marks: VoiceMarks): DrillClock {
  const solve = readVoiceSolve(marks);
  if (solve.phase === 'waiting') return solve;
  if (solve.phase === 'solving') {
    return { phase: 'running', startedAtMs: solve.startedAtMs, asked: solve.splitsMs.length > 0 };
  }
  const { timeMs } = solve.timing;
  return solve.endId === null
    ? { phase: 'touched', timeMs, held: marks.hand === 'stopping' }
    : { phase: 'said', timeMs, correct: solve.phase === 'stopped', wordId: solve.endId };
}

import type { HeardKeyword } from '../interfaces';
import { leavesPadClear, type PadEvent } from './solve-timing';
import { marksFromStart, readVoiceSolve, type VoiceMarks } from './voice-solve';

export const HOLD_TO_STOP_MS = 1000;
export const IDLE_DISARM_MS = 10 * 60_000;

export type VoiceEvent =
  | PadEvent
  | { type: 'keyword' | 'revised'; heard: HeardKeyword }
  | { type: 'withdrawn'; id: number }
  | { type: 'lost' }
  /** "Hold to stop" was held for a second, from `atMs`. */
  | { type: 'held'; atMs: number }
  /** The solve that ended has been dealt with, and the next can begin. */
  | { type: 'closed' };

export const NO_MARKS: VoiceMarks = {
  heard: [],
  notBeforeMs: -Infinity,
  touchStartAtMs: null,
  touchStopAtMs: null,
  lost: false,
  hand: null,
};

function amend(marks: VoiceMarks, id: number, fields: Partial<HeardKeyword>): VoiceMarks {
  const [start, ...later] = marksFromStart(marks);
  // Once a solve is plainly under way, no second thought about its Go can take it back.
  const stands = start?.id === id && (later.length > 0 || marks.lost);
  const heard = marks.heard.map((mark) => {
    if (mark.id !== id) return mark;
    return { ...mark, ...fields, ...(stands && { word: mark.word, confidence: mark.confidence }) };
  });
  return { ...marks, heard };
}

function reducePad(marks: VoiceMarks, event: PadEvent): VoiceMarks {
  const solve = readVoiceSolve(marks);
  if (event.type === 'down') {
    if (solve.phase === 'waiting') return { ...marks, hand: 'starting' };
    const stops = solve.phase === 'solving' && solve.lost;
    return stops ? { ...marks, hand: 'stopping', touchStopAtMs: event.atMs } : marks;
  }
  if (marks.hand === null || !leavesPadClear(event)) return marks;
  const starts = event.type === 'up' && marks.hand === 'starting' && solve.phase === 'waiting';
  return { ...marks, hand: null, ...(starts && { touchStartAtMs: event.atMs }) };
}

export function reduceVoice(marks: VoiceMarks, event: VoiceEvent): VoiceMarks {
  const solve = readVoiceSolve(marks);
  switch (event.type) {
    case 'keyword':
      return { ...marks, heard: [...marks.heard, event.heard] };
    case 'revised':
      return amend(marks, event.heard.id, event.heard);
    case 'withdrawn':
      return amend(marks, event.id, { confidence: 0, settled: true });
    case 'lost':
      return solve.phase === 'waiting' ? NO_MARKS : { ...marks, lost: true };
    case 'held':
      return solve.phase === 'solving'
        ? { ...marks, lost: true, touchStopAtMs: event.atMs }
        : marks;
    case 'closed': {
      if (!('endedAtMs' in solve)) return marks;
      // The word that ended the solve stays for the 300 ms rule, and a Go said since then counts.
      const heard = marks.lost ? [] : marks.heard.filter(({ atMs }) => atMs >= solve.endedAtMs);
      return { ...NO_MARKS, heard, notBeforeMs: solve.endedAtMs };
    }
    default:
      return reducePad(marks, event);
  }
}

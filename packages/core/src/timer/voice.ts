import type { HeardKeyword, Withdrawal } from '../interfaces';
import { MIN_CONFIDENCE, isStop } from '../keywords';
import { leavesPadClear, type PadEvent } from './solve-timing';
import { isStrayTouch } from './stray-touch';
import { courseOf, habitBefore, type VoiceMarks } from './voice-course';
import { checksIn, type Mark } from './voice-mark';
import { readVoiceSolve } from './voice-solve';

export const HOLD_TO_STOP_MS = 1000;
export const IDLE_DISARM_MS = 10 * 60_000;

export type VoiceEvent =
  | PadEvent
  | { type: 'keyword' | 'revised'; heard: HeardKeyword }
  | ({ type: 'withdrawn' } & Withdrawal)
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
  closed: null,
  habit: { saysChecks: false, last: [] },
};

const HABIT_SOLVES = 5;

type Heard = VoiceMarks['heard'][number];

const RESTORED = { confidence: MIN_CONFIDENCE, doubtful: true, restored: true, settled: true };

function amend(marks: VoiceMarks, id: number, amended: (mark: Heard) => Heard): VoiceMarks {
  const old = marks.heard.find((mark) => mark.id === id);
  if (!old) return marks;
  const next = amended(old);
  const replacing = (mark: Heard): VoiceMarks => ({
    ...marks,
    heard: marks.heard.map((other) => (other === old ? mark : other)),
  });
  const course = courseOf(marks);
  if (course?.start !== old || old.talk || next.confidence >= MIN_CONFIDENCE)
    return replacing(next);

  // Once a solve is plainly under way, no second thought about its Go can take it back.
  if (marks.lost || course.end || course.between.some(({ word }) => word !== 'go')) {
    const doubtful = old.doubtful || next.talk;
    return replacing({ ...next, confidence: old.confidence, doubtful, talk: false });
  }
  // Nor can one about the whole solve, which is kept and marked as doubtful.
  const wentWithIt = ({ word, atMs, confidence, talk }: Mark): boolean =>
    word !== 'go' && atMs > old.atMs && confidence === 0 && !talk;
  if (next.talk || !marks.heard.some(wentWithIt)) return replacing(next);
  const heard = marks.heard.map((mark) =>
    mark === old || wentWithIt(mark) ? { ...mark, ...RESTORED } : mark,
  );
  return { ...marks, heard };
}

function close(marks: VoiceMarks): VoiceMarks {
  const course = courseOf(marks);
  if (!course?.end) return marks;
  const { start, between, end } = course;
  // The word that ended the solve stays for the 300 ms rule, and a Go said since then counts.
  const heard = marks.lost ? [] : marks.heard.filter(({ atMs }) => atMs >= end.atMs);
  const next = { ...NO_MARKS, heard, notBeforeMs: end.atMs, habit: marks.habit };
  if (marks.lost || !isStop(end)) return next;
  const habit = habitBefore(course, marks);
  return {
    ...next,
    closed: { course: { ...course, end }, habit },
    habit: {
      saysChecks: checksIn(between).length > 0,
      last: [...habit.last, { endWord: end.word, timeMs: end.atMs - start.atMs }].slice(
        -HABIT_SOLVES,
      ),
    },
  };
}

function reducePad(marks: VoiceMarks, event: PadEvent): VoiceMarks {
  const solve = readVoiceSolve(marks);
  if (event.type === 'down') {
    if (solve.phase === 'waiting') {
      return isStrayTouch(event.atMs, marks.notBeforeMs) ? marks : { ...marks, hand: 'starting' };
    }
    const stops =
      solve.phase === 'solving' && solve.lost && !isStrayTouch(event.atMs, solve.startedAtMs);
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
      return amend(marks, event.heard.id, () => event.heard);
    case 'withdrawn':
      return amend(marks, event.id, (mark) => ({
        ...mark,
        confidence: 0,
        settled: true,
        talk: event.talk,
        odds: undefined,
      }));
    case 'lost':
      return solve.phase === 'waiting' ? NO_MARKS : { ...marks, lost: true };
    case 'held':
      return solve.phase === 'solving'
        ? { ...marks, lost: true, touchStopAtMs: event.atMs }
        : marks;
    case 'closed':
      return close(marks);
    default:
      return reducePad(marks, event);
  }
}

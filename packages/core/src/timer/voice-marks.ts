import type { TimeSource } from '@cube-timer/shared/records';
import type { HeardKeyword, Keyword } from '../interfaces';
import { CHECKS_A_SOLVE, acceptedKeywords, isStop } from '../keywords';

/** A keyword, or a touch that does a keyword's job. */
export interface Mark extends Partial<HeardKeyword> {
  word: Keyword;
  atMs: number;
  source: TimeSource;
  /** The recogniser took it back together with the rest of its solve. */
  restored?: boolean;
}

/** The marks of one solve. */
export interface Course {
  start: Mark;
  /** The accepted keywords between the start and the end. */
  between: Mark[];
  /** Null while the clock runs. */
  end: Mark | null;
  /** It began at a later Go than the first. */
  restarted?: boolean;
  /** The Stop that closed it, before the solver carried on. */
  earlyStop?: Mark;
}

/** How the solver called their last solve. */
export interface Habit {
  saysChecks: boolean;
  endWord: Keyword;
  timeMs: number;
}

/** Everything that has been heard or touched since the last solve. */
export interface VoiceMarks {
  /** A withdrawn word stays, with confidence 0, because its time may yet be offered. */
  heard: readonly (HeardKeyword & Mark)[];
  /** When the solve before this one ended. */
  notBeforeMs: number;
  touchStartAtMs: number | null;
  touchStopAtMs: number | null;
  lost: boolean;
  /** What the hand on the screen is doing, if it is doing anything. */
  hand: 'starting' | 'stopping' | null;
  /** The solve that a word closed last, which may not have been over, and the habit before it. */
  closed: { course: Course & { end: Mark }; habit: Habit } | null;
  habit: Habit;
}

/** A Go this soon after the start is the same call, said twice. */
export const SAME_START_MS = 1500;
/** A word dated this soon after a tap may have been said before it, and have arrived late. */
const TAP_SHADOW_MS = 600;
/** A Go this much louder than the one that started the clock is a nearer voice. */
const NEARER_DB = 9;
/** The Check that ends PLL comes at most this long before the Stop, more in a slower solve. */
const LAST_CHECK = { leastMs: 800, mostMs: 1500, share: 0.1 };
/** After an early Stop in PLL, the real one comes within this time. */
const REST_OF_PLL = { fromMs: 1000, leastMs: 10_000, share: 0.5 };

export const checksIn = (marks: readonly Mark[]): Mark[] =>
  marks.filter(({ word }) => word === 'check');

/** Leaves out a fourth Check that only ends PLL, as in "Check, Done". */
export function stageChecks(checks: readonly Mark[], start: Mark, end: Mark): Mark[] {
  const { leastMs, mostMs, share } = LAST_CHECK;
  const withinMs = Math.min(mostMs, Math.max(leastMs, (end.atMs - start.atMs) * share));
  return checks.filter(({ atMs }, index) => index < CHECKS_A_SOLVE || end.atMs - atMs > withinMs);
}

/** Whether a Stop after these marks would come where this solver's Stops do. */
export function isStopDue(before: readonly Mark[], { saysChecks }: Habit): boolean {
  const checks = checksIn(before).length;
  return checks >= CHECKS_A_SOLVE || (checks === 0 && !saysChecks);
}

function courseFrom(start: Mark, accepted: readonly Mark[], marks: VoiceMarks): Course {
  const { touchStopAtMs, habit } = marks;
  const shadowed = ({ atMs, source }: Mark): boolean =>
    start.source === 'touch' && source === 'delay' && atMs - start.atMs < TAP_SHADOW_MS;
  const later = accepted.filter(
    (mark) => mark.atMs > start.atMs && mark.atMs <= (touchStopAtMs ?? Infinity) && !shadowed(mark),
  );
  // A doubtful word never discards a solve, nor stops one that is plainly unfinished,
  // which it is if more than one Check has yet to come.
  const mayBeOver = (before: readonly Mark[]): boolean =>
    isStopDue(before, habit) || checksIn(before).length === CHECKS_A_SOLVE - 1;
  const endAt = later.findIndex((mark, index) =>
    mark.doubtful
      ? isStop(mark) && mayBeOver(later.slice(0, index))
      : isStop(mark) || mark.word === 'cancel',
  );
  if (endAt >= 0) return { start, between: later.slice(0, endAt), end: later[endAt] };
  const end: Mark | null =
    touchStopAtMs === null ? null : { word: 'stop', atMs: touchStopAtMs, source: 'touch' };
  return { start, between: later, end };
}

/** The Go that starts the solve again: before any Check, and well after a start that is in doubt. */
function restartIn({ start, between }: Course): Mark | undefined {
  if (start.source === 'touch') return undefined;
  const crossEndMs = checksIn(between).find(({ restored }) => !restored)?.atMs ?? Infinity;
  return between.find(
    ({ word, atMs, levelDb = -Infinity }) =>
      word === 'go' &&
      atMs - start.atMs >= SAME_START_MS &&
      atMs < crossEndMs &&
      (start.doubtful || levelDb - (start.levelDb ?? -Infinity) >= NEARER_DB),
  );
}

/** Whether `end`, after the words `since` the solve was closed, is where that solve really ended. */
function carriesOn(
  { course, habit }: NonNullable<VoiceMarks['closed']>,
  since: readonly Mark[],
  end: Mark,
): boolean {
  const { start, between, end: early } = course;
  if (checksIn(since).length > 0) {
    // Any more would be the next solve's, whose Go was missed.
    const checks = stageChecks(checksIn([...between, ...since]), start, end);
    return checksIn(between).length < CHECKS_A_SOLVE && checks.length <= CHECKS_A_SOLVE;
  }
  // With no Check to show that the solve went on, it has to be the likelier of the two ends.
  const gapMs = end.atMs - early.atMs;
  if (end.doubtful || gapMs < REST_OF_PLL.fromMs) return false;
  const longestMs = Math.max(REST_OF_PLL.leastMs, (early.atMs - start.atMs) * REST_OF_PLL.share);
  const isUsual = end.word === habit.endWord && early.word !== habit.endWord;
  return early.doubtful === true || (isUsual && gapMs <= longestMs);
}

function resumedCourse({ closed }: VoiceMarks, since: readonly Mark[]): Course | null {
  if (!closed) return null;
  const endAt = since.findIndex(
    (mark, index) => isStop(mark) && carriesOn(closed, since.slice(0, index), mark),
  );
  if (endAt < 0) return null;
  const { course } = closed;
  const between = [...course.between, course.end, ...since.slice(0, endAt)];
  return { ...course, between, end: since[endAt], earlyStop: course.end };
}

/** The solve that the marks make, if they make one. */
export function courseOf(marks: VoiceMarks): Course | null {
  const { heard, notBeforeMs, touchStartAtMs } = marks;
  const accepted = acceptedKeywords(heard).filter(({ atMs }) => atMs > notBeforeMs);
  const start: Mark | undefined =
    touchStartAtMs === null
      ? accepted.find(({ word }) => word === 'go')
      : { word: 'go', atMs: touchStartAtMs, source: 'touch' };
  const beforeStart = accepted.filter(({ atMs }) => atMs < (start?.atMs ?? Infinity));
  const resumed = touchStartAtMs === null ? resumedCourse(marks, beforeStart) : null;
  if (resumed || !start) return resumed;

  let course = courseFrom(start, accepted, marks);
  for (let again = restartIn(course); again; again = restartIn(course)) {
    course = { ...courseFrom(again, accepted, marks), restarted: true };
  }
  return course;
}

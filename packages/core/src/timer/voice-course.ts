import type { HeardKeyword } from '../interfaces';
import { CHECKS_A_SOLVE, acceptedKeywords, isStop } from '../keywords';
import {
  NEARER_DB,
  SAME_START_MS,
  checksIn,
  isHeld,
  isStopDue,
  isSure,
  oddsOf,
  stageChecks,
  usualTimeMs,
  type Habit,
  type Mark,
} from './voice-mark';
import { BEYOND_DOUBT, oddsInPlace, readingsOf } from './voice-reading';

/** When the clock ran, and what was heard meanwhile. */
export interface Course {
  /** The clock ran from here. Once the solve has ended, another Go may prove likelier. */
  start: Mark;
  /** The accepted keywords between the start and the end. */
  between: Mark[];
  /** Every accepted or held keyword from the solve before up to the end, in order. */
  candidates: Mark[];
  /** Null while the clock runs. */
  end: Mark | null;
  /** The Stop that closed it, before the solver carried on. */
  earlyStop?: Mark;
}

type EndedCourse = Course & { end: Mark };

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
  closed: { course: EndedCourse; habit: Habit } | null;
  habit: Habit;
}

/** A word dated this soon after a tap may have been said before it, and have arrived late. */
const TAP_SHADOW_MS = 600;
/** Until the solver's pace is known, the word that bears out a held Go must come within this. */
const LONGEST_CROSS_MS = 60_000;
/** The same word this soon after a sure Stop is that Stop said again. */
const SAID_TWICE_MS = 4000;
/** The later of two ends makes no false best, so it is favoured, unless a Go came between them. */
const ODDS_TO_JOIN = { usual: -1.5, pastGo: 3 };

const upTo = (marks: readonly Mark[], end: Mark | null): Mark[] =>
  marks.filter(({ atMs }) => atMs < (end?.atMs ?? Infinity));

/** The longer a solve runs, the more talk it holds, and so the clearer a word in it must be. */
const isBeyondDoubt = (mark: Mark, timeMs: number, habit: Habit): boolean =>
  isSure(mark) && oddsInPlace(mark, timeMs, habit) >= BEYOND_DOUBT;

function courseFrom(start: Mark, heard: readonly Mark[], marks: VoiceMarks): Course {
  const { touchStopAtMs, habit } = marks;
  const shadowed = ({ atMs, source }: Mark): boolean =>
    start.source === 'touch' && source === 'delay' && atMs - start.atMs < TAP_SHADOW_MS;
  const candidates = heard.filter((mark) => !shadowed(mark));
  const later = candidates.filter(
    ({ atMs }) => atMs > start.atMs && atMs <= (touchStopAtMs ?? Infinity),
  );
  const accepted = later.filter(({ talk }) => !talk);
  // A doubtful word never discards a solve, nor stops one that is plainly unfinished,
  // which it is if more than one Check has yet to come.
  const mayBeOver = (stop: Mark): boolean =>
    isStopDue(upTo(accepted, stop), habit) ||
    checksIn(upTo(candidates, stop)).length >= CHECKS_A_SOLVE - 1;
  // A held one must also come just when this solver is known to finish.
  const isOnTime = (stop: Mark): boolean =>
    habit.last.length > 0 &&
    oddsInPlace(stop, stop.atMs - start.atMs, habit) >
      readingsOf({ start, candidates }, stop, habit)[0].misfit;
  const ends = (mark: Mark): boolean =>
    isStop(mark)
      ? isSure(mark) || (mayBeOver(mark) && (!mark.talk || isOnTime(mark)))
      : mark.word === 'cancel' && isBeyondDoubt(mark, mark.atMs - start.atMs, habit);
  const touch: Mark | null =
    touchStopAtMs === null ? null : { word: 'stop', atMs: touchStopAtMs, source: 'touch' };
  const end = later.find(ends) ?? touch;
  return { start, between: upTo(accepted, end), candidates: upTo(candidates, end), end };
}

/** The first Go that was accepted, or that was held and then followed by the word that comes next. */
function firstStartIn(heard: readonly Mark[], habit: Habit): Mark | undefined {
  const usualMs = usualTimeMs(habit);
  const saysNoChecks = usualMs !== undefined && !habit.saysChecks;
  return heard.find((go, index) => {
    if (go.word !== 'go' || !go.talk) return go.word === 'go';
    const next = heard.slice(index + 1).find(({ talk, word }) => !talk || word === 'go');
    if (!next) return false;
    const waitedMs = next.atMs - go.atMs;
    return saysNoChecks
      ? isStop(next) && waitedMs < usualMs * 2
      : next.word === 'check' && waitedMs < (usualMs ?? LONGEST_CROSS_MS);
  });
}

/** The Go that starts the clock again: before any Check, and well after a start that is in doubt. */
function restartIn({ start, between }: Course): Mark | undefined {
  if (start.source === 'touch') return undefined;
  const crossEndMs = checksIn(between).find(isSure)?.atMs ?? Infinity;
  const isLikelier = (go: Mark): boolean =>
    (!isSure(start) && (isSure(go) || oddsOf(go) >= oddsOf(start))) ||
    (go.levelDb ?? -Infinity) - (start.levelDb ?? -Infinity) >= NEARER_DB;
  return between.find(
    (mark) =>
      mark.word === 'go' &&
      mark.atMs - start.atMs >= SAME_START_MS &&
      mark.atMs < crossEndMs &&
      isLikelier(mark),
  );
}

function freshCourse(heard: readonly Mark[], marks: VoiceMarks): Course | null {
  const { touchStartAtMs, habit } = marks;
  const start: Mark | undefined =
    touchStartAtMs === null
      ? firstStartIn(heard, habit)
      : { word: 'go', atMs: touchStartAtMs, source: 'touch' };
  if (!start) return null;
  let course = courseFrom(start, heard, marks);
  for (let again = restartIn(course); again; again = restartIn(course)) {
    course = courseFrom(again, heard, marks);
  }
  return course;
}

/** Whether the closed solve really ran on to the end of `joined`, and `fresh` was no solve of its own. */
function carriesOn(
  { course, habit }: NonNullable<VoiceMarks['closed']>,
  joined: EndedCourse,
  fresh: Course | null,
): boolean {
  const { start, between, end } = joined;
  const early = course.end;
  const isClear = (check: Mark): boolean => isBeyondDoubt(check, end.atMs - start.atMs, habit);
  const clearChecks = stageChecks(checksIn(between).filter(isClear), start, end);
  const wentOn = checksIn(between).some((check) => isSure(check) && check.atMs > early.atMs);
  const hadAll = checksIn(course.between).filter(isClear).length >= CHECKS_A_SOLVE;
  // Any more Checks are the next solve's, whose Go was missed.
  if (wentOn && (hadAll || clearChecks.length > CHECKS_A_SOLVE)) return false;
  const isRepeated = isSure(early) && early.word === end.word && !wentOn;
  if (isRepeated && end.atMs - early.atMs < SAID_TWICE_MS) return false;

  const oddsOfCourse = (each: Course | null): number =>
    each?.end ? Math.max(0, readingsOf(each, each.end, habit)[0].odds) : 0;
  const apart = oddsOfCourse(course) + (fresh?.end === end ? oddsOfCourse(fresh) : 0);
  const beganAgain = fresh !== null && isSure(fresh.start) && fresh.start.atMs < end.atMs;
  if (beganAgain && !(fresh.end === end && wentOn)) return false;
  return oddsOfCourse(joined) - apart > ODDS_TO_JOIN[beganAgain ? 'pastGo' : 'usual'];
}

function resumedCourse(
  { closed, touchStartAtMs }: VoiceMarks,
  heard: readonly Mark[],
  fresh: Course | null,
): Course | null {
  if (!closed || touchStartAtMs !== null) return null;
  const { start, between, candidates, end: earlyStop } = closed.course;
  const joinedAt = (end: Mark): EndedCourse => ({
    start,
    between: [...between, earlyStop, ...upTo(heard, end).filter(({ talk }) => !talk)],
    candidates: [...candidates, ...upTo(heard, end).filter(({ word }) => word !== 'go')],
    end,
    earlyStop,
  });
  const joined = heard.filter(isStop).map(joinedAt);
  return joined.find((course) => carriesOn(closed, course, fresh)) ?? null;
}

/** A solve that carries on must not be judged by what its own first part taught. */
export function habitBefore({ earlyStop }: Course, { closed, habit }: VoiceMarks): Habit {
  return earlyStop && closed ? closed.habit : habit;
}

/** The solve that the marks make, if they make one. */
export function courseOf(marks: VoiceMarks): Course | null {
  const heard = [...acceptedKeywords(marks.heard), ...marks.heard.filter(isHeld)]
    .filter(({ atMs }) => atMs > marks.notBeforeMs)
    .sort((a, b) => a.atMs - b.atMs);
  const fresh = freshCourse(heard, marks);
  return resumedCourse(marks, heard, fresh) ?? fresh;
}

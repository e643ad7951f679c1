import { SOLVE_MAX_MARKS } from '@cube-timer/shared/limits';
import type { SolveMark, Splits } from '@cube-timer/shared/records';
import { CHECKS_A_SOLVE, isStop } from '../keywords';
import { elapsedMs, plainTiming, type SolveTiming } from './solve-timing';
import { splitsBetween } from './splits';
import { habitBefore, type Course, type VoiceMarks } from './voice-course';
import {
  NEARER_DB,
  SAME_START_MS,
  checksIn,
  isStopDue,
  isSure,
  isUnusualEnd,
  stageChecks,
  usualTimeMs,
  type Habit,
  type Mark,
} from './voice-mark';
import {
  BEYOND_DOUBT,
  MISSED_WORD,
  misfitsOf,
  oddsInPlace,
  readingsOf,
  type Reading,
} from './voice-reading';

/** A solve that was joined from two parts is queried if it is any less like a usual one. */
const JOINED_MISFIT = 3;
/** An end is queried if the solve would be this much more usual had it ended one repeat sooner. */
const REPEAT_MISFIT = 1.2;
const SOLVES_TO_A_HABIT = 3;
/** Two marks this close are one word, dated twice. */
const SAME_WORD_MS = 600;
/** An unrecognised word any nearer to the end is too late to be the Check that was missed. */
const SHORTEST_PLL_SHARE = 0.15;
/** A solver whose Done was not heard says it again within this time. */
const SAID_AGAIN_MS = { least: 1800, typical: 2200, usual: 3500, most: 8000 };

export function splitsOf(start: Mark, ends: readonly Mark[]): number[] {
  return splitsBetween(
    start.atMs,
    ends.map(({ atMs }) => atMs),
  );
}

/** The Stops and Dones that didn't stop the clock, and may have been meant to. */
export function missedStops({ start, between, end }: Course, { heard, habit }: VoiceMarks): Mark[] {
  const stageFromMs = (checksIn(between).slice(0, CHECKS_A_SOLVE).pop() ?? start).atMs;
  const endMs = end?.atMs ?? Infinity;
  const unheard: Mark[] = end?.repeatsAfterMs
    ? [{ word: end.word, atMs: endMs - end.repeatsAfterMs, source: 'burst', talk: true }]
    : [];
  const mayBeEnd = ({ atMs }: Mark): boolean => {
    const { least, usual, most } = SAID_AGAIN_MS;
    const gapMs = endMs - atMs;
    if (gapMs < SAME_WORD_MS) return false;
    if (isStopDue(between, habit)) return !end || gapMs <= most;
    const isTooLateForCheck = gapMs < (endMs - start.atMs) * SHORTEST_PLL_SHARE;
    return isTooLateForCheck || (gapMs >= least && gapMs <= usual);
  };
  return [...heard, ...unheard]
    .filter((mark) => isStop(mark) && mark.atMs > stageFromMs && mark.atMs < endMs)
    .filter((mark) => !mark.talk || mayBeEnd(mark))
    .sort((a, b) => a.atMs - b.atMs);
}

/** Whether the marks leave it open that the solve began or ended at another time. */
function isTimeInDoubt(
  { candidates, earlyStop }: Course,
  { start, checks, end, misfit, startMisfit }: Reading,
  rivals: readonly Reading[],
  habit: Habit,
): boolean {
  const timeMs = end.atMs - start.atMs;
  const isBorneOut = (mark: Mark, against: number): boolean => {
    if (mark.talk || mark.ambiguous) return false;
    const odds = oddsInPlace(mark, timeMs, habit) - against;
    // Even a clear word is in doubt if it makes a solve that is less likely than its being talk.
    // With no level, every lone word has the same odds, which are too rough to overrule it.
    if (isSure(mark)) return mark.levelDb === undefined || odds >= 0;
    // If it was talk, then the solver's own word must also have been missed.
    return odds + MISSED_WORD >= BEYOND_DOUBT;
  };

  const crossEndMs = (checks.find(Boolean) ?? end).atMs;
  const fromStartMs = ({ atMs }: Mark): number => Math.abs(atMs - start.atMs);
  const hasOtherStart =
    rivals.some((rival) => fromStartMs(rival.start) >= SAME_WORD_MS) ||
    candidates
      .filter((mark) => mark.word === 'go' && isSure(mark) && mark.atMs < crossEndMs)
      .some((go) => fromStartMs(go) >= SAME_START_MS);
  if (start.restored || hasOtherStart || !isBorneOut(start, startMisfit)) return true;

  const isUnmeasured = end.doubtful && end.odds === undefined;
  const isOddlyEarly =
    habit.last.length >= SOLVES_TO_A_HABIT &&
    isUnusualEnd(end, habit) &&
    timeMs < (usualTimeMs(habit) ?? 0);
  if (end.undated || isUnmeasured || isOddlyEarly || !isBorneOut(end, misfit)) return true;

  // Short of its Checks, only the voice ties an end to this solve.
  const isFartherVoice = (start.levelDb ?? -Infinity) - (end.levelDb ?? Infinity) >= NEARER_DB;
  if (isFartherVoice && checks.includes(null)) return true;

  // A Done that nothing heard shows only as a PLL that is too long by the wait to say it again.
  const firstEnd = { ...end, atMs: end.atMs - SAID_AGAIN_MS.typical };
  const mayBeRepeat = habit.last.length > 0 && firstEnd.atMs > (checks[2] ?? end).atMs;
  if (mayBeRepeat && misfit - misfitsOf(start, checks, firstEnd, habit).misfit > REPEAT_MISFIT)
    return true;

  if (!earlyStop) return false;
  return misfit > JOINED_MISFIT || !checks.some((check) => check && check.atMs > earlyStop.atMs);
}

function recordOf(start: Mark, deciding: readonly Mark[], others: readonly Mark[]): SolveMark[] {
  return [...new Set([start, ...deciding, ...others])]
    .slice(0, SOLVE_MAX_MARKS)
    .sort((a, b) => a.atMs - b.atMs)
    .map(({ word, atMs, source }) => ({ word, atMs: elapsedMs(start.atMs, atMs), source }));
}

/** All that is saved of a solve that has ended, with a sign on whatever is unsure. */
export function timingOf(
  course: Course,
  end: Mark,
  marks: VoiceMarks,
): { startedAtMs: number; timing: SolveTiming } {
  const { between, candidates, earlyStop } = course;
  const habit = habitBefore(course, marks);
  const [reading, ...less] = readingsOf(course, end, habit);
  const rivals = less.filter(({ odds }) => reading.odds - odds < BEYOND_DOUBT);
  const { start } = reading;
  const heard = checksIn(candidates).filter(({ atMs, talk }) => !talk && atMs > start.atMs);
  // Splits are never invented, so a Check that nothing dates counts as not heard.
  const checks = reading.checks.flatMap((check) => (check && !check.undated ? check : []));
  const voiceLost = end.source === 'touch';
  const hasSplits = checks.length === CHECKS_A_SOLVE && !voiceLost;
  const missed = missedStops(course, marks);
  const earlier = earlyStop ?? missed.find(({ talk }) => !talk) ?? missed[missed.length - 1];
  const others = [
    ...heard.filter(({ undated }) => !undated),
    ...between.filter(isStop),
    ...missed.filter(({ talk }) => !talk),
  ].filter(({ atMs }) => atMs > start.atMs);

  const timing: SolveTiming = {
    ...plainTiming(start.atMs, end.atMs),
    splitsMs: hasSplits ? (splitsOf(start, [...checks, end]) as Splits) : null,
    voiceLost,
    markSources: [start, ...checks, end].map(({ source }) => source),
    marks: recordOf(start, [...checks, end, ...(earlier ? [earlier] : [])], others),
  };
  if (earlier && earlier.atMs > start.atMs) timing.earlierMs = elapsedMs(start.atMs, earlier.atMs);
  if (isTimeInDoubt(course, reading, rivals, habit)) timing.doubtful = true;
  const isFaint = (check: Mark): boolean =>
    check.talk === true && oddsInPlace(check, timing.timeMs, habit) < MISSED_WORD;
  const areSplitsOpen =
    stageChecks(heard.filter(isSure), start, end).length > CHECKS_A_SOLVE ||
    checks.some((check) => check.ambiguous || isFaint(check)) ||
    rivals.some((rival) => rival.checks.some((check, stage) => check !== checks[stage]));
  if (hasSplits && areSplitsOpen) timing.splitsDoubtful = true;

  // A solve cancelled before PLL was probably unfinished, and must not become a false best.
  // Nor may one whose start is unknown.
  const isUnfinished = end.word === 'cancel' && heard.length < CHECKS_A_SOLVE;
  const dnfReason = start.undated ? 'undated-start' : isUnfinished && 'cancelled';
  return {
    startedAtMs: start.atMs,
    timing: dnfReason ? { ...timing, penalty: 'dnf', dnfReason } : timing,
  };
}

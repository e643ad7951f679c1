import { SOLVE_MAX_MARKS, type SolveMark, type Splits } from '@cube-timer/shared/records';
import { CHECKS_A_SOLVE, isStop } from '../keywords';
import { elapsedMs, plainTiming, type SolveTiming } from './solve-timing';
import { splitsBetween } from './splits';
import {
  SAME_START_MS,
  checksIn,
  isStopDue,
  stageChecks,
  type Course,
  type Mark,
  type VoiceMarks,
} from './voice-marks';

/** A cross that takes more of a solve than this suggests that the clock started too soon. */
const LONGEST_CROSS_SHARE = 0.45;
/** A solve that carried on this much longer than the one before may be two solves. */
const LONGEST_RESUMED = 1.5;
/** An unrecognised word any nearer to the end is too late to be the Check that was missed. */
const SHORTEST_PLL_SHARE = 0.15;
/** A solver whose Done was not heard says it again within this time. */
const SAID_AGAIN_MS = { least: 1800, usual: 3500, most: 8000 };

export function splitsOf(start: Mark, ends: readonly Mark[]): number[] {
  return splitsBetween(
    start.atMs,
    ends.map(({ atMs }) => atMs),
  );
}

/** Where there are too many Checks, the doubtful ones are those to go. */
export function likeliestChecks(checks: readonly Mark[]): readonly Mark[] {
  const sure = checks.filter(({ doubtful }) => !doubtful);
  return sure.length >= CHECKS_A_SOLVE ? sure : checks;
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
  course: Course,
  end: Mark,
  checks: readonly Mark[],
  marks: VoiceMarks,
): boolean {
  const { start, between, restarted, earlyStop } = course;
  if (start.restored || end.undated || (restarted && start.doubtful)) return true;

  const crossEndMs = checks[0]?.atMs ?? end.atMs;
  const isWhole = checks.length >= CHECKS_A_SOLVE;
  const crossFits = crossEndMs - start.atMs <= (end.atMs - start.atMs) * LONGEST_CROSS_SHARE;
  if (earlyStop) {
    const wentOn = checks.some(({ atMs }) => atMs > earlyStop.atMs);
    const usualMs = marks.closed?.habit.timeMs ?? Infinity;
    if (end.atMs - start.atMs > usualMs * LONGEST_RESUMED) return true;
    // After a Stop in the cross, three Checks could also be the next solve with its Go missed.
    return !isWhole || !wentOn || (crossEndMs > earlyStop.atMs && !crossFits);
  }
  const hasOtherStart = between.some(
    ({ word, atMs, doubtful }) =>
      word === 'go' &&
      atMs - start.atMs >= SAME_START_MS &&
      (checks.length > CHECKS_A_SOLVE || (atMs < crossEndMs && !doubtful)),
  );
  const startIsBorneOut = isWhole ? crossFits : isStopDue(between, marks.habit);
  return hasOtherStart || end.doubtful === true || (start.doubtful === true && !startIsBorneOut);
}

function recordOf(start: Mark, deciding: readonly Mark[], others: readonly Mark[]): SolveMark[] {
  return [...new Set([start, ...deciding, ...others])]
    .slice(0, SOLVE_MAX_MARKS)
    .sort((a, b) => a.atMs - b.atMs)
    .map(({ word, atMs, source }) => ({ word, atMs: elapsedMs(start.atMs, atMs), source }));
}

/** All that is saved of a solve that has ended, with a sign on whatever is unsure. */
export function timingOf(course: Course, end: Mark, marks: VoiceMarks): SolveTiming {
  const { start, between, earlyStop } = course;
  const heard = checksIn(between);
  const called = stageChecks(likeliestChecks(heard), start, end);
  // Splits are never invented, so a Check that nothing dates counts as not heard.
  const checks = called.filter(({ undated }) => !undated).slice(0, CHECKS_A_SOLVE);
  const voiceLost = end.source === 'touch';
  const hasSplits = checks.length === CHECKS_A_SOLVE && !voiceLost;
  const missed = missedStops(course, marks);
  const earlier = earlyStop ?? missed.find(({ talk }) => !talk) ?? missed[missed.length - 1];
  const others = [
    ...heard.filter(({ undated }) => !undated),
    ...between.filter(isStop),
    ...missed.filter(({ talk }) => !talk),
  ];

  const timing: SolveTiming = {
    ...plainTiming(start.atMs, end.atMs),
    splitsMs: hasSplits ? (splitsOf(start, [...checks, end]) as Splits) : null,
    voiceLost,
    markSources: [start, ...checks, end].map(({ source }) => source),
    marks: recordOf(start, [...checks, end, ...(earlier ? [earlier] : [])], others),
  };
  if (earlier) timing.earlierMs = elapsedMs(start.atMs, earlier.atMs);
  if (isTimeInDoubt(course, end, called, marks)) timing.doubtful = true;
  const isGuessed = checks.some(({ doubtful, source }) => doubtful && source === 'delay');
  if (hasSplits && (called.length > CHECKS_A_SOLVE || isGuessed)) timing.splitsDoubtful = true;

  // A solve cancelled before PLL was probably unfinished, and must not become a false best.
  // Nor may one whose start is unknown.
  if (start.undated) return { ...timing, penalty: 'dnf', dnfReason: 'undated-start' };
  const isUnfinished = end.word === 'cancel' && heard.length < CHECKS_A_SOLVE;
  return isUnfinished ? { ...timing, penalty: 'dnf', dnfReason: 'cancelled' } : timing;
}

import { CHECKS_A_SOLVE } from '../keywords';
import {
  SAME_START_MS,
  checksIn,
  isSure,
  isUnusualEnd,
  oddsOf,
  stageChecks,
  usualTimeMs,
  type Habit,
  type Mark,
} from './voice-mark';

/** One way to make a solve of what was heard. Whatever it leaves out was talk. */
export interface Reading {
  start: Mark;
  /** The ends of Cross, F2L and OLL, with null for a Check that wasn't heard. */
  checks: (Mark | null)[];
  end: Mark;
  /** How much less likely than a usual solve its pace and its missing words make it, as a log. */
  misfit: number;
  /** The part of that which a wrong start would explain. */
  startMisfit: number;
  /** The log of how much likelier it is than that all of its marks were talk. */
  odds: number;
}

/** Cross, F2L, OLL and PLL, as most CFOP solvers divide a solve. */
const STAGE_SHARES = [0.12, 0.5, 0.165, 0.215];
/** Standard deviations of the log, for a stage against its share and for a time against the usual. */
const SPREAD = { stage: 0.45, solve: 0.2 };
/** The log odds by which a reading must beat every other, or the user is asked about it. */
export const BEYOND_DOUBT = 4;
/** About one word in twenty is not heard. */
export const MISSED_WORD = 3;
const UNUSUAL_END_WORD = 2;
/** In a room with talk, each keyword turns up in it about this often. */
const IN_TALK_EVERY_MS = 300_000;
/** The share of a solve within which a mark is expected. */
const MARK_WINDOW_SHARE = 0.25;
/** Of each word, only this many of the likeliest are tried. */
const MOST_TRIED = 6;

/** Student's t with four degrees of freedom, since skips and lock-ups are common. */
function surprise(ms: number, expectedMs: number, spread: number): number {
  return 2.5 * Math.log(1 + (Math.log(ms / expectedMs) / spread) ** 2 / 4);
}

export function misfitsOf(
  start: Mark,
  checks: Reading['checks'],
  end: Mark,
  habit: Habit,
): Pick<Reading, 'misfit' | 'startMisfit'> {
  const timeMs = end.atMs - start.atMs;
  const stages: number[] = [];
  let [fromMs, share] = [start.atMs, 0];
  [...checks, end].forEach((mark, stage) => {
    share += STAGE_SHARES[stage];
    if (!mark) return;
    stages.push(surprise(mark.atMs - fromMs, timeMs * share, SPREAD.stage));
    [fromMs, share] = [mark.atMs, 0];
  });

  const missing = checks.filter((check) => !check).length;
  const missed = habit.saysChecks || missing < CHECKS_A_SOLVE ? missing * MISSED_WORD : 0;
  const whole = surprise(timeMs, usualTimeMs(habit) ?? timeMs, SPREAD.solve) + missed;
  const ending = isUnusualEnd(end, habit) ? UNUSUAL_END_WORD : 0;
  return {
    misfit: stages.reduce((sum, stage) => sum + stage, whole + ending),
    startMisfit: whole + stages[0],
  };
}

/** Talk seldom lands by chance where a mark is expected, and the shorter the solve the more seldom. */
export function oddsInPlace(mark: Mark, timeMs: number, habit: Habit): number {
  const windowMs = (usualTimeMs(habit) ?? timeMs) * MARK_WINDOW_SHARE;
  return oddsOf(mark) + Math.log(IN_TALK_EVERY_MS / windowMs);
}

/** Every way to end `stages` stages with these Checks, in order. */
function placings(checks: readonly Mark[], stages: number): Reading['checks'][] {
  if (stages === 0) return [[]];
  return [null, ...checks].flatMap((check) => {
    const later = checks.filter(({ atMs }) => !check || atMs > check.atMs);
    return placings(later, stages - 1).map((rest) => [check, ...rest]);
  });
}

const likeliest = (marks: readonly Mark[]): Mark[] =>
  [...marks].sort((a, b) => oddsOf(b) - oddsOf(a)).slice(0, MOST_TRIED);

/** The solves that could have ended at `end`, the likeliest first. */
export function readingsOf(
  { start: running, candidates }: { start: Mark; candidates: readonly Mark[] },
  end: Mark,
  habit: Habit,
): Reading[] {
  const before = candidates.filter(({ atMs }) => atMs < end.atMs);
  const isRepeat = ({ atMs }: Mark): boolean =>
    isSure(running) && atMs > running.atMs && atMs - running.atMs < SAME_START_MS;
  const gos =
    running.source === 'touch'
      ? []
      : before.filter((mark) => mark.word === 'go' && !isRepeat(mark));
  return [...new Set([running, ...likeliest(gos)])]
    .flatMap((start) => {
      const heard = checksIn(before).filter(({ atMs }) => atMs > start.atMs);
      const sure = stageChecks(heard.filter(isSure), start, end);
      const choices =
        sure.length >= CHECKS_A_SOLVE
          ? [sure.slice(0, CHECKS_A_SOLVE)]
          : placings(likeliest(heard), CHECKS_A_SOLVE);
      return choices.map((checks): Reading => {
        const misfits = misfitsOf(start, checks, end, habit);
        const odds = [start, ...checks, end].reduce(
          (sum, mark) => sum + (mark ? oddsInPlace(mark, end.atMs - start.atMs, habit) : 0),
          -misfits.misfit,
        );
        return { start, checks, end, ...misfits, odds };
      });
    })
    .sort((a, b) => b.odds - a.odds);
}

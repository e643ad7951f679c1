import type { Solve, SolveMark, Splits } from '@cube-timer/shared/records';
import { STAGES, type Stage } from '../results';
import { splitsBetween } from './splits';
import { CHECKS_A_SOLVE } from './voice-solve';

const TYPED_TIME = /^(?:(\d{1,4}):(?=[0-5]\d(?!\d)))?(\d{1,5})(?:[.,](\d{0,3}))?$/;
const TYPED_TIME_MAX_MS = 24 * 3_600_000;
/** Even a stage that has always been skipped may take some time. */
const SMALLEST_SHARE = 0.02;

/** The share of a solve that each stage usually takes this solver. */
export type StageShares = Record<Stage, number>;

/** The end of a solve that was mistimed. Its stage takes the correction. */
export type WrongEnd = 'start' | 'stop';

export type SolveQuestion = 'time' | 'earlier' | 'checks' | 'splits';

/** Every Check heard within the solve's time. */
export function checksOf({ marks, timeMs }: Solve): SolveMark[] {
  return (marks ?? []).filter(({ word, atMs }) => word === 'check' && atMs < timeMs);
}

export function hasExtraChecks(solve: Solve): boolean {
  return checksOf(solve).length > CHECKS_A_SOLVE;
}

/** The time to an earlier Stop or Done, for as long as it is on offer. */
export function offeredEarlierMs({ earlierMs, timeMs }: Solve): number | null {
  return typeof earlierMs === 'number' && earlierMs < timeMs ? earlierMs : null;
}

/** What to ask the user next. The time comes first, since the splits rest on it. */
export function questionOn(solve: Solve): SolveQuestion | null {
  // A DNF counts towards nothing, so its doubts can wait until it is set to OK.
  if (solve.penalty === 'dnf') return null;
  if (solve.doubtful) return 'time';
  if (offeredEarlierMs(solve) !== null) return 'earlier';
  if (!solve.splitsDoubtful || !solve.splitsMs) return null;
  return hasExtraChecks(solve) ? 'checks' : 'splits';
}

/** Whether the mark is the start, the stop, or the end of a stage in the splits as they are. */
export function isCountedMark({ word, atMs }: SolveMark, { splitsMs, timeMs }: Solve): boolean {
  if (word !== 'check') return atMs === (word === 'go' ? 0 : timeMs);
  if (!splitsMs) return false;
  const [cross, f2l, oll] = splitsMs;
  return [cross, cross + f2l, cross + f2l + oll].includes(atMs);
}

/** The user has seen the time and its splits. Only which Checks were meant is left to ask. */
export function confirmation(solve: Solve): Partial<Solve> {
  const splitsDoubtful = solve.splitsDoubtful === true && hasExtraChecks(solve);
  return { doubtful: false, earlierMs: null, splitsDoubtful };
}

/** How far splits are from the usual shares. A longer stage is allowed to vary more. */
function misfit(splitsMs: Splits, timeMs: number, usual: StageShares): number {
  return STAGES.reduce((sum, stage, index) => {
    const share = Math.max(SMALLEST_SHARE, usual[stage]);
    return sum + (splitsMs[index] / timeMs - share) ** 2 / share;
  }, 0);
}

function splitsEndedBy(checks: readonly SolveMark[], timeMs: number): Splits {
  return splitsBetween(0, [...checks.map(({ atMs }) => atMs), timeMs]) as Splits;
}

function choices<T>(items: readonly T[], count: number): T[][] {
  if (count === 0) return [[]];
  return items.flatMap((item, index) =>
    choices(items.slice(index + 1), count - 1).map((rest) => [item, ...rest]),
  );
}

/** The three Checks that give the splits most like the solver's usual ones. */
export function likeliestChecks(solve: Solve, usual: StageShares): SolveMark[] {
  let likeliest: SolveMark[] = [];
  let least = Infinity;
  for (const checks of choices(checksOf(solve), CHECKS_A_SOLVE)) {
    const cost = misfit(splitsEndedBy(checks, solve.timeMs), solve.timeMs, usual);
    if (cost < least) [likeliest, least] = [checks, cost];
  }
  return likeliest;
}

/** Picks a Check, or drops it. With three picked already, it takes the place of the nearest. */
export function toggleCheck(picked: readonly SolveMark[], check: SolveMark): SolveMark[] {
  const distance = ({ atMs }: SolveMark): number => Math.abs(atMs - check.atMs);
  const others = picked.filter((other) => distance(other) > 0);
  if (others.length < picked.length) return others;
  const kept = others.sort((a, b) => distance(b) - distance(a)).slice(0, CHECKS_A_SOLVE - 1);
  return [...kept, check].sort((a, b) => a.atMs - b.atMs);
}

export function withChecks(solve: Solve, checks: readonly SolveMark[]): Partial<Solve> {
  const sources = solve.markSources;
  return {
    splitsMs: splitsEndedBy(checks, solve.timeMs),
    splitsDoubtful: false,
    markSources: sources && [
      sources[0],
      ...checks.map(({ source }) => source),
      ...sources.slice(-1),
    ],
  };
}

/** The splits with the difference given to Cross or PLL. Null if that stage is too short for it. */
export function correctedSplits(solve: Solve, timeMs: number, wrong: WrongEnd): Splits | null {
  if (!solve.splitsMs) return null;
  const splitsMs: Splits = [...solve.splitsMs];
  const stage = wrong === 'start' ? 0 : splitsMs.length - 1;
  splitsMs[stage] += timeMs - solve.timeMs;
  return splitsMs[stage] >= 0 ? splitsMs : null;
}

export function likelierWrongEnd(solve: Solve, timeMs: number, usual: StageShares): WrongEnd {
  const cost = (wrong: WrongEnd): number => {
    const splitsMs = correctedSplits(solve, timeMs, wrong);
    return splitsMs ? misfit(splitsMs, timeMs, usual) : Infinity;
  };
  return cost('start') < cost('stop') ? 'start' : 'stop';
}

/** Marks are timed from the start, so they move with it. Any now before it weren't of this solve. */
function marksMovedBy([start, ...later]: readonly SolveMark[], ms: number): SolveMark[] {
  const moved = later.map((mark) => ({ ...mark, atMs: mark.atMs + ms }));
  return [start, ...moved.filter(({ atMs }) => atMs >= 0)];
}

/** A time that the user gave, which is therefore confirmed. The splits still add up to it. */
export function withTime(solve: Solve, timeMs: number, wrong: WrongEnd): Partial<Solve> {
  const { marks, penalty, dnfReason } = solve;
  const change: Partial<Solve> = {
    timeMs,
    splitsMs: correctedSplits(solve, timeMs, wrong),
    ...(wrong === 'start' && marks && { marks: marksMovedBy(marks, timeMs - solve.timeMs) }),
    // It was a DNF only for want of a time.
    ...(dnfReason === 'undated-start' && {
      penalty: penalty === 'dnf' ? 'none' : penalty,
      dnfReason: null,
    }),
  };
  return { ...change, doubtful: false, earlierMs: null };
}

export type TypedTime =
  { timeMs: number; error?: undefined } | { timeMs?: undefined; error: string };

/** Reads "12.34", "12,34", "62.5" or "1:02.50". */
export function parseTypedTime(typed: string): TypedTime {
  const [, minutes = '0', seconds = '0', fraction = ''] = TYPED_TIME.exec(typed.trim()) ?? [];
  const timeMs = (Number(minutes) * 60 + Number(seconds)) * 1000 + Number(fraction.padEnd(3, '0'));
  if (timeMs > TYPED_TIME_MAX_MS) return { error: 'Enter a time of 24 hours or less.' };
  return timeMs >= 10 ? { timeMs } : { error: 'Enter the time in seconds, such as 23.41.' };
}

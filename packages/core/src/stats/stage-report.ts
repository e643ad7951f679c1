import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { STAGE_NAMES, byStage, formatTime, localDayOf, type Stage } from '../results';
import { compareSolves } from '../storage';
import type { SolveStats } from './solve-stats';
import {
  CHANGE_MIN_SOLVES,
  clearestChange,
  compareStages,
  stageAverageMs,
  stageSpreadMs,
  type StageChange,
} from './stage-changes';
import { endOf } from './stage-tally';
import { STAGE_SAMPLE_SOLVES, stageTargetMs, type SplitSolve } from './weakest-stage';

const CURRENT_SOLVES = 12;
const TREND_MAX_POINTS = 60;
const DAY_MS = 86_400_000;
const PERIOD_DAYS = { week: 7, month: 30 };

export type Period = keyof typeof PERIOD_DAYS | 'all';

export interface StageFigures {
  ao12Ms: number | null;
  bestMs: number | null;
  spreadMs: number | null;
  targetMs: number;
}

/** The Ao12 is the session's own, like every average. The rest are also from its peers. */
export function stageFigures(
  stats: SolveStats,
  sessionId: string,
  goalMs: number,
): Record<Stage, StageFigures> {
  const sessionIds = stats.peersOf(sessionId);
  const current = stats.recentSplitSolves(CURRENT_SOLVES, [sessionId], 'any');
  const recent = stats.recentSplitSolves(STAGE_SAMPLE_SOLVES, sessionIds, 'any');
  return byStage((stage) => ({
    ao12Ms: current.length < CURRENT_SOLVES ? null : stageAverageMs(current, stage),
    bestMs: stats.bestStageMs(stage, sessionIds),
    spreadMs: recent.length < CHANGE_MIN_SOLVES ? null : stageSpreadMs(recent, stage),
    targetMs: stageTargetMs(stage, goalMs),
  }));
}

export interface StageComparison {
  changes: Record<Stage, StageChange>;
  /** What was compared, such as "the last 30 days" and "the 30 before". */
  later: string;
  earlier: string;
  /** What ends "faster than …". */
  than: string;
}

export interface StageTrend {
  /** Oldest first. Each holds the solves of a day, of a run of days, or of part of the only day. */
  points: { atMs: number; solves: SplitSolve[] }[];
  comparison: StageComparison | null;
}

function sinceDay(day: string, solves: readonly SplitSolve[]): SplitSolve[] {
  let from = solves.length;
  while (from > 0 && solves[from - 1].day >= day) from--;
  return solves.slice(from);
}

function pointsWithinDay(solves: SplitSolve[]): StageTrend['points'] {
  const size = Math.ceil(
    solves.length / Math.min(TREND_MAX_POINTS, Math.ceil(solves.length / CHANGE_MIN_SOLVES)),
  );
  return Array.from({ length: Math.ceil(solves.length / size) }, (_, index) => ({
    atMs: solves[index * size].createdAt,
    solves: solves.slice(index * size, (index + 1) * size),
  }));
}

function pointsOf(lists: SplitSolve[][]): StageTrend['points'] {
  const byDay = new Map<string, SplitSolve[]>();
  for (const solves of lists) {
    for (const solve of solves) {
      const ofDay = byDay.get(solve.day);
      if (ofDay) ofDay.push(solve);
      else byDay.set(solve.day, [solve]);
    }
  }
  // Old csTimer files have no dates.
  byDay.delete(localDayOf(0));
  if (byDay.size === 0) return [];
  if (byDay.size === 1) return pointsWithinDay([...byDay.values()][0].sort(compareSolves));
  const days = [...byDay].sort(([a], [b]) => (a < b ? 1 : -1));
  // A bare date is read as UTC, in which every day is as long. It is far quicker than date-fns.
  const latestMs = Date.parse(days[0][0]);
  const daysBack = (day: string): number => (latestMs - Date.parse(day)) / DAY_MS;
  const daysAPoint = Math.ceil((daysBack(days[days.length - 1][0]) + 1) / TREND_MAX_POINTS);
  const points = new Map<number, StageTrend['points'][number]>();
  for (const [day, ofDay] of days) {
    const back = Math.floor(daysBack(day) / daysAPoint);
    const point = points.get(back) ?? { atMs: parseISO(day).getTime(), solves: [] };
    points.set(back, point);
    for (const solve of ofDay) point.solves.push(solve);
  }
  return [...points.values()].reverse();
}

/** With no earlier period to go by, the first solves of this one stand in for it. */
function firstAgainstLatest(lists: SplitSolve[][], period: Period): StageComparison | null {
  const total = lists.reduce((sum, solves) => sum + solves.length, 0);
  const count = Math.min(STAGE_SAMPLE_SOLVES, Math.floor(total / 2));
  if (count < CHANGE_MIN_SOLVES) return null;
  const within = period === 'all' ? '' : ` this ${period}`;
  return {
    changes: compareStages(endOf(lists, count, 'first'), endOf(lists, count, 'latest')),
    later: `your last ${count} solves`,
    earlier: `your first ${count}${within}`,
    than: `in your first ${count} solves${within}`,
  };
}

/** How the stages went in these sessions over a period that ends today. */
export function stageTrend(
  stats: SolveStats,
  sessionIds: readonly string[],
  period: Period,
  today: string,
): StageTrend {
  const all = sessionIds.map((id) => stats.stageTally(id).solves);
  if (period === 'all')
    return { points: pointsOf(all), comparison: firstAgainstLatest(all, period) };
  const days = PERIOD_DAYS[period];
  const startOf = (periods: number): string =>
    localDayOf(addDays(parseISO(today), 1 - periods * days).getTime());
  const [start, startBefore] = [startOf(1), startOf(2)];
  const lists = all.map((solves) => sinceDay(start, solves));
  const during = lists.flat();
  const before = all
    .flatMap((solves) => sinceDay(startBefore, solves))
    .filter(({ day }) => day < start);
  const comparison =
    Math.min(before.length, during.length) < CHANGE_MIN_SOLVES
      ? firstAgainstLatest(lists, period)
      : {
          changes: compareStages(before, during),
          later: `the last ${days} days`,
          earlier: `the ${days} before`,
          than: `the ${period} before`,
        };
  return { points: pointsOf(lists), comparison };
}

/** One sentence on what has changed most. */
export function describeTrend({ points, comparison }: StageTrend, period: Period): string {
  if (points.length === 0)
    return period === 'all'
      ? 'No dated solves with splits yet.'
      : `No solves with splits in the last ${PERIOD_DAYS[period]} days.`;
  if (!comparison) return `Changes show from ${2 * CHANGE_MIN_SOLVES} solves with splits.`;
  const stage = clearestChange(comparison.changes);
  if (!stage) return `No stage is clearly faster or slower than ${comparison.than}.`;
  const { byMs } = comparison.changes[stage];
  return `${STAGE_NAMES[stage]} is ${formatTime(Math.abs(byMs))} s ${byMs < 0 ? 'faster' : 'slower'} than ${comparison.than}.`;
}

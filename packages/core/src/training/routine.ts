import type { RoutineBlock, SolverLevel } from '@cube-timer/shared/records';
import { findCase } from '../cases';
import type { CrossLength } from '../cross';
import { ladderCaseIds, ladderRungs } from '../lessons/ladder';
import type { Stage } from '../results';
import { caseBlocks, routineBlock, type CasePool } from './case-blocks';
import type { ProgressOf } from './spacing';

export const ROUTINE_MINUTES = [10, 20, 30, 60] as const;
export const DEFAULT_ROUTINE_MINUTES = 20;

const MIN_BLOCKS = 3;
const MAX_BLOCKS = 5;
const MINUTES_A_LESSON = 5;
const SCRAMBLING_MS = 20_000;
const SLOW_SOLVE_RATIO = 1.5;
/** Look-ahead is what holds F2L back from here down. Above it, the cases do. */
const SLOW_SOLVES_FROM_MS = 30_000;
const SEVEN_STEPS_ABOVE_MS = 90_000;
/** For someone with too few solves to have an average. */
const ASSUMED_PACE_MS: Record<SolverLevel, number> = {
  never: 180_000,
  can: 60_000,
  subGoal: 40_000,
};

export interface Trainee {
  paceMs: number;
  weakest: Stage | 'none';
  progressOf: ProgressOf;
  /** For someone who has yet to solve a cube, the lessons that are left, in order. */
  lessonsLeft: readonly string[];
}

export function paceOf(level: SolverLevel, averageMs: number | null): number {
  return averageMs ?? ASSUMED_PACE_MS[level];
}

/** Someone still on the seven steps has no CFOP stages to call out. */
export function timerModeFor(paceMs: number): 'beginner' | 'voice' {
  return paceMs > SEVEN_STEPS_ABOVE_MS ? 'beginner' : 'voice';
}

export function crossLengthFor(paceMs: number): CrossLength {
  if (paceMs > 60_000) return 3;
  if (paceMs > 30_000) return 4;
  return paceMs > 20_000 ? 5 : 6;
}

/** The weakest stage's first rung is in reach at any pace. Every other rung waits for its times. */
function casePool({ weakest, paceMs, progressOf }: Trainee, today: string): CasePool {
  const wanted = (caseId: string): boolean =>
    weakest === 'none' || findCase(caseId)?.set.toLowerCase() === weakest;
  const inReach = ladderRungs
    .filter(({ caseIds }) => caseIds.some(wanted))
    .filter(({ startsAtMs }, index) => paceMs <= startsAtMs || (index === 0 && weakest !== 'none'))
    .flatMap(({ caseIds }) => caseIds);
  return { cases: ladderCaseIds.filter(wanted).map(progressOf), inReach: new Set(inReach), today };
}

const crossBlock = (minutes: number): RoutineBlock => routineBlock('cross', minutes, minutes);

function drillHalf(minutes: number, trainee: Trainee, today: string): RoutineBlock[] {
  if (trainee.weakest === 'cross') return [crossBlock(minutes)];
  const crossMinutes = trainee.weakest === 'none' ? Math.floor(minutes / 3) : 0;
  const cases = caseBlocks(minutes - crossMinutes, casePool(trainee, today));
  if (cases.length === 0) return [crossBlock(minutes)];
  return crossMinutes > 0 ? [crossBlock(crossMinutes), ...cases] : cases;
}

function solveBlock(
  type: 'warmUp' | 'solves' | 'slowSolves',
  minutes: number,
  paceMs: number,
): RoutineBlock {
  const eachMs = paceMs * (type === 'slowSolves' ? SLOW_SOLVE_RATIO : 1) + SCRAMBLING_MS;
  return routineBlock(type, minutes, Math.max(1, Math.floor((minutes * 60_000) / eachMs)));
}

/** The next few lessons. With too few left, the first timed solves follow them. */
function firstSolveBlocks(minutes: number, { lessonsLeft, paceMs }: Trainee): RoutineBlock[] {
  const fitting = Math.min(Math.floor(minutes / MINUTES_A_LESSON), MAX_BLOCKS, lessonsLeft.length);
  const count = Math.max(MIN_BLOCKS, fitting);
  return Array.from({ length: count }, (_, index) => {
    const share = Math.floor((minutes + index) / count);
    if (index < lessonsLeft.length) {
      return routineBlock('lesson', share, 1, { lessonId: lessonsLeft[index] });
    }
    return solveBlock(index === count - 1 ? 'solves' : 'warmUp', share, paceMs);
  });
}

/** Three to five blocks that add up to these minutes: half of them drills, and half timed solves. */
export function planBlocks(minutes: number, trainee: Trainee, today: string): RoutineBlock[] {
  if (trainee.lessonsLeft.length > 0) return firstSolveBlocks(minutes, trainee);
  const { paceMs, weakest } = trainee;
  const drillMinutes = Math.ceil(minutes / 2);
  const drills = drillHalf(drillMinutes, trainee, today);
  const easyMinutes = Math.round((minutes - drillMinutes) / 3);
  const timed = solveBlock('solves', minutes - drillMinutes - easyMinutes, paceMs);
  return weakest === 'f2l' && paceMs <= SLOW_SOLVES_FROM_MS
    ? [...drills, solveBlock('slowSolves', easyMinutes, paceMs), timed]
    : [solveBlock('warmUp', easyMinutes, paceMs), ...drills, timed];
}

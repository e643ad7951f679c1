import { judgeSplits as judgeAgainst, type JudgedSplits } from '@cube-timer/core/stats';
import type { Solve } from '@cube-timer/shared/records';
import { solveStats } from '../../store/solve-stats';

export const judgeSplits = (solve: Solve): JudgedSplits | null => judgeAgainst(solveStats, solve);

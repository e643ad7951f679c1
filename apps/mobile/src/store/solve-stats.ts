import { SolveStats } from '@cube-timer/core/stats';
import { records, sessionSolves } from './records';

/** Read it through `useFromRecords`. Bests are final only once the history has loaded. */
export const solveStats = new SolveStats(sessionSolves, records);

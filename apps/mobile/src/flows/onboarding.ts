import { firstRows } from '@cube-timer/core/storage';
import type { SolverLevel } from '@cube-timer/shared/records';
import { deviceClock } from '../lib/device/clock';
import { records } from '../store/records';
import { reportingFailure } from './report-failure';

export async function finishOnboarding(level: SolverLevel, goalMs: number | null): Promise<void> {
  await reportingFailure(records.commit(() => firstRows({ level, goalMs }, deviceClock.wallMs())));
}

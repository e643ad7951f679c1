import type { Solve } from '@cube-timer/shared/records';
import { SolveStats } from '../stats';
import { openedDevice, type MemoryDevice } from './memory-device';

export interface StatsDevice extends MemoryDevice {
  stats: SolveStats;
}

export async function deviceWithSolves(solves: readonly Solve[]): Promise<StatsDevice> {
  const device = await openedDevice();
  const { records, sessionSolves } = device;
  const stats = new SolveStats(sessionSolves, records);
  await records.commit(() => solves.map((solve) => records.edited('solve', solve)));
  return { ...device, stats };
}

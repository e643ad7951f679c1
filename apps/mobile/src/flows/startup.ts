import type { Recovery } from '@cube-timer/core/storage';
import { create } from 'zustand';
import { causeOf } from '../lib/device/errors';
import { records } from '../store/records';
import { betweenSolves } from './between-solves';

interface Startup {
  opened: boolean;
  /** Why the records could not be read, if they couldn't. */
  failure: string | null;
  recovery: Recovery | null;
}

export const useStartup = create<Startup>(() => ({ opened: false, failure: null, recovery: null }));

records.on('repaired', (recovery) =>
  useStartup.setState((state) => ({
    recovery: state.recovery === 'salvaged' ? 'salvaged' : recovery,
  })),
);

export async function openRecords(): Promise<void> {
  useStartup.setState({ failure: null });
  try {
    await records.open();
    useStartup.setState({ opened: true });
    await records.loadHistory(betweenSolves);
  } catch (error) {
    useStartup.setState({ failure: causeOf(error) });
  }
}

export function dismissRecovery(): void {
  useStartup.setState({ recovery: null });
}

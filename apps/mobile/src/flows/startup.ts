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

const useStartupState = create<Startup>(() => ({ opened: false, failure: null, recovery: null }));

records.on('repaired', (recovery) =>
  useStartupState.setState((state) => ({
    recovery: state.recovery === 'salvaged' ? 'salvaged' : recovery,
  })),
);

export async function openRecords(): Promise<void> {
  useStartupState.setState({ failure: null });
  try {
    await records.open();
    useStartupState.setState({ opened: true });
    await records.loadHistory(betweenSolves);
  } catch (error) {
    useStartupState.setState({ failure: causeOf(error) });
  }
}

export function dismissRecovery(): void {
  useStartupState.setState({ recovery: null });
}

export function useStartup(): Startup {
  return useStartupState();
}

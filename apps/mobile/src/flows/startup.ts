import type { Repair } from '@cube-timer/core/storage';
import { useEffect } from 'react';
import { create } from 'zustand';
import { causeOf } from '../lib/device/faults';
import { records } from '../store/records';
import { betweenSolves } from './between-solves';

interface Startup {
  opened: boolean;
  /** Why the records could not be read, if they couldn't. */
  failure: string | null;
  repair: Repair | null;
}

const useStartupState = create<Startup>(() => ({ opened: false, failure: null, repair: null }));

records.on('repaired', (repair) =>
  useStartupState.setState((state) => ({
    repair: state.repair === 'salvaged' ? 'salvaged' : repair,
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

export function dismissRepair(): void {
  useStartupState.setState({ repair: null });
}

export function useStartup(): Startup {
  useEffect(() => void openRecords(), []);
  return useStartupState();
}

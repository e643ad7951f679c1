import { useEffect } from 'react';
import { create } from 'zustand';

const useClocks = create(() => ({ running: 0 }));

/** Declares that a clock is running. The tabs hide, and loading, sync and updates wait. */
export function useRunningClock(running: boolean): void {
  useEffect(() => {
    if (!running) return;
    useClocks.setState((clocks) => ({ running: clocks.running + 1 }));
    return () => useClocks.setState((clocks) => ({ running: clocks.running - 1 }));
  }, [running]);
}

export function isAnyClockRunning(): boolean {
  return useClocks.getState().running > 0;
}

export function useAnyClockRunning(): boolean {
  return useClocks(isAnyClockRunning);
}

/** Resolves at once, or when the solve in progress ends. */
export function whenNoClockRuns(): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (isAnyClockRunning()) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = useClocks.subscribe(check);
    check();
  });
}

import { deviceClock } from '../lib/device/clock';
import { yieldToScreen } from '../lib/device/yield';
import { isAnyClockRunning, whenNoClockRuns } from '../store/running-clocks';

/** Long enough for a solve that has just stopped to be saved and shown. */
const AFTER_SOLVE_MS = 300;

/** The pause between two slices of background work: the screen draws, and a solve finishes first. */
export async function betweenSolves(): Promise<void> {
  await yieldToScreen();
  while (isAnyClockRunning()) {
    await whenNoClockRuns();
    await new Promise<void>((resolve) => deviceClock.after(AFTER_SOLVE_MS, resolve));
  }
}

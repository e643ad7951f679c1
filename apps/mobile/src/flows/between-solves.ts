import { yieldToScreen } from '../lib/device/clock';
import { whenNoClockRuns } from '../store/quiet';

/** The pause between two slices of background work: the screen draws, and a solve finishes first. */
export async function betweenSolves(): Promise<void> {
  await yieldToScreen();
  await whenNoClockRuns();
}

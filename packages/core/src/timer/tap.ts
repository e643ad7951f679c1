import { leavesPadClear, plainTiming, type PadEvent, type SolveTiming } from './solve-timing';
import { isStrayTouch } from './stray-touch';

export type TapState =
  | { phase: 'idle'; stoppedAtMs?: number }
  | { phase: 'pressed' }
  | { phase: 'running'; startedAtMs: number }
  /** It lasts until the hand has left the screen, so that stopping can't start again. */
  | { phase: 'stopped'; timing: SolveTiming; stoppedAtMs: number };

export const TAP_IDLE: TapState = { phase: 'idle' };

/** Tap and Beginner modes. The clock starts as the hand leaves the screen, and stops as it lands. */
export function reduceTap(state: TapState, event: PadEvent): TapState {
  switch (state.phase) {
    case 'idle':
      return event.type === 'down' && !isStrayTouch(event.atMs, state.stoppedAtMs)
        ? { phase: 'pressed' }
        : state;
    case 'pressed':
      if (!leavesPadClear(event)) return state;
      return event.type === 'up' ? { phase: 'running', startedAtMs: event.atMs } : TAP_IDLE;
    case 'running':
      return event.type === 'down' && !isStrayTouch(event.atMs, state.startedAtMs)
        ? {
            phase: 'stopped',
            timing: plainTiming(state.startedAtMs, event.atMs),
            stoppedAtMs: event.atMs,
          }
        : state;
    case 'stopped':
      return leavesPadClear(event) ? { phase: 'idle', stoppedAtMs: state.stoppedAtMs } : state;
  }
}

import type { HeardKeyword } from '@cube-timer/core/interfaces';
import { UnbrokenClock } from '@cube-timer/core/timer';
import { AppState, type GestureResponderEvent } from 'react-native';
import { deviceClock } from './clock';

export const solveClock = new UnbrokenClock(deviceClock);

AppState.addEventListener('change', (state) =>
  state === 'active' ? solveClock.returned() : solveClock.leftForeground(),
);

/**
 * When the finger landed or left, on the solve clock, however late the event arrives. A press made
 * by a key or a screen reader has no touch, and counts as now.
 */
export function touchTimeMs(event?: GestureResponderEvent): number {
  return solveClock.fromMonotonic(event?.nativeEvent?.timestamp ?? deviceClock.monotonicMs());
}

export function onSolveClock(heard: HeardKeyword): HeardKeyword {
  return { ...heard, atMs: solveClock.fromMonotonic(heard.atMs) };
}

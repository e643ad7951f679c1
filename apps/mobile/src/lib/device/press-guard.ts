import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { deviceClock } from './clock';

/** The second tap of a double tap comes up to 300 ms later, and takes a moment to lift. */
const DOUBLE_TAP_MS = 400;
/** How far the second tap can stray from the first, in points. */
export const DOUBLE_TAP_REACH = 32;

interface Spot {
  x: number;
  y: number;
}

/** Where and when touches do nothing. With no spot, it is the whole screen. */
interface PressGuard {
  spot: Spot | null;
  fromMs: number;
  forMs: number;
}

export const usePressGuard = create<{ guard: PressGuard | null }>(() => ({ guard: null }));

/** Kept after its shield has gone, because a busy app is handed its touches late. */
let latest: PressGuard | null = null;
let cancelLifting = (): void => {};

function raise(guard: PressGuard): void {
  latest = guard;
  usePressGuard.setState({ guard });
  cancelLifting();
  cancelLifting = deviceClock.after(guard.forMs, () => usePressGuard.setState({ guard: null }));
}

/** A press by a key or a screen reader is at no spot. */
function touchOf(event?: GestureResponderEvent): (Spot & { atMs: number }) | null {
  const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
  // A browser's click has only the DOM's own `timeStamp`.
  return event && pageX && pageY
    ? { x: pageX, y: pageY, atMs: timestamp ?? event.timeStamp }
    : null;
}

/** Makes the second tap of a double tap do nothing, whatever has appeared under it. */
export function guardSpot(event?: GestureResponderEvent): void {
  const touch = touchOf(event);
  if (touch) raise({ spot: touch, fromMs: touch.atMs, forMs: DOUBLE_TAP_MS });
}

export function guardScreen(forMs: number): void {
  raise({ spot: null, fromMs: deviceClock.monotonicMs(), forMs });
}

export function isGuarded(event?: GestureResponderEvent): boolean {
  const touch = touchOf(event);
  if (!touch || !latest) return false;
  const { spot, fromMs, forMs } = latest;
  const isNear =
    !spot || Math.max(Math.abs(touch.x - spot.x), Math.abs(touch.y - spot.y)) < DOUBLE_TAP_REACH;
  return isNear && touch.atMs >= fromMs && touch.atMs < fromMs + forMs;
}

import { BOTH_THUMBS, THUMB_HOLD_MS } from '@cube-timer/core/timer';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { deviceClock } from '../../lib/device/clock';
import { isGuarded } from '../../lib/device/press-guard';
import { touchTimeMs } from '../../lib/device/solve-clock';
import { listenToTimerKeys } from '../../lib/device/timer-keys';
import { isTiming, modeOf, useTimerState } from '../../store/timer-state';
import { userProfile } from '../../store/user-profile';
import { abandonInspection, sendPad, sendTournament } from './timer-input';

let cancelHold: (() => void) | null = null;

function completeHold(): void {
  cancelHold = null;
  sendTournament({ type: 'held', inspection: userProfile().inspection });
}

/** Times the two-thumb hold. */
export function countThumbs(thumbs: number): void {
  if (thumbs >= BOTH_THUMBS) {
    cancelHold ??= deviceClock.after(THUMB_HOLD_MS, completeHold);
  } else {
    cancelHold?.();
    cancelHold = null;
  }
}

function lift(event: GestureResponderEvent, fingers: number): void {
  sendPad({ type: 'up', fingers, atMs: touchTimeMs(event) });
}

/** Makes a view time solves by touch. Controls inside it still take a single finger. */
export const PAD_HANDLERS: ViewProps = {
  onStartShouldSetResponder: (event) => !isGuarded(event),
  onStartShouldSetResponderCapture: ({ nativeEvent }) =>
    nativeEvent.touches.length >= BOTH_THUMBS && modeOf(useTimerState.getState()) === 'tournament',
  onResponderStart(event) {
    const fingers = event.nativeEvent.touches.length;
    const fingersBefore = fingers - event.nativeEvent.changedTouches.length;
    sendPad({ type: 'down', fingers, fingersBefore, atMs: touchTimeMs(event) });
  },
  onResponderEnd(event) {
    // A cancelled touch ends too, so the last finger counts only once it is known to be a release.
    const fingers = event.nativeEvent.touches.length;
    if (fingers > 0) lift(event, fingers);
  },
  onResponderRelease(event) {
    // A browser would follow with a mouse press and a click, on whatever is under the finger by then.
    event.preventDefault();
    lift(event, 0);
  },
  // A scroll may take the touch while no clock runs. A browser's long-press menu never may.
  onResponderTerminationRequest: ({ nativeEvent }) =>
    !isTiming(useTimerState.getState()) &&
    !('type' in nativeEvent && nativeEvent.type === 'contextmenu'),
  onResponderTerminate: () => sendPad({ type: 'interrupted' }),
};

function pressBothThumbs(atMs: number): void {
  sendPad({ type: 'down', fingersBefore: 0, fingers: BOTH_THUMBS, atMs });
  countThumbs(BOTH_THUMBS);
}

function liftBothThumbs(atMs: number): void {
  countThumbs(0);
  sendPad({ type: 'up', fingers: 0, atMs });
}

/** Starts or stops in one action, for a screen reader, which can't hold two fingers down. */
export function activatePad(): void {
  const atMs = touchTimeMs();
  pressBothThumbs(atMs);
  sendTournament({ type: 'held', inspection: false });
  liftBothThumbs(atMs);
}

/** In a browser the space bar stands for a tap, or for both thumbs. */
export function useSpaceBar(enabled: boolean): void {
  const listening = useIsFocused() && enabled;
  useEffect(() => {
    if (!listening) return;
    return listenToTimerKeys({
      onSpaceDown: pressBothThumbs,
      onSpaceUp: liftBothThumbs,
      onBlur() {
        countThumbs(0);
        sendPad({ type: 'interrupted' });
      },
      onEscape: abandonInspection,
    });
  }, [listening]);
}

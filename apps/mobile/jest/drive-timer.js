// Drives the Timer as a user would. It needs Jest's fake timers.
import { STRAY_TOUCH_MS } from '@cube-timer/core/timer';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { recogniser } from 'expo-speech-recognition';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { records } from '../src/store/records';
import { voiceIntroduced } from '../src/store/voice-setup';
import { startApp } from './start-app';

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
export const solves = () => [...records.list('solve')].sort((a, b) => a.order - b.order);
export const textOf = (testID) => screen.getByTestId(testID).props.children;
export const scrambleShown = () => screen.getByTestId('scramble').props['aria-label'];
export const asRows = (list) => list.map((record) => ({ type: 'solve', record, unsent: false }));

function touch(event, fingers, changed, lateMs = 0) {
  const nativeEvent = {
    touches: Array(fingers).fill({}),
    changedTouches: Array(changed).fill({}),
    timestamp: performance.now() - lateMs,
  };
  fireEvent(screen.getByTestId('clock'), event, { nativeEvent, preventDefault() {} });
}

export async function tap(lateMs = 0) {
  touch('responderStart', 1, 1, lateMs);
  touch('responderRelease', 0, 1, lateMs);
  await wait(0);
}

export async function tapSolve(timeMs) {
  await wait(STRAY_TOUCH_MS);
  await tap();
  await wait(timeMs);
  await tap();
}

export function thumbsDown() {
  touch('responderStart', 2, 2);
  getByGestureTestId('thumb-hold').handlers.onTouchesDown({ numberOfTouches: 2 });
}

export async function thumbsUp() {
  getByGestureTestId('thumb-hold').handlers.onTouchesUp({ numberOfTouches: 0 });
  touch('responderRelease', 0, 2);
  await wait(0);
}

export async function open(mode, options = {}) {
  await startApp({ path: `timer?mode=${mode}`, ...options });
  await wait(0);
}

export async function armVoice(options) {
  await open('voice', options);
  await act(() => voiceIntroduced.set(true));
  press('Arm');
  await screen.findByText('Listening');
}

/** Says each word after its wait. */
export async function say(...script) {
  for (const [afterMs, word, confidence] of script) {
    await wait(afterMs);
    act(() => recogniser.say(word, confidence));
    await wait(0);
  }
}

export const TO_PLL = [
  [1000, 'go'],
  [3100, 'check'],
  [4020, 'check'],
  [2610, 'check'],
];

import { solveClock } from './solve-clock';
import type { TimerKeys } from './timer-keys';

export const KEYBOARD_AT_HAND = window.matchMedia('(pointer: fine)').matches;

/** The space bar is the timer's, whichever control has the focus. Enter still presses that control. */
export function listenToTimerKeys(keys: TimerKeys): () => void {
  const onKey = (event: KeyboardEvent): void => {
    if (event.target instanceof Element && event.target.closest('[role=dialog], input')) return;
    if (event.key === 'Escape') keys.onEscape();
    if (event.key !== ' ') return;
    event.preventDefault();
    event.stopPropagation();
    if (event.repeat) return;
    const atMs = solveClock.fromMonotonic(event.timeStamp);
    if (event.type === 'keydown') keys.onSpaceDown(atMs);
    else keys.onSpaceUp(atMs);
  };
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('keydown', onKey, { capture: true, signal });
  window.addEventListener('keyup', onKey, { capture: true, signal });
  window.addEventListener('blur', keys.onBlur, { signal });
  return () => listening.abort();
}

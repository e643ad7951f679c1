import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Tells the handlers that are still subscribed. Some subscribe as the app loads, before any test. */
export function setAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const handlers = calls
    .filter(([event], index) => event === 'change' && !results[index].value.remove.mock.lastCall)
    .map(([, handle]) => handle);
  return act(async () => handlers.forEach((handle) => handle(state)));
}

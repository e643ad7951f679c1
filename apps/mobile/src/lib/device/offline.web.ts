import { Workbox } from 'workbox-window';
import { logError } from './errors';
import type { UpdateHandlers } from './offline';

/** Stores the whole app in the browser. A new version waits until a tab installs it. */
export function keepAvailableOffline({ onWaiting, onInstalled }: UpdateHandlers): void {
  // Only secure pages have service workers, and the development server builds none.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const worker = new Workbox('/sw.js');
  // The worker that takes control on a first visit holds the version that is running.
  let nextIsUpdate = navigator.serviceWorker.controller !== null;
  worker.addEventListener('waiting', () => {
    nextIsUpdate = true;
    onWaiting(() => worker.messageSkipWaiting());
  });
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    if (nextIsUpdate) onInstalled(() => window.location.reload());
    nextIsUpdate = true;
  });
  worker.register().catch(logError);
}

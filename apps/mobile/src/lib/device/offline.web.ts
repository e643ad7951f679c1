import { Workbox } from 'workbox-window';
import { logError } from './errors';
import type { UpdateHandlers } from './offline';

/** Stores the whole app in the browser. A new version waits until a tab installs it. */
export function keepAvailableOffline({ onWaiting, onInstalled }: UpdateHandlers): void {
  // Only secure pages have service workers, and the development server builds none.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const worker = new Workbox('/sw.js');
  const { serviceWorker } = navigator;
  // The worker that takes control on a first visit holds the version that is running. In Firefox it
  // can be seen waiting on its way there, and can announce itself to a page that it already controls.
  let running = serviceWorker.controller;
  let nextIsUpdate = running !== null;
  const offerUpdate = (registration?: ServiceWorkerRegistration): void => {
    if (!registration?.active || !registration.waiting) return;
    nextIsUpdate = true;
    onWaiting(() => worker.messageSkipWaiting());
  };
  worker.addEventListener('waiting', () =>
    serviceWorker.getRegistration().then(offerUpdate, logError),
  );
  serviceWorker.addEventListener('controllerchange', () => {
    if (nextIsUpdate && serviceWorker.controller !== running)
      onInstalled(() => window.location.reload());
    running = serviceWorker.controller;
    nextIsUpdate = true;
  });
  worker.register().catch(logError);
}

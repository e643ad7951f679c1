import { Workbox } from 'workbox-window';
import { logError } from './errors';

/** Stores the whole app in the browser. A new version waits, so it can never replace a running one. */
export function keepAvailableOffline(onUpdateReady: (update: () => void) => void): void {
  // Only secure pages have service workers, and the development server builds none.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const worker = new Workbox('/sw.js');
  let replaced = false;
  worker.addEventListener('waiting', () => {
    worker.addEventListener('controlling', () => (replaced = true));
    onUpdateReady(() => {
      if (replaced) return window.location.reload();
      worker.addEventListener('controlling', () => window.location.reload());
      worker.messageSkipWaiting();
    });
  });
  worker.register().catch(logError);
}

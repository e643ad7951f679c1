/** Tabs take turns, so that they don't send the same records. Only secure pages have locks. */
export async function inSyncTurn<T>(work: () => Promise<T>): Promise<T> {
  return navigator.locks ? navigator.locks.request('voice-cube-timer-sync', work) : work();
}

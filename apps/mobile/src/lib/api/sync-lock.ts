/** A phone runs one copy of the app, so there is no one to take turns with. */
export function inSyncTurn<T>(work: () => Promise<T>): Promise<T> {
  return work();
}

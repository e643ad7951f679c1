/**
 * three.js makes a FinalizationRegistry for each renderer, and Hermes may have none. It only tidies
 * up after objects that were never disposed, and ours always are, so one that does nothing serves.
 */
export function ensureFinalizationRegistry(): void {
  if ('FinalizationRegistry' in globalThis) return;
  Object.assign(globalThis, {
    FinalizationRegistry: class {
      register(): void {}
      unregister(): void {}
    },
  });
}

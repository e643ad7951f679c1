/** Skia is linked into the phone app, so there is nothing to wait for. */
export function loadSkia(): Promise<void> {
  return Promise.resolve();
}

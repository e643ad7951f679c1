/** A page can't open the browser's settings, so the caller must say where they are. */
export function openSystemSettings(): Promise<boolean> {
  return Promise.resolve(false);
}

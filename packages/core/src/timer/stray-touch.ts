export const STRAY_TOUCH_MS = 500;

/** A touch this soon after the clock started or stopped is a double tap, or a key that bounced. */
export function isStrayTouch(atMs: number, clockChangedAtMs = -Infinity): boolean {
  return Math.abs(atMs - clockChangedAtMs) < STRAY_TOUCH_MS;
}

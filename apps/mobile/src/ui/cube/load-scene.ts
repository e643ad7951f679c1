/** three.js is the largest download of the app, so only this loads it. */
export function loadScene(): Promise<typeof import('./scene/CubeScene')> {
  return import('./scene/CubeScene');
}

import { logError } from '../lib/device/errors';
import { loadScene } from '../ui/cube/load-scene';
import { betweenSolves } from './between-solves';

/** Fetches the 3D cube before a lesson needs it. After a failure, the lesson tries again. */
export function preloadCube(): void {
  betweenSolves().then(loadScene).catch(logError);
}

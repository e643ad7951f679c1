import { loadSkia } from '../../lib/device/skia';
import { paintPicture } from './paint-picture';
import type { Picture } from './shapes';

/** The picture as a PNG's data address. */
export async function pngOf(picture: Picture, scale: number): Promise<string> {
  return paintPicture(await loadSkia(), picture, scale);
}

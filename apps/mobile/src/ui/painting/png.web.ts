import { paintCanvas } from './paint-canvas';
import type { Picture } from './shapes';

export async function pngOf(picture: Picture, scale: number): Promise<string> {
  const canvas = document.createElement('canvas');
  paintCanvas(canvas, picture, scale);
  return canvas.toDataURL('image/png');
}

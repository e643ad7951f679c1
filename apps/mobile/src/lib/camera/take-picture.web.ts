import { PICTURE_PIXELS, previewedSquare, type Picture } from '@cube-timer/core/scan';
import type { CameraView } from 'expo-camera';

/**
 * What the square preview shows now, never mirrored, though a laptop's preview is. The photo is only
 * ever in memory, and a canvas reads it without waiting for Skia to download.
 */
export async function takePicture(camera: CameraView): Promise<Picture> {
  const photo = new Image();
  photo.src = (await camera.takePictureAsync({ imageType: 'png' })).uri;
  await photo.decode();
  const size = PICTURE_PIXELS;
  const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The photo could not be read.');
  const { originX, originY, width, height } = previewedSquare(photo);
  context.imageSmoothingQuality = 'high';
  context.drawImage(photo, originX, originY, width, height, 0, 0, size, size);
  return { size, pixels: context.getImageData(0, 0, size, size).data };
}

import { PICTURE_PIXELS, previewedSquare, type Picture } from '@cube-timer/core/scan';
import type { CameraView } from 'expo-camera';
import type { View } from 'react-native';

/**
 * What the square preview shows now, never mirrored, though a laptop's preview is. It is drawn from
 * the video itself: expo-camera's own capture waits for a `readyState` that WebKit never reaches.
 */
export function takePicture(_camera: CameraView, frame: View | null): Promise<Picture> {
  const video = frame instanceof HTMLElement ? frame.querySelector('video') : null;
  if (!video?.videoWidth) return Promise.reject(new Error('The camera is still starting.'));
  const size = PICTURE_PIXELS;
  const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) return Promise.reject(new Error('The photo could not be read.'));
  const { originX, originY, width, height } = previewedSquare({
    width: video.videoWidth,
    height: video.videoHeight,
  });
  context.imageSmoothingQuality = 'high';
  context.drawImage(video, originX, originY, width, height, 0, 0, size, size);
  return Promise.resolve({ size, pixels: context.getImageData(0, 0, size, size).data });
}

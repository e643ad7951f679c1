import { CameraView } from 'expo-camera';

/** False too on a page served over plain HTTP, from which a browser hides its cameras. */
export function hasCamera(): Promise<boolean> {
  return CameraView.isAvailableAsync();
}

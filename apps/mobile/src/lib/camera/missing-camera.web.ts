import { CameraView } from 'expo-camera';

export async function whyNoCamera(): Promise<'absent' | 'insecure' | undefined> {
  // A browser hides its cameras from a page served over plain HTTP.
  if (!isSecureContext) return 'insecure';
  return (await CameraView.isAvailableAsync()) ? undefined : 'absent';
}

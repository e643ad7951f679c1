import { Camera, type PermissionResponse } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { logError } from '../device/errors';
import { whyNoCamera } from './missing-camera';

export type CameraAccess =
  'checking' | 'unasked' | 'granted' | 'denied' | 'absent' | 'insecure' | 'failed';

export interface CameraGate {
  access: CameraAccess;
  /** Shows the system's prompt, where the system still allows one. */
  ask: () => void;
  /** For a preview that could not start. */
  fail: () => void;
}

async function accessBy(
  permission: () => Promise<PermissionResponse>,
  trustsCanAskAgain = false,
): Promise<CameraAccess> {
  try {
    const missing = await whyNoCamera();
    if (missing) return missing;
    const { granted, status, canAskAgain } = await permission();
    if (granted) return 'granted';
    return status === 'denied' && !(canAskAgain && trustsCanAskAgain) ? 'denied' : 'unasked';
  } catch (error) {
    logError(error);
    return 'failed';
  }
}

/** Whether the camera may be used. It looks again on a return from the system's settings. */
export function useCameraGate(): CameraGate {
  const [access, setAccess] = useState<CameraAccess>('checking');
  useEffect(() => {
    const check = async (): Promise<void> => {
      // Android calls a lapsed "Only this time" denied, though it will ask again. A browser always
      // claims that it can ask again.
      const found = await accessBy(Camera.getCameraPermissionsAsync, Platform.OS === 'android');
      // Some browsers answer "not asked yet" whatever the user has just chosen.
      setAccess((known) => (found === 'unasked' && known !== 'checking' ? known : found));
    };
    void check();
    const changes = AppState.addEventListener('change', (state) => {
      if (state === 'active') void check();
    });
    return () => changes.remove();
  }, []);
  return {
    access,
    ask: useCallback(() => void accessBy(Camera.requestCameraPermissionsAsync).then(setAccess), []),
    fail: useCallback(() => setAccess('failed'), []),
  };
}

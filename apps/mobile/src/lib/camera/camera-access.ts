import { Camera, type PermissionResponse } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { logError } from '../device/errors';
import { hasCamera } from './has-camera';

export type CameraAccess = 'checking' | 'unasked' | 'granted' | 'denied' | 'absent' | 'failed';

export interface CameraGate {
  access: CameraAccess;
  /** Shows the system's prompt, where the system still allows one. */
  ask: () => void;
  /** For a preview that could not start. */
  fail: () => void;
}

async function accessBy(permission: () => Promise<PermissionResponse>): Promise<CameraAccess> {
  try {
    if (!(await hasCamera())) return 'absent';
    const { granted, status } = await permission();
    if (granted) return 'granted';
    return status === 'denied' ? 'denied' : 'unasked';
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
      const found = await accessBy(Camera.getCameraPermissionsAsync);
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

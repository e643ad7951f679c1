import type { Picture } from '@cube-timer/core/scan';
import { CameraView } from 'expo-camera';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { takePicture } from './take-picture';

export interface LiveCamera {
  /** Fills its parent, which must be square. The camera is on for as long as this is rendered. */
  preview: ReactElement;
  /** Missing until the camera has started. */
  take?: () => Promise<Picture>;
}

export function useLiveCamera(onFailure: () => void): LiveCamera {
  const [camera, setCamera] = useState<CameraView | null>(null);
  const [started, setStarted] = useState(false);
  return {
    preview: (
      <CameraView
        ref={setCamera}
        facing="back"
        onCameraReady={() => setStarted(true)}
        onMountError={onFailure}
        style={StyleSheet.absoluteFill}
      />
    ),
    take: camera && started ? () => takePicture(camera) : undefined,
  };
}

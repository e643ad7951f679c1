import type { Picture } from '@cube-timer/core/scan';
import { CameraView } from 'expo-camera';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { takePicture } from './take-picture';

/**
 * One of iOS's few presets; Android takes the nearest size that the camera has. Both use it for the
 * preview too, which a smaller one would blur. Without it a photo is the sensor's full size.
 */
const PICTURE_SIZE = '1280x720';

export interface LiveCamera {
  /** Fills its parent, which must be square. The camera is on for as long as this is rendered. */
  preview: ReactElement;
  /** Missing until the camera has started. */
  take?: () => Promise<Picture>;
}

export function useLiveCamera(onFailure: () => void): LiveCamera {
  const [frame, setFrame] = useState<View | null>(null);
  const [camera, setCamera] = useState<CameraView | null>(null);
  const [started, setStarted] = useState(false);
  const attach = useCallback((view: CameraView | null): void => {
    setCamera(view);
    // The next preview is another camera, which has to start for itself.
    if (!view) setStarted(false);
  }, []);
  return {
    preview: (
      <View ref={setFrame} style={StyleSheet.absoluteFill}>
        <CameraView
          ref={attach}
          facing="back"
          pictureSize={PICTURE_SIZE}
          onCameraReady={() => setStarted(true)}
          onMountError={onFailure}
          style={StyleSheet.absoluteFill}
        />
      </View>
    ),
    take: camera && started ? () => takePicture(camera, frame) : undefined,
  };
}

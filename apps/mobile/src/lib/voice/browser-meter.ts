import type { LevelReading } from '@cube-timer/core/interfaces';
import { logError } from '../device/errors';
import { captureInto } from './browser-capture';

/** Browsers' recognisers give no levels, so this measures the microphone beside them. */
export function openBrowserMeter(onReading: (reading: LevelReading) => void): () => void {
  let isClosed = false;
  const close = captureInto('level-meter', {
    connected(port) {
      port.onmessage = ({ data }: MessageEvent<LevelReading[]>) => {
        if (!isClosed) data.forEach(onReading);
      };
    },
    // Without a meter, words are timed by the measured delay.
    failed: logError,
  });
  return () => {
    isClosed = true;
    close();
  };
}

import type { LevelReading } from '@cube-timer/core/interfaces';
import { logError } from '../device/errors';

/** Each of these would blur the start of a word. */
const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

export function releaseMicrophone(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Browsers' recognisers give no levels, so this measures the microphone beside them. */
export function openBrowserMeter(onReading: (reading: LevelReading) => void): () => void {
  const context = new AudioContext();
  let microphone: MediaStream | null = null;
  let isClosed = false;

  async function connect(): Promise<void> {
    await context.audioWorklet.addModule('/level-meter.js');
    microphone = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
    if (isClosed) return releaseMicrophone(microphone);
    const meter = new AudioWorkletNode(context, 'level-meter', {
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    meter.port.onmessage = ({ data }: MessageEvent<LevelReading[]>) => {
      if (!isClosed) data.forEach(onReading);
    };
    // Its output is silence, but some browsers run only what reaches the speakers.
    context.createMediaStreamSource(microphone).connect(meter).connect(context.destination);
    await context.resume();
  }

  // Without a meter, words are timed by the measured delay.
  connect().catch((error) => isClosed || logError(error));
  return () => {
    if (isClosed) return;
    isClosed = true;
    if (microphone) releaseMicrophone(microphone);
    context.close().catch(logError);
  };
}

import { logError } from '../device/errors';

/** Each of these would blur the start of a word. */
const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

export function releaseMicrophone(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export function isRefusal(error: unknown): boolean {
  return error instanceof DOMException && error.name === 'NotAllowedError';
}

interface CaptureEvents {
  connected(port: MessagePort): void;
  failed(error: unknown): void;
}

/** Plays the microphone into the AudioWorklet `public/<name>.js`. Returns a function that closes it. */
export function captureInto(name: string, { connected, failed }: CaptureEvents): () => void {
  let microphone: MediaStream | null = null;
  let context: AudioContext | null = null;
  let isClosed = false;

  async function connect(): Promise<void> {
    microphone = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
    if (isClosed) return releaseMicrophone(microphone);
    const [track] = microphone.getAudioTracks();
    track.onended = () => failed(new Error('The microphone was disconnected.'));
    // Made only now, since a page that is capturing may start audio without a gesture, and at the
    // device's own rate, since Firefox connects a microphone at no other.
    context = new AudioContext();
    await context.audioWorklet.addModule(`/${name}.js`);
    if (isClosed) return;
    const node = new AudioWorkletNode(context, name, {
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    connected(node.port);
    // Its output is silence, but some browsers run only what reaches the speakers.
    context.createMediaStreamSource(microphone).connect(node).connect(context.destination);
    await context.resume();
  }

  connect().catch((error) => isClosed || failed(error));
  return () => {
    if (isClosed) return;
    isClosed = true;
    if (microphone) releaseMicrophone(microphone);
    context?.close().catch(logError);
  };
}

import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import { SHARED_SESSION } from './audio-session';

const BUFFERS = { sampleRate: 16_000, bufferLength: 320, channelCount: 1 };

/**
 * The phone's microphone, through react-native-audio-api. expo-audio's stream would take a record-only
 * session on iOS, which stops the user's music and silences the tick. File output is never enabled.
 */
export class PhoneCapture {
  private readonly recorder = new AudioRecorder();

  async start(
    onSamples: (samples: Float32Array, sampleRate: number) => void,
    onError: (error: Error) => void,
  ): Promise<void> {
    const { recorder } = this;
    // Interruptions are not observed, since on Android that takes audio focus and pauses music.
    // They show as audio that stops coming.
    AudioManager.setAudioSessionOptions({
      iosCategory: SHARED_SESSION.category,
      iosMode: SHARED_SESSION.mode,
      iosOptions: [...SHARED_SESSION.options],
    });
    await AudioManager.setAudioSessionActivity(true);
    recorder.onError(({ message }) => onError(new Error(message)));
    recorder.onAudioReady(BUFFERS, ({ buffer }) =>
      onSamples(buffer.getChannelData(0), buffer.sampleRate),
    );
    const result = await recorder.start();
    if (result.status === 'error') throw new Error(result.message);
  }

  async stop(): Promise<void> {
    const { recorder } = this;
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    await recorder.stop();
    await AudioManager.setAudioSessionActivity(false);
  }
}

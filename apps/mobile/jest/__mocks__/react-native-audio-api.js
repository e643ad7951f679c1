/** The test's hand on the stand-in. Wrap what sends events in `act`. */
export const microphone = {
  /** The recorder that has started. */
  recorder: null,
  /** The message with which starting fails. */
  failure: null,
  /** The rate that the device gives, if not the one asked for. */
  sampleRate: null,
  session: { active: false },
  /** Delivers the sound as the library does, calling `beforeEach(ms)` with each buffer's length. */
  play(sound, beforeEach) {
    for (let from = 0; microphone.recorder;) {
      const { recorder } = microphone;
      const { bufferLength: numFrames, sampleRate: asked } = recorder.wanted;
      if (from + numFrames > sound.length) return;
      const sampleRate = microphone.sampleRate ?? asked;
      const samples = sound.slice(from, (from += numFrames));
      const buffer = {
        length: numFrames,
        duration: numFrames / sampleRate,
        sampleRate,
        numberOfChannels: 1,
        getChannelData: () => samples,
      };
      beforeEach?.(buffer.duration * 1000);
      recorder.ready?.({ buffer, numFrames, when: recorder.frames / sampleRate });
      recorder.frames += numFrames;
    }
  },
  fail(message) {
    microphone.failure = message;
    microphone.recorder?.error?.({ message });
  },
  reset() {
    Object.assign(microphone, { failure: null, sampleRate: null });
  },
};

export class AudioRecorder {
  frames = 0;

  onAudioReady(wanted, ready) {
    Object.assign(this, { wanted, ready });
    return { status: 'success' };
  }

  clearOnAudioReady() {
    this.ready = null;
  }

  onError(error) {
    this.error = error;
  }

  clearOnError() {
    this.error = null;
  }

  // The library reports a failure in its result, and doesn't reject.
  async start() {
    if (microphone.failure) return { status: 'error', message: microphone.failure };
    microphone.recorder = this;
    return { status: 'success' };
  }

  async stop() {
    if (microphone.recorder !== this) {
      return { status: 'error', message: 'Recorder is not in recording state.' };
    }
    microphone.recorder = null;
    return { status: 'success', paths: [], size: 0, duration: 0 };
  }
}

export const AudioManager = {
  setAudioSessionOptions: (options) => void Object.assign(microphone.session, options),
  setAudioSessionActivity: async (active) => void (microphone.session.active = active),
};

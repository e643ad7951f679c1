import type { Expecting } from '@cube-timer/core/interfaces';
import type { Microphone } from '@cube-timer/core/listening';
import type { AudioAnalyser } from '@cube-timer/core/listening/analyser.ts';
import { logError } from '../device/errors';
import type { PhoneCapture } from './phone-capture';

/** Opening and closing both take a while, and share one audio session, so they take turns. */
let lastTurn = Promise.resolve();

/** A phone has no workers, so each 20 ms of audio is analysed as it arrives, between frames. */
export const openMicrophone: Microphone = (job, events) => {
  let analyser: AudioAnalyser | undefined;
  let capture: PhoneCapture | undefined;
  let expected: Expecting = 'go';

  function fail(error: unknown): void {
    logError(error);
    events.failed('busy');
  }

  async function open(): Promise<void> {
    // Loaded only now: the library installs its audio engine on import, and the weights are large.
    const [analysis, library] = await Promise.all([
      import('@cube-timer/core/listening/analyser.ts'),
      import('./phone-capture'),
    ]);
    analyser = new analysis.AudioAnalyser(job, events.report);
    analyser.expect(expected);
    capture = new library.PhoneCapture();
    await capture.start((samples, sampleRate) => analyser?.hear(samples, sampleRate), fail);
  }

  lastTurn = lastTurn.then(open).catch(fail);
  return {
    expect(expecting) {
      expected = expecting;
      analyser?.expect(expecting);
    },
    close() {
      lastTurn = lastTurn.then(() => capture?.stop()).catch(logError);
    },
  };
};

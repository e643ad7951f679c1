import { sayAloud, soundTick } from '../../lib/voice/speaker';
import { deviceListener } from './device-listener';

export { stopSpeaking } from '../../lib/voice/speaker';

/** Resolves when the speech is over, and never rejects. The listener ignores what is said. */
export async function speak(text: string): Promise<void> {
  let isOver = false;
  let stopIgnoring = (): void => {};
  await sayAloud(text, () => {
    if (!isOver) stopIgnoring = deviceListener.ignoreOwnSpeech(text);
  });
  isOver = true;
  stopIgnoring();
}

export function playTick(): void {
  // A tick is no word, but the listener must know why it may be interrupted.
  deviceListener.ignoreOwnSpeech('')();
  soundTick();
}

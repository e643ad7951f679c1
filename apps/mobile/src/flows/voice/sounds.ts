import { sayAloud, soundTick } from '../../lib/voice/speaker';
import { builtInListener, platformListener } from './device-listener';

export { stopSpeaking } from '../../lib/voice/speaker';

/** Resolves when the speech is over, and never rejects. The listener ignores what is said. */
export async function speak(text: string): Promise<void> {
  let isOver = false;
  let endings: (() => void)[] = [];
  await sayAloud(text, () => {
    if (!isOver)
      endings = [platformListener.ignoreOwnSpeech(text), builtInListener.ignoreOwnSpeech()];
  });
  isOver = true;
  for (const stopIgnoring of endings) stopIgnoring();
}

export function playTick(): void {
  // A tick is no word, but the listener must know why it may be interrupted.
  platformListener.ignoreOwnSpeech('')();
  soundTick();
}

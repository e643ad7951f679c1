import type { LostReason } from '@cube-timer/core/interfaces';

const LOST_REASONS: Record<string, LostReason | null | undefined> = {
  'no-speech': null,
  'speech-timeout': null,
  aborted: null,
  'not-allowed': 'permission',
  'audio-capture': 'busy',
  busy: 'busy',
  interrupted: 'interrupted',
  'language-not-supported': 'language',
  network: 'network',
};

/** What an error code means, on phones and in browsers. Null is an ordinary end. */
export function lostReasonOf(code: string, onDevice: boolean): LostReason | null {
  const failure = LOST_REASONS[code];
  // On the device, the "server" that dropped out is a process, and going online would not help.
  return failure === undefined || (failure === 'network' && onDevice) ? 'failed' : failure;
}

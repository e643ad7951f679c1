import type { AdoptedWords } from '@cube-timer/core/keywords';
import { deviceValue } from './device-value';

/** Whether the first-Arm sheet has been seen. */
export const voiceIntroduced = deviceValue('voice-introduced', false);

/** Whether the user accepts a recogniser that may use a network service. */
export const networkConsent = deviceValue('voice-network-consent', false);

/** How late this device's recogniser reports a word, as the keyword test measured it. */
export const recogniserDelayMs = deviceValue<number | null>('voice-delay-ms', null);

/** By voice locale, since each recogniser mishears in its own way. */
export const adoptedWords = deviceValue<Record<string, AdoptedWords | undefined>>(
  'voice-adopted-words',
  {},
);

import type { Keyword } from '@cube-timer/core/interfaces';
import type { AdoptedWords } from '@cube-timer/core/keywords';
import { deviceValue } from './device-value';

/** Whether the first-Arm sheet has been seen. */
export const voiceIntroduced = deviceValue('voice-introduced', false);

/** The same, for screens that the words control but don't time. */
export const handsFreeIntroduced = deviceValue('voice-hands-free-introduced', false);

/** Whether the user accepts a recogniser that may use a network service. */
export const networkConsent = deviceValue('voice-network-consent', false);

/** How late this device's recogniser reports a word, as the keyword test measured it. */
export const recogniserDelayMs = deviceValue<number | null>('voice-delay-ms', null);

/** By voice locale, since each recogniser mishears in its own way. */
export const adoptedWords = deviceValue<Record<string, AdoptedWords | undefined>>(
  'voice-adopted-words',
  {},
);

/** Makes `text` count as `keyword` in this locale, or with null stops it counting. */
export function adoptWord(locale: string, text: string, keyword: Keyword | null): Promise<void> {
  return adoptedWords.update((all) => {
    const { [text]: _replaced, ...others } = all[locale] ?? {};
    return { ...all, [locale]: keyword ? { ...others, [text]: keyword } : others };
  });
}

import type { Keyword } from '@cube-timer/core/interfaces';
import { KEYWORDS, type AdoptedWords } from '@cube-timer/core/keywords';
import { parse } from '@cube-timer/core/storage';
import { deviceValue } from './device-value';

/** Whether the first-Arm sheet has been seen. */
export const voiceIntroduced = deviceValue('voice-introduced', parse.boolean, false);

/** The same, for screens that the words control but don't time. */
export const handsFreeIntroduced = deviceValue('voice-hands-free-introduced', parse.boolean, false);

/** Whether the user accepts a recogniser that may use a network service. */
export const networkConsent = deviceValue('voice-network-consent', parse.boolean, false);

/** How late this device's recogniser reports a word, as the keyword test measured it. */
export const recogniserDelayMs = deviceValue('voice-delay-ms', parse.nullable(parse.number), null);

/** By voice locale, since each recogniser mishears in its own way. */
export const adoptedWords = deviceValue<Record<string, AdoptedWords | undefined>>(
  'voice-adopted-words',
  parse.map(parse.map(parse.oneOf(KEYWORDS))),
  {},
);

/** Makes `text` count as `keyword` in this locale, or with null stops it counting. */
export function adoptWord(locale: string, text: string, keyword: Keyword | null): Promise<void> {
  return adoptedWords.update((all) => {
    const { [text]: _replaced, ...others } = all[locale] ?? {};
    return { ...all, [locale]: keyword ? { ...others, [text]: keyword } : others };
  });
}

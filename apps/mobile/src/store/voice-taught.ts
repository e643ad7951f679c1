import { untaughtKeywords } from '@cube-timer/core/listening';
import {
  UNTAUGHT_VOICE,
  parseTaughtVoice,
  withMoreTakes,
  withWord,
  type Take,
  type TaughtVoice,
  type TaughtWord,
} from '@cube-timer/core/recogniser';
import { parse } from '@cube-timer/core/storage';
import { deviceValue } from './device-value';

export interface Taught {
  voice: TaughtVoice;
  /** How each word was spelt when it was taught, which a later change of language must not alter. */
  names: Partial<Record<TaughtWord, string>>;
  /** The user has gone back to the platform's recogniser. */
  setAside: boolean;
}

const NOTHING: Taught = { voice: UNTAUGHT_VOICE, names: {}, setAside: false };

/** All that the built-in recogniser keeps of a voice. */
export const taught = deviceValue<Taught>(
  'voice-taught',
  parse.object<Taught>({
    voice: parseTaughtVoice,
    names: parse.map(parse.string),
    setAside: parse.boolean,
  }),
  NOTHING,
);

export const isReady = ({ voice }: Taught): boolean => untaughtKeywords(voice).length === 0;

export function teachWord(
  word: TaughtWord,
  name: string,
  takes: readonly Take[],
  adding: boolean,
): Promise<void> {
  return taught.update((before) => ({
    ...before,
    voice: (adding ? withMoreTakes : withWord)(before.voice, word, takes),
    names: { ...before.names, [word]: name },
  }));
}

export function forgetWord(word: TaughtWord): Promise<void> {
  return taught.update((before) => {
    const { [word]: _forgotten, ...names } = before.names;
    return { ...before, voice: withWord(before.voice, word, []), names };
  });
}

export function forgetVoice(): Promise<void> {
  return taught.set(NOTHING);
}

export function setVoiceAside(setAside: boolean): Promise<void> {
  return taught.update((before) =>
    before.setAside === setAside ? before : { ...before, setAside },
  );
}

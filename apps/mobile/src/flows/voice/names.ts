import { COMMANDS, commandName, keywordNames } from '@cube-timer/core/keywords';
import type { TaughtWord } from '@cube-timer/core/recogniser';
import { useUserProfile } from '../../store/user-profile';
import { taught } from '../../store/voice-taught';
import { useRecogniserInUse, type RecogniserKind } from './in-use';

export type WordNames = Record<TaughtWord, string>;

/** What the user says to this recogniser: the voice language's words, or those that they taught. */
export function useWordNames(recogniser: RecogniserKind): WordNames {
  const { voiceLocale } = useUserProfile();
  const { names } = taught.useValue();
  return {
    ...keywordNames(voiceLocale),
    ...Object.fromEntries(COMMANDS.map((command) => [command, commandName(command, voiceLocale)])),
    ...(recogniser === 'built-in' && names),
  } as WordNames;
}

/** The words to ask this user for. */
export function useKeywordNames(): WordNames {
  return useWordNames(useRecogniserInUse());
}

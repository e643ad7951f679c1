import { useKeywordNames } from '../../../flows/voice/names';

export type VoiceWords = Record<'start' | 'finish' | 'inBrief' | 'inFull', string>;

/** What a drill tells its user to say, in their own words. */
export function useVoiceWords(): VoiceWords {
  const { go, done, cancel, check } = useKeywordNames();
  return {
    start: `Say "${go}"`,
    finish: `Say "${done}" or "${cancel}"`,
    inBrief: `${go} starts. ${done} is Got it. ${cancel} is Missed.`,
    inFull: `"${go}" starts the clock. Then "${done}" is Got it, "${cancel}" is Missed, and "${check}" shows the algorithm.`,
  };
}

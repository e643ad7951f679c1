import { useKeywordNames } from '../../../flows/voice/names';

export type ClockWords = Record<
  'title' | 'start' | 'finish' | 'inBrief' | 'inFull' | 'kept' | 'dropped' | 'stopped',
  string
>;

/** What a drill's clock tells its user, with the keywords in their own language. */
export function useDrillWords(): ClockWords {
  const { go, done, cancel, check } = useKeywordNames();
  return {
    title: 'Drill by voice',
    start: `Say "${go}"`,
    finish: `Say "${done}" or "${cancel}"`,
    inBrief: `${go} starts. ${done} is Got it. ${cancel} is Missed.`,
    inFull: `"${go}" starts the clock. Then "${done}" is Got it, "${cancel}" is Missed, and "${check}" shows the algorithm.`,
    kept: 'Got it',
    dropped: 'Missed',
    stopped: 'Did you get it?',
  };
}

export function usePracticeWords(): ClockWords {
  const { go, done, cancel } = useKeywordNames();
  return {
    ...useDrillWords(),
    title: 'Practise by voice',
    inBrief: `${go} starts. ${done} saves. ${cancel} skips.`,
    inFull: `"${go}" starts the clock. Then "${done}" saves the time, and "${cancel}" skips to another scramble.`,
    kept: 'Saved',
    dropped: 'Skipped',
    stopped: 'Keep this time?',
  };
}

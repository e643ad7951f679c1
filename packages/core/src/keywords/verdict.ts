import type { Keyword } from '../interfaces';
import { CHECKS_A_SOLVE, isStop } from './accepted';
import { isInSentence } from './sentence';
import type { SpokenWord } from './utterance';
import type { Candidate, WordTime } from './word-timer';

export type Verdict = 'meant' | 'doubtful' | 'in-sentence' | 'other-voice';

/** A person who isn't heard says the word again after about this long. */
const SAID_AGAIN_MS = { from: 900, to: 6000 };

/** Whether a word is what the solver would say next, after the keywords accepted `before` it. */
export function isDue({ keyword, expecting }: SpokenWord, before: readonly Keyword[]): boolean {
  if (keyword === null || keyword === 'go') return expecting === 'go';
  const checks = before.length - 1 - before.map((word) => word !== 'check').lastIndexOf(true);
  const saysNoChecks = !before.includes('check') && before.some((word) => isStop({ word }));
  if (expecting === 'go' || keyword === 'cancel') return false;
  return (keyword === 'check') === (checks < CHECKS_A_SOLVE && !saysNoChecks);
}

/** Weighs the transcript, the pauses and the loudness, to tell a keyword from talk. */
export class WordJudge {
  private quiet: Candidate[] = [];

  verdictOn(word: Candidate, { loudness, company }: WordTime): Verdict {
    const { setting, keyword, due } = word;
    const inSentence = isInSentence(setting);
    if (loudness === 'other') {
      if (inSentence) return 'other-voice';
      if (this.isSaidAgain(word)) return 'meant';
      // A clipped "check" can all but escape the meter, and one too many changes no time.
      return keyword === 'check' && setting.talkNearby === 'none' ? 'doubtful' : 'other-voice';
    }
    // "Okay, go" is meant, but people also say it to each other.
    const loose = setting.loose || (keyword === 'go' && setting.ledIn);

    if (!inSentence) {
      if (company === 'crowded' && setting.talkNearby !== 'none') return 'in-sentence';
      return loose || loudness === 'unsure' ? 'doubtful' : 'meant';
    }
    // A clipped "check" can be too faint to date or to pick out, and one too many changes no time.
    const isFaint = loudness === 'unsure' || (loudness === 'solver' && company === undefined);
    if (isFaint && due && keyword === 'check') return 'doubtful';
    // The rest of the sentence is someone else's only if the solver can be heard to say one word.
    if (company === undefined || company === 'crowded') return 'in-sentence';
    if (loudness === 'unsure') return 'other-voice';
    const isClear = company === 'alone' && loudness === 'solver';
    return isClear && due && !loose ? 'meant' : 'doubtful';
  }

  /** A solver who has moved away or lowered their voice must not be shut out. */
  private isSaidAgain(word: Candidate): boolean {
    const { id, seenMs, keyword, command } = word;
    const others = this.quiet.filter(
      (other) => other.id !== id && seenMs - other.seenMs <= SAID_AGAIN_MS.to,
    );
    this.quiet = [...others, word];
    return others.some(
      (other) =>
        other.keyword === keyword &&
        other.command === command &&
        seenMs - other.seenMs >= SAID_AGAIN_MS.from,
    );
  }
}

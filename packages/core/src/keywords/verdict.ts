import type { Keyword } from '../interfaces';
import { CHECKS_A_SOLVE, isStop } from './accepted';
import { isInSentence } from './sentence';
import type { SpokenWord } from './utterance';
import type { Candidate, WordTime } from './word-timer';

export interface Verdict {
  kind: 'meant' | 'doubtful' | 'in-sentence' | 'other-voice';
  /** The log odds of the evidence, for a word that isn't plainly talk. */
  odds?: number;
}

// What each piece of evidence adds to the log odds that a word was meant.
const TRANSCRIPT = { alone: 3, inTalk: -1.2, link: -1.8, clash: 1.7, ledIn: -0.5, loose: -3.5 };
const COMPANY = { alone: 3.5, near: 1.5, crowded: -3 };
const QUIETER = { fromDb: 6, toDb: 12, perDb: -1 };
/** At these odds a word acts with no doubt, acts in doubt, or is held for later words to bear out. */
const LEAST_ODDS = { meant: 1.5, doubtful: -0.75, held: -4.5 };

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

function transcriptOdds({ keyword, setting }: Candidate): number {
  const { alone, inTalk, link, clash, ledIn, loose } = TRANSCRIPT;
  const odds =
    (isInSentence(setting) ? inTalk : alone) + setting.links * link + setting.clashes * clash;
  if (setting.loose) return odds + loose;
  return keyword === 'go' && setting.ledIn ? odds + ledIn : odds;
}

function soundOdds({ setting }: Candidate, { level, company }: WordTime): number {
  const quieterDb = Math.max(0, Math.min(level?.underDb ?? 0, QUIETER.toDb) - QUIETER.fromDb);
  // With no words near it in the transcript, sound near it is the cube's.
  const isCompanyTalk = company && (company !== 'crowded' || setting.talkNearby !== 'none');
  return quieterDb * QUIETER.perDb + (level?.rarity ?? 0) + (isCompanyTalk ? COMPANY[company] : 0);
}

/** Weighs the transcript, the pauses and the loudness, to tell a keyword from talk. */
export class WordJudge {
  private quiet: Candidate[] = [];

  verdictOn(word: Candidate, time: WordTime): Verdict {
    const { setting, keyword, due } = word;
    const loudness = time.level?.loudness;
    const inSentence = isInSentence(setting);
    // A clipped "check" can all but escape the meter, and one too many changes no time.
    const mayBeClipped = keyword === 'check' && due && setting.links < 2;
    const held: Verdict = { kind: 'in-sentence', odds: LEAST_ODDS.held };
    if (loudness === 'other') {
      if (!inSentence && this.isSaidAgain(word)) return { kind: 'meant' };
      if (keyword === 'check' && setting.talkNearby === 'none') return { kind: 'doubtful' };
      return mayBeClipped ? held : { kind: 'other-voice' };
    }

    // With no talk near it there is no sentence to hold it for, however soft it was.
    const leastOdds =
      setting.talkNearby === 'none' && !inSentence ? LEAST_ODDS.doubtful : -Infinity;
    const odds = Math.max(leastOdds, transcriptOdds(word) + soundOdds(word, time));
    if (odds < LEAST_ODDS.held) return mayBeClipped ? held : { kind: 'in-sentence' };
    if (odds < LEAST_ODDS.doubtful) return { kind: 'in-sentence', odds };
    // "Okay, go" is meant, but people also say it to each other.
    const loose = setting.loose || (keyword === 'go' && setting.ledIn);
    // The rest of a sentence is surely someone else's only if the solver can be heard to say one word.
    const isClear = (!inSentence && setting.links === 0) || (due && time.company === 'alone');
    const isSure = odds >= LEAST_ODDS.meant && isClear && !loose && loudness !== 'unsure';
    return { kind: isSure ? 'meant' : 'doubtful', odds };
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

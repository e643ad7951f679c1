import type { Clock, Expecting, RecogniserTraits, Transcription, WordReport } from '../interfaces';
import { MIN_CONFIDENCE } from './accepted';
import { confidenceOf, type Stability } from './confidence';
import type { OwnSpeech } from './own-speech';
import { beginsAfresh, repeatsClosed, tokensOf, withoutClosed, type Token } from './transcript';
import { cameWithLater, followWords, refusalOf, type SpokenWord } from './utterance';
import type { Vocabulary } from './vocabulary';
import { claimedStartMs, measuredDelayMs, type TimedWord, type WordTimer } from './word-timer';

interface SpotterParts {
  clock: Clock;
  traits: RecogniserTraits;
  vocabulary: Vocabulary;
  timer: WordTimer;
  ownSpeech: OwnSpeech;
  expecting(): Expecting;
  newId(): number;
  /** Gets every word of the utterance, each time that any of them may have changed. */
  report(words: WordReport[]): void;
}

const TIMED_WORDS_KEPT = 100;

/** Follows a recogniser's transcripts, and says which words are keywords and when they were said. */
export class KeywordSpotter {
  private open: SpokenWord[] = [];
  private lastUtterance: SpokenWord[] = [];
  private timedInRun: SpokenWord[] = [];
  private lastResultMs = -Infinity;

  constructor(private readonly parts: SpotterParts) {}

  get openWords(): number {
    return this.open.length;
  }

  /** `forced` says that the recogniser has been asked for its final. */
  hear({ words, final, retracts }: Transcription, forced: boolean): void {
    const { clock, traits, vocabulary, report } = this.parts;
    if (retracts) {
      this.open = [];
      return report([]);
    }
    const nowMs = clock.monotonicMs();
    const context = { pauseMs: nowMs - this.lastResultMs, final, forced, traits };
    const tokens = withoutClosed(this.timedInRun, tokensOf(words, vocabulary));
    if (tokens.length === 0) {
      // Android often follows a short word with an empty final, which doesn't deny it.
      if (final) this.read('unchanged');
      return;
    }
    this.lastResultMs = nowMs;
    if (final && this.openWords === 0 && repeatsClosed(this.lastUtterance, tokens, context)) return;
    if (beginsAfresh(this.open, tokens, context)) this.read('unchanged');
    this.open = followWords(this.open, tokens, { nowMs, final }, this.newWord);
    this.read(final ? 'final' : 'open');
  }

  /** Times the open words again, now that more of their sound is in. */
  retime(): void {
    this.read('open');
  }

  endRun(): void {
    this.read('unchanged');
    this.lastUtterance = [];
    this.timedInRun = [];
  }

  private newWord = (token: Token, seenMs: number, followers: number): SpokenWord => {
    const { timer, ownSpeech, expecting, newId } = this.parts;
    const id = newId();
    const word = { ...token, id, seenMs, followers, expecting: expecting(), ownSpeech: false };
    const saidMs = claimedStartMs(word) ?? seenMs - timer.delayMs;
    return { ...word, ownSpeech: ownSpeech.covers(saidMs, seenMs) };
  };

  private read(stability: Stability): void {
    const { clock, timer, vocabulary, report } = this.parts;
    const words = this.open;
    if (words.length === 0) return;
    const settled = stability !== 'open';
    const refusals = words.map((_, index) => refusalOf(words, index, vocabulary));
    const candidates = words.filter((_, index) => refusals[index] === null);
    const times = timer.time(candidates, clock.monotonicMs());

    const accepted: TimedWord[] = [];
    const reports = words.map((word, index): WordReport => {
      const { id, text, keyword, score } = word;
      const facts = { id, text, settled, score: settled ? score : null };
      const time = times[candidates.indexOf(word)];
      if (!time || !keyword)
        return { ...facts, heard: null, refusal: refusals[index], delayMs: null };
      const confidence = confidenceOf(score, stability, time.sound);
      if (confidence >= MIN_CONFIDENCE) accepted.push({ word, time });
      const { atMs, source } = time;
      const undated = source === 'delay' && cameWithLater(word, candidates);
      return {
        ...facts,
        heard: { id, word: keyword, confidence, atMs, source, settled, undated },
        refusal: confidence >= MIN_CONFIDENCE ? null : 'low-score',
        delayMs: measuredDelayMs(word, time),
      };
    });

    if (settled) {
      timer.close(accepted);
      const timed = words.filter((word) => claimedStartMs(word) !== null);
      this.timedInRun = [...this.timedInRun, ...timed].slice(-TIMED_WORDS_KEPT);
      this.lastUtterance = words;
      this.open = [];
    }
    report(reports);
  }
}

import type { TimeSource } from '@cube-timer/shared/records';
import { MIN_GAP_MS } from './accepted';
import { findBursts, isPlainlySpeech } from './bursts';
import type { SoundEvidence } from './confidence';
import { KEPT_MS, type LevelHistory } from './levels';
import { latestBursts, matchBursts } from './matching';
import { wordStartMs } from './onset';
import { cameWithLater, type SpokenWord } from './utterance';

export interface WordTime {
  atMs: number;
  source: TimeSource;
  sound: SoundEvidence;
}

export interface TimedWord {
  word: SpokenWord;
  time: WordTime;
}

export const USUAL_DELAY_MS = 700;
const SHORTEST_DELAY_MS = 50;
const LONGEST_DELAY_MS = 1400;
/** A recogniser that sends only finals must first wait for the pause after the word. */
const LONGEST_SLOW_DELAY_MS = 2500;
const LONGEST_CLAIMED_DELAY_MS = 3500;
const WORD_PACE_MS = 400;
const LONGEST_PAUSE_IN_RESULT_MS = 2000;
/** A word's estimate can change for this long, as more levels and the next word come in. */
const OPEN_TO_CHANGE_MS = 2500;
/** How far each timed word moves the delay towards its own. */
const LEARNING_RATE = 0.04;
/** For a word so late that the delay in use must be far too short. */
const SURPRISE_RATE = 0.5;

/** The recogniser's own time for the word, unless it can't be true. */
export function claimedStartMs({ startMs, seenMs, followers }: SpokenWord): number | null {
  if (startMs === null) return null;
  const delayMs = seenMs - startMs;
  // A word that came with others may have waited for them.
  const tooLate = followers === 0 && delayMs > LONGEST_CLAIMED_DELAY_MS;
  return delayMs < SHORTEST_DELAY_MS || tooLate ? null : startMs;
}

/** How late the word was first reported, where that is known and tells of the recogniser. */
export function measuredDelayMs(word: SpokenWord, time: WordTime): number | null {
  return time.source === 'delay' || word.followers > 0 ? null : Math.round(word.seenMs - time.atMs);
}

/** A doubtful burst moves the time only part of the way, so that a wrong one does little harm. */
function towards(guess: WordTime, burstMs: number, trust: number): WordTime {
  return trust === 1
    ? { atMs: burstMs, source: 'burst', sound: 'burst' }
    : { ...guess, atMs: guess.atMs + (burstMs - guess.atMs) * trust };
}

/** Works out when keywords were said: by the recogniser's word time, a burst, or the delay. */
export class WordTimer {
  private estimates = new Map<number, WordTime>();
  private lastClosed: WordTime | null = null;
  private meterHasMatched = false;

  constructor(
    private readonly levels: LevelHistory,
    public delayMs: number,
  ) {}

  /** The times of an utterance's keywords, in order. */
  time(words: readonly SpokenWord[], nowMs: number): WordTime[] {
    const isOpen = (word: SpokenWord): boolean =>
      !this.estimates.has(word.id) || nowMs - word.seenMs < OPEN_TO_CHANGE_MS;
    const firstOpen = words.findIndex(isOpen);
    if (firstOpen >= 0) {
      const earlier = this.estimates.get(words[firstOpen - 1]?.id) ?? this.lastClosed;
      this.estimate(words.filter(isOpen), earlier?.atMs ?? -Infinity);
    }

    let previous = this.lastClosed;
    return words.map((word) => {
      const estimate = this.estimates.get(word.id) ?? this.byDelay(word, 'unknown');
      const claimedMs = claimedStartMs(word);
      const time: WordTime =
        claimedMs === null ? estimate : { ...estimate, atMs: claimedMs, source: 'word' };
      // Only two times that the recogniser gave may be so close that the second word is ignored.
      const certain = time.source === 'word' && previous?.source === 'word';
      const earliestMs = previous && !certain ? previous.atMs + MIN_GAP_MS : -Infinity;
      previous = { ...time, atMs: Math.max(Math.round(time.atMs), earliestMs) };
      return previous;
    });
  }

  /** Ends the utterance, and learns from the keywords that were accepted in it. */
  close(accepted: readonly TimedWord[]): void {
    this.estimates = new Map();
    for (const { word, time } of accepted) {
      this.lastClosed = time;
      this.meterHasMatched ||= time.sound === 'burst';
      const delayMs = measuredDelayMs(word, time);
      if (delayMs === null) continue;
      const surprising = time.source === 'burst' && delayMs > this.longestDelayMs;
      this.delayMs += (delayMs - this.delayMs) * (surprising ? SURPRISE_RATE : LEARNING_RATE);
    }
  }

  private get longestDelayMs(): number {
    return Math.max(LONGEST_DELAY_MS, this.delayMs * 1.75);
  }

  private byDelay(word: SpokenWord, sound: SoundEvidence): WordTime {
    return {
      atMs: word.seenMs - this.delayMs - word.followers * WORD_PACE_MS,
      source: 'delay',
      sound,
    };
  }

  private estimate(words: readonly SpokenWord[], afterMs: number): void {
    const trace = this.levels.trace();
    const bursts = findBursts(trace);
    const windows = words.map((word) => ({
      expectedMs: this.byDelay(word, 'unknown').atMs,
      fromMs: word.seenMs - this.longestDelayMs - word.followers * LONGEST_PAUSE_IN_RESULT_MS,
      toMs: word.seenMs - SHORTEST_DELAY_MS,
    }));
    const matched = matchBursts(windows, bursts, afterMs);
    const isAmiss = words.some((word, index) =>
      cameWithLater(word, words) ? !isPlainlySpeech(matched[index]) : !matched[index],
    );
    if (isAmiss && this.estimateLate(words, afterMs)) return;
    const silent = this.meterHasMatched && trace.kind === 'fine' && bursts.length === 0;
    words.forEach((word, index) => {
      const burst = matched[index];
      const guess = this.byDelay(word, silent ? 'silence' : 'unknown');
      this.estimates.set(
        word.id,
        burst ? towards(guess, wordStartMs(word.text, burst, bursts, trace), burst.trust) : guess,
      );
    });
  }

  /** Looks further back, for words that were very late or were held until the next was said. */
  private estimateLate(words: readonly SpokenWord[], afterMs: number): boolean {
    const trace = this.levels.trace(KEPT_MS);
    const bursts = findBursts(trace);
    const windows = words.map((word) => ({
      fromMs: word.seenMs - (cameWithLater(word, words) ? KEPT_MS : LONGEST_SLOW_DELAY_MS),
      toMs: word.seenMs - SHORTEST_DELAY_MS,
    }));
    const matched = latestBursts(windows, bursts.filter(isPlainlySpeech), afterMs);
    matched?.forEach((burst, index) => {
      const { id, text } = words[index];
      const atMs = wordStartMs(text, burst, bursts, trace);
      this.estimates.set(id, { atMs, source: 'burst', sound: 'burst' });
    });
    return matched !== null;
  }
}

import type { TimeSource } from '@cube-timer/shared/records';
import { MIN_GAP_MS } from './accepted';
import { findBursts, type Burst } from './bursts';
import type { SoundEvidence } from './confidence';
import { quantile, type LevelHistory } from './levels';
import type { SpokenWord } from './utterance';

export interface WordTime {
  atMs: number;
  source: TimeSource;
  sound: SoundEvidence;
}

export const USUAL_DELAY_MS = 700;
const SHORTEST_DELAY_MS = 200;
const LONGEST_DELAY_MS = 1400;
const SHORTEST_CLAIMED_DELAY_MS = 50;
const LONGEST_CLAIMED_DELAY_MS = 3500;
const WORD_PACE_MS = 400;
const LONGEST_PAUSE_IN_RESULT_MS = 2000;
/** A word's estimate can change for this long, as more levels and the next word come in. */
const OPEN_TO_CHANGE_MS = 2500;
const DB_PER_SECOND_OFF = 6;
const DELAYS_KEPT = 31;
/** How many heard words the starting delay counts as. */
const STARTING_DELAY_WEIGHT = 10;

interface Placing {
  score: number;
  lastMs: number;
  bursts: (Burst | null)[];
}

/** The recogniser's own time for the word, unless it can't be true. */
export function claimedStartMs({ startMs, seenMs, followers }: SpokenWord): number | null {
  if (startMs === null) return null;
  const delayMs = seenMs - startMs;
  // A word that came with others may have waited for them.
  const tooLate = followers === 0 && delayMs > LONGEST_CLAIMED_DELAY_MS;
  return delayMs < SHORTEST_CLAIMED_DELAY_MS || tooLate ? null : startMs;
}

/** How late the word was first reported, where that is known and tells of the recogniser. */
export function measuredDelayMs(word: SpokenWord, time: WordTime): number | null {
  return time.source === 'delay' || word.followers > 0 ? null : Math.round(word.seenMs - time.atMs);
}

/** Works out when keywords were said: by the recogniser's word time, a burst, or the delay. */
export class WordTimer {
  private estimates = new Map<number, WordTime>();
  private lastClosed: WordTime | null = null;
  private meterHasMatched = false;
  private delaysMs: number[];

  constructor(
    private readonly levels: LevelHistory,
    delayMs: number,
  ) {
    this.delaysMs = Array.from({ length: STARTING_DELAY_WEIGHT }, () => delayMs);
  }

  get delayMs(): number {
    return quantile(this.delaysMs, 0.5);
  }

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
  close(accepted: readonly { word: SpokenWord; time: WordTime }[]): void {
    this.estimates = new Map();
    for (const { word, time } of accepted) {
      this.lastClosed = time;
      this.meterHasMatched ||= time.sound === 'burst';
      const delayMs = measuredDelayMs(word, time);
      if (delayMs !== null) this.delaysMs = [...this.delaysMs, delayMs].slice(-DELAYS_KEPT);
    }
  }

  private byDelay(word: SpokenWord, sound: SoundEvidence): WordTime {
    return {
      atMs: word.seenMs - this.delayMs - word.followers * WORD_PACE_MS,
      source: 'delay',
      sound,
    };
  }

  /** Shares the bursts out among the words, in order, for the best fit over all of them. */
  private estimate(words: readonly SpokenWord[], afterMs: number): void {
    const bursts = findBursts(this.levels);
    let placings: Placing[] = [{ score: 0, lastMs: afterMs, bursts: [] }];
    for (const word of words) {
      const expectedMs = this.byDelay(word, 'unknown').atMs;
      const before = placings;
      placings = [
        ...before.map((placing) => ({ ...placing, bursts: [...placing.bursts, null] })),
        ...this.within(word, bursts).flatMap((burst) => {
          const best = bestOf(before.filter(({ lastMs }) => lastMs + 200 < burst.startMs));
          if (!best) return [];
          const offDb = (Math.abs(burst.startMs - expectedMs) / 1000) * DB_PER_SECOND_OFF;
          return {
            score: best.score + burst.clearDb - offDb,
            lastMs: burst.startMs,
            bursts: [...best.bursts, burst],
          };
        }),
      ];
    }

    const chosen = bestOf(placings)?.bursts ?? [];
    const silent = this.meterHasMatched && this.levels.kind === 'fine' && bursts.length === 0;
    words.forEach((word, index) => {
      const burst = chosen[index];
      this.estimates.set(
        word.id,
        burst
          ? { atMs: burst.startMs, source: 'burst', sound: 'burst' }
          : this.byDelay(word, silent ? 'silence' : 'unknown'),
      );
    });
  }

  private within({ seenMs, followers }: SpokenWord, bursts: readonly Burst[]): Burst[] {
    const longestMs =
      Math.max(LONGEST_DELAY_MS, this.delayMs * 1.75) + followers * LONGEST_PAUSE_IN_RESULT_MS;
    return bursts.filter(
      ({ startMs }) => seenMs - startMs >= SHORTEST_DELAY_MS && seenMs - startMs <= longestMs,
    );
  }
}

function bestOf(placings: readonly Placing[]): Placing | undefined {
  return placings.reduce<Placing | undefined>(
    (best, placing) => (!best || placing.score > best.score ? placing : best),
    undefined,
  );
}

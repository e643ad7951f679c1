import type { TimeSource } from '@cube-timer/shared/records';
import { MIN_GAP_MS } from './accepted';
import { findBursts, isPlainlySpeech, loudnessOf, type Burst } from './bursts';
import type { SoundEvidence } from './confidence';
import { KEPT_MS, type LevelHistory, type LevelTrace } from './levels';
import {
  CLOSEST_VOWELS_MS,
  WORD_TAIL_MS,
  latestBursts,
  matchBursts,
  neighboursOf,
  type SearchWindow,
} from './matching';
import { wordStartMs } from './onset';
import { isInSentence, type Setting } from './sentence';
import type { Loudness, SolverVoice } from './solver-voice';
import { cameWithLater, type SpokenWord } from './utterance';
import { voicingOf, type Company, type Spoken } from './voicing';

/** A word that spells a keyword or a command, and may or may not have been meant as one. */
export interface Candidate extends SpokenWord {
  setting: Setting;
  /** It is what the solver would say next. */
  due: boolean;
}

export interface WordTime {
  atMs: number;
  source: TimeSource;
  sound: SoundEvidence;
  /** The sound that it was matched to, if that is surely speech. */
  burst?: Burst;
  /** Absent where the levels can't tell. */
  loudness?: Loudness;
  company?: Company;
  /** When the solver last said a single word that is no keyword's, since the keyword before. */
  strayAtMs?: number;
}

export interface TimedWord {
  word: SpokenWord;
  time: WordTime;
  doubtful: boolean;
}

interface Sounds {
  trace: LevelTrace;
  all: Burst[];
  /** Those loud enough to be the solver's. */
  near: Burst[];
}

export const USUAL_DELAY_MS = 700;
const SHORTEST_DELAY_MS = 50;
/** A quick recogniser can guess a word from its first consonants. */
const REPORTED_BEFORE_VOWEL_MS = 150;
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
/** A meter that sent less than this share of its readings may have missed the word. */
const COVERED_SHARE = 0.8;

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

function placeOf({ keyword, setting }: Candidate): SearchWindow['place'] {
  if (setting.talkBefore) return setting.exclaimed ? 'first' : null;
  if (setting.ledIn) return 'last';
  // Recognisers often leave out the "okay" before a Go.
  return keyword === 'go' && setting.syllables === 1 ? null : 'first';
}

/** A due Go comes first, since a Check after it is due only for as long as the Go counts. */
function likelihoodOf({ keyword, due, setting }: Candidate): number {
  const dueShare = keyword === 'go' ? 0.8 : 0.5;
  return (due ? dueShare : 0) + (isInSentence(setting) ? 0 : 0.2);
}

/** Keeps distinct words apart, unless it was the recogniser that put both so close. */
export function spacedAfter(previous: WordTime | null, time: WordTime): WordTime {
  const certain = time.source === 'word' && previous?.source === 'word';
  const earliestMs = previous && !certain ? previous.atMs + MIN_GAP_MS : -Infinity;
  return { ...time, atMs: Math.max(Math.round(time.atMs), earliestMs) };
}

/** Works out when keywords were said, and how they sounded. */
export class WordTimer {
  lastClosed: WordTime | null = null;
  private estimates = new Map<number, WordTime>();
  private meterHasMatched = false;

  constructor(
    private readonly levels: LevelHistory,
    private readonly solver: SolverVoice,
    public delayMs: number,
  ) {}

  /**
   * Times an utterance's candidates by the recogniser's word time, a burst, or the delay.
   * `accepted` are those that counted when it was last read, and so own their sounds.
   */
  time(words: readonly Candidate[], accepted: readonly TimedWord[], nowMs: number): WordTime[] {
    const open = words.filter(
      ({ id, seenMs }) => !this.estimates.has(id) || nowMs - seenMs < OPEN_TO_CHANGE_MS,
    );
    if (open.length > 0) {
      const before = words.slice(0, words.indexOf(open[0])).map(({ id }) => id);
      const earlier =
        accepted.filter(({ word }) => before.includes(word.id)).pop()?.time ?? this.lastClosed;
      this.estimate(open, earlier?.burst?.vowelMs ?? earlier?.atMs ?? -Infinity);
    }
    return words.map((word) => {
      const estimate = this.estimates.get(word.id) ?? this.byDelay(word);
      const claimedMs = claimedStartMs(word);
      return claimedMs === null ? estimate : { ...estimate, atMs: claimedMs, source: 'word' };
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

  private byDelay({ seenMs, followers }: SpokenWord): WordTime {
    const atMs = seenMs - this.delayMs - followers * WORD_PACE_MS;
    return { atMs, source: 'delay', sound: 'unknown' };
  }

  private windowOf(word: Candidate): SearchWindow {
    const { seenMs, followers } = word;
    return {
      expectedMs: claimedStartMs(word) ?? this.byDelay(word).atMs,
      fromMs: seenMs - this.longestDelayMs - followers * LONGEST_PAUSE_IN_RESULT_MS,
      toMs: seenMs - SHORTEST_DELAY_MS,
      place: placeOf(word),
      likelihood: likelihoodOf(word),
    };
  }

  private listen(spanMs?: number): Sounds {
    const trace = this.levels.trace(spanMs);
    const all = findBursts(trace);
    return { trace, all, near: all.filter(({ db }) => this.solver.judge(db) !== 'other') };
  }

  private estimate(words: readonly Candidate[], afterMs: number): void {
    let sounds = this.listen();
    let matched = matchBursts(
      words.map((word) => this.windowOf(word)),
      sounds.near,
      afterMs,
    );
    const lone = words.filter(({ setting }) => !isInSentence(setting));
    const isAmiss = lone.some((word) => {
      const burst = matched[words.indexOf(word)];
      return cameWithLater(word, words) ? !isPlainlySpeech(burst) : !burst;
    });
    if (isAmiss) {
      // Looks further back, for words that were very late or were held until the next was said.
      const further = this.listen(KEPT_MS);
      const windows = lone.map((word) => ({
        fromMs: word.seenMs - (cameWithLater(word, words) ? KEPT_MS : LONGEST_SLOW_DELAY_MS),
        toMs: word.seenMs + REPORTED_BEFORE_VOWEL_MS,
      }));
      const late = latestBursts(windows, further.near.filter(isPlainlySpeech), afterMs);
      if (late)
        [sounds, matched] = [further, words.map((word) => late[lone.indexOf(word)] ?? null)];
    }

    if (words.length === 1 && !matched[0] && words[0].setting.talkNearby === 'none') {
      // With nobody else talking, a quiet sound still dates the word, whoever said it.
      matched = matchBursts([this.windowOf(words[0])], sounds.all, afterMs);
    }

    const spoken = words.flatMap((word, index) => {
      const burst = matched[index];
      return burst ? { burst, setting: word.setting } : [];
    });
    const takenMs = [afterMs, ...spoken.map(({ burst }) => burst.vowelMs)];
    let lastMs = afterMs;
    words.forEach((word, index) => {
      const burst = matched[index];
      const time = burst
        ? this.byBurst(word, burst, sounds, spoken)
        : this.unmatched(word, sounds, takenMs);
      const strayAtMs = burst ? this.strayBefore(word, burst, sounds, lastMs) : undefined;
      this.estimates.set(word.id, { ...time, strayAtMs });
      lastMs = burst?.vowelMs ?? lastMs;
    });
  }

  private byBurst(
    word: Candidate,
    burst: Burst,
    { trace, all }: Sounds,
    spoken: Spoken[],
  ): WordTime {
    const own = { burst, setting: word.setting };
    const { company, vowelMs } = voicingOf(
      own,
      word.command ? [own] : spoken,
      trace,
      this.solver.usualDb(),
    );
    const atMs = wordStartMs(word, { ...burst, vowelMs }, all, trace);
    if (burst.trust === 1) {
      const loudness = this.solver.judge(burst.db, word.id);
      return { atMs, source: 'burst', sound: 'burst', burst, loudness, company };
    }
    // A doubtful burst moves the time only part of the way, so that a wrong one does little harm.
    const guess = this.byDelay(word);
    return { ...guess, atMs: guess.atMs + (atMs - guess.atMs) * burst.trust };
  }

  /** If nothing as loud as the solver can be its sound, it was another voice. */
  private unmatched(word: Candidate, { trace, all }: Sounds, takenMs: readonly number[]): WordTime {
    const { kind, frames, periodMs } = trace;
    const { fromMs, toMs } = this.windowOf(word);
    const within = loudnessOf(trace)
      .map((db, index) => ({ db, atMs: frames[index].atMs }))
      .filter(({ atMs }) => atMs >= fromMs && atMs < toMs);
    const free = within.filter(({ atMs }) =>
      takenMs.every(
        (vowelMs) => atMs < vowelMs - CLOSEST_VOWELS_MS || atMs > vowelMs + WORD_TAIL_MS,
      ),
    );
    const covered = within.length * periodMs >= this.longestDelayMs * COVERED_SHARE;
    const loudestDb = Math.max(...free.map(({ db }) => db));
    const silent = this.meterHasMatched && kind === 'fine' && all.length === 0;
    return {
      ...this.byDelay(word),
      sound: silent ? 'silence' : 'unknown',
      loudness: covered && free.length > 0 ? this.solver.judge(loudestDb, word.id) : undefined,
    };
  }

  private strayBefore(
    word: Candidate,
    { vowelMs }: Burst,
    { trace, all, near }: Sounds,
    afterMs: number,
  ): number | undefined {
    const stray = near
      .filter(
        (burst) =>
          burst.vowelMs >= afterMs + WORD_TAIL_MS &&
          burst.vowelMs < vowelMs &&
          isPlainlySpeech(burst) &&
          this.solver.judge(burst.db) === 'solver' &&
          neighboursOf(burst, near).length === 0,
      )
      .pop();
    return stray && wordStartMs(word, stray, all, trace);
  }
}

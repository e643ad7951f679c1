import type { TimeSource } from '@cube-timer/shared/records';
import { MIN_GAP_MS } from './accepted';
import { isPlainlySpeech, type Burst } from './bursts';
import type { SoundEvidence } from './confidence';
import { KEPT_MS, type LevelHistory } from './levels';
import {
  WORD_TAIL_MS,
  isSameSound,
  latestBursts,
  matchBursts,
  type SearchWindow,
} from './matching';
import { wordStartMs } from './onset';
import { TALKING_PACE_MS, isInSentence, type Setting } from './sentence';
import type { SolverVoice } from './solver-voice';
import { asLoudDb, isAmbiguous, soundsIn, strayBefore, type Sounds } from './sounds';
import { cameWithLater, type SpokenWord } from './utterance';
import { voicingOf, type Company, type Spoken } from './voicing';
import { levelOf, loudestWithin, type WordLevel } from './word-level';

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
  level?: WordLevel;
  company?: Company;
  /** Another sound of the solver's, which no likelier word has, could as well be this word. */
  ambiguous?: boolean;
  /** When the solver last said a single word that is no keyword's, since the keyword before. */
  strayAtMs?: number;
}

export interface TimedWord {
  word: Candidate;
  time: WordTime;
  doubtful: boolean;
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
/** Where a vowel can lie, from the time that the recogniser gives for its word. */
const TIMED_VOWEL_MS = { before: 250, after: 450 };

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
  const standsOut = !isInSentence(setting) || setting.clashes > 0;
  return (due ? dueShare : 0) + (Number(standsOut) - setting.links) * 0.2;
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
      return claimedMs === null
        ? estimate
        : { ...estimate, atMs: claimedMs, source: 'word', ambiguous: false };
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

  private byDelay({ seenMs, followers, setting }: Candidate): WordTime {
    const paceMs = isInSentence(setting) ? TALKING_PACE_MS : WORD_PACE_MS;
    const atMs = seenMs - this.delayMs - followers * paceMs;
    return { atMs, source: 'delay', sound: 'unknown' };
  }

  private windowOf(word: Candidate): SearchWindow {
    const { seenMs, followers, setting } = word;
    const claimedMs = claimedStartMs(word);
    // Only among other words does it matter enough to stake the word on the recogniser's time.
    const isPinned = claimedMs !== null && setting.talkNearby !== 'none';
    const pauseMs = isInSentence(setting) ? TALKING_PACE_MS : LONGEST_PAUSE_IN_RESULT_MS;
    return {
      expectedMs: claimedMs ?? this.byDelay(word).atMs,
      fromMs: isPinned
        ? claimedMs - TIMED_VOWEL_MS.before
        : seenMs - this.longestDelayMs - followers * pauseMs,
      toMs: isPinned ? claimedMs + TIMED_VOWEL_MS.after : seenMs - SHORTEST_DELAY_MS,
      place: placeOf(word),
      likelihood: likelihoodOf(word),
      // Among talk, the louder of two sounds may well be the solver's own sentence.
      enoughDb: setting.talkNearby === 'none' ? Infinity : asLoudDb(this.solver),
    };
  }

  private estimate(words: readonly Candidate[], afterMs: number): void {
    let sounds = soundsIn(this.levels.trace(), this.solver);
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
      const wereHeld = lone.some((word) => cameWithLater(word, words));
      const further = wereHeld ? soundsIn(this.levels.trace(KEPT_MS), this.solver) : sounds;
      const windows = lone.map((word) => ({
        fromMs: word.seenMs - (cameWithLater(word, words) ? KEPT_MS : LONGEST_SLOW_DELAY_MS),
        toMs: word.seenMs + REPORTED_BEFORE_VOWEL_MS,
      }));
      const kept = matched.map((burst, index) => (lone.includes(words[index]) ? null : burst));
      const free = further.near.filter(
        (burst) => isPlainlySpeech(burst) && !kept.some((other) => isSameSound(burst, other)),
      );
      const late = latestBursts(windows, free, afterMs);
      if (late) {
        sounds = further;
        matched = words.map((word, index) => late[lone.indexOf(word)] ?? kept[index]);
      }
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
      const time = burst ? this.byBurst(word, burst, sounds, spoken) : this.unmatched(word, sounds);
      // If nothing as loud as the solver can be its sound, it was another voice.
      const window = this.windowOf(word);
      const othersMs = takenMs.filter((vowelMs) => vowelMs !== burst?.vowelMs);
      const db = time.burst?.db ?? loudestWithin(window, sounds.trace, othersMs);
      if (db !== undefined) time.level = levelOf(db, window, sounds.trace, this.solver, word.id);
      const stray = strayBefore(burst?.vowelMs ?? window.fromMs, lastMs, sounds);
      const claimed = matched.filter((_, other) => words[other].due || other === index);
      const fromMs = Math.max(window.fromMs, afterMs + WORD_TAIL_MS);
      this.estimates.set(word.id, {
        ...time,
        strayAtMs: stray && wordStartMs(word, stray, sounds.all, sounds.trace),
        ambiguous: isAmbiguous(word, time.burst, fromMs, claimed, sounds),
      });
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
    if (burst.trust === 1) return { atMs, source: 'burst', sound: 'burst', burst, company };
    // A doubtful burst moves the time only part of the way, so that a wrong one does little harm.
    const guess = this.byDelay(word);
    return { ...guess, atMs: guess.atMs + (atMs - guess.atMs) * burst.trust };
  }

  private unmatched(word: Candidate, { trace, all }: Sounds): WordTime {
    const silent = this.meterHasMatched && trace.kind === 'fine' && all.length === 0;
    return { ...this.byDelay(word), sound: silent ? 'silence' : 'unknown' };
  }
}

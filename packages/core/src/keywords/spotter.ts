import type {
  Clock,
  Expecting,
  HeardCommand,
  HeardKeyword,
  Keyword,
  RecogniserTraits,
  Transcription,
  WordReport,
} from '../interfaces';
import { MIN_CONFIDENCE, isStop } from './accepted';
import { confidenceOf, type Stability } from './confidence';
import type { OwnSpeech } from './own-speech';
import { RunTranscript } from './repeats';
import { settingOf } from './sentence';
import type { SolverVoice } from './solver-voice';
import { beginsAfresh, meaningOf, tokensOf, type Token } from './transcript';
import { cameWithLater, followWords, type Sighting, type SpokenWord } from './utterance';
import { WordJudge, isDue } from './verdict';
import type { Vocabulary } from './vocabulary';
import {
  claimedStartMs,
  measuredDelayMs,
  spacedAfter,
  type Candidate,
  type TimedWord,
  type WordTimer,
} from './word-timer';

interface SpotterParts {
  clock: Clock;
  traits: RecogniserTraits;
  vocabulary: Vocabulary;
  timer: WordTimer;
  solver: SolverVoice;
  ownSpeech: OwnSpeech;
  expecting(): Expecting;
  newId(): number;
  command(heard: HeardCommand): void;
  /** Gets every word of the utterance, each time that any of them may have changed. */
  report(words: WordReport[]): void;
}

/** A command can't be taken back, so with no final it waits this long for the rest of a sentence. */
export const COMMAND_WAIT_MS = 1200;
const KEYWORDS_REMEMBERED = 10;

/** Those that show how far the solve has got. A doubtful Go or Stop may well have come to nothing. */
const keywordsOf = (timed: readonly TimedWord[]): Keyword[] =>
  timed.flatMap(({ word: { keyword, expecting }, doubtful }) =>
    keyword && (!doubtful || keyword === 'check' || (keyword === 'go' && expecting === 'go'))
      ? keyword
      : [],
  );

/** Follows a recogniser's transcripts, and says which words are keywords and when they were said. */
export class KeywordSpotter {
  private open: SpokenWord[] = [];
  /** The open words that count so far. */
  private accepted: TimedWord[] = [];
  private closedKeywords: Keyword[] = [];
  private lastCommandId = 0;
  private readonly run = new RunTranscript();
  private readonly judge = new WordJudge();
  private lastResultMs = -Infinity;

  constructor(private readonly parts: SpotterParts) {}

  get openWords(): number {
    return this.open.length;
  }

  /** The open word that counts so far as the end of a solve, if one does. */
  get end(): Candidate | undefined {
    const words = this.accepted.map(({ word }) => word);
    return words.find(({ keyword }) => keyword === 'cancel' || isStop({ word: keyword }));
  }

  /** `forced` says that the recogniser has been asked for its final. */
  hear({ words, final, retracts }: Transcription, forced: boolean): void {
    const { clock, traits, vocabulary, report } = this.parts;
    if (retracts) {
      this.open = [];
      this.accept([]);
      return report([]);
    }
    const nowMs = clock.monotonicMs();
    const context = { pauseMs: nowMs - this.lastResultMs, final, forced, traits };
    const incoming = tokensOf(words, vocabulary);
    if (incoming.length === 0) {
      // Android often follows a short word with an empty final, which doesn't deny it.
      if (final) this.read('unchanged');
      return;
    }
    this.lastResultMs = nowMs;
    const tokens = this.run.newWords(incoming, this.open, context);
    if (tokens.length === 0) return;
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
    this.run.restart();
  }

  private newWord = (token: Token, sighting: Sighting): SpokenWord => {
    const { timer, ownSpeech, expecting, newId } = this.parts;
    const word = { ...token, ...sighting, id: newId(), expecting: expecting(), ownSpeech: false };
    const saidMs = claimedStartMs(word) ?? word.seenMs - timer.delayMs;
    return { ...word, ownSpeech: ownSpeech.covers(saidMs, word.seenMs) };
  };

  private candidates(): Candidate[] {
    const { open, accepted, closedKeywords } = this;
    const before = [...closedKeywords];
    return open.flatMap((word, index) => {
      if (!meaningOf(word) || word.ownSpeech) return [];
      const due = isDue(word, before.slice(-KEYWORDS_REMEMBERED));
      before.push(...keywordsOf(accepted.filter((timed) => timed.word.id === word.id)));
      return { ...word, due, setting: settingOf(open, index, this.parts.vocabulary) };
    });
  }

  /** The solver's loudness is learnt from the words that count, for as long as they do. */
  private accept(words: TimedWord[]): void {
    const { solver } = this.parts;
    for (const { word } of this.accepted) solver.forget(word.id);
    for (const { word, time, doubtful } of words) {
      const isSolvers = !doubtful || (time.burst && time.level?.loudness !== 'other');
      if (time.level && isSolvers) solver.learn(time.level.db, word.id, !time.burst);
    }
    this.accepted = words;
  }

  private read(stability: Stability): void {
    const { clock, timer, expecting, command, report } = this.parts;
    const words = this.open;
    if (words.length === 0) return;
    const nowMs = clock.monotonicMs();
    const settled = stability !== 'open';
    const candidates = this.candidates();
    const times = timer.time(candidates, this.accepted, nowMs);

    const accepted: TimedWord[] = [];
    const commands: HeardCommand[] = [];
    const reports = words.map(({ id, text, score, ownSpeech }): WordReport => {
      const facts = {
        id,
        text,
        settled,
        score: settled ? score : null,
        heard: null,
        delayMs: null,
      };
      const index = candidates.findIndex((candidate) => candidate.id === id);
      if (index < 0) return { ...facts, refusal: ownSpeech ? 'own-speech' : 'other-word' };

      const word = candidates[index];
      const time = spacedAfter(
        accepted[accepted.length - 1]?.time ?? timer.lastClosed,
        times[index],
      );
      const { atMs, source, burst, strayAtMs } = time;
      const { kind: verdict, odds } = this.judge.verdictOn(word, time);
      const confidence = confidenceOf(score, stability, time.sound);
      const isTalk = verdict === 'in-sentence' || verdict === 'other-voice';
      const refusal = isTalk ? verdict : confidence < MIN_CONFIDENCE ? 'low-score' : null;
      if (!refusal) accepted.push({ word, time, doubtful: verdict === 'doubtful' });

      const isRipe = settled || nowMs - word.seenMs >= COMMAND_WAIT_MS;
      if (word.command && word.due && verdict === 'meant' && !refusal && isRipe) {
        if (id > this.lastCommandId) commands.push({ command: word.command, atMs });
        this.lastCommandId = Math.max(id, this.lastCommandId);
      }
      if (!word.keyword) return { ...facts, refusal: 'other-word' };

      const undated = source === 'delay' && cameWithLater(word, candidates);
      const heard: HeardKeyword = {
        id,
        word: word.keyword,
        confidence,
        atMs,
        source,
        settled,
        undated,
      };
      if (verdict === 'doubtful') heard.doubtful = true;
      if (odds !== undefined && confidence >= MIN_CONFIDENCE) heard.odds = odds;
      if (time.ambiguous) heard.ambiguous = true;
      if (burst) heard.levelDb = burst.db;
      if (isStop(heard) && strayAtMs !== undefined) heard.repeatsAfterMs = atMs - strayAtMs;
      return { ...facts, heard, refusal, delayMs: measuredDelayMs(word, time) };
    });

    this.accept(accepted);
    if (settled) {
      timer.close(accepted);
      this.run.close(
        words,
        words.filter((word) => claimedStartMs(word) !== null),
      );
      this.closedKeywords = [...this.closedKeywords, ...keywordsOf(accepted)].slice(
        -KEYWORDS_REMEMBERED,
      );
      this.open = [];
      this.accepted = [];
    }
    report(reports);
    if (expecting() === 'go') commands.forEach(command);
  }
}

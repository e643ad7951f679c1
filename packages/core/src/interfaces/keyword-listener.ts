import type { TimeSource } from '@cube-timer/shared/records';

export type Keyword = 'go' | 'check' | 'stop' | 'done' | 'cancel';

/** These act between solves, and only when said by themselves. */
export type Command = 'plusTwo' | 'dnf' | 'delete' | 'newScramble' | 'inspect';

export interface HeardCommand {
  command: Command;
  /** When it was said, on the clock's monotonic scale. */
  atMs: number;
}

export interface HeardKeyword {
  /** Unique for the listener's life. A revision or a withdrawal carries the same id. */
  id: number;
  word: Keyword;
  confidence: number;
  /** When the word was said, on the clock's monotonic scale. */
  atMs: number;
  source: TimeSource;
  /** False while the recogniser can still revise or withdraw it. */
  settled: boolean;
  /** It came together with a later keyword, and nothing tells how long before that it was said. */
  undated?: boolean;
  /** Either of two sounds could be this word, so its time may be the wrong one's. */
  ambiguous?: boolean;
  /** It may have been talk, or another voice. The solve's other marks decide what comes of it. */
  doubtful?: boolean;
  /** Its confidence is 0 because it was taken for talk, and not because it was misheard. */
  talk?: boolean;
  /**
   * The log of how much likelier it is to sound and read as it did if it was meant than if it was
   * talk. A word that was taken for talk has this only if later words could still bear it out.
   */
  odds?: number;
  /** How loud it was, on the meter's own scale, where that could be measured. */
  levelDb?: number;
  /** For a Stop or Done: the solver said one unrecognised word this long before, perhaps the same. */
  repeatsAfterMs?: number;
}

export interface Withdrawal {
  id: number;
  /** It was heard rightly, but was part of a sentence or another person's. */
  talk?: boolean;
}

export type LostReason = 'permission' | 'busy' | 'interrupted' | 'language' | 'network' | 'failed';

/** Commands count only between solves, while a Go is expected. */
export type Expecting = 'go' | 'solve';

export type IgnoredReason =
  'other-word' | 'low-score' | 'in-sentence' | 'other-voice' | 'own-speech' | 'rewritten';

/** What became of one word, keyword or not. */
export interface WordReport {
  /** A later report of the same word carries the same id. */
  id: number;
  text: string;
  heard: HeardKeyword | null;
  refusal: IgnoredReason | null;
  /** The recogniser's own. Without one, a keyword's confidence is the listener's estimate. */
  score: number | null;
  /** From the word being said to its first being reported, where that could be measured. */
  delayMs: number | null;
  settled: boolean;
}

export interface KeywordEvents {
  /** The recogniser has started. Quiet restarts don't repeat this. */
  listening: undefined;
  keyword: HeardKeyword;
  /** An earlier keyword has a better time, a real score, or has settled. */
  revised: HeardKeyword;
  /** An earlier keyword was rewritten away, scored too low, or turned out to be talk. */
  withdrawn: Withdrawal;
  /** Sent once, when it is plain that it stood alone. It is never revised or withdrawn. */
  command: HeardCommand;
  /** For the keyword test. */
  word: WordReport;
  /** Loudness from 0 to 1, for a meter. Some platforms never send it. */
  level: number;
  /** Recognition has ended and could not be restarted. */
  lost: { reason: LostReason };
}

export interface KeywordListener {
  /** Failure with starting arrives as `lost`. */
  start(locale: string): void;
  stop(): void;
  /** Resolves once every provisional keyword is settled or withdrawn, within 1.5 s. */
  settle(): Promise<void>;
  /** Returns a function that unsubscribes. */
  on<E extends keyof KeywordEvents>(
    event: E,
    handle: (detail: KeywordEvents[E]) => void,
  ): () => void;
}

export interface TranscribedWord {
  text: string;
  /** When the recogniser says that it began, on the clock's monotonic scale. */
  startMs: number | null;
  score: number | null;
}

/** The whole of the utterance in progress. It replaces the one before, and a final closes it. */
export interface Transcription {
  words: TranscribedWord[];
  final: boolean;
  /** The recogniser has taken the whole utterance back. Other empty results deny nothing. */
  retracts?: boolean;
}

export interface LevelReading {
  db: number;
  /** The band above the vowels, where "s" and "ch" are. Only a fine meter has it. */
  hissDb?: number;
}

/** `fine` is band power every 10 ms. `peak` and `coarse` come about every 100 ms. */
export type MeterKind = 'fine' | 'peak' | 'coarse';

export interface RecogniserTraits {
  meter: MeterKind;
  /** A second capture can leave this recogniser with no audio. */
  meterCanStarve: boolean;
  /** It can drop its transcript after a pause, with no final. */
  startsAfresh: boolean;
}

export interface RunRequest {
  locale: string;
  /** Words to favour. */
  hints: string[];
}

export interface RunEvents {
  started(): void;
  heard(transcription: Transcription): void;
  /** With null for an ordinary end, such as after silence. */
  ended(failure: LostReason | null): void;
}

export interface RecogniserRun {
  /** Asks for a final, after which the run ends. Absent where asking would lose the final. */
  finish?(): void;
  abort(): void;
}

/** A platform's recogniser, with its results put into one form and nothing else done to them. */
export interface Recogniser {
  traits: RecogniserTraits;
  beginRun(request: RunRequest, events: RunEvents): RecogniserRun;
  /** Returns a function that closes the meter. */
  openMeter(onReading: (reading: LevelReading) => void): () => void;
}

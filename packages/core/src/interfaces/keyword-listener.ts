import type { TimeSource } from '@cube-timer/shared/records';

export type Keyword = 'go' | 'check' | 'stop' | 'done' | 'cancel';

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
}

export type LostReason = 'permission' | 'busy' | 'interrupted' | 'language' | 'network' | 'failed';

export interface KeywordEvents {
  /** The recogniser has started. Quiet restarts don't repeat this. */
  listening: undefined;
  keyword: HeardKeyword;
  /** An earlier keyword has a better time, a real score, or has settled. */
  revised: HeardKeyword;
  /** An earlier keyword was rewritten away, or its score was too low. */
  withdrawn: { id: number };
  /** Loudness from 0 to 1, for a meter. Some platforms never send it. */
  level: number;
  /** Recognition has ended and could not be restarted. */
  lost: { reason: LostReason };
}

export interface KeywordListener {
  /** Trouble with starting arrives as `lost`. */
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

import { TypedEmitter } from '../events';
import type { Clock, HeardKeyword, Keyword, KeywordEvents, KeywordListener } from '../interfaces';

export interface ScriptedKeyword {
  word: Keyword;
  /** From `start`. */
  afterMs: number;
  confidence?: number;
}

/** Replays keywords in place of a recogniser. Any other event can be sent with `emit`. */
export class ScriptedListener extends TypedEmitter<KeywordEvents> implements KeywordListener {
  locale: string | null = null;
  private lastId = 0;
  private cancels: (() => void)[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly script: readonly ScriptedKeyword[] = [],
  ) {
    super();
  }

  start(locale: string): void {
    this.locale = locale;
    this.emit('listening', undefined);
    this.cancels = this.script.map(({ word, afterMs, confidence = 1 }) =>
      this.clock.after(afterMs, () => this.say(word, { confidence })),
    );
  }

  stop(): void {
    this.locale = null;
    for (const cancel of this.cancels) cancel();
  }

  settle(): Promise<void> {
    return Promise.resolve();
  }

  say(word: Keyword, details: Partial<HeardKeyword> = {}): HeardKeyword {
    const atMs = this.clock.monotonicMs();
    const heard: HeardKeyword = {
      id: ++this.lastId,
      word,
      confidence: 1,
      atMs,
      source: 'word',
      settled: true,
      ...details,
    };
    if (this.locale !== null) this.emit('keyword', heard);
    return heard;
  }
}

import type { Clock } from '../interfaces';

interface Stretch {
  fromMs: number;
  toMs: number;
  hasKeyword: boolean;
}

const SHORTEST_WORD_MS = 200;
/** A keyword that the app said itself must be shut out however late it is reported. */
const LATEST_ECHO_MS = 1500;
const AUDIO_SETTLES_MS = 1000;
const STRETCHES_KEPT = 4;

/** When the app itself was speaking, so that it isn't taken for the user. */
export class OwnSpeech {
  private stretches: Stretch[] = [];

  constructor(private readonly clock: Clock) {}

  /** Returns a function to call when the speech has ended. */
  begin(hasKeyword: boolean): () => void {
    const stretch = { fromMs: this.clock.monotonicMs(), toMs: Infinity, hasKeyword };
    this.stretches = [...this.stretches, stretch].slice(-STRETCHES_KEPT);
    return () => {
      stretch.toMs = Math.min(stretch.toMs, this.clock.monotonicMs());
    };
  }

  covers(saidMs: number, seenMs: number): boolean {
    return this.stretches.some(
      ({ fromMs, toMs, hasKeyword }) =>
        toMs - fromMs >= SHORTEST_WORD_MS &&
        seenMs >= fromMs + SHORTEST_WORD_MS &&
        (saidMs <= toMs || (hasKeyword && seenMs <= toMs + LATEST_ECHO_MS)),
    );
  }

  /** On iOS, a sound that the app plays can interrupt its own recogniser. */
  isRecent(): boolean {
    return this.stretches.some(({ toMs }) => this.clock.monotonicMs() <= toMs + AUDIO_SETTLES_MS);
  }
}

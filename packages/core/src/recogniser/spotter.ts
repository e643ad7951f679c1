import { TypedEmitter } from '../events';
import type { Expecting, KeywordEvents, WordReport } from '../interfaces';
import { Announcer } from '../keywords/announcer';
import { Decider, type Reading } from './decider';
import type { Frame } from './frame';
import { FrameStream } from './frame-stream';
import { isCommand, type TaughtVoice } from './taught-voice';

const EVENT_NAMES = ['keyword', 'revised', 'withdrawn', 'command', 'word'] as const;
type EventName = (typeof EVENT_NAMES)[number];

/** A listener's event as plain data. Every time in it is in ms into the audio. */
export type SpotterEvent = {
  [Name in EventName]: { name: Name; detail: KeywordEvents[Name]; decidedAtMs: number };
}[EventName];

/** Listens to a stream of sound for the words of a taught voice. */
export class Spotter {
  private readonly stream = new FrameStream();
  private readonly decider: Decider;
  private readonly emitter = new TypedEmitter<KeywordEvents>();
  private readonly announcer = new Announcer(this.emitter);
  private readonly events: SpotterEvent[] = [];
  /** How long after it began each open word was first reported, by its id. */
  private delaysMs = new Map<number, number>();

  constructor(voice: TaughtVoice) {
    this.decider = new Decider(voice);
    for (const name of EVENT_NAMES) {
      this.emitter.on(name, (detail) =>
        this.events.push({ name, detail, decidedAtMs: this.stream.heardMs } as SpotterEvent),
      );
    }
  }

  /** Loudness from 0 to 1, for a meter. */
  get level(): number {
    return this.stream.level;
  }

  /** Says which words can act now. It starts out expecting a Go. */
  expect(expecting: Expecting): void {
    this.decider.expect(expecting);
  }

  /** Takes 16 kHz mono samples from −1 to 1, in chunks of any length. */
  push(samples: Float32Array): SpotterEvent[] {
    this.stream.push(samples, (frame) => this.hear(frame));
    return this.events.splice(0);
  }

  /** The audio has ended. Settles or withdraws every word that is still open. */
  finish(): SpotterEvent[] {
    this.stream.flush((frame) => this.hear(frame));
    this.announce(this.decider.finish());
    return this.events.splice(0);
  }

  private hear(frame: Frame): void {
    const readings = this.decider.hear(frame);
    if (readings) this.announce(readings);
  }

  private announce(open: readonly Reading[]): void {
    // Half a word is often a near miss of another, so a miss is told only once it has settled.
    const readings = open.filter(
      ({ id, refusal, settled }) => refusal === null || settled || this.delaysMs.has(id),
    );
    this.delaysMs = new Map(
      readings.map(({ id, atMs }) => [id, this.delaysMs.get(id) ?? this.stream.heardMs - atMs]),
    );
    this.announcer.announce(readings.map((reading) => this.reportOf(reading)));
    for (const { word, atMs, refusal, doubtful, settled } of readings) {
      const stands = settled && !doubtful && refusal === null;
      if (stands && isCommand(word)) {
        this.emitter.emit('command', { command: word, atMs });
      }
    }
  }

  private reportOf(reading: Reading): WordReport {
    const { id, word, atMs, peakDb, confidence, refusal, doubtful, odds, settled } = reading;
    return {
      id,
      text: word,
      heard: isCommand(word)
        ? null
        : { id, word, confidence, atMs, source: 'word', settled, doubtful, odds, levelDb: peakDb },
      refusal,
      score: confidence,
      delayMs: this.delaysMs.get(id) ?? null,
      settled,
    };
  }
}

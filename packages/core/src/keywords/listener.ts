import { TypedEmitter } from '../events';
import type {
  Clock,
  Expecting,
  KeywordEvents,
  KeywordListener,
  LevelReading,
  LostReason,
  Recogniser,
} from '../interfaces';
import { Announcer } from './announcer';
import { findBursts } from './bursts';
import { LevelHistory } from './levels';
import { OwnSpeech } from './own-speech';
import { RunSupervisor } from './run-supervisor';
import { SolverVoice } from './solver-voice';
import { COMMAND_WAIT_MS, KeywordSpotter } from './spotter';
import { plainWords, vocabularyFor, type AdoptedWords, type Vocabulary } from './vocabulary';
import { USUAL_DELAY_MS, WordTimer } from './word-timer';

export interface ListenerTuning {
  /** This device's delay, as the keyword test measured it. */
  delayMs?: number | null;
  adopted?: AdoptedWords;
}

interface Hearing {
  supervisor: RunSupervisor;
  spotter: KeywordSpotter;
  vocabulary: Vocabulary;
  closeMeter(): void;
}

const RETIME_AFTER_MS = [350, COMMAND_WAIT_MS];
/** An end that isn't due is given longer to turn into a sentence. */
const FORCE_FINAL_AFTER_MS = { usual: 500, early: 1000 };
const SETTLE_WITHIN_MS = 1500;
/** iOS 17 never closes a transcript by itself, and each result costs more as talk lengthens it. */
const LONGEST_UTTERANCE_WORDS = 100;
const LEVEL_EVERY_MS = 80;
const METER_FLOOR_DB = -60;
const METER_RANGE_DB = 50;

/** The listener of every platform: all that lies between a recogniser and a timed keyword. */
export class SpeechListener extends TypedEmitter<KeywordEvents> implements KeywordListener {
  expecting: Expecting = 'go';
  private hearing: Hearing | null = null;
  private lastWordId = 0;
  private settling: { forEnd: boolean; finish(): void }[] = [];
  private cancelRetime = (): void => {};
  private readonly announcer = new Announcer(this);
  private readonly ownSpeech: OwnSpeech;

  constructor(
    private readonly recogniser: Recogniser,
    private readonly clock: Clock,
  ) {
    super();
    this.ownSpeech = new OwnSpeech(clock);
  }

  start(locale: string, { delayMs, adopted }: ListenerTuning = {}): void {
    this.stop();
    const { recogniser, clock, ownSpeech } = this;
    const { traits } = recogniser;
    const vocabulary = vocabularyFor(locale, adopted);
    const levels = new LevelHistory(traits.meter);
    const solver = new SolverVoice();
    const spotter = new KeywordSpotter({
      clock,
      traits,
      vocabulary,
      ownSpeech,
      solver,
      timer: new WordTimer(levels, solver, delayMs ?? USUAL_DELAY_MS),
      expecting: () => this.expecting,
      newId: () => ++this.lastWordId,
      command: (heard) => this.emit('command', heard),
      report: (words) => {
        const waiting = [...this.settling];
        this.announcer.announce(words);
        // Forcing a final costs the next word, which is too much once the Stop has proved to be talk.
        const isSettled = words.every(({ settled }) => settled);
        const over = waiting.filter(({ forEnd }) => forEnd && !spotter.end);
        for (const wait of isSettled ? [...this.settling] : over) wait.finish();
      },
    });

    let hasStarted = false;
    let hasHeard = false;
    const supervisor = new RunSupervisor(
      recogniser,
      clock,
      { locale, hints: vocabulary.hints },
      {
        started: () => {
          if (hasStarted) return;
          hasStarted = true;
          this.emit('listening', undefined);
        },
        heard: (transcription, forced) => {
          hasHeard = true;
          this.cancelRetime();
          const waits = RETIME_AFTER_MS.map((ms) => clock.after(ms, () => spotter.retime()));
          this.cancelRetime = () => waits.forEach((cancel) => cancel());
          spotter.hear(transcription, forced);
          const isLong = spotter.openWords > LONGEST_UTTERANCE_WORDS;
          if (isLong && this.settling.length === 0) void this.settle();
        },
        runEnded: (failure) => {
          spotter.endRun();
          if (!traits.meterCanStarve || hasHeard) return;
          if (failure === 'busy' || findBursts(levels.trace()).length > 0) hearing.closeMeter();
        },
        lost: (reason) => this.lose(reason),
        isOwnInterruption: () => ownSpeech.isRecent(),
      },
    );
    const closeMeter = recogniser.openMeter(this.meterInto(levels));
    const hearing = { supervisor, spotter, vocabulary, closeMeter };
    this.hearing = hearing;
    supervisor.begin();
  }

  stop(): void {
    const { hearing } = this;
    if (!hearing) return;
    this.hearing = null;
    this.cancelRetime();
    hearing.supervisor.stop();
    hearing.closeMeter();
    hearing.spotter.endRun();
  }

  settle(): Promise<void> {
    const { hearing, clock } = this;
    if (!hearing || hearing.spotter.openWords === 0) return Promise.resolve();
    const { end } = hearing.spotter;
    const isEarly = end?.expecting === 'solve' && !end.due;
    const forceAfterMs = FORCE_FINAL_AFTER_MS[isEarly ? 'early' : 'usual'];
    return new Promise((resolve) => {
      const waits = [
        clock.after(forceAfterMs, () => hearing.supervisor.forceFinal()),
        clock.after(SETTLE_WITHIN_MS, () => hearing.supervisor.abandon()),
      ];
      const finish = (): void => {
        this.settling = this.settling.filter((wait) => wait.finish !== finish);
        for (const cancel of waits) cancel();
        resolve();
      };
      this.settling.push({ forEnd: end !== undefined, finish });
    });
  }

  /** Call as the app starts to say `text`, and call the result when it has finished. */
  ignoreOwnSpeech(text: string): () => void {
    const keywords = this.hearing?.vocabulary.keywords;
    return this.ownSpeech.begin(plainWords(text).some((word) => keywords?.has(word)));
  }

  private lose(reason: LostReason): void {
    this.stop();
    this.emit('lost', { reason });
  }

  private meterInto(levels: LevelHistory): (reading: LevelReading) => void {
    let shownMs = -Infinity;
    let loudestDb = -Infinity;
    return (reading) => {
      const nowMs = this.clock.monotonicMs();
      levels.add(reading, nowMs);
      loudestDb = Math.max(loudestDb, reading.db);
      if (nowMs - shownMs < LEVEL_EVERY_MS) return;
      this.emit('level', Math.min(1, Math.max(0, (loudestDb - METER_FLOOR_DB) / METER_RANGE_DB)));
      shownMs = nowMs;
      loudestDb = -Infinity;
    };
  }
}

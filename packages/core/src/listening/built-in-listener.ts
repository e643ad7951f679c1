import { TypedEmitter } from '../events';
import type {
  Clock,
  Expecting,
  HeardKeyword,
  KeywordEvents,
  KeywordListener,
  LostReason,
  RecogniserRun,
  RunEvents,
} from '../interfaces';
import { MIN_CONFIDENCE } from '../keywords/accepted';
import { OwnSpeech } from '../keywords/own-speech';
import { RunSupervisor } from '../keywords/run-supervisor';
import type { FoundTake, SpotterEvent, TaughtVoice } from '../recogniser';
import type { AnalysisJob, Microphone, OpenMicrophone } from './microphone';
import { SampleClock } from './sample-clock';

export interface BuiltInEvents extends KeywordEvents {
  take: FoundTake;
  /** The microphone has given no sound at all since it opened, or now does. */
  mute: boolean;
}

/** Audio that stays away for two of these in a row has stopped. One alone may be a stalled screen. */
const SILENT_FOR_MS = 750;
const MUTE_AFTER_MS = 4000;
const SETTLE_WITHIN_MS = 1500;

/** One opening of the microphone, whose audio has its own times and its own ids. */
interface Capture {
  samples: SampleClock;
  /** The keywords that can still change, by the spotter's ids. */
  unsettled: Map<number, HeardKeyword>;
}

/** The listener of the built-in recogniser. Its words are dated by their own samples. */
export class BuiltInListener extends TypedEmitter<BuiltInEvents> implements KeywordListener {
  private expected: Expecting = 'go';
  private supervisor: RunSupervisor<AnalysisJob> | null = null;
  private open: (Capture & { microphone: OpenMicrophone }) | null = null;
  private settling: (() => void)[] = [];
  private lastId = 0;
  private readonly ownSpeech: OwnSpeech;

  constructor(
    private readonly microphone: Microphone,
    private readonly clock: Clock,
    private readonly voice: () => TaughtVoice,
  ) {
    super();
    this.ownSpeech = new OwnSpeech(clock);
  }

  set expecting(expecting: Expecting) {
    if (expecting !== this.expected) this.open?.microphone.expect(expecting);
    this.expected = expecting;
  }

  /** It takes no locale, since the words are whatever was taught. */
  start(): void {
    this.begin({ find: 'words', voice: this.voice() });
  }

  /** Sends a `take` for each word that is said, in place of keywords. */
  startTakes(): void {
    this.begin({ find: 'takes' });
  }

  stop(): void {
    this.supervisor?.stop();
    this.supervisor = null;
  }

  settle(): Promise<void> {
    if (!this.open?.unsettled.size) return Promise.resolve();
    return new Promise((resolve) => {
      const cancel = this.clock.after(SETTLE_WITHIN_MS, resolve);
      this.settling.push(cancel, resolve);
    });
  }

  /** Call as the app starts to speak, and call the result when it has finished. */
  ignoreOwnSpeech(): () => void {
    return this.ownSpeech.begin(false);
  }

  private begin(job: AnalysisJob): void {
    this.stop();
    let hasStarted = false;
    this.supervisor = new RunSupervisor({ beginRun: this.beginRun }, this.clock, job, {
      started: () => {
        if (!hasStarted) this.emit('listening', undefined);
        hasStarted = true;
      },
      lost: (reason) => {
        this.stop();
        this.emit('lost', { reason });
      },
    });
    this.supervisor.begin();
  }

  private beginRun = (job: AnalysisJob, events: RunEvents): RecogniserRun => {
    const { clock } = this;
    const capture: Capture = { samples: new SampleClock(), unsettled: new Map() };
    let isOpen = true;
    let wasMute = false;
    let cancelWatch = (): void => {};

    const reportMute = (isMute: boolean): void => {
      if (isMute !== wasMute) this.emit('mute', (wasMute = isMute));
    };
    const abort = (): void => {
      isOpen = false;
      cancelWatch();
      microphone.close();
      this.open = null;
      reportMute(false);
      for (const heard of capture.unsettled.values())
        this.emit('revised', { ...heard, settled: true });
      this.finishSettling();
    };
    const fail = (reason: LostReason): void => {
      if (!isOpen) return;
      abort();
      events.ended(reason);
    };
    const watch = (then: () => void): void => {
      cancelWatch();
      cancelWatch = clock.after(SILENT_FOR_MS, then);
    };

    const microphone = this.microphone(job, {
      failed: fail,
      report: ({ audioMs, level, isMute, events: spotted, takes }) => {
        if (!isOpen) return;
        capture.samples.arrived(audioMs, clock.monotonicMs());
        watch(() => watch(() => fail('busy')));
        events.started();
        this.emit('level', level);
        reportMute(isMute && audioMs >= MUTE_AFTER_MS);
        // A handler can stop the listener.
        for (const take of takes) if (isOpen) this.emit('take', take);
        for (const event of spotted) if (isOpen) this.announce(event, capture);
        if (capture.unsettled.size === 0) this.finishSettling();
      },
    });
    microphone.expect(this.expected);
    this.open = { ...capture, microphone };
    return { abort };
  };

  private finishSettling(): void {
    for (const finish of this.settling.splice(0)) finish();
  }

  private announce({ name, detail }: SpotterEvent, { samples, unsettled }: Capture): void {
    if (name === 'word') return;
    const earlier = name === 'command' ? undefined : unsettled.get(detail.id);
    if (name === 'withdrawn') {
      unsettled.delete(detail.id);
      if (earlier) this.emit('withdrawn', { ...detail, id: earlier.id });
      return;
    }
    const atMs = Math.round(samples.monotonicMs(detail.atMs));
    if (!earlier && this.ownSpeech.covers(atMs, this.clock.monotonicMs())) return;
    if (name === 'command') return this.emit('command', { ...detail, atMs });

    const heard = { ...detail, id: earlier?.id ?? ++this.lastId, atMs };
    // A near miss is sent once, and nothing follows it.
    const isNearMiss = heard.confidence < MIN_CONFIDENCE && !heard.talk;
    if (heard.settled || isNearMiss) unsettled.delete(detail.id);
    else unsettled.set(detail.id, heard);
    this.emit(earlier ? 'revised' : 'keyword', heard);
  }
}

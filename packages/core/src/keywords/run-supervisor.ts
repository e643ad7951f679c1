import type {
  Clock,
  LostReason,
  Recogniser,
  RecogniserRun,
  RunRequest,
  Transcription,
} from '../interfaces';

export interface SupervisorEvents {
  started(): void;
  heard(transcription: Transcription, forced: boolean): void;
  runEnded(failure: LostReason | null): void;
  lost(reason: LostReason): void;
  /** Whether an interruption now would be the app's own doing. */
  isOwnInterruption(): boolean;
}

interface Attempt {
  run: RecogniserRun | null;
  beganMs: number;
  heard: boolean;
  forced: boolean;
}

const RETRY_AFTER_MS = [100, 300, 800];
const START_WITHIN_MS = 8000;
/** A run that ends sooner, having heard nothing, did not really work. */
const SHORTEST_QUIET_RUN_MS = 500;
/** After this long, an error is the platform's time limit and not a fault. */
const HEALTHY_RUN_MS = 10_000;

/** Keeps a recogniser running: each run that ends is followed by another, until that stops working. */
export class RunSupervisor {
  private attempt: Attempt | null = null;
  private failures: LostReason[] = [];
  private cancelWait = (): void => {};
  private stopped = false;

  constructor(
    private readonly recogniser: Recogniser,
    private readonly clock: Clock,
    private readonly request: RunRequest,
    private readonly events: SupervisorEvents,
  ) {}

  begin(): void {
    const { clock, events } = this;
    const attempt: Attempt = {
      run: null,
      beganMs: clock.monotonicMs(),
      heard: false,
      forced: false,
    };
    this.attempt = attempt;
    this.cancelWait = clock.after(START_WITHIN_MS, () => this.abandon('failed'));
    // Whatever an earlier run sends late is dropped.
    const isCurrent = (): boolean => this.attempt === attempt;
    const started = (): void => {
      this.cancelWait();
      events.started();
    };
    attempt.run = this.recogniser.beginRun(this.request, {
      started: () => isCurrent() && started(),
      heard: (transcription) => {
        if (!isCurrent()) return;
        attempt.heard = true;
        started();
        events.heard(transcription, attempt.forced);
      },
      ended: (failure) => isCurrent() && this.follow(attempt, failure),
    });
  }

  forceFinal(): void {
    const { attempt } = this;
    if (!attempt || attempt.forced) return;
    attempt.forced = true;
    attempt.run?.finish();
  }

  /** Gives up on this run, and begins another. */
  abandon(failure: LostReason | null = null): void {
    const { attempt } = this;
    if (!attempt) return;
    this.attempt = null;
    attempt.run?.abort();
    this.follow(attempt, failure);
  }

  stop(): void {
    const run = this.attempt?.run;
    this.stopped = true;
    this.attempt = null;
    this.cancelWait();
    run?.abort();
  }

  private follow(attempt: Attempt, failure: LostReason | null): void {
    this.attempt = null;
    this.cancelWait();
    this.events.runEnded(failure);
    if (this.stopped) return;

    const lastedMs = this.clock.monotonicMs() - attempt.beganMs;
    const worked = attempt.heard || lastedMs >= (failure ? HEALTHY_RUN_MS : SHORTEST_QUIET_RUN_MS);
    this.failures = worked ? [] : [...this.failures, failure ?? 'failed'];
    const hopeless =
      failure === 'permission' ||
      failure === 'language' ||
      (failure === 'interrupted' && !this.events.isOwnInterruption());

    if (hopeless) this.events.lost(failure);
    else if (this.failures.length > RETRY_AFTER_MS.length) this.events.lost(this.failures[0]);
    else if (worked) this.begin();
    else {
      const waitMs = RETRY_AFTER_MS[this.failures.length - 1];
      this.cancelWait = this.clock.after(waitMs, () => this.begin());
    }
  }
}

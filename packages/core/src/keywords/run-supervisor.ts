import type {
  Clock,
  LostReason,
  RecogniserRun,
  RunEvents,
  RunRequest,
  Transcription,
} from '../interfaces';

export interface SupervisorEvents {
  started(): void;
  heard?(transcription: Transcription, forced: boolean): void;
  runEnded?(failure: LostReason | null): void;
  lost(reason: LostReason): void;
  /** Whether an interruption now would be the app's own doing. */
  isOwnInterruption?(): boolean;
}

interface Attempt {
  run: RecogniserRun | null;
  beganMs: number;
  started: boolean;
  heard: boolean;
  forced: boolean;
}

const RETRY_AFTER_MS = [100, 300, 800];
/** The first start may load a model, and nobody has been told to speak yet. */
const FIRST_START_WITHIN_MS = 8000;
const RESTART_WITHIN_MS = 2500;
/** The screen still asks for words during a restart, so it must soon say that none can be heard. */
const LONGEST_OUTAGE_MS = 4500;
/** A run that ends sooner, having heard nothing, did not really work. */
const SHORTEST_QUIET_RUN_MS = 500;
/** After this long, an error is the platform's time limit and not a failure. */
const HEALTHY_RUN_MS = 10_000;

/** Keeps a recogniser running: each run that ends is followed by another, until that stops working. */
export class RunSupervisor<Request = RunRequest> {
  private attempt: Attempt | null = null;
  private failures: LostReason[] = [];
  /** Since when no run has worked. */
  private outageFromMs = 0;
  private hasStarted = false;
  private cancelWait = (): void => {};
  private stopped = false;

  constructor(
    private readonly recogniser: { beginRun(request: Request, events: RunEvents): RecogniserRun },
    private readonly clock: Clock,
    private readonly request: Request,
    private readonly events: SupervisorEvents,
  ) {}

  begin(): void {
    const { clock, events } = this;
    const attempt: Attempt = {
      run: null,
      beganMs: clock.monotonicMs(),
      started: false,
      heard: false,
      forced: false,
    };
    this.attempt = attempt;
    const startWithinMs = this.hasStarted
      ? Math.min(RESTART_WITHIN_MS, this.outageLeftMs())
      : FIRST_START_WITHIN_MS;
    this.cancelWait = clock.after(startWithinMs, () => this.abandon('failed'));
    // Whatever an earlier run sends late is dropped.
    const isCurrent = (): boolean => this.attempt === attempt;
    const started = (): void => {
      this.cancelWait();
      this.hasStarted = attempt.started = true;
      events.started();
    };
    attempt.run = this.recogniser.beginRun(this.request, {
      started: () => isCurrent() && started(),
      heard: (transcription) => {
        if (!isCurrent()) return;
        // Android answers "no match" with an empty result, even when it is failing.
        attempt.heard ||= transcription.words.length > 0;
        started();
        events.heard?.(transcription, attempt.forced);
      },
      ended: (failure) => isCurrent() && this.follow(attempt, failure),
    });
  }

  forceFinal(): void {
    const { attempt } = this;
    if (!attempt?.run?.finish || attempt.forced) return;
    attempt.forced = true;
    attempt.run.finish();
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

  private outageLeftMs(): number {
    return this.outageFromMs + LONGEST_OUTAGE_MS - this.clock.monotonicMs();
  }

  private follow(attempt: Attempt, failure: LostReason | null): void {
    this.attempt = null;
    this.cancelWait();
    this.events.runEnded?.(failure);
    if (this.stopped) return;

    const nowMs = this.clock.monotonicMs();
    const lastedMs = nowMs - attempt.beganMs;
    const worked = attempt.heard || lastedMs >= (failure ? HEALTHY_RUN_MS : SHORTEST_QUIET_RUN_MS);
    const wasRestartHung = this.hasStarted && !attempt.started;
    if (worked || (this.failures.length === 0 && !wasRestartHung)) this.outageFromMs = nowMs;
    this.failures = worked ? [] : [...this.failures, failure ?? 'failed'];
    const hopeless =
      failure === 'permission' ||
      failure === 'language' ||
      (failure === 'interrupted' && !this.events.isOwnInterruption?.());

    const waitMs = RETRY_AFTER_MS[this.failures.length - 1] ?? Infinity;

    if (hopeless) this.events.lost(failure);
    else if (worked) this.begin();
    else if (waitMs >= this.outageLeftMs()) this.events.lost(this.failures[0]);
    else this.cancelWait = this.clock.after(waitMs, () => this.begin());
  }
}

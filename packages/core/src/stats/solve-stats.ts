import type { Solve } from '@cube-timer/shared/records';
import { STAGES, type Stage } from '../results';
import type { RecordStore, SessionSolves } from '../storage';
import { finiteOrNull, type AverageSize, type ResultSize } from './averages';
import { AVERAGES_A_SLICE, SessionTally } from './session-tally';
import { StageTally, endOf, type SplitSource } from './stage-tally';
import { STAGE_SAMPLE_SOLVES, type SplitSolve } from './weakest-stage';

/**
 * Figures that follow the solves. Each is built when first asked for, then kept up edit by edit.
 * Those that span sessions are from the counted ones, unless others are named.
 */
export class SolveStats {
  private readonly tallies = new Map<string, SessionTally>();
  private readonly stageTallies = new Map<string, StageTally>();
  private changes = 0;

  constructor(
    private readonly sessions: SessionSolves,
    private readonly records: RecordStore,
  ) {
    sessions.on('spliced', (splice) => {
      this.changes++;
      this.tallies.get(splice.sessionId)?.apply(splice);
      this.stageTallies.get(splice.sessionId)?.apply(splice);
    });
    sessions.on('replaced', ({ sessionId }) => {
      this.changes++;
      this.tallies.delete(sessionId);
      this.stageTallies.delete(sessionId);
    });
    records.on('changed', (changes) => {
      if (changes.some(({ type }) => type === 'session')) this.changes++;
    });
  }

  /** It changes whenever a figure may have: with a solve or a session, and no other record. */
  get revision(): number {
    return this.changes;
  }

  solvesOf(sessionId: string): readonly Solve[] {
    return this.sessions.of(sessionId).solves;
  }

  isPractice(sessionId: string): boolean {
    return this.records.find('session', sessionId)?.practice === true;
  }

  countedSessionIds(): string[] {
    return this.sessions.sessionIds().filter((id) => !this.isPractice(id));
  }

  /** The sessions whose figures go with this one's: all the counted ones, or a practice one alone. */
  peersOf(sessionId: string): string[] {
    return this.isPractice(sessionId) ? [sessionId] : this.countedSessionIds();
  }

  tally(sessionId: string): SessionTally {
    const tally = this.tallies.get(sessionId) ?? new SessionTally(this.solvesOf(sessionId));
    this.tallies.set(sessionId, tally);
    return tally;
  }

  stageTally(sessionId: string): StageTally {
    const tally = this.stageTallies.get(sessionId) ?? new StageTally(this.solvesOf(sessionId));
    this.stageTallies.set(sessionId, tally);
    return tally;
  }

  /** Whether every session's averages have been worked out. */
  get isComplete(): boolean {
    return this.sessions.sessionIds().every((id) => this.tallies.get(id)?.isComplete);
  }

  /** Works out some more figures. Call it between frames until `isComplete`. */
  advance(): void {
    let room = AVERAGES_A_SLICE;
    for (const id of this.sessions.sessionIds()) {
      if (room <= 0) return;
      room -= this.tally(id).advance(room);
      if (this.tally(id).isComplete) for (const stage of STAGES) this.stageTally(id).bestMs(stage);
    }
  }

  /** Whether any solve can earn a badge. */
  get hasCountedSolve(): boolean {
    return this.countedSessionIds().some((id) =>
      this.solvesOf(id).some(({ doubtful, retry }) => !doubtful && !retry),
    );
  }

  bestSingleMs(): number | null {
    return this.bestMs(1);
  }

  bestAverageMs(size: AverageSize): number | null {
    return this.bestMs(size);
  }

  /** The best single or average, or null with none that isn't a DNF. */
  bestMs(size: ResultSize, sessionIds = this.countedSessionIds()): number | null {
    return leastOf(sessionIds, (id) =>
      size === 1 ? this.tally(id).bestSingleMs : this.tally(id).bestAverageMs(size),
    );
  }

  /** The solves behind `bestMs`, oldest first. */
  bestSolves(size: ResultSize, sessionIds = this.countedSessionIds()): Solve[] {
    const bestMs = this.bestMs(size, sessionIds);
    const id = sessionIds.find((other) => this.bestMs(size, [other]) === bestMs);
    if (bestMs === null || id === undefined) return [];
    const from = this.tally(id).contenders(size).indexOf(bestMs);
    return this.solvesOf(id).slice(from, from + size);
  }

  /** A skip is no best. */
  bestStageMs(stage: Stage, sessionIds = this.countedSessionIds()): number | null {
    return leastOf(sessionIds, (id) => this.stageTally(id).bestMs(stage));
  }

  /** The latest solves that count for the stages, oldest first. */
  recentSplitSolves(
    count = STAGE_SAMPLE_SOLVES,
    sessionIds = this.countedSessionIds(),
    source: SplitSource = 'voice',
  ): SplitSolve[] {
    return endOf(
      sessionIds.map((id) => this.stageTally(id).solvesFrom(source)),
      count,
      'latest',
    );
  }
}

function leastOf(
  sessionIds: readonly string[],
  read: (id: string) => number | null,
): number | null {
  return finiteOrNull(
    sessionIds.reduce((least, id) => Math.min(least, read(id) ?? Infinity), Infinity),
  );
}

import type { Solve } from '@cube-timer/shared/records';
import { compareSolves, placeOfSolve, type SessionSolves, type SolveSplice } from '../storage';
import type { AverageSize } from './averages';
import { AVERAGES_A_SLICE, SessionTally } from './session-tally';
import { STAGE_SAMPLE_SOLVES, countsForStages, type SplitSolve } from './weakest-stage';

/** Figures that follow the solves. Each is built when first asked for, then kept up edit by edit. */
export class SolveStats {
  private readonly tallies = new Map<string, SessionTally>();
  private readonly splitSolves = new Map<string, SplitSolve[]>();

  constructor(private readonly sessions: SessionSolves) {
    sessions.on('spliced', (splice) => this.apply(splice));
    sessions.on('replaced', ({ sessionId }) => {
      this.tallies.delete(sessionId);
      this.splitSolves.delete(sessionId);
    });
  }

  tally(sessionId: string): SessionTally {
    const tally =
      this.tallies.get(sessionId) ?? new SessionTally(this.sessions.of(sessionId).solves);
    this.tallies.set(sessionId, tally);
    return tally;
  }

  /** Whether every session's averages have been worked out. */
  get isComplete(): boolean {
    return this.sessions.sessionIds().every((id) => this.tallies.get(id)?.isComplete);
  }

  /** Works out some more averages. A screen calls it between frames until `isComplete`. */
  advance(): void {
    let room = AVERAGES_A_SLICE;
    for (const id of this.sessions.sessionIds()) {
      if (room > 0) room -= this.tally(id).advance(room);
    }
  }

  /** The best single of any session, or null with none. */
  bestSingleMs(): number | null {
    return this.bestOf((tally) => tally.bestSingleMs);
  }

  /** The best average of any session, or null with none that isn't a DNF. */
  bestAverageMs(size: AverageSize): number | null {
    return this.bestOf((tally) => tally.bestAverageMs(size));
  }

  /** The latest voice solves that have splits and aren't DNF, oldest first, from any session unless named. */
  recentSplitSolves(
    count = STAGE_SAMPLE_SOLVES,
    sessionIds = this.sessions.sessionIds(),
  ): SplitSolve[] {
    return sessionIds
      .flatMap((id) => this.splitSolvesOf(id).slice(-count))
      .sort(compareSolves)
      .slice(-count);
  }

  private bestOf(read: (tally: SessionTally) => number | null): number | null {
    const best = Math.min(
      ...this.sessions.sessionIds().map((id) => read(this.tally(id)) ?? Infinity),
    );
    return best === Infinity ? null : best;
  }

  private splitSolvesOf(sessionId: string): SplitSolve[] {
    const solves =
      this.splitSolves.get(sessionId) ?? this.sessions.of(sessionId).solves.filter(countsForStages);
    this.splitSolves.set(sessionId, solves);
    return solves;
  }

  private apply(splice: SolveSplice): void {
    const { sessionId, removed, added } = splice;
    this.tallies.get(sessionId)?.apply(splice);
    const solves = this.splitSolves.get(sessionId);
    const counted = (solve: Solve | undefined): SplitSolve[] =>
      solve && countsForStages(solve) ? [solve] : [];
    const [at] = [...counted(removed), ...counted(added)];
    if (solves && at)
      solves.splice(placeOfSolve(solves, at), counted(removed).length, ...counted(added));
  }
}

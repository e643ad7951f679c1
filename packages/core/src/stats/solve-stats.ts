import type { Solve } from '@cube-timer/shared/records';
import { compareSolves, placeOfSolve, type SessionSolves, type SolveSplice } from '../storage';
import { SessionTally } from './session-tally';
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

  /** The best single of any session, or null with none. */
  bestSingleMs(): number | null {
    const best = Math.min(
      ...this.sessions.sessionIds().map((id) => this.tally(id).bestSingleMs ?? Infinity),
    );
    return best === Infinity ? null : best;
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

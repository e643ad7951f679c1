import type { Solve } from '@cube-timer/shared/records';
import { TypedEmitter } from '../events';
import type { RecordStore } from './record-store';
import type { ChangeOf, RecordChange } from './rows';

/** Up to this many changes are made in place. More are merged in at once. */
const SPLICE_MAX_CHANGES = 32;

/** A new object after each change, so that it can be compared. The array inside is reused. */
export interface SolveList {
  /** The solves that aren't deleted, oldest first. */
  readonly solves: readonly Solve[];
}

/** One edit to a session's list, as `Array.splice` would make it. */
export interface SolveSplice {
  sessionId: string;
  index: number;
  removed: Solve | undefined;
  added: Solve | undefined;
}

interface SessionEvents {
  spliced: SolveSplice;
  /** A session's list changed in bulk, so anything derived from it must start again. */
  replaced: { sessionId: string };
}

const NO_SOLVES: SolveList = { solves: [] };

export function compareSolves(a: Solve, b: Solve): number {
  return a.order - b.order || (a.id < b.id ? -1 : +(a.id > b.id));
}

/** Where the solve is, or belongs, in a list that is in order. */
export function placeOfSolve(solves: readonly Solve[], solve: Solve): number {
  let low = 0;
  for (let high = solves.length; low < high;) {
    const middle = (low + high) >>> 1;
    if (compareSolves(solves[middle], solve) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Each session's solves in order, kept up to date as the records change. */
export class SessionSolves extends TypedEmitter<SessionEvents> {
  private readonly lists = new Map<string, { solves: Solve[] }>();

  /** Make it before the store is opened, so that it sees every solve. */
  constructor(records: RecordStore) {
    super();
    records.on('changed', (changes) => this.apply(changes));
    records.on('erased', () => {
      for (const sessionId of this.sessionIds()) this.replace(sessionId, []);
    });
  }

  of(sessionId: string): SolveList {
    return this.lists.get(sessionId) ?? NO_SOLVES;
  }

  /** Every session id that a live solve names, whether or not that session exists. */
  sessionIds(): string[] {
    return [...this.lists].filter(([, { solves }]) => solves.length > 0).map(([id]) => id);
  }

  /** The `order` for a solve made now: after the session's last, whatever the clock says. */
  nextOrder(sessionId: string, nowMs: number): number {
    const { solves } = this.of(sessionId);
    return Math.max(nowMs, (solves[solves.length - 1]?.order ?? 0) + 1);
  }

  private apply(changes: RecordChange[]): void {
    const ofSolves = changes.filter((change) => change.type === 'solve');
    if (ofSolves.length > SPLICE_MAX_CHANGES) return this.applyInBulk(ofSolves);
    for (const { before, record } of ofSolves) {
      const removed = before?.deleted ? undefined : before;
      const added = record.deleted ? undefined : record;
      if (
        removed &&
        added &&
        removed.sessionId === added.sessionId &&
        removed.order === added.order
      ) {
        this.splice(added, removed, added);
      } else {
        if (removed) this.splice(removed, removed, undefined);
        if (added) this.splice(added, undefined, added);
      }
    }
  }

  private splice(at: Solve, removed: Solve | undefined, added: Solve | undefined): void {
    const { sessionId } = at;
    const solves = this.lists.get(sessionId)?.solves ?? [];
    const index = placeOfSolve(solves, at);
    solves.splice(index, removed ? 1 : 0, ...(added ? [added] : []));
    this.lists.set(sessionId, { solves });
    this.emit('spliced', { sessionId, index, removed, added });
  }

  private applyInBulk(changes: ChangeOf<'solve'>[]): void {
    const outdated = new Set<Solve>();
    const arrivals = new Map<string, Solve[]>();
    const arrivalsIn = (sessionId: string): Solve[] => {
      if (!arrivals.has(sessionId)) arrivals.set(sessionId, []);
      return arrivals.get(sessionId) as Solve[];
    };
    for (const { before, record } of changes) {
      if (before) {
        outdated.add(before);
        arrivalsIn(before.sessionId);
      }
      if (!record.deleted) arrivalsIn(record.sessionId).push(record);
    }
    const current = (solves: readonly Solve[]): readonly Solve[] =>
      outdated.size === 0 ? solves : solves.filter((solve) => !outdated.has(solve));
    for (const [sessionId, added] of arrivals) {
      this.replace(
        sessionId,
        merged(current(this.of(sessionId).solves), current(added.sort(compareSolves))),
      );
    }
  }

  private replace(sessionId: string, solves: Solve[]): void {
    this.lists.set(sessionId, { solves });
    this.emit('replaced', { sessionId });
  }
}

/** Sorts only the stretch where the two overlap. Loading and syncing mostly add at one end. */
function merged(kept: readonly Solve[], added: readonly Solve[]): Solve[] {
  if (added.length === 0) return [...kept];
  const from = placeOfSolve(kept, added[0]);
  const to = placeOfSolve(kept, added[added.length - 1]);
  const overlap = from === to ? added : kept.slice(from, to).concat(added).sort(compareSolves);
  return kept.slice(0, from).concat(overlap, kept.slice(to));
}

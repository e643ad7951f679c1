import type { Session, Solve } from '@cube-timer/shared/records';
import { isDoubtfulTime } from '../results';
import { leavesPartSolved, type ScrambleKind } from './scramble-kind';
import { isPracticeName, type SessionType } from './session-type';

export interface GatheredSession {
  session: Session;
  type: SessionType;
  /** Oldest first. */
  solves: Solve[];
  /** The solves whose scrambles aren't `full`. */
  unusual: Map<Solve, ScrambleKind>;
}

/** A pace is the median of about this many solves in a row. */
const PACE_SOLVES = 25;
const FEWEST_FOR_PACE = 3;
/**
 * A live solve is doubtful at 60% of the average, when the user is there to confirm it. In real
 * histories the true best is as low as 55%, so an imported one must be further out.
 */
const IMPOSSIBLE_SHARE_OF_PACE = 0.4;
/** A session whose median is under this share of the user's best pace times only part of a solve. */
const PARTIAL_SHARE_OF_PACE = 0.55;
/** A session begun this long after the main one ended may just be quicker. */
const STALE_PACE_MS = 30 * 86_400_000;
const TAP_MAX_MS = 1000;
const DRILL_MAX_MS = 6000;
const QUICKEST_SIMULATED = 12;
/** A session's type is only that of its last scramble, so this many real scrambles overrule it. */
const OVERRULING_SOLVES = 50;

const isImpossible = (timeMs: number): boolean => isDoubtfulTime(timeMs, null);

function timesOf(solves: readonly Solve[]): Float64Array {
  const times = new Float64Array(solves.length);
  for (let index = 0; index < solves.length; index++) times[index] = solves[index].timeMs;
  return times;
}

/** It sorts them in place. */
const medianOf = (times: Float64Array): number => times.sort()[times.length >> 1];

function pacesOf(solves: readonly Solve[]): number[] {
  if (solves.length < FEWEST_FOR_PACE) return [];
  const times = timesOf(solves);
  const count = Math.max(1, Math.floor(times.length / PACE_SOLVES));
  return Array.from({ length: count }, (_, block) =>
    medianOf(
      times.subarray(
        block * PACE_SOLVES,
        block < count - 1 ? (block + 1) * PACE_SOLVES : undefined,
      ),
    ),
  );
}

/** Turning a cube for each scramble is slow, so the rest are tried only if a quick one fails. */
function findTrainerScrambles({ type, solves, unusual }: GatheredSession): void {
  const full = unusual.size === 0 ? solves : solves.filter((solve) => !unusual.has(solve));
  const isTrainers = ({ scramble }: Solve): boolean => leavesPartSolved(scramble);
  if (type !== 'trainer' && !quickestOf(full).some(isTrainers)) return;
  for (const solve of full) if (isTrainers(solve)) unusual.set(solve, 'special');
}

function quickestOf(solves: readonly Solve[]): Solve[] {
  const quickest: Solve[] = [];
  let limitMs = Infinity;
  for (const solve of solves) {
    if (solve.timeMs >= limitMs || solve.timeMs < TAP_MAX_MS || solve.penalty === 'dnf') continue;
    quickest.push(solve);
    if (quickest.length <= QUICKEST_SIMULATED) continue;
    quickest.sort((a, b) => a.timeMs - b.timeMs).length = QUICKEST_SIMULATED;
    limitMs = quickest[quickest.length - 1].timeMs;
  }
  return quickest;
}

/** Mostly impossible times make a drill, unless they are all stray taps among real solves. */
function hasDrillTimes(finished: readonly Solve[], possible: readonly Solve[]): boolean {
  if (possible.length * 2 >= finished.length) return false;
  const timed = finished.filter(({ timeMs }) => timeMs >= TAP_MAX_MS);
  return timed.length === 0 || timed.some(({ timeMs }) => timeMs < DRILL_MAX_MS);
}

function isPractice({ session, type, solves, unusual }: GatheredSession): boolean {
  if (type === 'practice' || isPracticeName(session.name, type)) return true;
  const special = [...unusual.values()].filter((kind) => kind === 'special').length;
  const full = solves.length - unusual.size;
  if (type === 'trainer') return full < OVERRULING_SOLVES || full < unusual.size;
  return special * 2 > solves.length;
}

interface JudgedSession {
  session: Session;
  /** Finished, with possible times. */
  possible: Solve[];
  paces: number[];
}

function judgeSession(gathered: GatheredSession): JudgedSession {
  const { session, solves, unusual } = gathered;
  findTrainerScrambles(gathered);
  const finished: Solve[] = [];
  const possible: Solve[] = [];
  for (const solve of solves) {
    if (solve.penalty === 'dnf') continue;
    finished.push(solve);
    if (!isImpossible(solve.timeMs)) possible.push(solve);
  }
  if (isPractice(gathered) || hasDrillTimes(finished, possible)) session.practice = true;

  const full = unusual.size === 0 ? possible : possible.filter((solve) => !unusual.has(solve));
  const setters = full.length >= FEWEST_FOR_PACE ? full : possible;
  const paces = pacesOf(setters);
  let passed = 0;
  for (const solve of finished) {
    const block = Math.min(Math.floor(passed / PACE_SOLVES), paces.length - 1);
    // The quicker of two, since a beginner's times can halve within one.
    const paceMs = block < 0 ? null : Math.min(paces[block], paces[block + 1] ?? Infinity);
    if (solve === setters[passed]) passed++;
    const kind = unusual.size === 0 || session.practice ? undefined : unusual.get(solve);
    const isDoubtful =
      kind === 'special' ||
      // A missing scramble is no sign of a drill, as a short one is.
      isDoubtfulTime(solve.timeMs, kind && solve.scramble && setters === full ? paceMs : null) ||
      (!session.practice && solve.timeMs < (paceMs ?? 0) * IMPOSSIBLE_SHARE_OF_PACE);
    if (isDoubtful) solve.doubtful = true;
  }
  return { session, possible, paces };
}

/** Marks the sessions that are practice and the solves that are doubtful, so that the bests are true. */
export function judgeSessions(gathered: readonly GatheredSession[]): void {
  const [main, ...others] = gathered
    .map(judgeSession)
    .filter(({ session, possible }) => !session.practice && possible.length > 0)
    .sort((a, b) => b.possible.length - a.possible.length);
  if (!main || main.paces.length === 0) return;
  const bestPaceMs = main.paces.reduce((best, ms) => Math.min(best, ms));
  const endedAt = main.possible[main.possible.length - 1].createdAt;
  for (const { session, possible } of others) {
    const isLater = session.createdAt > endedAt + STALE_PACE_MS;
    const medianMs = medianOf(timesOf(possible));
    if (medianMs < bestPaceMs * PARTIAL_SHARE_OF_PACE && (!isLater || medianMs < DRILL_MAX_MS))
      session.practice = true;
  }
}

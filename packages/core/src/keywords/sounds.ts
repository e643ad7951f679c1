import { findBursts, isPlainlySpeech, type Burst } from './bursts';
import type { LevelTrace } from './levels';
import { WORD_TAIL_MS, isSameSound, neighboursOf } from './matching';
import type { Setting } from './sentence';
import type { SolverVoice } from './solver-voice';
import { loudestWithin } from './word-level';

/** The recent bursts, by whose they can be. */
export interface Sounds {
  trace: LevelTrace;
  all: Burst[];
  /** Those loud enough to be the solver's. */
  near: Burst[];
  /** Those that are surely the solver speaking. */
  solvers: Burst[];
  asLoudDb: number;
}

const AS_LOUD_WITHIN_DB = 4;
const LOUD_BURST_TRUST = 0.7;
/** A rival sound is too far off to be part of the word, and early enough to have been recognised. */
const RIVAL_MS = { apart: 500, beforeReport: 150 };

/** A sound above this is as loud as the solver's keywords. */
export const asLoudDb = (solver: SolverVoice): number =>
  (solver.usualDb() ?? Infinity) - AS_LOUD_WITHIN_DB;

export function soundsIn(trace: LevelTrace, solver: SolverVoice): Sounds {
  const all = findBursts(trace);
  const near = all.filter(({ db }) => solver.judge(db) !== 'other');
  // A phone's meter seldom shows speech plainly over a cube, so there it can be loud instead.
  const solvers = near.filter((burst) =>
    isPlainlySpeech(burst)
      ? solver.judge(burst.db) === 'solver'
      : trace.kind !== 'fine' && burst.trust >= LOUD_BURST_TRUST && burst.db > asLoudDb(solver),
  );
  return { trace, all, near, solvers, asLoudDb: asLoudDb(solver) };
}

/** The last single word that the solver said between two keywords. */
export function strayBefore(
  beforeMs: number,
  afterMs: number,
  { solvers, near }: Sounds,
): Burst | undefined {
  return solvers
    .filter(({ vowelMs }) => vowelMs >= afterMs + WORD_TAIL_MS && vowelMs < beforeMs)
    .filter((burst) => neighboursOf(burst, near).length === 0)
    .pop();
}

/** Whether a sound since `fromMs`, and not among the `claimed`, could as well be the word as `burst`. */
export function isAmbiguous(
  { setting, seenMs }: { setting: Setting; seenMs: number },
  burst: Burst | undefined,
  fromMs: number,
  claimed: readonly (Burst | null)[],
  sounds: Sounds,
): boolean {
  if (setting.ledIn || setting.exclaimed) return false;
  const { trace, solvers } = sounds;
  const isAmongTalk =
    setting.talkNearby !== 'none' && trace.kind === 'fine' && trace.frames.length > 0;
  if (!burst) return isAmongTalk;
  const toMs = seenMs - RIVAL_MS.beforeReport;
  // A word that is mostly hiss makes no burst, and then one from the talk is taken for it.
  const takenMs = claimed.flatMap((other) => other?.vowelMs ?? []);
  const spareDb = isAmongTalk ? loudestWithin({ fromMs, toMs }, trace, takenMs) : undefined;
  if (spareDb !== undefined && spareDb > sounds.asLoudDb) return true;
  return solvers.some(
    (other) =>
      other.vowelMs >= fromMs &&
      other.vowelMs <= toMs &&
      Math.abs(other.vowelMs - burst.vowelMs) >= RIVAL_MS.apart &&
      !claimed.some((taken) => isSameSound(other, taken)),
  );
}

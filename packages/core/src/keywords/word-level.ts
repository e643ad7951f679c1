import { heldLevelsOf } from './bursts';
import type { LevelTrace } from './levels';
import { CLOSEST_VOWELS_MS, WORD_TAIL_MS, type SearchWindow } from './matching';
import type { Loudness, SolverVoice } from './solver-voice';

/** How loud the room was while a word was said. This needs no burst, so it holds in clatter too. */
export interface WordLevel {
  db: number;
  /** Against the solver's usual keyword, once that is known. */
  underDb?: number;
  loudness?: Loudness;
  /** Minus the log of the chance that the room would be as loud just then without the word. */
  rarity: number;
}

type Span = Pick<SearchWindow, 'fromMs' | 'toMs'>;

/** A meter that sent less than this share of its readings may have missed the word. */
const COVERED_SHARE = 0.7;
/** The longest stretch that has to be covered, however far back a word is sought. */
const COVERED_MS = 1400;
/** A few seconds of levels can't show a sound to be any rarer than this. */
const LEAST_CHANCE = 0.15;
/** Readings any closer together rise and fall as one. */
const ONE_SOUND_MS = 200;

/** How loud the sounds are that begin at the times which pass. */
function loudnessWhere(trace: LevelTrace, passes: (atMs: number) => boolean): number[] {
  return heldLevelsOf(trace).loudness.filter((_, index) => passes(trace.frames[index].atMs));
}

/** The loudest sound in the span that isn't the word at one of `takenMs`, if the meter covered it. */
export function loudestWithin(
  { fromMs, toMs }: Span,
  trace: LevelTrace,
  takenMs: readonly number[],
): number | undefined {
  const isWithin = (atMs: number): boolean => atMs >= fromMs && atMs < toMs;
  const isFree = (atMs: number): boolean =>
    takenMs.every((vowelMs) => atMs < vowelMs - CLOSEST_VOWELS_MS || atMs > vowelMs + WORD_TAIL_MS);
  const within = loudnessWhere(trace, isWithin);
  const loudestDb = Math.max(...loudnessWhere(trace, (atMs) => isWithin(atMs) && isFree(atMs)));
  const neededMs = Math.min(COVERED_MS, toMs - fromMs) * COVERED_SHARE;
  return within.length * trace.periodMs >= neededMs && loudestDb > -Infinity
    ? loudestDb
    : undefined;
}

export function levelOf(
  db: number,
  { fromMs, toMs }: Span,
  trace: LevelTrace,
  solver: SolverVoice,
  id: number,
): WordLevel {
  const outside = loudnessWhere(trace, (atMs) => atMs < fromMs || atMs >= toMs);
  const loudShare = outside.filter((otherDb) => otherDb >= db).length / Math.max(1, outside.length);
  const chance = 1 - (1 - loudShare) ** ((toMs - fromMs) / ONE_SOUND_MS);
  const usualDb = solver.usualDb(id);
  return {
    db,
    underDb: usualDb === undefined ? undefined : usualDb - db,
    loudness: solver.judge(db, id),
    rarity: -Math.log(Math.max(LEAST_CHANCE, chance)),
  };
}

import type { Splits, TimeSource } from '@cube-timer/shared/records';
import type { HeardKeyword, Keyword } from '../interfaces';
import { acceptedKeywords } from '../keywords';
import { plainTiming, type SolveTiming } from './solve-timing';
import { splitsBetween } from './splits';

/** They end Cross, F2L and OLL. PLL runs to the stop. */
export const CHECKS_A_SOLVE = 3;

/** Everything that has been heard or touched since the last solve. */
export interface VoiceMarks {
  /** A withdrawn word stays, with confidence 0, because its time may yet be offered. */
  heard: readonly HeardKeyword[];
  /** When the solve before this one ended. */
  notBeforeMs: number;
  touchStartAtMs: number | null;
  touchStopAtMs: number | null;
  lost: boolean;
  /** What the hand on the screen is doing, if it is doing anything. */
  hand: 'starting' | 'stopping' | null;
}

export type VoiceSolve =
  | { phase: 'waiting' }
  | {
      phase: 'solving';
      startedAtMs: number;
      /** One for each stage that has ended. */
      splitsMs: number[];
      lost: boolean;
      /** A Stop or Done was heard, but not well enough. */
      missedStop: boolean;
    }
  | {
      phase: 'stopped' | 'cancelled';
      /** For a cancelled solve, what Undo saves. */
      timing: SolveTiming;
      /** The solve as it would be had a missed Stop or Done counted. */
      earlier: SolveTiming | null;
      startedAtMs: number;
      endedAtMs: number;
      /** It carries on the solve that was closed last, and replaces it. */
      resumed: boolean;
      /** The keyword that ended it, or null for a touch. */
      endId: number | null;
    };

interface Mark {
  atMs: number;
  source: TimeSource;
  id?: number;
  word?: Keyword;
  undated?: boolean;
}

const isStop = ({ word }: Mark): boolean => word === 'stop' || word === 'done';

const touchMarks = (atMs: number | null): Mark[] =>
  atMs === null ? [] : [{ atMs, source: 'touch' }];

/** The start, and the accepted keywords that were said after it. */
export function marksFromStart(marks: VoiceMarks): Mark[] {
  const accepted = acceptedKeywords(marks.heard).filter(({ atMs }) => atMs > marks.notBeforeMs);
  const start = touchMarks(marks.touchStartAtMs)[0] ?? accepted.find(({ word }) => word === 'go');
  return start ? [start, ...accepted.filter(({ atMs }) => atMs > start.atMs)] : [];
}

function splitsOf(start: Mark, ends: readonly Mark[]): number[] {
  return splitsBetween(
    start.atMs,
    ends.map(({ atMs }) => atMs),
  );
}

function timingOf(start: Mark, checks: readonly Mark[], end: Mark): SolveTiming {
  const voiceLost = end.source === 'touch';
  const complete = checks.length === CHECKS_A_SOLVE;
  return {
    ...plainTiming(start.atMs, end.atMs),
    // A solve cancelled before PLL was probably unfinished, and must not become a false best.
    // Nor may one whose start is unknown.
    penalty: (end.word === 'cancel' && !complete) || start.undated ? 'dnf' : 'none',
    splitsMs: complete && !voiceLost ? (splitsOf(start, [...checks, end]) as Splits) : null,
    voiceLost,
    markSources: [start, ...checks, end].map(({ source }) => source),
  };
}

/** A voice solve is a function of its marks alone, so revising or withdrawing one needs no undoing. */
export function readVoiceSolve(marks: VoiceMarks): VoiceSolve {
  const [start, ...later] = marksFromStart(marks);
  if (!start) return { phase: 'waiting' };
  const end: Mark | undefined = later
    .filter((mark) => isStop(mark) || mark.word === 'cancel')
    .concat(touchMarks(marks.touchStopAtMs))
    .sort((a, b) => a.atMs - b.atMs)[0];
  const endedAtMs = end?.atMs ?? Infinity;
  const checks = later
    .filter(({ word, atMs }) => word === 'check' && atMs < endedAtMs)
    .slice(0, CHECKS_A_SOLVE);
  const stageFromMs = (checks[checks.length - 1] ?? start).atMs;
  const missed: Mark | undefined = marks.heard
    .filter((mark) => isStop(mark) && mark.atMs > stageFromMs && mark.atMs < endedAtMs)
    .sort((a, b) => a.atMs - b.atMs)[0];
  if (!end) {
    return {
      phase: 'solving',
      startedAtMs: start.atMs,
      splitsMs: splitsOf(start, checks),
      lost: marks.lost,
      missedStop: missed !== undefined,
    };
  }
  return {
    phase: end.word === 'cancel' ? 'cancelled' : 'stopped',
    timing: timingOf(start, checks, end),
    earlier: missed ? timingOf(start, checks, missed) : null,
    startedAtMs: start.atMs,
    endedAtMs,
    resumed: false,
    endId: end.id ?? null,
  };
}

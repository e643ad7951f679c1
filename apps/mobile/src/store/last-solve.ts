import { parse } from '@cube-timer/core/storage';
import type { SolveTiming } from '@cube-timer/core/timer';
import { PENALTIES, SOLVE_MODES, TIME_SOURCES } from '@cube-timer/shared/record-types';
import type { Solve } from '@cube-timer/shared/records';
import { create } from 'zustand';
import { currentSession } from './current-session';
import { deviceValue } from './device-value';
import { records } from './records';

/** A solve that has ended, and may not be stored yet. */
export interface FinishedSolve
  extends SolveTiming, Pick<Solve, 'id' | 'mode' | 'scramble' | 'retry'> {
  createdAt: number;
  /** Null when the device had no session. */
  sessionId: string | null;
}

interface LastSolveState {
  /** The id of the solve whose result is on screen. */
  shown: string | null;
  /** Oldest first. A solve leaves only when its write has succeeded. */
  unsaved: readonly FinishedSolve[];
  /** Why the last write failed, if it did. */
  failure: string | null;
}

export const useLastSolve = create<LastSolveState>(() => ({
  shown: null,
  unsaved: [],
  failure: null,
}));

records.on('erased', () => useLastSolve.setState(useLastSolve.getInitialState()));

/** The result on screen, as it is stored now. There is none until it is saved, or once deleted. */
export function shownSolve(): Solve | undefined {
  const solve = records.get('solve', useLastSolve.getState().shown ?? '');
  return solve?.sessionId === currentSession()?.id ? solve : undefined;
}

/**
 * A voice solve whose last word may yet be withdrawn. It is kept apart from the solves, where it
 * would count towards bests and badges, and becomes one if the app is killed first.
 */
export const unsettledSolve = deviceValue<FinishedSolve | null>(
  'unsettledSolve',
  parse.nullable(
    parse.object({
      id: parse.string,
      mode: parse.oneOf(SOLVE_MODES),
      scramble: parse.string,
      createdAt: parse.number,
      sessionId: parse.nullable(parse.string),
      timeMs: parse.number,
      penalty: parse.oneOf(PENALTIES),
      splitsMs: parse.nullable(parse.tuple(parse.number, parse.number, parse.number, parse.number)),
      inspectionMs: parse.nullable(parse.number),
      voiceLost: parse.boolean,
      markSources: parse.nullable(parse.list(parse.oneOf(TIME_SOURCES))),
    }),
  ),
  null,
);

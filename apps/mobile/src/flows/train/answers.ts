import type { DrillAnswer } from '@cube-timer/core/training';
import { useRef, useState } from 'react';
import { newId } from '../../lib/device/ids';
import { caseProgressIndex } from '../../store/case-progress';
import { records } from '../../store/records';
import { reportingFailure } from '../report-failure';

/** What is on show, and the answer that led to it. */
export interface Turn<Task> {
  task: Task;
  /** How many answers came before it. */
  count: number;
  last: { turn: Turn<Task>; answer: DrillAnswer } | null;
}

export interface Answers<Task> {
  turn: Turn<Task>;
  /** Each resolves with whether it was stored. If it wasn't, the user is told and nothing moves. */
  record(fields: Omit<DrillAnswer, 'id'>, next: (answer: DrillAnswer) => Task): Promise<boolean>;
  undo(): Promise<boolean>;
  /** Shows another task, with no answer to this one. */
  replace(task: Task): void;
}

/** One task after another, each answered by a stored attempt that Undo takes back. */
export function useAnswers<Task>(first: () => Task): Answers<Task> {
  const [turn, setTurn] = useState((): Turn<Task> => ({ task: first(), count: 0, last: null }));
  const writing = useRef(false);

  // A second tap during the write would answer the same task twice.
  const moveOn = async (write: () => Promise<void>, next: () => Turn<Task>): Promise<boolean> => {
    if (writing.current) return false;
    writing.current = true;
    const stored = await reportingFailure(write());
    if (stored) setTurn(next());
    writing.current = false;
    return stored;
  };

  return {
    turn,
    record(fields, next) {
      const answer = { id: newId(), ...fields };
      return moveOn(
        () => caseProgressIndex.recordAttempt(answer),
        () => ({ task: next(answer), count: turn.count + 1, last: { turn, answer } }),
      );
    },
    async undo() {
      const { last } = turn;
      if (!last) return false;
      return moveOn(
        () => records.edit('drillAttempt', last.answer.id, { deleted: true }),
        () => last.turn,
      );
    },
    replace: (task) => setTurn({ ...turn, task }),
  };
}

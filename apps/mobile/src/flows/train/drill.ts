import { caseSetup, findCase, type AlgCase, type CaseSetup } from '@cube-timer/core/cases';
import { answerDrill, startDrill, type Drill } from '@cube-timer/core/training';
import { useRef, useState } from 'react';
import { reportingFailure } from '../report-failure';
import { newId } from '../../lib/device/ids';
import { caseProgressIndex } from '../../store/case-progress';
import { records } from '../../store/records';

/** One showing of one case. */
export interface Showing {
  drill: Drill;
  algCase: AlgCase;
  setup: CaseSetup;
  /** Where Undo goes back to. */
  previous: Showing | null;
}

export interface DrillControls {
  showing: Showing;
  /** Each resolves with whether it was stored. If it wasn't, the user is told and nothing moves. */
  answer(correct: boolean, timeMs: number | null): Promise<boolean>;
  undo(): Promise<boolean>;
}

function show(drill: Drill, previous: Showing | null): Showing {
  const algCase = findCase(drill.round[0]) as AlgCase;
  return { drill, algCase, setup: caseSetup(algCase, Math.random), previous };
}

/** Every id must name a case. */
export function useDrill(caseIds: readonly string[]): DrillControls {
  const [showing, setShowing] = useState(() =>
    show(startDrill(caseIds, caseProgressIndex.progressOf, Math.random), null),
  );
  const writing = useRef(false);
  const { drill, algCase, previous } = showing;

  // A second tap during the write would answer the same case twice.
  const moveOn = async (write: () => Promise<void>, next: () => Showing): Promise<boolean> => {
    if (writing.current) return false;
    writing.current = true;
    const stored = await reportingFailure(write());
    if (stored) setShowing(next());
    writing.current = false;
    return stored;
  };

  return {
    showing,
    answer(correct, timeMs) {
      const answer = { id: newId(), caseId: algCase.id, correct, timeMs };
      return moveOn(
        () => caseProgressIndex.recordAttempt(answer),
        () => show(answerDrill(drill, answer, caseProgressIndex.progressOf, Math.random), showing),
      );
    },
    async undo() {
      if (!previous) return false;
      const { id } = drill.answers[drill.answers.length - 1];
      return moveOn(
        () => records.edit('drillAttempt', id, { deleted: true }),
        () => previous,
      );
    },
  };
}

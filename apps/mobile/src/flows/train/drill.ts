import { findCase, type AlgCase, type CaseSetup } from '@cube-timer/core/cases';
import { answerDrill, startDrill, type Drill } from '@cube-timer/core/training';
import { cardSetup, drillCard, type DrillCard } from '@cube-timer/core/training/drill-card.ts';
import { caseProgressIndex } from '../../store/case-progress';
import { useAnswers, type Answers } from './answers';
import type { DrillRequest } from './open';

/** One showing of one case. */
export interface Showing {
  drill: Drill;
  card: DrillCard;
  setup: CaseSetup;
}

export interface DrillControls extends Pick<Answers<Showing>, 'turn' | 'undo'> {
  answer(correct: boolean, timeMs: number | null): Promise<boolean>;
}

/** Every id must name a case. */
export function useDrill({ caseIds, mode, firstLook = false }: DrillRequest): DrillControls {
  const show = (drill: Drill): Showing => {
    const card = drillCard(findCase(drill.round[0]) as AlgCase, firstLook);
    return { drill, card, setup: cardSetup(card, Math.random) };
  };
  const { turn, record, undo } = useAnswers(() =>
    show(startDrill(caseIds, caseProgressIndex.progressOf, Math.random, mode === 'teach')),
  );
  const { drill, card } = turn.task;
  return {
    turn,
    undo,
    answer: (correct, timeMs) =>
      record({ caseId: card.algCase.id, correct, timeMs }, (answer) =>
        show(answerDrill(drill, answer, caseProgressIndex.progressOf, Math.random)),
      ),
  };
}

import { isFalseStart } from '@cube-timer/core/cases';
import { formatTime } from '@cube-timer/core/results';
import type { DrillAnswer } from '@cube-timer/core/training';
import type { ReactElement } from 'react';
import type { Turn } from '../../../flows/train/answers';
import type { Showing } from '../../../flows/train/drill';
import { LastResult } from '../timing/LastResult';

function verdictOn(answer: DrillAnswer): string {
  if (!answer.correct) return 'missed';
  return answer.timeMs === null ? 'got it' : `got it in ${formatTime(answer.timeMs)}`;
}

export function LastAnswer({
  turn: { last },
  onUndo,
}: {
  turn: Turn<Showing>;
  onUndo: () => void;
}): ReactElement {
  const words = last ? `${last.turn.task.card.title}: ${verdictOn(last.answer)}` : undefined;
  return (
    <LastResult
      words={words}
      good={last?.answer.correct ?? false}
      falseStart={last !== null && isFalseStart(last.answer)}
      onUndo={onUndo}
    />
  );
}

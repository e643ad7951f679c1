import { formatTime } from '@cube-timer/core/results';
import { practiceId, type Practice } from '@cube-timer/core/training';
import { countsInPractice } from '@cube-timer/core/training/practice-trend.ts';
import type { ReactElement } from 'react';
import { useAnswers, type Answers } from '../../../flows/train/answers';
import { practiceTiming } from '../../../store/training';
import { LastResult } from '../timing/LastResult';
import { useTiming, type Timing } from '../timing/use-timing';
import { usePracticeWords } from '../timing/voice-words';

export interface Exercise {
  scramble: string;
  /** In cross practice, the length of the best cross. */
  turns?: number;
}

export interface PracticeRun extends Timing, Pick<Answers<Exercise>, 'turn' | 'replace'> {
  practice: Practice;
  lastResult: ReactElement;
}

/** One scramble after another. `paused` stills the clock and the microphone. */
export function usePractice(practice: Practice, deal: () => Exercise, paused = false): PracticeRun {
  const { turn, record, undo, replace } = useAnswers(deal);
  const chosen = practiceTiming.useValue();
  const timing = useTiming({
    timing: paused ? 'off' : chosen,
    optional: true,
    onChoose: practiceTiming.set,
    words: usePracticeWords(),
    async store(finished, timeMs) {
      const { turns } = turn.task;
      if (finished)
        return record(
          { caseId: practiceId(practice), correct: true, timeMs, ...(turns && { turns }) },
          deal,
        );
      replace(deal());
      return true;
    },
  });
  const takeBack = async (): Promise<void> => {
    if (await undo()) timing.controls.reset();
  };
  const timeMs = turn.last?.answer.timeMs ?? null;
  const words = timeMs === null ? 'Saved, with no time' : `Saved: ${formatTime(timeMs)}`;
  const falseStart = timeMs !== null && !countsInPractice(practice, timeMs);
  return {
    ...timing,
    practice,
    turn,
    replace,
    lastResult: (
      <LastResult
        good
        words={turn.last ? words : undefined}
        falseStart={falseStart}
        onUndo={takeBack}
      />
    ),
  };
}

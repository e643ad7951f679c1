import { PRACTICES, type Practice } from '@cube-timer/core/training';
import { practiceScramble } from '@cube-timer/core/training/practice-scramble.ts';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { practiceTiming } from '../../../store/training';
import { Button } from '../../../ui/Button';
import { Metronome } from './Metronome';
import { PracticePage } from './PracticePage';
import { usePractice } from './use-practice';

type Stage = Exclude<Practice, 'cross'>;

export const STAGE_PRACTICES = PRACTICES.filter((practice) => practice !== 'cross');

const WORDS: Record<Stage, { hold: string; task: string }> = {
  f2l: {
    hold: 'Scramble, with yellow on top and green in front',
    task: 'Start with the white cross solved, and the scramble leaves it so. Solve the four pairs, then stop the clock. The top can stay mixed.',
  },
  lastLayer: {
    hold: 'Scramble, with yellow on top and green in front',
    task: 'Start from a solved cube, and the scramble leaves two layers solved. Finish the cube, then stop the clock.',
  },
  slow: {
    hold: 'Scramble, from solved, with white on top and green in front',
    task: 'Make one turn to each tick, and look for the next pair as you go. If you have to pause, choose a slower beat.',
  },
};

export function StagePractice({
  practice,
  target,
}: {
  practice: Stage;
  target: number | undefined;
}): ReactElement {
  const run = usePractice(practice, () => ({ scramble: practiceScramble(practice, Math.random) }));
  const { answer, clock } = run.controls;
  const untimed = practiceTiming.useValue() === 'off';
  const ticking = useIsFocused() && (untimed || clock.phase === 'running');
  return (
    <PracticePage
      run={run}
      target={target}
      {...WORDS[practice]}
      buttons={
        <>
          <Button grow label="Skip" onPress={() => answer(false)} />
          <Button grow kind="primary" label="Solved, next" onPress={() => answer(true)} />
        </>
      }
    >
      {practice === 'slow' && <Metronome ticking={ticking} />}
    </PracticePage>
  );
}

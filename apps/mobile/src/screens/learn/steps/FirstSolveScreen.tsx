import { beginnerSteps, stepsNeedingHelp } from '@cube-timer/core/coach/beginner';
import { startingStickers } from '@cube-timer/core/lessons';
import type { ReactElement } from 'react';
import { openTab } from '../../../flows/app-navigation';
import { useOwnColours } from '../../../flows/own-colours';
import { useCompletedLessons } from '../../../store/lesson-progress';
import { useUserProfile } from '../../../store/user-profile';
import type { ScreenProps } from '../../../types/routes';
import { Button } from '../../../ui/Button';
import { Inline } from '../../../ui/layout';
import { Occasion } from './Occasion';
import { StepTrack } from './StepTrack';

const ALL_ALONE = {
  title: 'You solved it by yourself!',
  text: 'You can do all seven steps with no help. Now try it against the clock. Ten minutes is a fine first time.',
};

export function FirstSolveScreen({ navigation }: ScreenProps<'FirstSolve'>): ReactElement {
  const left: number[] = stepsNeedingHelp(useCompletedLessons());
  const { won, goal } = useOwnColours(beginnerSteps[beginnerSteps.length - 1]);
  const isLearning = useUserProfile().level === 'never' && left.length > 0;
  const time = {
    icon: 'stopwatch-outline',
    label: 'Time a solve',
    onPress: () => openTab(navigation, 'Timer', { mode: 'beginner' }),
  } as const;
  const again = {
    label: 'Solve it again, with less help',
    onPress: () => navigation.replace('Alone', { step: String(left[0] ?? 1) }),
  };
  const footer = (
    <>
      <Button kind="primary" {...(isLearning ? again : time)} />
      <Inline>
        {isLearning && <Button grow kind="quiet" {...time} />}
        <Button
          grow
          kind="quiet"
          label="Back to Learn"
          onPress={() => openTab(navigation, 'Learn')}
        />
      </Inline>
    </>
  );
  return (
    <Occasion
      {...(left.length > 0 ? won : ALL_ALONE)}
      stickers={startingStickers({ lastLayer: goal.cube.lastLayer })}
      footer={footer}
    >
      {left.length < beginnerSteps.length ? (
        <StepTrack isDone={(step) => !left.includes(step)} what="done by yourself" />
      ) : (
        <StepTrack isDone={() => true} />
      )}
    </Occasion>
  );
}

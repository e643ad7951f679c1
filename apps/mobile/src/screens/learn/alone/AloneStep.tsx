import { stepHeading, stepsNeedingHelp, type BeginnerStep } from '@cube-timer/core/coach/beginner';
import { startingStickers } from '@cube-timer/core/lessons';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ChoiceOfWays, SubHeading } from '../../../components/coach/parts';
import { HandsFreeScope } from '../../../components/viewer/hands-free';
import { ViewerPanes } from '../../../components/viewer/ViewerPanes';
import { SpokenPaging } from '../../../components/viewer/VoiceOptions';
import { useScreenAwake } from '../../../lib/device/keep-awake';
import { useCompletedLessons } from '../../../store/lesson-progress';
import { AppText } from '../../../ui/AppText';
import { Cube3D } from '../../../ui/cube/Cube3D';
import { Column } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { StepTrack } from '../steps/StepTrack';

interface AloneStepProps {
  step: BeginnerStep;
  /** What to do with the cube first. */
  preparation?: string;
  onHelp: () => void;
  onDone: () => void;
  children?: ReactNode;
}

/** Shows a step's goal, and nothing of how to reach it. */
export function AloneStep({
  step,
  preparation,
  onHelp,
  onDone,
  children,
}: AloneStepProps): ReactElement {
  useScreenAwake(useIsFocused());
  const left: number[] = stepsNeedingHelp(useCompletedLessons());
  const { text, cube } = step.goal;
  return (
    <Page
      title={stepHeading(step)}
      footer={
        <ChoiceOfWays
          main={{ label: 'I did it. Check', onPress: onDone }}
          other={{ label: 'I need help', onPress: onHelp }}
        />
      }
    >
      <ViewerPanes
        intro={
          <Column gap="xs">
            <SubHeading>Do this whole step yourself</SubHeading>
            {preparation !== undefined && <AppText bold>{preparation}</AppText>}
            <AppText>{text}</AppText>
          </Column>
        }
        stage={<Cube3D stickers={startingStickers(cube)} view={cube.view} />}
      >
        <StepTrack isDone={(number) => !left.includes(number)} what="done by yourself" />
        <HandsFreeScope>
          <SpokenPaging unobtrusive onNext={onDone} onPrevious={onHelp} />
        </HandsFreeScope>
        {children}
      </ViewerPanes>
    </Page>
  );
}

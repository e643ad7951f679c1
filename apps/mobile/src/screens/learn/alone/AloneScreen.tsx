import {
  STEP_NUMBERS,
  beginnerSteps,
  helpWith,
  lessonsAfter,
  pictureWin,
  stepHeading,
  stepNumbered,
  type BeginnerStep,
} from '@cube-timer/core/coach/beginner';
import { useState, type ReactElement } from 'react';
import { NoSuchPage } from '../../../components/NoSuchPage';
import { ChoiceOfWays } from '../../../components/coach/parts';
import { finishStep } from '../../../flows/first-solve';
import { useOwnColours } from '../../../flows/own-colours';
import { reportingFailure } from '../../../flows/report-failure';
import { markLessons, useCompletedLessons } from '../../../store/lesson-progress';
import type { ScreenProps } from '../../../types/routes';
import { Page } from '../../../ui/Page';
import { LinkRow } from '../../../ui/rows';
import { StepCheck } from '../steps/StepCheck';
import { StepWon } from '../steps/StepWon';
import { AloneStep } from './AloneStep';
import { LessHelp } from './LessHelp';

const ALL_ALONE = Object.fromEntries(
  STEP_NUMBERS.flatMap((step) => Object.entries(lessonsAfter(step, 'alone'))),
);

interface AlonePagesProps extends Pick<ScreenProps<'Alone'>, 'navigation'> {
  step: BeginnerStep;
  /** Left out when coming from Learn or Train, with no solve under way. */
  part: string | undefined;
  /** Kept in the address, so that a reload doesn't pass the step as done alone. */
  helped: boolean;
}

function preparationFor({ number }: BeginnerStep): string {
  if (number === 1) return 'Mix up your cube.';
  return `Mix up your cube, and solve it to the end of step ${number - 1}.`;
}

function AlonePages({ step, part, helped, navigation }: AlonePagesProps): ReactElement {
  const help = helpWith(step.number, useCompletedLessons());
  const [begun, setBegun] = useState(part !== undefined || helped || help !== 'asked');
  const [finished, setFinished] = useState<{ undo: () => void }>();
  const isLast = step.number === beginnerSteps.length;

  const onward = (): void =>
    isLast
      ? navigation.replace('FirstSolve')
      : navigation.replace('Alone', { step: String(step.number + 1), part: 'do' });
  const askForHelp = (): void => {
    navigation.setParams({ helped: 'yes' });
    void reportingFailure(markLessons(lessonsAfter(step.number, 'helped')));
    navigation.navigate('Stuck', { step: String(step.number) });
  };
  const finish = async (): Promise<void> => {
    const undo = await finishStep(step.number, helped ? {} : lessonsAfter(step.number, 'alone'));
    if (undo && isLast) onward();
    else if (undo) setFinished({ undo });
  };
  const finishAll = async (): Promise<void> => {
    if (await finishStep(7, ALL_ALONE)) navigation.replace('FirstSolve');
  };
  const alreadyAble = (
    <LinkRow label="I can already do all seven alone" onPress={() => void finishAll()} />
  );

  if (finished) {
    const text = helped ? 'Next time, try it with no help.' : 'And you did it all by yourself.';
    const notYet = (): void => {
      finished.undo();
      setFinished(undefined);
    };
    return <StepWon win={{ ...pictureWin(step), text }} onNext={onward} onNotYet={notYet} />;
  }
  if (!begun) {
    return (
      <LessHelp step={step} onAlone={() => setBegun(true)}>
        {alreadyAble}
      </LessHelp>
    );
  }
  if (part === 'check') {
    return (
      <Page
        title={stepHeading(step)}
        footer={
          <ChoiceOfWays
            main={{ label: 'My cube matches', onPress: () => void finish() }}
            other={{ label: 'Mine looks different', onPress: askForHelp }}
          />
        }
      >
        <StepCheck step={step} />
      </Page>
    );
  }
  return (
    <AloneStep
      step={step}
      preparation={part === undefined ? preparationFor(step) : undefined}
      onHelp={askForHelp}
      onDone={() => navigation.setParams({ part: 'check' })}
    >
      <LinkRow label="My cube is already past this step" onPress={onward} />
      {part === undefined && alreadyAble}
    </AloneStep>
  );
}

/** One step with no coaching, then its check. The app doesn't know the cube, so it takes their word. */
export function AloneScreen({ route: { params }, navigation }: ScreenProps<'Alone'>): ReactElement {
  const step = useOwnColours(stepNumbered(params.step));
  if (!step) return <NoSuchPage thing="Step" />;
  return (
    <AlonePages
      key={step.number}
      step={step}
      part={params.part}
      helped={params.helped !== undefined}
      navigation={navigation}
    />
  );
}

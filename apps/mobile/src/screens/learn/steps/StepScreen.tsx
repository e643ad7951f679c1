import {
  beginnerSteps,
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
import { useCoachPlace } from '../../../store/coach-place';
import { markLessons, useCompletedLessons } from '../../../store/lesson-progress';
import type { ScreenProps } from '../../../types/routes';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Inline } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { Selector } from '../../../ui/Selector';
import { LessonPlayer } from '../lessons/LessonPlayer';
import { CasePicker } from './CasePicker';
import { StepCheck } from './StepCheck';
import { StepGoal } from './StepGoal';
import { StepWon } from './StepWon';
import { usePrimer } from './use-primer';

const PARTS = [
  { value: 'goal', label: 'Goal' },
  { value: 'cases', label: 'Mine looks like this' },
  { value: 'check', label: 'Check' },
] as const;

interface StepPagesProps extends Pick<ScreenProps<'Step'>, 'navigation'> {
  step: BeginnerStep;
  part: (typeof PARTS)[number]['value'];
}

function StepPages({ step, part, navigation }: StepPagesProps): ReactElement {
  const isDone = useCompletedLessons().has(step.lessonId);
  const coached = useCoachPlace();
  const primer = usePrimer(step);
  const [finished, setFinished] = useState<{ undo: () => void }>();
  const params = { step: String(step.number) };
  const following = beginnerSteps.at(step.number);

  if (finished && following) {
    const notYet = (): void => {
      finished.undo();
      setFinished(undefined);
    };
    return (
      <StepWon
        win={pictureWin(step)}
        onNext={() => navigation.replace('Step', { step: String(following.number) })}
        onNotYet={notYet}
      />
    );
  }
  if (primer && part === 'goal' && !isDone) return <LessonPlayer {...primer} />;

  const show = (chosen: typeof part): void => navigation.setParams({ part: chosen });
  const finish = async (): Promise<void> => {
    const undo = await finishStep(step.number);
    if (undo && following) setFinished({ undo });
    else if (undo) navigation.replace('FirstSolve');
  };
  const unmark = (): void => void reportingFailure(markLessons({ [step.lessonId]: false }));

  const footers = {
    goal: (
      <ChoiceOfWays
        main={{ label: 'Show me the moves', onPress: () => show('cases') }}
        other={{
          label: 'Coach my own cube',
          onPress: () =>
            coached
              ? navigation.popTo('Coach')
              : navigation.navigate('Scan', { method: 'beginner' }),
        }}
      />
    ),
    cases: (
      <ChoiceOfWays
        main={{ label: 'I think it’s done', onPress: () => show('check') }}
        other={{
          label: 'Stuck? Scan your cube',
          onPress: () => navigation.navigate('Scan', { method: 'beginner' }),
        }}
      />
    ),
    check: (
      <ChoiceOfWays
        main={{ label: 'My cube matches', onPress: () => void finish() }}
        other={{
          label: 'Mine looks different',
          onPress: () => navigation.navigate('Stuck', params),
        }}
      />
    ),
  };
  return (
    <Page title={stepHeading(step)} scrollKey={part} footer={footers[part]}>
      {isDone && (
        <Inline spread wrap>
          <Chip label="Done" tone="success" />
          <Button
            kind="quiet"
            icon="arrow-undo-outline"
            label="Mark as not done"
            onPress={unmark}
          />
        </Inline>
      )}
      <Selector label="Part of the step" choices={PARTS} value={part} onChange={show} />
      {part === 'goal' && <StepGoal step={step} />}
      {part === 'cases' && (
        <CasePicker
          step={step}
          onPick={(caseId) => navigation.navigate('StepCase', { ...params, caseId })}
        />
      )}
      {part === 'check' && <StepCheck step={step} />}
    </Page>
  );
}

export function StepScreen({ route: { params }, navigation }: ScreenProps<'Step'>): ReactElement {
  const step = useOwnColours(stepNumbered(params.step));
  if (!step) return <NoSuchPage thing="Step" />;
  const part = PARTS.find(({ value }) => value === params.part)?.value ?? 'goal';
  return <StepPages key={step.number} step={step} part={part} navigation={navigation} />;
}

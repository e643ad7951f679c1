import { beginnerSteps, stepNumbered } from '@cube-timer/core/coach/beginner';
import type { ReactElement } from 'react';
import { reportingFailure } from '../../../flows/report-failure';
import { completeLesson, useCompletedLessons } from '../../../store/lesson-progress';
import type { ScreenProps } from '../../../types/routes';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Page } from '../../../ui/Page';
import { Selector } from '../../../ui/Selector';
import { CasePicker } from './CasePicker';
import { ChoiceOfWays } from '../../../components/coach/parts';
import { NoSuchStep } from './NoSuchStep';
import { StepCheck } from './StepCheck';
import { StepGoal } from './StepGoal';

const PARTS = [
  { value: 'goal', label: 'Goal' },
  { value: 'cases', label: 'Mine looks like this' },
  { value: 'check', label: 'Check' },
] as const;

export function StepScreen({ route: { params }, navigation }: ScreenProps<'Step'>): ReactElement {
  const completed = useCompletedLessons();
  const step = stepNumbered(params.step);
  if (!step) return <NoSuchStep />;

  const part = PARTS.find(({ value }) => value === params.part)?.value ?? 'goal';
  const show = (chosen: typeof part): void => navigation.setParams({ part: chosen });
  const scan = (): void => navigation.navigate('Scan');
  const finish = async (): Promise<void> => {
    if (!(await reportingFailure(completeLesson(step.lessonId)))) return;
    if (step.number === beginnerSteps.length) navigation.replace('FirstSolve');
    else navigation.replace('Step', { step: String(step.number + 1) });
  };

  const footers = {
    goal: <Button kind="primary" label="Show me the moves" onPress={() => show('cases')} />,
    cases: (
      <ChoiceOfWays
        main={{ label: 'I think it’s done', onPress: () => show('check') }}
        other={{ label: 'Stuck? Scan your cube', onPress: scan }}
      />
    ),
    check: (
      <ChoiceOfWays
        main={{ label: 'My cube matches', onPress: () => void finish() }}
        other={{ label: 'Mine looks different', onPress: scan }}
      />
    ),
  };
  return (
    <Page
      title={`Step ${step.number} of ${beginnerSteps.length}: ${step.title}`}
      actions={completed.has(step.lessonId) && <Chip label="Done" tone="success" />}
      scrollKey={part}
      footer={footers[part]}
    >
      <Selector label="Part of the step" choices={PARTS} value={part} onChange={show} />
      {part === 'goal' && <StepGoal step={step} />}
      {part === 'cases' && (
        <CasePicker
          step={step}
          onPick={(caseId) => navigation.navigate('StepCase', { step: params.step, caseId })}
        />
      )}
      {part === 'check' && <StepCheck step={step} />}
    </Page>
  );
}

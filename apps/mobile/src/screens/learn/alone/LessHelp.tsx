import type { BeginnerStep } from '@cube-timer/core/coach/beginner';
import type { ReactElement } from 'react';
import { ChoiceOfWays, SubHeading } from '../../../components/coach/parts';
import { useAppNavigation } from '../../../flows/app-navigation';
import { AppText } from '../../../ui/AppText';
import { NumberedList } from '../../../ui/NumberedList';
import { Page } from '../../../ui/Page';
import { MemoryLinks } from './MemoryLinks';

const PLAN = [
  'Mix up your cube, and show it to the coach.',
  'The coach asks you to find each piece and choose its moves. It shows you if you need it.',
  'When you know a step’s answers, you get the whole step to yourself.',
];

interface LessHelpProps {
  step: BeginnerStep;
  onAlone: () => void;
  children: ReactElement;
}

/** Leads someone who has only followed a step so far to the coach's questions. */
export function LessHelp({ step, onAlone, children }: LessHelpProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Page
      title="Solve it by yourself"
      footer={
        <ChoiceOfWays
          main={{ label: 'Start with the coach', onPress: () => navigation.replace('Coach') }}
          other={{ label: `Try step ${step.number} alone`, onPress: onAlone }}
        />
      }
    >
      <SubHeading>This time, the coach asks first</SubHeading>
      <NumberedList items={PLAN} />
      <AppText tone="muted">Most people need a few solves. That is how it sticks.</AppText>
      <MemoryLinks />
      {children}
    </Page>
  );
}

import type { ReactElement } from 'react';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { TwoPanes } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { DrillSetup } from './DrillSetup';
import { MinutesSetting, RoutineCard } from './routine/RoutineCard';
import { GoalPrompt, RoutineReason } from './routine/RoutineReason';
import { useTrainingDay } from '../../flows/train/routine';

export function TrainScreen(): ReactElement {
  const day = useTrainingDay();
  return (
    <Page title="Train">
      {day ? (
        <TwoPanes
          first={
            <>
              {day.reached && <GoalPrompt reached={day.reached} />}
              <RoutineCard day={day} />
              <MinutesSetting />
            </>
          }
          second={
            <>
              <RoutineReason day={day} />
              <DrillSetup today={day.plan.date} />
            </>
          }
        />
      ) : (
        <EmptyNotice title="Reading your history" detail="Today’s routine follows in a moment." />
      )}
    </Page>
  );
}

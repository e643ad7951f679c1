import type { ReactElement } from 'react';
import { PlacementPrompt } from '../../components/train/PlacementPrompt';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { TwoPanes } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { DrillSetup, PracticeList } from './DrillSetup';
import { RoutineCard, RoutineSettings } from './routine/RoutineCard';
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
              <PlacementPrompt path={day.path} />
              <RoutineSettings onCourse={day.path.tasks.length > 0} />
            </>
          }
          second={
            <>
              {day.path.tasks.length === 0 && <RoutineReason day={day} />}
              <DrillSetup today={day.plan.date} />
              <PracticeList />
            </>
          }
        />
      ) : (
        <EmptyNotice title="Reading your history" detail="Today’s routine follows in a moment." />
      )}
    </Page>
  );
}

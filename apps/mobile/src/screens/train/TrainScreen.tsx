import type { ReactElement } from 'react';
import { PlacementPrompt } from '../../components/train/PlacementPrompt';
import { Banner } from '../../ui/Banner';
import { useIsCramped } from '../../ui/cube/stage-room';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { TwoPanes } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { DrillSetup, PracticeList } from './DrillSetup';
import { RoutineCard, RoutineSettings, StartButton } from './routine/RoutineCard';
import { GoalPrompt, RoutineReason } from './routine/RoutineReason';
import { useTrainingDay } from '../../flows/train/routine';

export function TrainScreen(): ReactElement {
  const day = useTrainingDay();
  const finished = day !== null && day.plan.completedBlocks === day.plan.blocks.length;
  const start = day && !finished && <StartButton day={day} />;
  // On a small phone the blocks can fill the screen, and would push the button out of sight.
  const pinned = useIsCramped();
  return (
    <Page title="Train" footer={pinned && start}>
      {day ? (
        <TwoPanes
          first={
            <>
              {day.reached && <GoalPrompt reached={day.reached} />}
              <RoutineCard day={day}>
                {!pinned && start}
                {finished && (
                  <Banner
                    tone="success"
                    text="Today’s routine is done. There is a new one tomorrow."
                  />
                )}
              </RoutineCard>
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

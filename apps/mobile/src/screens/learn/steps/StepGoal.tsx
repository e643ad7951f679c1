import { startingStickers } from '@cube-timer/core/lessons';
import { NAMED_SEQUENCES, type BeginnerStep } from '@cube-timer/core/coach/beginner';
import type { ReactElement } from 'react';
import { ViewerPanes } from '../../../components/viewer/ViewerPanes';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { Cube3D } from '../../../ui/cube/Cube3D';
import { Inline } from '../../../ui/layout';
import { NumberedList } from '../../../ui/NumberedList';
import { SubHeading } from '../../../components/coach/parts';

export function StepGoal({ step }: { step: BeginnerStep }): ReactElement {
  const { goal, hold, warning, method, sequences } = step;
  return (
    <ViewerPanes
      intro={<AppText>{goal.text}</AppText>}
      stage={
        <Cube3D
          stickers={startingStickers(goal.cube)}
          view={goal.cube.view}
          caption={`Drag to look round.${goal.cube.focus ? ' Grey pieces don’t matter yet.' : ''}`}
        />
      }
    >
      {warning !== undefined && <Banner tone="warning" text={warning} />}
      <SubHeading>How to do it</SubHeading>
      <AppText bold>{hold}</AppText>
      <NumberedList items={method} />
      {sequences && (
        <Card>
          {sequences.map((name) => (
            <Inline key={name} wrap spread>
              <AppText bold>{name}</AppText>
              <AppText variant="heading">{NAMED_SEQUENCES[name]}</AppText>
            </Inline>
          ))}
        </Card>
      )}
    </ViewerPanes>
  );
}

import { startingStickers } from '@cube-timer/core/lessons';
import type { BeginnerStep } from '@cube-timer/core/coach/beginner';
import type { ReactElement } from 'react';
import { ViewerPanes } from '../../../components/viewer/ViewerPanes';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { Cube3D } from '../../../ui/cube/Cube3D';
import { Column } from '../../../ui/layout';
import { SubHeading } from '../../../components/coach/parts';

export function StepCheck({
  step: { goal, done, mistakes },
}: {
  step: BeginnerStep;
}): ReactElement {
  return (
    <ViewerPanes
      intro={
        <Column gap="xs">
          <SubHeading>Is it done?</SubHeading>
          <AppText>{done}</AppText>
        </Column>
      }
      stage={<Cube3D stickers={startingStickers(goal.cube)} view={goal.cube.view} />}
    >
      <SubHeading>Usual mistakes</SubHeading>
      {mistakes.map(({ title, text }) => (
        <Card key={title} title={title} detail={text} />
      ))}
    </ViewerPanes>
  );
}

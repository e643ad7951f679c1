import {
  beginnerSteps,
  planForStickers,
  type CoachInstruction,
} from '@cube-timer/core/coach/beginner';
import { useMemo, type ReactElement } from 'react';
import { openTab, useAppNavigation } from '../../flows/app-navigation';
import { ViewerPanes } from '../../components/viewer/ViewerPanes';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Cube3D } from '../../ui/cube/Cube3D';
import { Column } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { ProgressBar } from '../../ui/ProgressBar';
import { BarButton } from './BarButton';

function NextInstruction({ next }: { next: CoachInstruction }): ReactElement {
  const navigation = useAppNavigation();
  const step = String(next.step);
  return (
    <>
      <Card testID="next-instruction" title={`Next: ${next.title}`}>
        <AppText>
          {next.hold} {next.why}
        </AppText>
        <AppText bold>{next.actions.map(({ words }) => words).join(' ')}</AppText>
      </Card>
      <Button label={`Learn step ${step}`} onPress={() => navigation.navigate('Step', { step })} />
    </>
  );
}

/** Where a legal cube stands in the seven steps, and the first thing to do with it. */
export function ScanOutcome({
  stickers,
  onEdit,
}: {
  stickers: string;
  onEdit: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const next = useMemo(() => planForStickers(stickers).at(0), [stickers]);
  const onward = next
    ? { label: 'Show me, on my cube', onPress: () => navigation.popTo('Coach', { stickers }) }
    : { label: 'Time a solve', onPress: () => openTab(navigation, 'Timer', { mode: 'beginner' }) };
  const total = beginnerSteps.length;
  const standing = (
    <Column gap="xs">
      <AppText role="heading" variant="title">
        {next ? `You are on step ${next.step}` : 'Your cube is solved'}
      </AppText>
      <AppText tone="muted">
        {next ? beginnerSteps[next.step - 1].title : 'Mix it up and solve it again.'}
      </AppText>
      <ProgressBar label="Steps done" done={next ? next.step - 1 : total} total={total} />
    </Column>
  );
  return (
    <Page
      title="Your cube"
      actions={<BarButton label="Edit colours" onPress={onEdit} />}
      footer={<Button kind="primary" {...onward} />}
    >
      <ViewerPanes intro={standing} stage={<Cube3D stickers={next?.held ?? stickers} />}>
        {next && <NextInstruction next={next} />}
      </ViewerPanes>
    </Page>
  );
}

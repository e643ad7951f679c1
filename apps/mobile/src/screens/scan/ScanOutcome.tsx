import { beginnerSteps, planForStickers } from '@cube-timer/core/teaching';
import { useMemo, type ReactElement } from 'react';
import { openTab, useAppNavigation } from '../../flows/app-navigation';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Cube3D } from '../../ui/cube/Cube3D';
import { Column, Inline, TwoPanes } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { ProgressBar } from '../../ui/ProgressBar';

/** Where a legal cube stands in the seven steps, and the first thing to do with it. */
export function ScanOutcome({
  stickers,
  onRescan,
}: {
  stickers: string;
  onRescan: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const next = useMemo(() => planForStickers(stickers).at(0), [stickers]);
  const again = <Button grow label="Scan again" onPress={onRescan} />;
  if (!next) {
    const time = (): void => openTab(navigation, 'Timer', { mode: 'beginner' });
    return (
      <Page
        title="Your cube"
        footer={
          <Inline>
            {again}
            <Button grow kind="primary" label="Time a solve" onPress={time} />
          </Inline>
        }
      >
        <AppText role="heading" variant="title">
          Your cube is solved
        </AppText>
        <AppText tone="muted">Every face is one colour. Mix it up and solve it again.</AppText>
        <Cube3D stickers={stickers} />
      </Page>
    );
  }
  const step = String(next.step);
  return (
    <Page
      title="Your cube"
      footer={
        <>
          <Button
            kind="primary"
            label="Show me, on my cube"
            onPress={() => navigation.popTo('Coach', { stickers })}
          />
          <Inline>
            {again}
            <Button
              grow
              label={`Learn step ${step}`}
              onPress={() => navigation.navigate('Step', { step })}
            />
          </Inline>
        </>
      }
    >
      <Column gap="xs">
        <AppText role="heading" variant="title">
          You are on step {step}
        </AppText>
        <AppText tone="muted">{beginnerSteps[next.step - 1].title}</AppText>
        <ProgressBar label="Steps done" done={next.step - 1} total={beginnerSteps.length} />
      </Column>
      <TwoPanes
        first={<Cube3D stickers={next.held} />}
        second={
          <Card title="What to do next">
            <AppText testID="next-instruction">{next.instruction}</AppText>
          </Card>
        }
      />
    </Page>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../flows/app-navigation';
import { PRACTICE_WORDS } from '../../../flows/train/open';
import { AppText, LimitedText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Column, Inline, TwoPanes, useIsSideways } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { TargetProgress } from '../TargetProgress';
import { PracticeTrendCard } from './PracticeTrendCard';
import type { PracticeRun } from './use-practice';

interface PracticePageProps {
  run: PracticeRun;
  target: number | undefined;
  /** How to make the scramble. */
  hold: string;
  task: string;
  /** The ways on to the next scramble. */
  buttons: ReactNode;
  /** Goes with the choice of timing. */
  setting?: ReactNode;
  children?: ReactNode;
}

/** Leaves once a block of the routine has been made. */
export function DoneButton({
  run,
  target,
}: Pick<PracticePageProps, 'run' | 'target'>): ReactElement | null {
  const navigation = useAppNavigation();
  if (target === undefined || run.turn.count < target) return null;
  return <Button label="Done" onPress={() => navigation.goBack()} />;
}

export function PracticePage({
  run,
  target,
  hold,
  task,
  buttons,
  setting,
  children,
}: PracticePageProps): ReactElement {
  const { practice, turn } = run;
  const sideways = useIsSideways();
  return (
    <View style={styles.fill}>
      <Page
        title={PRACTICE_WORDS[practice].title}
        actions={<DoneButton run={run} target={target} />}
        scrollKey={turn}
        footerBeside={sideways}
        footer={
          <>
            {run.lastResult}
            {run.pad}
            <Inline>{buttons}</Inline>
          </>
        }
      >
        {target !== undefined && <TargetProgress done={turn.count} target={target} />}
        {run.notice}
        <TwoPanes
          stacked={sideways}
          first={
            <>
              <LimitedText>
                <Column gap="xs">
                  <AppText variant="caption" tone="muted">
                    {hold}
                  </AppText>
                  <AppText variant="title" testID={`${practice}-scramble`}>
                    {turn.task.scramble}
                  </AppText>
                </Column>
              </LimitedText>
              <AppText variant="label">{task}</AppText>
              {children}
            </>
          }
          second={
            <>
              {setting}
              {run.chooser}
              <PracticeTrendCard practice={practice} turns={turn.task.turns} />
            </>
          }
        />
      </Page>
      {run.overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

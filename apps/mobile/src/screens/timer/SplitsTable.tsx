import { STAGES, STAGE_NAMES, formatTime } from '@cube-timer/core/results';
import { shownSplitsMs, splitPercentages } from '@cube-timer/core/timer';
import type { Solve } from '@cube-timer/shared/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { clearSplits } from '../../flows/timer/edit-solve';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Inline } from '../../ui/layout';
import { SplitBar } from '../../ui/timer/SplitBar';
import { StageDot } from '../../ui/timer/SplitTimes';
import { judgeSplits } from './stage-verdict';

export function SplitsTable({ solve }: { solve: Solve }): ReactElement | null {
  const splits = judgeSplits(solve);
  if (!splits) return null;
  const { splitsMs, marked, verdict } = splits;
  const shownMs = shownSplitsMs(splitsMs);
  const percentages = splitPercentages(splitsMs);
  return (
    <Card title="Splits" detail={verdict}>
      <SplitBar splitsMs={splitsMs} marked={marked} />
      <Column role="table" aria-label="Splits" gap="xs">
        {STAGES.map((stage, index) => (
          <Inline key={stage} role="row">
            <Inline role="rowheader" style={styles.cell}>
              <StageDot stage={stage} />
              <AppText bold={stage === marked}>{STAGE_NAMES[stage]}</AppText>
            </Inline>
            <AppText
              role="cell"
              testID={`split-${stage}`}
              bold={stage === marked}
              tabular
              style={styles.number}
            >
              {formatTime(shownMs[index])}
            </AppText>
            <AppText role="cell" tone="muted" tabular style={styles.number}>
              {percentages[index]}%
            </AppText>
          </Inline>
        ))}
      </Column>
      <Button
        label="Clear splits"
        accessibilityHint="For splits that were misheard. The time is kept."
        onPress={() => clearSplits(solve)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  number: { flex: 1, textAlign: 'right' },
});

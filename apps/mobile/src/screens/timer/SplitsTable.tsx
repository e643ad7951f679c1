import { keywordNames } from '@cube-timer/core/keywords';
import { STAGES, STAGE_NAMES, formatTime } from '@cube-timer/core/results';
import {
  hasExtraChecks,
  isCountedMark,
  questionOn,
  shownSplitsMs,
  splitPercentages,
} from '@cube-timer/core/timer';
import type { Solve } from '@cube-timer/shared/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useJudgedSplits } from '../../flows/stats';
import { clearSplits } from '../../flows/timer/edit-solve';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Inline } from '../../ui/layout';
import { MarkLine } from '../../ui/timer/MarkLine';
import { SplitBar, type SplitsProps } from '../../ui/timer/SplitBar';
import { StageDot } from '../../ui/timer/SplitTimes';
import { CheckPicker } from './CheckPicker';

function SplitRows({ splitsMs, marked }: SplitsProps): ReactElement {
  const shownMs = shownSplitsMs(splitsMs);
  const percentages = splitPercentages(splitsMs);
  return (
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
  );
}

/** The splits, and every mark that was heard. */
export function SplitsTable({ solve }: { solve: Solve }): ReactElement | null {
  const [picking, setPicking] = useState(false);
  const splits = useJudgedSplits(solve);
  const marks = solve.marks?.map((mark) => ({
    name: mark.source === 'touch' ? 'Tap' : keywordNames()[mark.word],
    atMs: mark.atMs,
    counted: isCountedMark(mark, solve),
  }));
  if (!splits && !marks?.length) return null;
  // While the Checks are in question, the picker is open above.
  const canPick = hasExtraChecks(solve) && questionOn(solve) !== 'checks';
  return (
    <Card title={splits ? 'Splits' : 'What was heard'} detail={splits?.verdict}>
      {marks?.length ? (
        <MarkLine timeMs={solve.timeMs} splits={splits} marks={marks} />
      ) : (
        splits && <SplitBar {...splits} />
      )}
      {splits && <SplitRows {...splits} />}
      {canPick && picking ? (
        <CheckPicker key={solve.timeMs} solve={solve} onPicked={() => setPicking(false)} />
      ) : (
        <Inline>
          {canPick && <Button grow label="Pick Checks" onPress={() => setPicking(true)} />}
          {splits && (
            <Button
              grow
              label="Clear splits"
              accessibilityHint="For splits that were misheard. The time is kept."
              onPress={() => clearSplits(solve)}
            />
          )}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  number: { flex: 1, textAlign: 'right' },
});

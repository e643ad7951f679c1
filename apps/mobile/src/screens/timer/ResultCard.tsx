import { countedMs, formatTime } from '@cube-timer/core/times';
import type { SolveTiming } from '@cube-timer/core/timing';
import type { Solve, Splits } from '@cube-timer/shared/records';
import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../flows/app-navigation';
import { deleteSolve, editSolve } from '../../flows/timer/edit-solve';
import type { ShownResult } from '../../store/last-solve';
import { useFromRecords } from '../../store/records';
import { solveStats } from '../../store/solve-stats';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Column, Inline } from '../../ui/layout';
import { SplitBar } from '../../ui/timer/SplitBar';
import { SplitTimes } from '../../ui/timer/SplitTimes';
import { PenaltyEditor, PenaltyQuestion } from './PenaltyEditor';
import { describeVerdict, remarkOn } from './solve-remarks';
import { verdictOn } from './stage-verdict';
import { useTimerFit } from './timer-fit';

function SplitSummary({ id, splitsMs }: { id: string; splitsMs: Splits }): ReactElement {
  const verdict = verdictOn(id, splitsMs);
  const marked = 'stage' in verdict ? verdict.stage : null;
  return (
    <Column gap="xs">
      <SplitBar splitsMs={splitsMs} marked={marked} />
      <SplitTimes splitsMs={splitsMs} marked={marked} />
      <AppText variant="label" centred>
        {describeVerdict(verdict)}
      </AppText>
    </Column>
  );
}

function EarlierStop({ id, earlier }: { id: string; earlier: SolveTiming }): ReactElement {
  const { timeMs, splitsMs, markSources, voiceLost } = earlier;
  return (
    <Inline spread>
      <AppText variant="label" style={styles.question}>
        Did you stop earlier?
      </AppText>
      <Button
        kind="primary"
        label={`Use ${formatTime(timeMs)}`}
        onPress={() => editSolve(id, { timeMs, splitsMs, markSources, voiceLost })}
      />
    </Inline>
  );
}

/** What follows the time after a solve. Key it by the solve. */
export function ResultCard({
  solve,
  bestBeforeMs,
  earlier,
}: ShownResult & { solve: Solve }): ReactElement {
  const navigation = useAppNavigation();
  const fit = useTimerFit();
  const [asking, setAsking] = useState(solve.mode === 'beginner');
  const best = useFromRecords(
    () =>
      bestBeforeMs !== null &&
      countedMs(solve) < bestBeforeMs &&
      countedMs(solve) === solveStats.bestSingleMs(),
  );
  const remark = remarkOn(solve);
  return (
    <Column
      role="group"
      aria-label="Result"
      gap={fit === 'sideways' || fit === 'compact' ? 'xs' : 'md'}
      style={styles.card}
    >
      {best && (
        <View style={styles.best}>
          <Chip inverted label="New best" />
        </View>
      )}
      {solve.splitsMs && <SplitSummary id={solve.id} splitsMs={solve.splitsMs} />}
      {remark !== null && (
        <AppText variant="label" tone="muted" centred>
          {remark}
        </AppText>
      )}
      {earlier && earlier.timeMs !== solve.timeMs && (
        <EarlierStop id={solve.id} earlier={earlier} />
      )}
      {asking ? (
        <PenaltyQuestion solve={solve} onAnswered={() => setAsking(false)} />
      ) : (
        <Inline wrap gap="xs">
          <View style={styles.penalty}>
            <PenaltyEditor solve={solve} />
          </View>
          <Button
            kind="quiet"
            label="Details"
            onPress={() => navigation.navigate('SolveDetail', { solveId: solve.id })}
          />
          <IconButton label="Delete" icon="trash-outline" onPress={() => deleteSolve(solve)} />
        </Inline>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', width: '100%', maxWidth: SIZES.sheet, paddingBottom: SPACE.xs },
  best: { alignSelf: 'center', marginTop: -SPACE.sm },
  question: { flexShrink: 1 },
  penalty: { flexGrow: 1 },
});

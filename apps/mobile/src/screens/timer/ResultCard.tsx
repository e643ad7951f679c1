import { countedMs, formatResult, formatTime } from '@cube-timer/core/results';
import type { SolveTiming } from '@cube-timer/core/timer';
import type { Solve } from '@cube-timer/shared/records';
import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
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
import { remarkOn } from './solve-remarks';
import { judgeSplits } from './stage-verdict';
import { FIT_GAPS, useTimerFit } from './timer-fit';

function EarlierStop({ id, earlier }: { id: string; earlier: SolveTiming }): ReactElement {
  const { timeMs, splitsMs, markSources, voiceLost } = earlier;
  return (
    <Inline spread>
      <AppText variant="label" style={styles.words}>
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
  hint,
}: ShownResult & { solve: Solve; hint: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const fit = useTimerFit();
  const [asking, setAsking] = useState(solve.mode === 'beginner');
  const best = useFromRecords(
    () =>
      bestBeforeMs !== null &&
      countedMs(solve) < bestBeforeMs &&
      countedMs(solve) === solveStats.bestSingleMs(),
  );
  const result = formatResult(solve);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(result);
  }, [result]);
  const splits = judgeSplits(solve);
  const remark = splits?.verdict ?? remarkOn(solve);
  return (
    <Column role="group" aria-label="Result" gap={FIT_GAPS[fit]} style={styles.card}>
      {splits && (
        <Column gap="xs">
          <SplitBar {...splits} />
          <SplitTimes {...splits} />
        </Column>
      )}
      {(best || remark !== null) && (
        <Inline wrap style={styles.remarks}>
          {best && <Chip inverted label="New best" />}
          {remark !== null && (
            <AppText variant="label" centred style={styles.words}>
              {remark}
            </AppText>
          )}
        </Inline>
      )}
      {earlier && earlier.timeMs !== solve.timeMs && (
        <EarlierStop id={solve.id} earlier={earlier} />
      )}
      {asking ? (
        <PenaltyQuestion solve={solve} onAnswered={() => setAsking(false)} />
      ) : (
        <>
          {hint}
          <Inline wrap gap="xs" style={styles.controls}>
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
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.sheet,
    paddingBottom: SPACE.xs,
  },
  remarks: { justifyContent: 'center' },
  words: { flexShrink: 1 },
  // Away from the middle of the screen, where a hand lands to start the next solve.
  controls: { marginTop: 'auto' },
  penalty: { flexGrow: 1 },
});

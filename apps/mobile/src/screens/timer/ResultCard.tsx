import { formatResult } from '@cube-timer/core/results';
import type { JudgedSplits } from '@cube-timer/core/stats';
import { checksOf, hasExtraChecks, questionOn } from '@cube-timer/core/timer';
import type { Solve } from '@cube-timer/shared/records';
import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import { memo, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useAppNavigation } from '../../flows/app-navigation';
import { useGoodSolve } from '../../flows/good-solve';
import { useJudgedSplits, useNewBests } from '../../flows/stats';
import { deleteSolve } from '../../flows/timer/edit-solve';
import { isTiming, useTimerState } from '../../store/timer-state';
import { AppText, LimitedText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Column, Inline } from '../../ui/layout';
import { lazyPart } from '../../ui/lazy-part';
import { themedStyles } from '../../ui/palette';
import { SplitBar } from '../../ui/timer/SplitBar';
import { SplitTimes } from '../../ui/timer/SplitTimes';
import { PenaltyEditor, PenaltyQuestion } from './PenaltyEditor';
import { RETRY_REMARK, remarksOn } from './solve-remarks';
import { SolveQuestion } from './SolveQuestion';
import type { SolveSheetPage } from './SolveSheet';
import { LARGE_TEXT_MAX_SCALE, useTimerLook, type TimerFit } from './timer-fit';

const SolveSheet = lazyPart(async () => (await import('./SolveSheet')).SolveSheet);

/** Of the bests after the first. Any more share one chip, without their times. */
const BESTS_IN_FULL: Record<TimerFit, number> = {
  sideways: 1,
  compact: 1,
  regular: 2,
  roomy: Infinity,
};

/** What stands out about a solve. The verdict on its stages gives way to a question, or to the recap. */
function Remarks({
  solve,
  splits,
  besideVerdict,
}: {
  solve: Solve;
  splits: JudgedSplits | null;
  besideVerdict: ReactNode;
}): ReactElement | null {
  const styles = useStyles();
  const { fit, words, recapping } = useTimerLook();
  const [best, ...otherBests] = useNewBests(solve);
  const question = questionOn(solve);
  const tags = [
    ...(solve.retry ? [RETRY_REMARK] : []),
    ...(hasExtraChecks(solve) && question !== 'checks'
      ? [`Heard ${checksOf(solve).length} checks`]
      : []),
  ];
  const reasons = remarksOn(solve);
  // Beside a best, it needn't be said that no stage was slow.
  const judged = splits && question === null && !recapping && (splits.marked !== null || !best);
  const alsoBest =
    otherBests.length > BESTS_IN_FULL[fit]
      ? [`Also ${otherBests.map(({ name }) => name).join(', ')}`]
      : otherBests.map(({ label }) => label);
  const lines = judged && reasons.length === 0 ? [splits.verdict] : reasons;
  if (!best && tags.length + lines.length === 0) return null;
  const text = { variant: words, maxFontSizeMultiplier: LARGE_TEXT_MAX_SCALE };
  return (
    <Inline wrap style={styles.remarks}>
      {best && (
        <View style={styles.best}>
          <AppText {...text} tone="onPrimary" bold>
            {best.label}
          </AppText>
        </View>
      )}
      {alsoBest.map((label) => (
        <Chip key={label} inverted label={label} />
      ))}
      {tags.map((label) => (
        <Chip key={label} label={label} />
      ))}
      {lines.map((line) => (
        <Inline key={line} gap="xs" style={styles.line}>
          <AppText {...text} centred style={styles.line}>
            {line}
          </AppText>
          {line === splits?.verdict && besideVerdict}
        </Inline>
      ))}
    </Inline>
  );
}

/** What follows the time after a solve. Key it by the solve. */
export const ResultCard = memo(function ResultCard({
  solve,
  hint,
}: {
  solve: Solve;
  hint: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { fit, far, gap, split, words, recapping } = useTimerLook();
  const [asking, setAsking] = useState(solve.mode === 'beginner');
  const [sheet, setSheet] = useState<SolveSheetPage | null>(null);
  // A spoken Go starts a solve even under a sheet, which must not hide it.
  if (useTimerState((state) => sheet !== null && isTiming(state))) setSheet(null);
  const result = formatResult(solve);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(result);
  }, [result]);
  const splits = useJudgedSplits(solve);
  const goodSolve = useGoodSolve(solve);
  const hasSpareRow =
    (fit === 'roomy' || fit === 'regular') &&
    !far &&
    !recapping &&
    solve.mode !== 'beginner' &&
    !questionOn(solve);
  return (
    <Column
      role="group"
      aria-label="Result"
      gap={gap}
      style={[styles.card, fit === 'roomy' && styles.wide]}
    >
      <LimitedText>
        {splits && (
          <Column gap="xs">
            <SplitBar {...splits} />
            <SplitTimes {...splits} size={split} />
          </Column>
        )}
        <Remarks
          solve={solve}
          splits={splits}
          besideVerdict={
            goodSolve &&
            !hasSpareRow && (
              <IconButton {...goodSolve} icon="school-outline" style={styles.inLine} />
            )
          }
        />
        {!asking && hint}
        <Column gap={gap} style={!asking && styles.controls}>
          <SolveQuestion solve={solve} words={words} onCorrect={() => setSheet('time')} />
          {hasSpareRow && goodSolve && <Button {...goodSolve} kind="quiet" icon="school-outline" />}
          {asking ? (
            <PenaltyQuestion solve={solve} onAnswered={() => setAsking(false)} />
          ) : (
            <Inline wrap style={styles.actions}>
              <View style={styles.penalty}>
                <PenaltyEditor solve={solve} />
              </View>
              {fit !== 'sideways' && (
                <Button
                  kind="quiet"
                  label="Details"
                  onPress={() => navigation.navigate('SolveDetail', { solveId: solve.id })}
                  style={styles.details}
                />
              )}
              <IconButton label="Delete" icon="trash-outline" onPress={() => deleteSolve(solve)} />
              <IconButton
                label="More"
                icon="ellipsis-horizontal"
                onPress={() => setSheet('actions')}
              />
            </Inline>
          )}
        </Column>
      </LimitedText>
      {sheet && <SolveSheet solve={solve} opensAt={sheet} onClose={() => setSheet(null)} />}
    </Column>
  );
});

const useStyles = themedStyles((palette) => ({
  card: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.sheet },
  wide: { maxWidth: SIZES.tabletFrom },
  remarks: { justifyContent: 'center', rowGap: 2 },
  best: { paddingHorizontal: SPACE.md, borderRadius: RADII.pill, backgroundColor: palette.primary },
  line: { flexShrink: 1 },
  // It keeps a thumb's size, and takes no more height than the words beside it.
  inLine: { marginVertical: -SPACE.md },
  // Away from the middle of the screen, where a hand lands to start the next solve.
  controls: { marginTop: 'auto' },
  actions: { gap: 0, justifyContent: 'flex-end' },
  penalty: { flexGrow: 1 },
  details: { paddingLeft: SPACE.md, paddingRight: SPACE.xs },
}));

import { currentAverage, type AverageSize } from '@cube-timer/core/stats';
import { formatTime, type TimedSolve } from '@cube-timer/core/results';
import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../flows/app-navigation';
import { useCurrentSession } from '../../store/current-session';
import { useLastSolve } from '../../store/last-solve';
import { records, useSessionSolves } from '../../store/records';
import { modeOf, useTimerState } from '../../store/timer-state';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import { LARGE_TEXT_MAX_SCALE, useTimerFit } from './timer-fit';

const SHOWN_AVERAGES: readonly AverageSize[] = [5, 12];

export const TimerTitle = memo(function TimerTitle(): ReactElement {
  const navigation = useAppNavigation();
  const name = useCurrentSession()?.name ?? 'No session';
  const sideways = useTimerFit() === 'sideways';
  return (
    <Inline spread gap="lg" style={!sideways && styles.bar}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
        Timer
      </AppText>
      <Touchable
        aria-label={`Session: ${name}`}
        onPress={() => navigation.navigate('Sessions')}
        style={styles.session}
      >
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Touchable>
    </Inline>
  );
});

/** A solve that is on its way to the disk counts already, so the averages come with the stop. */
function useLatestSolves(): readonly TimedSolve[] {
  const sessionId = useCurrentSession()?.id ?? '';
  const { solves } = useSessionSolves(sessionId);
  const { unsaved, failure } = useLastSolve();
  const saving = failure === null ? unsaved : [];
  return [
    ...solves.slice(-Math.max(...SHOWN_AVERAGES)),
    ...saving.filter((solve) => solve.sessionId === sessionId && !records.find('solve', solve.id)),
  ];
}

export const CurrentAverages = memo(function CurrentAverages(): ReactElement {
  const solves = useLatestSolves();
  const variant = useTimerFit() === 'roomy' ? 'title' : 'body';
  // A first-timer has met no averages, so each appears once it has a value.
  const forBeginner = useTimerState(modeOf) === 'beginner';
  const sizes = SHOWN_AVERAGES.filter((size) => !forBeginner || solves.length >= size);
  return (
    <Inline wrap gap="xxl" style={styles.averages}>
      {sizes.map((size) => (
        <AppText key={size} variant={variant} tone="muted">
          Ao{size}{' '}
          <AppText testID={`timer-ao${size}`} variant={variant} bold tabular>
            {formatTime(currentAverage(solves, size))}
          </AppText>
        </AppText>
      ))}
    </Inline>
  );
});

const styles = StyleSheet.create({
  bar: { minHeight: 56 },
  session: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
  },
  name: { flexShrink: 1 },
  averages: { justifyContent: 'center', paddingBottom: SPACE.xs },
});

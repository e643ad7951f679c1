import { currentAverage, type AverageSize } from '@cube-timer/core/stats';
import { NO_TIME, effectiveMs, formatTime } from '@cube-timer/core/results';
import type { Solve, SolveMode } from '@cube-timer/shared/records';
import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../flows/app-navigation';
import { useCurrentSession } from '../../store/current-session';
import { useLastSolve } from '../../store/last-solve';
import { records, useSessionSolves } from '../../store/records';
import { modeOf, useTimerState } from '../../store/timer-state';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { usePalette } from '../../ui/palette';
import { ClockDigits } from '../../ui/timer/ClockDigits';
import { Touchable } from '../../ui/Touchable';
import { LARGE_TEXT_MAX_SCALE, useTimerLook, type TimerFit } from './timer-fit';

const SHOWN_AVERAGES: readonly AverageSize[] = [5, 12];
const LAST_TIMES = 5;
/** The modes that show them when not armed. */
const ROOM_FOR_TIMES: Record<TimerFit, readonly SolveMode[]> = {
  sideways: [],
  compact: ['tap'],
  regular: ['tap', 'tournament'],
  roomy: ['tap', 'tournament', 'voice'],
};

type LatestSolve = Pick<Solve, 'timeMs' | 'penalty' | 'doubtful'>;

function SessionLink(): ReactElement {
  const navigation = useAppNavigation();
  const name = useCurrentSession()?.name ?? 'No session';
  return (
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
  );
}

export const TimerTitle = memo(function TimerTitle(): ReactElement {
  const { fit } = useTimerLook();
  return (
    <Inline spread gap="lg" style={fit !== 'sideways' && styles.bar}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
        Timer
      </AppText>
      <SessionLink />
    </Inline>
  );
});

/** A solve that is on its way to the disk counts already, so the averages come with the stop. */
function useLatestSolves(): readonly LatestSolve[] {
  const sessionId = useCurrentSession()?.id ?? '';
  const { solves } = useSessionSolves(sessionId);
  const { unsaved, failure } = useLastSolve();
  const saving = failure === null ? unsaved : [];
  return [
    ...solves.slice(-Math.max(...SHOWN_AVERAGES)),
    ...saving.filter((solve) => solve.sessionId === sessionId && !records.find('solve', solve.id)),
  ];
}

/** The times come as one text, so that a save, which changes none of them, draws nothing again. */
const TimesRow = memo(function TimesRow({
  list,
  size,
}: {
  list: string;
  size: number;
}): ReactElement {
  const { border } = usePalette();
  const times = list === '' ? [] : list.split(', ');
  const places = [...Array<string>(LAST_TIMES - times.length).fill(NO_TIME), ...times];
  return (
    <Inline
      accessible
      role="group"
      testID="last-times"
      aria-label={`Last times: ${list || 'none yet'}`}
      gap="xs"
      style={[styles.ruled, { borderColor: border }]}
    >
      {places.map((text, index) => (
        <View key={index} style={styles.time}>
          <ClockDigits
            text={text}
            among={places}
            size={size}
            tone={index === LAST_TIMES - 1 && text !== NO_TIME ? 'text' : 'muted'}
          />
        </View>
      ))}
    </Inline>
  );
});

/** The newest is last. One whose time is in question carries a question mark. */
export const LastTimes = memo(function LastTimes(): ReactElement | null {
  const { fit, far, recent } = useTimerLook();
  const mode = useTimerState(modeOf);
  const times = useLatestSolves()
    .slice(-LAST_TIMES)
    .map(
      (solve) =>
        formatTime(effectiveMs(solve)) + (solve.doubtful && solve.penalty !== 'dnf' ? '?' : ''),
    );
  if (!far && (times.length === 0 || !ROOM_FOR_TIMES[fit].includes(mode))) return null;
  return <TimesRow list={times.join(', ')} size={recent} />;
});

function Average({ size }: { size: AverageSize }): ReactElement | null {
  const solves = useLatestSolves();
  const { fit, far } = useTimerLook();
  const variant = fit === 'roomy' ? 'title' : far ? 'heading' : 'body';
  // A first-timer has met no averages, so each appears once it has a value.
  const forBeginner = useTimerState(modeOf) === 'beginner';
  if (forBeginner && solves.length < size) return null;
  const text = { variant, maxFontSizeMultiplier: LARGE_TEXT_MAX_SCALE } as const;
  return (
    <AppText {...text} tone="muted">
      Ao{size}{' '}
      <AppText testID={`timer-ao${size}`} {...text} bold tabular>
        {formatTime(currentAverage(solves, size))}
      </AppText>
    </AppText>
  );
}

export const CurrentAverages = memo(function CurrentAverages(): ReactElement {
  const { far } = useTimerLook();
  return (
    <Inline style={far ? styles.withSession : styles.averages}>
      {far && (
        <View style={styles.leftOver}>
          <SessionLink />
        </View>
      )}
      <Inline wrap gap="lg" style={styles.averages}>
        {SHOWN_AVERAGES.map((size) => (
          <Average key={size} size={size} />
        ))}
      </Inline>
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
  ruled: { borderTopWidth: 1, paddingTop: SPACE.xs },
  time: { flex: 1 },
  leftOver: { flex: 1, flexDirection: 'row', minWidth: SIZES.touchTarget },
  averages: { flexShrink: 1, justifyContent: 'center', rowGap: 0 },
  withSession: { minHeight: SIZES.touchTarget + SPACE.xs },
});

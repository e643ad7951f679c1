import { drillTimes, isFalseStart } from '@cube-timer/core/cases';
import { NO_TIME, formatTime, formatWhole, localDayOf } from '@cube-timer/core/results';
import { isDue, type CaseProgress } from '@cube-timer/core/training';
import type { DrillAttempt } from '@cube-timer/shared/records';
import { SPACE } from '@cube-timer/shared/tokens';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useHistoryLoaded } from '../../../store/records';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Inline } from '../../../ui/layout';
import { themedStyles } from '../../../ui/palette';

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

function dueWords(progress: CaseProgress, today: string): string {
  if (isDue(progress, today)) return 'Today';
  const { nextDueAt } = progress;
  return nextDueAt === null ? NO_TIME : format(parseISO(nextDueAt), 'd MMM');
}

function AttemptRow({ attempt }: { attempt: DrillAttempt }): ReactElement {
  const { correct, timeMs, at } = attempt;
  const styles = useStyles();
  return (
    <Inline accessible wrap testID="drill-attempt" style={styles.row}>
      <Icon name={correct ? 'checkmark' : 'close'} tone={correct ? 'success' : 'danger'} />
      <AppText variant="label">{correct ? 'Got it' : 'Missed'}</AppText>
      <AppText variant="label" tone="muted" style={styles.when}>
        {format(at, 'd MMM yyyy, HH:mm')}
      </AppText>
      <AppText variant="label" tabular>
        {correct && isFalseStart(attempt) ? 'False start' : formatTime(timeMs)}
      </AppText>
    </Inline>
  );
}

export function CaseHistory({ progress }: { progress: CaseProgress }): ReactElement {
  const styles = useStyles();
  const loaded = useHistoryLoaded();
  const [rowCount, setRowCount] = useState(FIRST_ROWS);
  const [today] = useState(() => localDayOf(Date.now()));
  const { history, attempts, successes } = progress;
  const { bestMs, recentMs } = useMemo(() => drillTimes(history), [history]);
  if (!loaded || history.length === 0) {
    const outlook =
      progress.status === 'new'
        ? 'Three right in a row make it known.'
        : `Due: ${dueWords(progress, today)}.`;
    return <AppText tone="muted">{loaded ? `Not drilled yet. ${outlook}` : 'Loading…'}</AppText>;
  }
  const figures = {
    Right: `${formatWhole(successes)} of ${formatWhole(attempts)}`,
    Best: formatTime(bestMs),
    Lately: formatTime(recentMs),
    Due: dueWords(progress, today),
  };
  return (
    <View>
      <Inline wrap spread gap="lg" style={styles.figures}>
        {Object.entries(figures).map(([label, value]) => (
          <View key={label} accessible testID={`drill-${label.toLowerCase()}`}>
            <AppText variant="caption" tone="muted">
              {label}
            </AppText>
            <AppText variant="heading" tabular>
              {value}
            </AppText>
          </View>
        ))}
      </Inline>
      {history
        .slice(-rowCount)
        .reverse()
        .map((attempt) => (
          <AttemptRow key={attempt.id} attempt={attempt} />
        ))}
      {history.length > rowCount && (
        <Button
          kind="quiet"
          label="Show earlier"
          onPress={() => setRowCount(rowCount + MORE_ROWS)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  figures: { paddingBottom: SPACE.md },
  row: { paddingVertical: SPACE.sm, borderTopWidth: 1, borderTopColor: palette.border },
  when: { flexGrow: 1 },
}));

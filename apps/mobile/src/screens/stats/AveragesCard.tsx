import { AVERAGE_SIZES, currentAverage, type SessionTally } from '@cube-timer/core/stats';
import { countedMs, formatTime } from '@cube-timer/core/times';
import type { Solve } from '@cube-timer/shared/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Inline } from '../../ui/layout';

const PENDING = '…';

function Figure({
  label,
  value,
  testID,
}: {
  label: string;
  value: string;
  testID?: string;
}): ReactElement {
  return (
    <View style={styles.figure}>
      <AppText variant="title" tabular testID={testID}>
        {value}
      </AppText>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

export function AveragesCard({
  solves,
  tally,
}: {
  solves: readonly Solve[];
  tally: SessionTally | null;
}): ReactElement {
  const settled = (read: (from: SessionTally) => number | null): string =>
    tally ? formatTime(read(tally)) : PENDING;
  const rows = [
    {
      name: 'Single',
      current: formatTime(countedMs(solves[solves.length - 1])),
      best: settled((from) => from.bestSingleMs),
    },
    ...AVERAGE_SIZES.map((size) => ({
      name: `Ao${size}`,
      current: formatTime(currentAverage(solves, size)),
      best: settled((from) => from.bestAverageMs(size)),
    })),
  ];
  return (
    <Card>
      <Inline wrap>
        <Figure
          label={solves.length === 1 ? 'Solve' : 'Solves'}
          value={tally ? String(solves.length) : PENDING}
          testID="solve-count"
        />
        <Figure label="Mean" value={settled((from) => from.meanMs)} testID="session-mean" />
        <Figure label="DNF" value={tally ? String(tally.dnfCount) : PENDING} testID="dnf-count" />
      </Inline>
      <Inline aria-hidden>
        {['', 'Current', 'Best'].map((heading) => (
          <AppText key={heading} variant="caption" tone="muted" bold style={styles.cell}>
            {heading}
          </AppText>
        ))}
      </Inline>
      {rows.map(({ name, current, best }) => (
        <Inline
          key={name}
          accessible
          role="group"
          aria-label={`${name}: current ${current}, best ${best}`}
        >
          <AppText tone="muted" style={styles.cell}>
            {name}
          </AppText>
          <AppText tabular style={styles.cell} testID={`current-${name.toLowerCase()}`}>
            {current}
          </AppText>
          <AppText tabular bold style={styles.cell} testID={`best-${name.toLowerCase()}`}>
            {best}
          </AppText>
        </Inline>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '30%' },
  cell: { flex: 1 },
});

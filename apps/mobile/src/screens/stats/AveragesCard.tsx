import { AVERAGE_SIZES, currentAverage, type SessionTally } from '@cube-timer/core/stats';
import { countedMs, formatTime } from '@cube-timer/core/results';
import type { Solve } from '@cube-timer/shared/records';
import { SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, type AppTextProps } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';

const PENDING = '…';
/** Any larger, and a time of over a minute would break in two in its third of a small phone. */
const CELL_MAX_SCALE = 1.6;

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
    <View style={useStyles().figure}>
      <AppText variant="title" tabular testID={testID}>
        {value}
      </AppText>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

function Cell(props: AppTextProps): ReactElement {
  return <AppText maxFontSizeMultiplier={CELL_MAX_SCALE} style={useStyles().cell} {...props} />;
}

export function AveragesCard({
  solves,
  tally,
}: {
  solves: readonly Solve[];
  tally: SessionTally | null;
}): ReactElement {
  const styles = useStyles();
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
      <Inline wrap style={styles.figures}>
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
          <Cell key={heading} variant="caption" tone="muted" bold>
            {heading}
          </Cell>
        ))}
      </Inline>
      {rows.map(({ name, current, best }) => (
        <Inline
          key={name}
          accessible
          role="group"
          aria-label={`${name}: current ${current}, best ${best}`}
        >
          <Cell tone="muted">{name}</Cell>
          <Cell tabular testID={`current-${name.toLowerCase()}`}>
            {current}
          </Cell>
          <Cell tabular bold testID={`best-${name.toLowerCase()}`}>
            {best}
          </Cell>
        </Inline>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  figures: { paddingBottom: SPACE.sm, borderBottomWidth: 1, borderBottomColor: palette.border },
  figure: { minWidth: '31%' },
  cell: { width: '31%' },
}));

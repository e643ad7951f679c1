import { countedMs, formatTime, formatWhole } from '@cube-timer/core/results';
import {
  RESULT_SIZES,
  currentAverage,
  finiteOrNull,
  resultName,
  type ResultSize,
} from '@cube-timer/core/stats';
import { questionOn } from '@cube-timer/core/timer';
import { SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSolveStats } from '../../flows/stats';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/charts/Figure';
import { Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { Cell } from './Cell';
import { ResultLink } from './ResultLink';

const PENDING = '…';

interface AveragesProps {
  sessionId: string;
  /** Until it is, only the current figures show. */
  ready: boolean;
}

function ResultRow({ sessionId, ready, size }: AveragesProps & { size: ResultSize }): ReactElement {
  const styles = useStyles();
  const stats = useSolveStats();
  const solves = stats.solvesOf(sessionId);
  const name = resultName(size);
  const last = solves[solves.length - 1];
  const currentMs = size === 1 ? countedMs(last) : currentAverage(solves, size);
  // With no sign, a doubtful time under the best single looks like a mistake in the best.
  const isDoubtful = size === 1 && questionOn(last) === 'time';
  const tally = ready ? stats.tally(sessionId) : null;
  const bestMs = tally && (size === 1 ? tally.bestSingleMs : tally.bestAverageMs(size));
  const best = tally ? formatTime(bestMs) : PENDING;
  return (
    <Inline gap="xs">
      <Cell tone="muted" style={styles.cell}>
        {name}
      </Cell>
      <ResultLink
        label={`Current ${name}: ${formatTime(currentMs)}${isDoubtful ? ', doubtful' : ''}`}
        solves={currentMs === null ? undefined : () => solves.slice(-size)}
        style={styles.cell}
      >
        <Cell testID={`current-${name.toLowerCase()}`}>{formatTime(currentMs)}</Cell>
        {isDoubtful && (
          <Cell bold tone="warning">
            ?
          </Cell>
        )}
      </ResultLink>
      <ResultLink
        label={`Best ${name}: ${best}`}
        solves={
          finiteOrNull(bestMs) === null ? undefined : () => stats.bestSolves(size, [sessionId])
        }
        style={styles.cell}
      >
        <Cell bold testID={`best-${name.toLowerCase()}`}>
          {best}
        </Cell>
      </ResultLink>
    </Inline>
  );
}

export function AveragesCard({ sessionId, ready }: AveragesProps): ReactElement {
  const styles = useStyles();
  const stats = useSolveStats();
  const { length } = stats.solvesOf(sessionId);
  const tally = ready ? stats.tally(sessionId) : null;
  return (
    <Card>
      <Inline wrap gap="xs" style={styles.figures}>
        <Figure
          label={length === 1 ? 'Solve' : 'Solves'}
          value={tally ? formatWhole(length) : PENDING}
          testID="solve-count"
        />
        <Figure
          label="Mean"
          value={tally ? formatTime(tally.meanMs) : PENDING}
          testID="session-mean"
        />
        <Figure
          label="DNF"
          value={tally ? formatWhole(tally.dnfCount) : PENDING}
          testID="dnf-count"
        />
      </Inline>
      <View>
        <Inline aria-hidden gap="xs">
          {['', 'Current', 'Best'].map((heading) => (
            <Cell key={heading} variant="caption" tone="muted" bold style={styles.cell}>
              {heading}
            </Cell>
          ))}
        </Inline>
        {RESULT_SIZES.map((size) => (
          <ResultRow key={size} sessionId={sessionId} ready={ready} size={size} />
        ))}
      </View>
      {stats.isPractice(sessionId) && (
        <AppText variant="caption" tone="muted">
          This is a practice session. It gives no personal best, badge or pace.
        </AppText>
      )}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  figures: { paddingBottom: SPACE.sm, borderBottomWidth: 1, borderBottomColor: palette.border },
  cell: { width: '31%' },
}));

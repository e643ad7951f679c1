import { formatTime } from '@cube-timer/core/results';
import { RESULT_SIZES, resultName } from '@cube-timer/core/stats';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSolveStats } from '../../flows/stats';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/charts/Figure';
import { Inline } from '../../ui/layout';
import { ResultLink } from './ResultLink';

export function PersonalBestsCard(): ReactElement {
  const stats = useSolveStats();
  const sessionIds = stats.countedSessionIds();
  return (
    <Card title="Personal bests" detail="From all your counted sessions">
      <Inline wrap gap="xs">
        {RESULT_SIZES.map((size) => {
          const ms = stats.bestMs(size, sessionIds);
          return (
            <ResultLink
              key={size}
              label={`Personal best ${resultName(size)}: ${formatTime(ms)}`}
              solves={ms === null ? undefined : () => stats.bestSolves(size)}
              style={styles.best}
            >
              <Figure variant="heading" label={resultName(size)} value={formatTime(ms)} />
            </ResultLink>
          );
        })}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ best: { minWidth: '31%', minHeight: 52 } });

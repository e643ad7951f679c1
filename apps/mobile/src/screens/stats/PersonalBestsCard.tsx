import { AVERAGE_SIZES } from '@cube-timer/core/stats';
import { formatTime } from '@cube-timer/core/results';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { solveStats } from '../../store/solve-stats';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Inline } from '../../ui/layout';

export function PersonalBestsCard(): ReactElement {
  const bests = [
    { name: 'Single', ms: solveStats.bestSingleMs() },
    ...AVERAGE_SIZES.map((size) => ({ name: `Ao${size}`, ms: solveStats.bestAverageMs(size) })),
  ];
  return (
    <Card title="Personal bests" detail="From all your sessions">
      <Inline wrap gap="lg">
        {bests.map(({ name, ms }) => (
          <View key={name} accessible style={styles.best}>
            <AppText variant="heading" tabular>
              {formatTime(ms)}
            </AppText>
            <AppText variant="caption" tone="muted">
              {name}
            </AppText>
          </View>
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ best: { minWidth: '27%' } });

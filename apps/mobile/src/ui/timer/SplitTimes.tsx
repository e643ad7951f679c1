import { STAGES, STAGE_NAMES, formatTime, type Stage } from '@cube-timer/core/results';
import { shownSplitsMs } from '@cube-timer/core/timer';
import { RADII } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Inline } from '../layout';
import { usePalette } from '../palette';
import type { SplitsProps } from './SplitBar';

/** The key to a stage's colour. */
export function StageDot({ stage }: { stage: Stage }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: usePalette().stage[stage] }]} />;
}

/** Each stage's name and seconds, side by side under a split bar. */
export function SplitTimes({ splitsMs, marked }: SplitsProps): ReactElement {
  const shownMs = shownSplitsMs(splitsMs);
  return (
    <Inline wrap gap="xs">
      {STAGES.map((stage, index) => (
        <View key={stage} accessible style={styles.split}>
          <Inline gap="xs">
            <StageDot stage={stage} />
            <AppText variant="caption" tone={stage === marked ? 'text' : 'muted'}>
              {STAGE_NAMES[stage]}
            </AppText>
          </Inline>
          <AppText testID={`split-${stage}`} bold={stage === marked} tabular>
            {formatTime(shownMs[index])}
          </AppText>
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
  split: { flexGrow: 1, minWidth: 64, alignItems: 'center' },
});

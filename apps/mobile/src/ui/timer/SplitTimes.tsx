import { STAGES, STAGE_NAMES, formatTime, type Stage } from '@cube-timer/core/results';
import { shownSplitsMs } from '@cube-timer/core/timer';
import { RADII, TYPE_SCALE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Inline } from '../layout';
import { usePalette } from '../palette';
import { ClockDigits } from './ClockDigits';
import type { SplitsProps } from './SplitBar';

/** Times of this size or more have larger names. */
const LARGE_FROM = 28;

/** The key to a stage's colour. */
export function StageDot({ stage }: { stage: Stage }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: usePalette().stage[stage] }]} />;
}

interface SplitTimesProps extends SplitsProps {
  /** The largest font size of a time. */
  size?: number;
  /** They are not the solve's own splits, and so don't carry its test ids. */
  preview?: boolean;
}

/** Each stage's name and seconds, side by side under a split bar. */
export function SplitTimes({
  splitsMs,
  marked,
  size = TYPE_SCALE.heading.fontSize,
  preview,
}: SplitTimesProps): ReactElement {
  const times = shownSplitsMs(splitsMs).map((ms) => formatTime(ms));
  return (
    <Inline gap="xs">
      {STAGES.map((stage, index) => (
        <View key={stage} accessible style={styles.split}>
          <Inline gap="xs">
            <StageDot stage={stage} />
            <AppText
              variant={size >= LARGE_FROM ? 'label' : 'caption'}
              tone={stage === marked ? 'text' : 'muted'}
              bold={stage === marked}
              maxFontSizeMultiplier={1.3}
            >
              {STAGE_NAMES[stage]}
            </AppText>
          </Inline>
          <ClockDigits
            testID={preview ? undefined : `split-${stage}`}
            text={times[index]}
            among={times}
            size={size}
          />
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
  split: { flex: 1, alignItems: 'center' },
});

import { STAGES } from '@cube-timer/core/results';
import { RADII } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../palette';

/**
 * A thin split bar for a row, whose words the caller gives. It is laid out rather than painted, so
 * that a list can be flung without a picture being made for each row.
 */
export function SplitStrip({ splitsMs }: { splitsMs: readonly number[] }): ReactElement {
  const fills = usePalette().stage;
  return (
    <View aria-hidden testID="split-strip" style={styles.strip}>
      {STAGES.map((stage, index) => (
        <View
          key={stage}
          style={[styles.segment, { flexGrow: splitsMs[index], backgroundColor: fills[stage] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2, height: 8 },
  segment: { flexBasis: 3, borderRadius: RADII.xs / 2 },
});

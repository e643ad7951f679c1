import { RADII } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMicrophoneLevel } from '../../store/voice-status';
import { usePalette } from '../../ui/palette';

const SEGMENTS = Array.from({ length: 16 }, (_, index) => index);

/** How loud the microphone is. Use `inverted` on a primary ground. */
export function LevelMeter({ inverted }: { inverted?: boolean }): ReactElement {
  const lit = useMicrophoneLevel(({ level }) => Math.round(level * SEGMENTS.length));
  const backgroundColor = usePalette()[inverted ? 'onPrimary' : 'primary'];
  return (
    <View aria-hidden testID="level-meter" style={styles.meter}>
      {SEGMENTS.map((index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor }, index >= lit && styles.dim]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignSelf: 'center', gap: 3, width: 176, height: 8 },
  segment: { flex: 1, borderRadius: RADII.xs / 2 },
  dim: { opacity: 0.2 },
});

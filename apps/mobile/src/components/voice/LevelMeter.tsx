import { RADII } from '@cube-timer/shared/tokens';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMicrophoneLevel } from '../../store/voice-status';
import { usePalette } from '../../ui/palette';

const SEGMENTS = Array.from({ length: 16 }, (_, index) => index);

interface LevelMeterProps {
  /** For a primary ground. */
  inverted?: boolean;
  paused?: boolean;
}

const Segment = memo(function Segment({
  inverted,
  lit,
}: {
  inverted?: boolean;
  lit: boolean;
}): ReactElement {
  const backgroundColor = usePalette()[inverted ? 'onPrimary' : 'primary'];
  return <View style={[styles.segment, { backgroundColor }, !lit && styles.dim]} />;
});

/** How loud the microphone is. */
export function LevelMeter({ inverted, paused }: LevelMeterProps): ReactElement {
  const lit = useMicrophoneLevel(({ level }) => (paused ? 0 : Math.round(level * SEGMENTS.length)));
  return (
    <View aria-hidden testID="level-meter" style={styles.meter}>
      {SEGMENTS.map((index) => (
        <Segment key={index} inverted={inverted} lit={index < lit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignSelf: 'center', gap: 3, width: 176, height: 8 },
  segment: { flex: 1, borderRadius: RADII.xs / 2 },
  dim: { opacity: 0.2 },
});

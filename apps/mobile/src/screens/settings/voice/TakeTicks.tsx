import { TAKES_TO_TEACH } from '@cube-timer/core/recogniser';
import { RADII, SPACE } from '@cube-timer/shared/tokens';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useMicrophoneLevel } from '../../../store/voice-status';
import { Icon } from '../../../ui/Icon';
import { Inline } from '../../../ui/layout';
import { themedStyles } from '../../../ui/palette';
import { useReducedMotion } from '../../../ui/reduced-motion';

const SIZE = 64;
const PLACES = Array.from({ length: TAKES_TO_TEACH }, (_, index) => index);

function Tick(): ReactElement {
  const styles = useStyles();
  const isStill = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(0.5));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const pop = Animated.spring(scale, { toValue: 1, speed: 24, bounciness: 14, useNativeDriver });
    pop.start();
    return () => pop.stop();
  }, [scale]);
  return (
    <Animated.View style={[styles.circle, styles.filled, !isStill && { transform: [{ scale }] }]}>
      <Icon name="checkmark" size={34} tone="onPrimary" />
    </Animated.View>
  );
}

/** The take that is awaited, in a halo that swells with the voice. */
function Awaited(): ReactElement {
  const styles = useStyles();
  const level = useMicrophoneLevel((microphone) => microphone.level);
  const scale = useReducedMotion() ? 1 : 1 + level * 0.5;
  return (
    <View>
      <View style={[styles.halo, { transform: [{ scale }] }]} />
      <View style={[styles.circle, styles.awaited]}>
        <Icon name="mic" size={28} />
      </View>
    </View>
  );
}

/** A circle for each take of a word, ticked once it has been said well. */
export function TakeTicks({ done }: { done: number }): ReactElement {
  const styles = useStyles();
  return (
    <Inline
      accessible
      role="img"
      aria-label={`${done} of ${TAKES_TO_TEACH} takes`}
      gap="xxl"
      style={styles.row}
    >
      {PLACES.map((place) => (
        <View key={place}>
          {place < done && <Tick />}
          {place === done && <Awaited />}
          {place > done && <View style={styles.circle} />}
        </View>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { justifyContent: 'center', paddingVertical: SPACE.lg },
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.pill,
  },
  filled: { backgroundColor: palette.primary, borderColor: palette.primary },
  awaited: { backgroundColor: palette.card, borderWidth: 2, borderColor: palette.primary },
  halo: { ...StyleSheet.absoluteFill, borderRadius: RADII.pill, backgroundColor: palette.border },
}));

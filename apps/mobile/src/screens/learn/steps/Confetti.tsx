import { RADII, STICKER_FILLS } from '@cube-timer/shared/tokens';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useReducedMotion } from '../../../ui/reduced-motion';

const FALL_MS = 3200;
const FLAKE_SIZE = 14;
const FILLS = Object.values(STICKER_FILLS);
// Steps of irrational size scatter the flakes evenly, with no clumps.
const FLAKES = Array.from({ length: 48 }, (_, index) => ({
  fill: FILLS[index % FILLS.length],
  across: (index * Math.SQRT2) % 1,
  above: (index * index * Math.E) % 1,
  spinDeg: (((index * Math.PI) % 1) - 0.5) * 1440,
}));

/** Stickers that fall past the screen once. */
export function Confetti(): ReactElement | null {
  const { height } = useWindowDimensions();
  const [fallen] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const fall = Animated.timing(fallen, {
      toValue: 1,
      duration: FALL_MS,
      easing: Easing.in(Easing.sin),
      useNativeDriver: Platform.OS !== 'web',
    });
    fall.start();
    return () => fall.stop();
  }, [fallen]);
  if (useReducedMotion()) return null;

  const between = <T extends number[] | string[]>(
    outputRange: T,
  ): Animated.AnimatedInterpolation<T[0]> =>
    fallen.interpolate({ inputRange: [0, 1], outputRange });
  return (
    <View aria-hidden style={styles.sky}>
      {FLAKES.map(({ fill, across, above, spinDeg }, index) => (
        <Animated.View
          key={index}
          style={[
            styles.flake,
            {
              left: `${across * 100}%`,
              backgroundColor: fill,
              transform: [
                { translateY: between([-above * height, (2.1 - above) * height]) },
                { rotate: between(['0deg', `${spinDeg}deg`]) },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  flake: {
    position: 'absolute',
    top: -2 * FLAKE_SIZE,
    width: FLAKE_SIZE,
    height: FLAKE_SIZE,
    borderRadius: RADII.xs,
    borderWidth: StyleSheet.hairlineWidth,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_REACH, usePressGuard } from '../lib/device/press-guard';

/**
 * Takes the touches that the press guard refuses, so that they reach no tab, field or cube either.
 * It goes last in each window: the app's, and each sheet's.
 */
export function PressShield(): ReactElement | null {
  const { guard } = usePressGuard();
  if (!guard) return null;
  const { spot } = guard;
  return (
    <View
      aria-hidden
      collapsable={false}
      testID="press-shield"
      onStartShouldSetResponder={() => true}
      style={spot ? [styles.spot, { left: spot.x, top: spot.y }] : StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  spot: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_REACH,
    height: 2 * DOUBLE_TAP_REACH,
    margin: -DOUBLE_TAP_REACH,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { activatePad } from '../../flows/timer/timer-pad';

const ACTIONS = [{ name: 'activate' }];

/**
 * Where the clock stands. It takes touches for its contents, which can then change under a finger
 * without losing its lift. A screen reader can activate it, and is never told of its ticking.
 */
export function ClockSlot({
  covered,
  children,
}: {
  /** True while the other clock is the one on show. */
  covered?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      accessible
      role="timer"
      testID={covered ? undefined : 'clock'}
      accessibilityHint="Starts or stops the clock"
      accessibilityActions={ACTIONS}
      onAccessibilityAction={activatePad}
      style={styles.slot}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignSelf: 'stretch', pointerEvents: 'box-only' },
});

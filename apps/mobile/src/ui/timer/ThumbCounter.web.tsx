import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { ThumbCounterProps } from './ThumbCounter';

/** A browser's touch events already count every finger, which keeps the gesture library off the first load. */
export function ThumbCounter({
  enabled,
  onCount,
  style,
  ...view
}: ThumbCounterProps): ReactElement {
  const count = enabled
    ? ({ nativeEvent }: GestureResponderEvent) => onCount(nativeEvent.touches.length)
    : undefined;
  return (
    <View
      {...view}
      style={[style, enabled && styles.unzoomable]}
      onTouchStart={count}
      onTouchEnd={count}
      onTouchCancel={count}
    />
  );
}

const styles = StyleSheet.create({
  // The browser would take two thumbs for a pinch.
  unzoomable: { touchAction: 'none', userSelect: 'none' },
});

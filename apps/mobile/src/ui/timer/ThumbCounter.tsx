import { useMemo, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Further than any thumb can slide, in points. */
const UNREACHABLE_DISTANCE = 100_000;

export interface ThumbCounterProps extends ViewProps {
  enabled: boolean;
  onCount: (thumbs: number) => void;
}

/**
 * Reports how many thumbs are down, whatever they have landed on. It is a pan that never activates,
 * because an active gesture cancels the plain touch events, and only those carry a timestamp.
 */
export function ThumbCounter({ enabled, onCount, ...view }: ThumbCounterProps): ReactElement {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('thumb-hold')
        .enabled(enabled)
        .minDistance(UNREACHABLE_DISTANCE)
        .runOnJS(true)
        .onTouchesDown(({ numberOfTouches }) => onCount(numberOfTouches))
        .onTouchesUp(({ numberOfTouches }) => onCount(numberOfTouches))
        .onFinalize(() => onCount(0)),
    [enabled, onCount],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}

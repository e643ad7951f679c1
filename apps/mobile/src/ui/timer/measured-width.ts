import { SPACE } from '@cube-timer/shared/tokens';
import { useState } from 'react';
import { useWindowDimensions, type ViewProps } from 'react-native';

/**
 * A view's width, and the `onLayout` that measures it. Until then it is the page's, less `beside`.
 * A hidden view keeps its last width, so it returns as it was.
 */
export function useMeasuredWidth(beside = 0): [number, ViewProps['onLayout']] {
  const pageWidth = useWindowDimensions().width - 2 * SPACE.lg;
  const [width, setWidth] = useState<number>();
  return [
    width ?? pageWidth - beside,
    ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width),
  ];
}

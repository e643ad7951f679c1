import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { isTiming, modeOf, useTimerState } from '../../store/timer-state';

const HEAD_HEIGHT = 2 * (SIZES.touchTarget + SPACE.xs);

/**
 * Armed, a result that doesn't fit pushes the averages and the mode switcher out of view, and not its own
 * controls. The scramble always stays, and so does a spoken command's Undo, which takes the switcher's place.
 */
export function RestingScroll({ children }: { children: ReactNode }): ReactElement {
  const ref = useRef<ScrollView>(null);
  const underThumbs = useTimerState((state) => modeOf(state) === 'tournament' && isTiming(state));
  const givesWay = useTimerState(({ armed, outcome }) => armed && !outcome);
  // A scroll view goes no further than its content needs.
  const settle = (): void =>
    ref.current?.scrollTo({ y: givesWay ? HEAD_HEIGHT : 0, animated: false });
  const settleNow = useEffectEvent(settle);
  useEffect(() => settleNow(), [givesWay]);
  return (
    <ScrollView
      ref={ref}
      onContentSizeChange={() => givesWay && settle()}
      // Thumbs that drift during a long inspection must not become a scroll.
      scrollEnabled={!underThumbs}
      alwaysBounceVertical={false}
      // A sheet opened from here is part of this view, and its Save must work at the first tap.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

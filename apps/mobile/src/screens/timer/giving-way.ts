import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useTimerState } from '../../store/timer-state';

const HEAD_HEIGHT = 2 * (SIZES.touchTarget + SPACE.xs);

interface GivingWay {
  ref: RefObject<ScrollView | null>;
  onContentSizeChange: () => void;
}

/**
 * Armed, a result that doesn't fit pushes the averages and the mode switcher out of view, and not its own
 * controls. The scramble always stays, and so does a spoken command's Undo, which takes the switcher's place.
 */
export function useHeadGivingWay(): GivingWay {
  const ref = useRef<ScrollView>(null);
  const givesWay = useTimerState(({ armed, outcome }) => armed && !outcome);
  // A scroll view goes no further than its content needs.
  const settle = (): void =>
    ref.current?.scrollTo({ y: givesWay ? HEAD_HEIGHT : 0, animated: false });
  const settleNow = useEffectEvent(settle);
  useEffect(() => settleNow(), [givesWay]);
  return { ref, onContentSizeChange: () => givesWay && settle() };
}

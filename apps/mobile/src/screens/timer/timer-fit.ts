import type { SolveMode } from '@cube-timer/shared/records';
import { TYPE_SCALE } from '@cube-timer/shared/tokens';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsSideways } from '../../ui/layout';

/** `sideways` is a phone on its side, and `compact` one too short for the full layout. */
export type TimerFit = 'sideways' | 'compact' | 'regular' | 'roomy';

const COMPACT_UNDER = 750;
const ROOMY_FROM = { width: 600, height: 700 };

export function useTimerFit(): TimerFit {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  if (useIsSideways()) return 'sideways';
  if (width >= ROOMY_FROM.width && height >= ROOMY_FROM.height) return 'roomy';
  return (height - top - bottom) / Math.max(1, fontScale) < COMPACT_UNDER ? 'compact' : 'regular';
}

/** For text that is large already. Grown further, it would push the clock off a small screen. */
export const LARGE_TEXT_MAX_SCALE = 1.3;

/** The gap between the Timer's blocks. */
export const FIT_GAPS = { sideways: 'xs', compact: 'xs', regular: 'sm', roomy: 'md' } as const;

const CLOCK = TYPE_SCALE.clock.fontSize;
const BEGINNER_SCALE = 1.4;

const CLOCK_SIZES: Record<TimerFit, { resting: number; result: number; running: number }> = {
  sideways: { resting: CLOCK, result: 56, running: CLOCK },
  compact: { resting: CLOCK, result: 64, running: CLOCK },
  regular: { resting: CLOCK, result: CLOCK, running: CLOCK },
  roomy: { resting: 160, result: 128, running: 200 },
};

export function useClockSize(mode: SolveMode, moment: 'resting' | 'result' | 'running'): number {
  const sizes = CLOCK_SIZES[useTimerFit()];
  // Only Voice, with its splits and its Arm control, needs the room that a smaller result leaves.
  const size = sizes[moment === 'result' && mode !== 'voice' ? 'resting' : moment];
  return mode === 'beginner' ? size * BEGINNER_SCALE : size;
}

import type { SolveMode } from '@cube-timer/shared/records';
import { TYPE_SCALE } from '@cube-timer/shared/tokens';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { modeOf, useTimerState } from '../../store/timer-state';
import { useIsSideways, useIsTablet } from '../../ui/layout';

/** `sideways` is a phone on its side, and `compact` one too short for the full layout. */
export type TimerFit = 'sideways' | 'compact' | 'regular' | 'roomy';

const COMPACT_UNDER = 750;
const ROOMY_FROM = { width: 600, height: 700 };

/** The height clear of the system's bars, counted as less when text is large. */
function useUsableHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / Math.max(1, fontScale);
}

export function useTimerFit(): TimerFit {
  const { width, height } = useWindowDimensions();
  const usableHeight = useUsableHeight();
  if (useIsSideways()) return 'sideways';
  if (width >= ROOMY_FROM.width && height >= ROOMY_FROM.height) return 'roomy';
  return usableHeight < COMPACT_UNDER ? 'compact' : 'regular';
}

/** For text that is large already. Grown further, it would push the clock off a small screen. */
export const LARGE_TEXT_MAX_SCALE = 1.3;

const GAPS = { sideways: 'xs', compact: 'xs', regular: 'sm', roomy: 'md' } as const;

/** Font sizes, and the width of the scrambled cube's picture. */
interface Sizes {
  scramble: number;
  split: number;
  recent: number;
  /** Null where the moves need its room. */
  net: number | null;
}

/** In the hand, and armed: propped up a metre away. */
const SIZES: Record<TimerFit, Record<'near' | 'far', Sizes>> = {
  sideways: {
    near: { scramble: 17, split: 18, recent: 18, net: 88 },
    far: { scramble: 28, split: 24, recent: 20, net: null },
  },
  compact: {
    near: { scramble: 19, split: 18, recent: 18, net: 88 },
    far: { scramble: 28, split: 26, recent: 21, net: null },
  },
  regular: {
    near: { scramble: 23, split: 20, recent: 18, net: 100 },
    far: { scramble: 36, split: 30, recent: 24, net: 96 },
  },
  roomy: {
    near: { scramble: 32, split: 32, recent: 26, net: 150 },
    far: { scramble: 54, split: 48, recent: 34, net: 150 },
  },
};

export interface TimerLook extends Sizes {
  fit: TimerFit;
  /** Laid out to be read from a metre away. */
  far: boolean;
  /** The scramble stands beside the result, and not above it. */
  twoColumns: boolean;
  /** The day's recap shares the screen with the result. */
  recapping: boolean;
  /** Between the Timer's blocks. */
  gap: (typeof GAPS)[TimerFit];
  /** For a remark on the result. */
  words: 'label' | 'heading' | 'title';
}

export function useTimerLook(): TimerLook {
  const fit = useTimerFit();
  const { width, height, fontScale } = useWindowDimensions();
  const far = useTimerState((state) => state.armed);
  const recapping = useTimerState((state) => state.recapping);
  const byVoice = useTimerState(modeOf) === 'voice';
  const landscape = useIsTablet() && width > height;
  const { scramble, split, recent, net } = SIZES[fit][far ? 'far' : 'near'];
  const scale = Math.min(Math.max(1, fontScale), LARGE_TEXT_MAX_SCALE);
  const [nearWords, farWords] =
    fit === 'roomy' ? (['heading', 'title'] as const) : (['label', 'heading'] as const);
  return {
    fit,
    far,
    twoColumns: fit === 'sideways' || (landscape && byVoice),
    recapping,
    gap: GAPS[recapping ? 'compact' : fit],
    words: far ? farWords : nearWords,
    scramble: scramble * scale,
    split: split * scale,
    recent: recent * scale,
    net,
  };
}

const CLOCK = TYPE_SCALE.clock.fontSize;
const BEGINNER_SCALE = 1.4;
/** On a compact phone that is taller than this, the result grows by a share of the difference. */
const SHORTEST = 600;
const RESULT_GROWTH = 0.25;

type ClockMoment = 'resting' | 'result' | 'recap' | 'countdown' | 'running';

const CLOCK_SIZES: Record<TimerFit, Record<ClockMoment, number>> = {
  sideways: { resting: CLOCK, result: 52, recap: 52, countdown: 128, running: CLOCK },
  compact: { resting: CLOCK, result: 56, recap: 56, countdown: 160, running: CLOCK },
  regular: { resting: CLOCK, result: CLOCK, recap: 56, countdown: 160, running: CLOCK },
  roomy: { resting: 160, result: 128, recap: CLOCK, countdown: 280, running: 200 },
};

export function useClockSize(mode: SolveMode, moment: ClockMoment): number {
  const fit = useTimerFit();
  const spareHeight = Math.max(0, useUsableHeight() - SHORTEST);
  const growth = fit === 'compact' ? Math.floor(spareHeight * RESULT_GROWTH) : 0;
  const sizes = { ...CLOCK_SIZES[fit], result: CLOCK_SIZES[fit].result + growth };
  // Only Voice, with its splits and its Arm control, needs the room that a smaller result leaves.
  const size = sizes[moment === 'result' && mode !== 'voice' ? 'resting' : moment];
  return mode === 'beginner' ? size * BEGINNER_SCALE : size;
}

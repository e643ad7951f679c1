import { STAGES, STAGE_NAMES, type Stage } from '@cube-timer/core/results';
import { splitPercentages } from '@cube-timer/core/timer';
import type { Splits } from '@cube-timer/shared/records';
import { RADII } from '@cube-timer/shared/tokens';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Painting } from '../painting/Painting';
import type { Shape } from '../painting/shapes';
import { usePalette } from '../palette';

const BAR_HEIGHT = 22;
const UNMARKED_INSET = 5;
const GAP = 2;
/** Even a skipped stage stays visible. */
const SEGMENT_MIN_WIDTH = 4;
const FIXED_PITCH = SEGMENT_MIN_WIDTH + GAP;

export interface SplitsProps {
  splitsMs: Splits;
  /** The stage that cost the most. */
  marked: Stage | null;
}

const msBefore = (splitsMs: Splits, stages: number): number =>
  splitsMs.slice(0, stages).reduce((sum, ms) => sum + ms, 0);

const scaleOf = (splitsMs: Splits, width: number): number =>
  (width + GAP - STAGES.length * FIXED_PITCH) / (msBefore(splitsMs, STAGES.length) || 1);

/** Where a moment of the solve lies on a bar of this width. A stage ends in the gap after it. */
export function placeOnSplitBar(splitsMs: Splits, atMs: number, width: number): number {
  const ended = STAGES.filter((_, index) => msBefore(splitsMs, index + 1) <= atMs).length;
  return ended * FIXED_PITCH + atMs * scaleOf(splitsMs, width) - GAP / 2;
}

function segments(
  { splitsMs, marked }: SplitsProps,
  width: number,
  fills: Record<Stage, string>,
): Shape[] {
  const pointsPerMs = scaleOf(splitsMs, width);
  return STAGES.map((stage, index) => {
    const inset = stage === marked ? 0 : UNMARKED_INSET;
    return {
      kind: 'box',
      colour: fills[stage],
      x: index * FIXED_PITCH + msBefore(splitsMs, index) * pointsPerMs,
      y: inset,
      width: SEGMENT_MIN_WIDTH + splitsMs[index] * pointsPerMs,
      height: BAR_HEIGHT - 2 * inset,
      radius: RADII.xs,
    };
  });
}

/** The four stages to scale. The marked one stands taller. */
export function SplitBar(splits: SplitsProps): ReactElement {
  const [width, setWidth] = useState(0);
  const fills = usePalette().stage;
  const percentages = splitPercentages(splits.splitsMs);
  const shares = STAGES.map((stage, index) => `${STAGE_NAMES[stage]} ${percentages[index]}%`);
  return (
    <View
      accessible
      role="img"
      testID="split-bar"
      aria-label={`Split bar: ${shares.join(', ')}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Painting width={width} height={BAR_HEIGHT} shapes={segments(splits, width, fills)} />
    </View>
  );
}

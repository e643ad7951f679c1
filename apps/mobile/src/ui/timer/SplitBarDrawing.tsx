import { STAGES, type Stage } from '@cube-timer/core/times';
import type { Splits } from '@cube-timer/shared/records';
import { RADII } from '@cube-timer/shared/tokens';
import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';

const GAP = 2;
/** Even a skipped stage stays visible. */
const SEGMENT_MIN_WIDTH = 4;
const UNMARKED_INSET = 5;

interface SplitBarDrawingProps {
  splitsMs: Splits;
  marked: Stage | null;
  fills: Record<Stage, string>;
  width: number;
  height: number;
}

export const SplitBarDrawing = memo(function SplitBarDrawing({
  splitsMs,
  marked,
  fills,
  width,
  height,
}: SplitBarDrawingProps): ReactElement {
  const msBefore = (index: number): number =>
    splitsMs.slice(0, index).reduce((sum, ms) => sum + ms, 0);
  const fixedPitch = SEGMENT_MIN_WIDTH + GAP;
  const pointsPerMs = (width + GAP - STAGES.length * fixedPitch) / (msBefore(STAGES.length) || 1);
  return (
    // Every solve draws a new bar, and a browser allows only a few WebGL contexts at once.
    <Canvas __destroyWebGLContextAfterRender style={{ width, height, pointerEvents: 'none' }}>
      {STAGES.map((stage, index) => {
        const inset = stage === marked ? 0 : UNMARKED_INSET;
        return (
          <RoundedRect
            key={stage}
            x={index * fixedPitch + msBefore(index) * pointsPerMs}
            y={inset}
            width={SEGMENT_MIN_WIDTH + splitsMs[index] * pointsPerMs}
            height={height - 2 * inset}
            r={RADII.xs}
            color={fills[stage]}
          />
        );
      })}
    </Canvas>
  );
});

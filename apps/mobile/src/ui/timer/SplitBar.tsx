import { STAGES, STAGE_NAMES, type Stage } from '@cube-timer/core/times';
import { splitPercentages } from '@cube-timer/core/timing';
import type { Splits } from '@cube-timer/shared/records';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { lazyDrawing } from '../lazy-drawing';
import { usePalette } from '../palette';

const BAR_HEIGHT = 22;

const Drawing = lazyDrawing(async () => (await import('./SplitBarDrawing')).SplitBarDrawing);

export interface SplitsProps {
  splitsMs: Splits;
  /** The stage that cost the most. */
  marked: Stage | null;
}

/** The four stages to scale. The marked one stands taller. */
export function SplitBar({ splitsMs, marked }: SplitsProps): ReactElement {
  const [width, setWidth] = useState(0);
  const fills = usePalette().stage;
  const percentages = splitPercentages(splitsMs);
  const shares = STAGES.map((stage, index) => `${STAGE_NAMES[stage]} ${percentages[index]}%`);
  return (
    <View
      accessible
      role="img"
      testID="split-bar"
      aria-label={`Split bar: ${shares.join(', ')}`}
      style={{ height: BAR_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Drawing {...{ splitsMs, marked, fills, width }} height={BAR_HEIGHT} />}
    </View>
  );
}

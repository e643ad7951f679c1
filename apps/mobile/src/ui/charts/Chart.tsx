import { formatTime } from '@cube-timer/core/results';
import { RADII, SPACE, TYPE_SCALE } from '@cube-timer/shared/tokens';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Inline } from '../layout';
import { Painting } from '../painting/Painting';
import { usePalette } from '../palette';
import type { Axis } from './axis';
import { INSET, placeShape, type ChartShape } from './chart-shapes';

const PLOT_HEIGHT = 160;
/** So that the middle of the top and bottom labels meets their rules. */
const OVERHANG = TYPE_SCALE.caption.lineHeight / 2 - INSET;
const LABEL_MAX_SCALE = 1.4;

interface ChartProps {
  /** What the chart shows, for a screen reader. */
  description: string;
  axis: Axis;
  /** The bottom axis's labels, spread from its left end to its right. */
  across: string[];
  shapes: ChartShape[];
  legend: { label: string; colour: string; dashed?: boolean }[];
  /** What the arrows at the top stand for. */
  note?: string;
}

function tickLabel(ms: number): string {
  const time = formatTime(ms, 1).replace(/\.0$/, '');
  return ms < 60_000 ? `${time} s` : time;
}

export function Chart({
  description,
  axis,
  across,
  shapes,
  legend,
  note,
}: ChartProps): ReactElement {
  const { border } = usePalette();
  const [width, setWidth] = useState(0);
  const rules = axis.ticks.map((_, index): ChartShape => {
    const y = index / (axis.ticks.length - 1);
    return { kind: 'line', colour: border, thickness: 1, points: [0, 1].map((x) => ({ x, y })) };
  });
  const label = (text: string, key: number): ReactElement => (
    <AppText
      key={key}
      variant="caption"
      tone="muted"
      tabular
      maxFontSizeMultiplier={LABEL_MAX_SCALE}
    >
      {text}
    </AppText>
  );
  return (
    <Column
      gap="sm"
      accessible
      role="img"
      aria-label={note ? `${description} ${note}.` : description}
    >
      <View style={styles.frame}>
        <View style={styles.ticks}>{axis.ticks.map(tickLabel).map(label)}</View>
        <View style={styles.plotAndScale}>
          <View
            style={styles.plot}
            onLayout={({ nativeEvent }) =>
              nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
            }
          >
            <Painting
              width={width}
              height={PLOT_HEIGHT}
              shapes={[...rules, ...shapes].flatMap((shape) =>
                placeShape(shape, width, PLOT_HEIGHT),
              )}
            />
          </View>
          <Inline spread style={across.length === 1 && styles.centred}>
            {across.map(label)}
          </Inline>
        </View>
      </View>
      <View style={styles.legend}>
        {legend.map((entry) => (
          <Inline key={entry.label} gap="xs">
            <View
              style={[
                styles.swatch,
                entry.dashed && styles.dash,
                { backgroundColor: entry.colour },
              ]}
            />
            <AppText variant="caption">{entry.label}</AppText>
          </Inline>
        ))}
        {note !== undefined && (
          <Inline gap="xs">
            <Icon name="caret-up" size={12} tone="muted" />
            <AppText variant="caption">{note}</AppText>
          </Inline>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: SPACE.xs },
  ticks: {
    height: PLOT_HEIGHT + 2 * OVERHANG,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  plotAndScale: { flex: 1, gap: SPACE.xs },
  plot: { height: PLOT_HEIGHT, marginTop: OVERHANG, overflow: 'hidden' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xs, columnGap: SPACE.md },
  centred: { justifyContent: 'center' },
  dash: { height: 2 },
  swatch: { width: SPACE.md, height: SPACE.md, borderRadius: RADII.xs },
});

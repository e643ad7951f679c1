import { formatTime } from '@cube-timer/core/results';
import { RADII, SPACE, TYPE_SCALE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { AppText } from '../AppText';
import { themedStyles } from '../palette';
import { useMeasuredWidth } from './measured-width';
import { SplitBar, placeOnSplitBar, type SplitsProps } from './SplitBar';

const LABEL_WIDTH = 50;
const LABEL_HEIGHT = 2 * TYPE_SCALE.caption.lineHeight;
const PIN_HEIGHT = SPACE.sm;
const PIN_WIDTH = 2;

export interface LineMark {
  name: string;
  atMs: number;
  counted: boolean;
}

interface MarkLineProps {
  timeMs: number;
  splits: SplitsProps | null;
  /** In order of time. */
  marks: readonly LineMark[];
}

/** For each label, the first lane in which it covers no other. */
function lanesOf(lefts: readonly number[], labelWidth: number): number[] {
  const freeFrom: number[] = [];
  return lefts.map((left) => {
    const free = freeFrom.findIndex((from) => from <= left);
    const lane = free < 0 ? freeFrom.length : free;
    freeFrom[lane] = left + labelWidth;
    return lane;
  });
}

const within = (value: number, most: number): number => Math.max(0, Math.min(value, most));

/** The split bar as a time line, with a pin for every mark. One that didn't count is struck out. */
export function MarkLine({ timeMs, splits, marks }: MarkLineProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [width, onLayout] = useMeasuredWidth(2 * SPACE.md);
  const labelWidth = LABEL_WIDTH * fontScale;
  const laneHeight = LABEL_HEIGHT * fontScale + PIN_HEIGHT;
  // A corrected time can leave marks beyond the bar's end.
  const pointsPerMs = width / Math.max(1, timeMs, ...marks.map(({ atMs }) => atMs));
  const barWidth = timeMs * pointsPerMs;
  const places = marks.map(({ atMs }) =>
    splits && atMs < timeMs ? placeOnSplitBar(splits.splitsMs, atMs, barWidth) : atMs * pointsPerMs,
  );
  const lefts = places.map((place) => within(place - labelWidth / 2, width - labelWidth));
  const lanes = lanesOf(lefts, labelWidth);
  return (
    <View onLayout={onLayout}>
      <View style={{ width: barWidth }}>
        {splits ? <SplitBar {...splits} /> : <View style={styles.plainBar} />}
      </View>
      <View
        role="list"
        aria-label="Marks"
        style={{ height: (Math.max(...lanes) + 1) * laneHeight }}
      >
        {marks.map(({ counted }, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.pin,
              counted && styles.countedPin,
              {
                left: within(places[index] - PIN_WIDTH / 2, width - PIN_WIDTH),
                height: lanes[index] * laneHeight + PIN_HEIGHT,
              },
            ]}
          />
        ))}
        {marks.map(({ name, atMs, counted }, index) => (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={`${name} at ${formatTime(atMs)}${counted ? '' : ', not counted'}`}
            style={[
              styles.label,
              {
                left: lefts[index],
                top: lanes[index] * laneHeight + PIN_HEIGHT,
                width: labelWidth,
              },
              lefts[index] === 0 && styles.first,
              lefts[index] === width - labelWidth && styles.last,
            ]}
          >
            {[name, formatTime(atMs)].map((text) => (
              <AppText
                key={text}
                variant="caption"
                tone={counted ? 'text' : 'muted'}
                tabular
                style={!counted && styles.struck}
              >
                {text}
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  plainBar: { height: SPACE.md, borderRadius: RADII.xs, backgroundColor: palette.outline },
  pin: { position: 'absolute', top: 0, width: PIN_WIDTH, backgroundColor: palette.outline },
  countedPin: { backgroundColor: palette.text },
  label: { position: 'absolute', alignItems: 'center', backgroundColor: palette.card },
  first: { alignItems: 'flex-start' },
  last: { alignItems: 'flex-end' },
  struck: { textDecorationLine: 'line-through' },
}));

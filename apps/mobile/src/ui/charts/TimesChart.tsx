import { formatTime, formatWhole } from '@cube-timer/core/results';
import type { Trend, TrendPoint } from '@cube-timer/core/stats/trend.ts';
import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import type { Dot } from '../painting/shapes';
import { usePalette } from '../palette';
import { heightOn, offScaleNote, readableTopMs, solveDateLabels, timeAxis } from './axis';
import { Chart } from './Chart';

const AVERAGE_HEADROOM = 1.5;

interface TimesChartProps {
  trend: Trend;
  /** When each point was made. */
  momentsMs: readonly number[];
}

export function TimesChart({ trend, momentsMs }: TimesChartProps): ReactElement {
  const palette = usePalette();
  const { points, averageSize, solvesAPoint } = trend;
  const timesMs = points.flatMap(({ timeMs }) => timeMs ?? []);
  if (timesMs.length === 0)
    return (
      <AppText variant="label" tone="muted">
        No finished solves to show.
      </AppText>
    );
  const averagesMs = points.flatMap(({ averageMs }) => averageMs ?? []);
  const [first, last] = [points[0].solve, points[points.length - 1].solve];
  const topMs = readableTopMs(timesMs);
  // Beside a DNF an outlier counts towards its average, which then goes off the scale with it.
  const nearbyMs = averagesMs.filter((ms) => ms <= AVERAGE_HEADROOM * topMs);
  const axis = timeAxis(Math.min(...timesMs, ...averagesMs), Math.max(topMs, ...nearbyMs));
  const dotsOf = (read: (point: TrendPoint) => number | null): (Dot | null)[] =>
    points.map((point) => {
      const ms = read(point);
      const x = first === last ? 0.5 : (point.solve - first) / (last - first);
      return ms === null ? null : { x, y: heightOn(axis, ms) };
    });
  const change =
    averagesMs.length > 1
      ? ` The Ao${averageSize} went from ${formatTime(averagesMs[0])} to ${formatTime(averagesMs[averagesMs.length - 1])}.`
      : '';
  return (
    <Chart
      description={`Times of solves ${formatWhole(first)} to ${formatWhole(last)}, between ${formatTime(Math.min(...timesMs))} and ${formatTime(Math.max(...timesMs))}.${change}`}
      axis={axis}
      across={solveDateLabels(momentsMs.map((createdAt) => ({ createdAt })))}
      shapes={[
        {
          kind: 'line',
          colour: palette.outline,
          thickness: 1,
          points: dotsOf(({ timeMs }) => timeMs),
        },
        {
          kind: 'dots',
          colour: palette.outline,
          radius: 1.5,
          points: dotsOf(({ timeMs }) => timeMs),
        },
        {
          kind: 'line',
          colour: palette.text,
          thickness: 2.5,
          points: dotsOf(({ averageMs }) => averageMs),
        },
      ]}
      legend={[
        {
          label: solvesAPoint > 1 ? `Mean of each ${formatWhole(solvesAPoint)}` : 'Time',
          colour: palette.outline,
        },
        { label: `Trend (Ao${averageSize})`, colour: palette.text },
      ]}
      note={offScaleNote(axis, timesMs)}
    />
  );
}

import { formatTime, formatWhole } from '@cube-timer/core/results';
import { trendOf, type TrendPoint } from '@cube-timer/core/stats/trend.ts';
import { useState, type ReactElement } from 'react';
import { useSolveStats } from '../../flows/stats';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import {
  heightOn,
  offScaleNote,
  readableTopMs,
  solveDateLabels,
  timeAxis,
} from '../../ui/charts/axis';
import { Chart } from '../../ui/charts/Chart';
import type { Dot } from '../../ui/painting/shapes';
import { usePalette } from '../../ui/palette';
import { Selector } from '../../ui/Selector';

const RANGES = [
  { value: 100, label: 'Last 100' },
  { value: 1000, label: 'Last 1,000' },
  { value: Infinity, label: 'All' },
];

const AVERAGE_HEADROOM = 1.5;

function TimesChart({ sessionId, range }: { sessionId: string; range: number }): ReactElement {
  const palette = usePalette();
  const stats = useSolveStats();
  const { points, averageSize, solvesAPoint } = trendOf(stats.tally(sessionId), range);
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
  const trend =
    averagesMs.length > 1
      ? ` The Ao${averageSize} went from ${formatTime(averagesMs[0])} to ${formatTime(averagesMs[averagesMs.length - 1])}.`
      : '';
  const solves = stats.solvesOf(sessionId);
  return (
    <Chart
      description={`Times of solves ${formatWhole(first)} to ${formatWhole(last)}, between ${formatTime(Math.min(...timesMs))} and ${formatTime(Math.max(...timesMs))}.${trend}`}
      axis={axis}
      across={solveDateLabels(points.map(({ solve }) => solves[solve - 1]))}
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

export function TimesCard({ sessionId }: { sessionId: string }): ReactElement {
  const { length } = useSolveStats().solvesOf(sessionId);
  const [chosen, setRange] = useState(RANGES[0].value);
  const ranges = RANGES.filter(({ value }) => value < length || value === Infinity);
  const range = ranges.some(({ value }) => value === chosen) ? chosen : Infinity;
  return (
    <Card title="Times">
      {ranges.length > 1 && (
        <Selector label="Solves to chart" choices={ranges} value={range} onChange={setRange} />
      )}
      <TimesChart sessionId={sessionId} range={range} />
    </Card>
  );
}

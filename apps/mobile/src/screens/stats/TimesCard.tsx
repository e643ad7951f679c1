import type { SessionTally } from '@cube-timer/core/stats';
import { trendOf, type TrendPoint } from '@cube-timer/core/stats/trend.ts';
import { formatTime } from '@cube-timer/core/results';
import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { timeAxis } from '../../ui/charts/axis';
import { Chart } from '../../ui/charts/Chart';
import type { ChartShape } from '../../ui/charts/chart-shapes';
import { usePalette } from '../../ui/palette';
import { Selector } from '../../ui/Selector';

const RANGES = [
  { value: 100, label: 'Last 100' },
  { value: 1000, label: 'Last 1,000' },
  { value: Infinity, label: 'All' },
];

export function TimesCard({ tally }: { tally: SessionTally }): ReactElement {
  const palette = usePalette();
  const [chosen, setRange] = useState(RANGES[0].value);
  const ranges = RANGES.filter(({ value }) => value < tally.timesMs.length || value === Infinity);
  const range = ranges.some(({ value }) => value === chosen) ? chosen : Infinity;
  const { points, averageSize, solvesAPoint } = trendOf(tally, range);
  const timesMs = points.flatMap(({ timeMs }) => timeMs ?? []);
  const averagesMs = points.flatMap(({ averageMs }) => averageMs ?? []);
  const [first, last] = [points[0].solve, points[points.length - 1].solve];
  const axis = timeAxis(Math.min(...timesMs, ...averagesMs), Math.max(...timesMs, ...averagesMs));

  const line = (
    valueOf: (point: TrendPoint) => number | null,
    colour: string,
    thickness: number,
  ): ChartShape => ({
    kind: 'line',
    colour,
    thickness,
    points: points.flatMap((point) => {
      const ms = valueOf(point);
      return ms === null
        ? []
        : {
            x: first === last ? 0.5 : (point.solve - first) / (last - first),
            y: (ms - axis.min) / (axis.max - axis.min),
          };
    }),
  });
  const trend =
    averagesMs.length > 1
      ? ` The Ao${averageSize} went from ${formatTime(averagesMs[0])} to ${formatTime(averagesMs[averagesMs.length - 1])}.`
      : '';

  return (
    <Card title="Times" detail={timesMs.length === 0 ? 'No finished solves to show.' : undefined}>
      {ranges.length > 1 && (
        <Selector label="Solves to chart" choices={ranges} value={range} onChange={setRange} />
      )}
      {timesMs.length > 0 && (
        <Chart
          description={`Times of solves ${first} to ${last}, between ${formatTime(Math.min(...timesMs))} and ${formatTime(Math.max(...timesMs))}.${trend}`}
          axis={axis}
          across={[String(first), 'Solve', String(last)]}
          shapes={[
            line(({ timeMs }) => timeMs, palette.outline, 1),
            line(({ averageMs }) => averageMs, palette.text, 2.5),
          ]}
          legend={[
            {
              label: solvesAPoint > 1 ? `Mean of each ${solvesAPoint}` : 'Time',
              colour: palette.outline,
            },
            { label: `Trend (Ao${averageSize})`, colour: palette.text },
          ]}
        />
      )}
    </Card>
  );
}

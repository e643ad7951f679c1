import { trendOf } from '@cube-timer/core/stats/trend.ts';
import { useState, type ReactElement } from 'react';
import { useSolveStats } from '../../flows/stats';
import { Card } from '../../ui/Card';
import { TimesChart } from '../../ui/charts/TimesChart';
import { Selector } from '../../ui/Selector';

const RANGES = [
  { value: 100, label: 'Last 100' },
  { value: 1000, label: 'Last 1,000' },
  { value: Infinity, label: 'All' },
];

export function TimesCard({ sessionId }: { sessionId: string }): ReactElement {
  const stats = useSolveStats();
  const solves = stats.solvesOf(sessionId);
  const [chosen, setRange] = useState(RANGES[0].value);
  const ranges = RANGES.filter(({ value }) => value < solves.length || value === Infinity);
  const range = ranges.some(({ value }) => value === chosen) ? chosen : Infinity;
  const trend = trendOf(stats.tally(sessionId), range);
  return (
    <Card title="Times">
      {ranges.length > 1 && (
        <Selector label="Solves to chart" choices={ranges} value={range} onChange={setRange} />
      )}
      <TimesChart
        trend={trend}
        momentsMs={trend.points.map(({ solve }) => solves[solve - 1].createdAt)}
      />
    </Card>
  );
}

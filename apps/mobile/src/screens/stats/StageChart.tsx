import { STAGE_NAMES, formatTime, type Stage } from '@cube-timer/core/results';
import { stageAverageMs } from '@cube-timer/core/stats/stage-changes.ts';
import type { StageTrend } from '@cube-timer/core/stats/stage-report.ts';
import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText';
import { dateLabels, heightOn, offScaleNote, readableTopMs, timeAxis } from '../../ui/charts/axis';
import { Chart } from '../../ui/charts/Chart';
import { Column } from '../../ui/layout';
import { usePalette } from '../../ui/palette';

/** With more points, their dots would hide the line. */
const DOTS_UP_TO = 31;

interface StageChartProps {
  stage: Stage;
  trend: StageTrend;
  targetMs: number;
}

export function StageChart({
  stage,
  trend: { points, comparison },
  targetMs,
}: StageChartProps): ReactElement {
  const palette = usePalette();
  const name = STAGE_NAMES[stage];
  const colour = palette.stage[stage];
  const timesMs = points.map(({ solves }) => stageAverageMs(solves, stage));
  const [fromMs, toMs] = [points[0].atMs, points[points.length - 1].atMs];
  const axis = timeAxis(Math.min(...timesMs, targetMs), Math.max(readableTopMs(timesMs), targetMs));
  const dots = points.map(({ atMs }, index) => ({
    x: fromMs === toMs ? 0.5 : (atMs - fromMs) / (toMs - fromMs),
    y: heightOn(axis, timesMs[index]),
  }));
  const across = dateLabels(
    fromMs === toMs
      ? [fromMs]
      : points.length > 2
        ? [fromMs, (fromMs + toMs) / 2, toMs]
        : [fromMs, toMs],
  );
  const change = comparison?.changes[stage];
  return (
    <Column gap="sm">
      <Chart
        description={`${name} went from ${formatTime(timesMs[0])} to ${formatTime(timesMs[timesMs.length - 1])}. Its target is ${formatTime(targetMs)}.`}
        axis={axis}
        across={across}
        shapes={[
          { kind: 'level', colour: palette.outline, y: heightOn(axis, targetMs) },
          { kind: 'line', colour, thickness: 2, points: dots },
          { kind: 'dots', colour, radius: dots.length > DOTS_UP_TO ? 1 : 3, points: dots },
        ]}
        legend={[
          { label: `${name} average`, colour },
          { label: `Target ${formatTime(targetMs)}`, colour: palette.outline, dashed: true },
        ]}
        note={offScaleNote(axis, timesMs)}
      />
      {comparison && change && (
        <AppText variant="label" testID="stage-comparison">
          {`${name} took ${formatTime(change.ms)} in ${comparison.later}, and ${formatTime(change.ms - change.byMs)} in ${comparison.earlier}.`}
        </AppText>
      )}
    </Column>
  );
}

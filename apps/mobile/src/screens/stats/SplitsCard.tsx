import { STAGE_SAMPLE_SOLVES, type SplitSolve } from '@cube-timer/core/stats';
import { stageAverageMs } from '@cube-timer/core/stats/stage-changes.ts';
import { STAGES, STAGE_NAMES, formatCount, formatTime } from '@cube-timer/core/results';
import type { ReactElement } from 'react';
import { useSolveStats } from '../../flows/stats';
import { Card } from '../../ui/Card';
import {
  heightOn,
  offScaleNote,
  readableTopMs,
  solveDateLabels,
  timeAxis,
} from '../../ui/charts/axis';
import { Chart } from '../../ui/charts/Chart';
import type { ChartShape } from '../../ui/charts/chart-shapes';
import { usePalette } from '../../ui/palette';

const BAR_GAP_SHARE = 0.1;

export function SplitsCard({ sessionId }: { sessionId: string }): ReactElement {
  const palette = usePalette();
  const solves = useSolveStats().recentSplitSolves(STAGE_SAMPLE_SOLVES, [sessionId], 'any');
  if (solves.length === 0)
    return (
      <Card
        title="Splits"
        detail="Time a solve by voice in this session to see its four stages here."
      />
    );

  const timesMs = solves.map(({ timeMs }) => timeMs);
  const axis = timeAxis(0, readableTopMs(timesMs));
  const stack = ({ splitsMs }: SplitSolve, index: number): ChartShape[] => {
    const heightAt = (stages: number): number =>
      splitsMs.slice(0, stages).reduce((sum, ms) => sum + ms, 0) / axis.max;
    const [left, right] = [index + BAR_GAP_SHARE, index + 1 - BAR_GAP_SHARE].map(
      (edge) => edge / solves.length,
    );
    return STAGES.map((stage, level) => ({
      kind: 'bar',
      colour: palette.stage[stage],
      left,
      right,
      bottom: heightAt(level),
      top: heightAt(level + 1),
    }));
  };
  const offScale = timesMs.map((ms, index) =>
    ms > axis.max ? { x: (index + 0.5) / solves.length, y: heightOn(axis, ms) } : null,
  );
  const legend = STAGES.map((stage) => ({
    label: `${STAGE_NAMES[stage]} ${formatTime(stageAverageMs(solves, stage))}`,
    colour: palette.stage[stage],
  }));
  const shown = `Last ${formatCount(solves.length, 'solve')} with splits, and their averages`;
  return (
    <Card title="Splits" detail={shown}>
      <Chart
        description={`${shown}: ${legend.map(({ label }) => label).join(', ')}.`}
        axis={axis}
        across={solveDateLabels(solves)}
        shapes={[
          ...solves.flatMap(stack),
          { kind: 'dots', colour: palette.text, radius: 0, points: offScale },
        ]}
        note={offScaleNote(axis, timesMs)}
        legend={legend}
      />
    </Card>
  );
}

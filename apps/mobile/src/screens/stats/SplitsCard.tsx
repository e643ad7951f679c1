import { STAGE_SAMPLE_SOLVES, summariseStages, type SplitSolve } from '@cube-timer/core/stats';
import { STAGES, STAGE_NAMES, formatCount, formatTime } from '@cube-timer/core/results';
import type { ReactElement } from 'react';
import { solveStats } from '../../store/solve-stats';
import { Card } from '../../ui/Card';
import { timeAxis } from '../../ui/charts/axis';
import { Chart } from '../../ui/charts/Chart';
import type { ChartShape } from '../../ui/charts/chart-shapes';
import { usePalette } from '../../ui/palette';

const BAR_GAP_SHARE = 0.1;

export function SplitsCard({ sessionId }: { sessionId: string }): ReactElement {
  const palette = usePalette();
  const solves = solveStats.recentSplitSolves(STAGE_SAMPLE_SOLVES, [sessionId]);
  if (solves.length === 0)
    return (
      <Card
        title="Splits"
        detail="Time a solve by voice in this session to see its four stages here."
      />
    );

  const { meanMs } = summariseStages(solves);
  const axis = timeAxis(0, Math.max(...solves.map(({ timeMs }) => timeMs)));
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
  const legend = STAGES.map((stage) => ({
    label: `${STAGE_NAMES[stage]} ${formatTime(meanMs[stage])}`,
    colour: palette.stage[stage],
  }));
  const shown = `Last ${formatCount(solves.length, 'voice solve')}, and each stage’s mean`;
  return (
    <Card title="Splits" detail={shown}>
      <Chart
        description={`${shown}: ${legend.map(({ label }) => label).join(', ')}.`}
        axis={axis}
        across={['Oldest', 'Solve', 'Latest']}
        shapes={solves.flatMap(stack)}
        legend={legend}
      />
    </Card>
  );
}

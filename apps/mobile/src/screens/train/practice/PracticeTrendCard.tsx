import { formatTime } from '@cube-timer/core/results';
import { practiceId, type Practice } from '@cube-timer/core/training';
import { practiceTrend } from '@cube-timer/core/training/practice-trend.ts';
import { useMemo, type ReactElement } from 'react';
import { useCaseProgress } from '../../../store/case-progress';
import { Card } from '../../../ui/Card';
import { Figure } from '../../../ui/charts/Figure';
import { TimesChart } from '../../../ui/charts/TimesChart';
import { Inline } from '../../../ui/layout';

interface PracticeTrendCardProps {
  practice: Practice;
  turns: number | undefined;
}

export function PracticeTrendCard({ practice, turns }: PracticeTrendCardProps): ReactElement {
  const { history } = useCaseProgress()(practiceId(practice));
  const trend = useMemo(() => practiceTrend(practice, history, turns), [practice, history, turns]);
  const { points, momentsMs, bestMs, ao5Ms, ao12Ms } = trend;
  return (
    <Card
      title={turns ? `Your ${turns}-turn crosses` : 'Your times'}
      detail={
        points.length > 0
          ? 'They stay out of your solve averages.'
          : 'Timed attempts show here, and stay out of your solve averages.'
      }
    >
      {points.length > 0 && (
        <Inline wrap gap="xs">
          <Figure label="Best" value={formatTime(bestMs)} testID="practice-best" />
          <Figure label="Ao5" value={formatTime(ao5Ms)} testID="practice-ao5" />
          <Figure label="Ao12" value={formatTime(ao12Ms)} />
        </Inline>
      )}
      {points.length > 1 && <TimesChart trend={trend} momentsMs={momentsMs} />}
    </Card>
  );
}

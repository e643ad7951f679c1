import { STAGES, STAGE_NAMES, NO_TIME, formatChange, type Stage } from '@cube-timer/core/results';
import { clearestChange, type StageChange } from '@cube-timer/core/stats/stage-changes.ts';
import {
  describeTrend,
  stageFigures,
  stageTrend,
  type Period,
  type StageFigures,
  type StageTrend,
} from '@cube-timer/core/stats/stage-report.ts';
import { aimedGoalMs } from '@cube-timer/core/training';
import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import { useState, type ReactElement } from 'react';
import { useSolveStats } from '../../flows/stats';
import { useToday } from '../../store/today';
import { useUserProfile } from '../../store/user-profile';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { changeTone } from '../../ui/charts/Figure';
import { Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { Selector, type Choice } from '../../ui/Selector';
import { StageDot } from '../../ui/timer/SplitTimes';
import { Touchable } from '../../ui/Touchable';
import { Cell } from './Cell';
import { StageChart } from './StageChart';
import { StageTable } from './StageTable';

const PERIODS: Choice<Period>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'all', label: 'All time' },
];

interface StageTileProps {
  stage: Stage;
  change: StageChange | undefined;
  chosen: boolean;
  onPress: () => void;
}

function StageTile({ stage, change, chosen, onPress }: StageTileProps): ReactElement {
  const styles = useStyles();
  const moved = change ? formatChange(change.byMs) : NO_TIME;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={change ? `${STAGE_NAMES[stage]}: ${moved} seconds` : STAGE_NAMES[stage]}
      onPress={onPress}
      style={[styles.tile, chosen && styles.chosen]}
    >
      <Inline gap="xs">
        {!chosen && <StageDot stage={stage} />}
        <Cell variant="caption" bold={chosen} tone={chosen ? 'onPrimary' : 'muted'}>
          {STAGE_NAMES[stage]}
        </Cell>
      </Inline>
      <Cell
        bold={change?.clear}
        tone={chosen ? 'onPrimary' : change ? changeTone(change) : 'muted'}
      >
        {moved}
      </Cell>
    </Touchable>
  );
}

interface StageTrendsProps {
  trend: StageTrend;
  figures: Record<Stage, StageFigures>;
}

/** Every stage's change, and the chart of one: at first, the one that has changed most. */
function StageTrends({ trend, figures }: StageTrendsProps): ReactElement | null {
  const [chosen, setStage] = useState<Stage>();
  if (trend.points.length === 0) return null;
  const changes = trend.comparison?.changes;
  const stage = chosen ?? (changes && clearestChange(changes)) ?? 'f2l';
  return (
    <>
      <Inline role="radiogroup" aria-label="Stage to chart" gap="xs" wrap>
        {STAGES.map((each) => (
          <StageTile
            key={each}
            stage={each}
            change={changes?.[each]}
            chosen={each === stage}
            onPress={() => setStage(each)}
          />
        ))}
      </Inline>
      <StageChart stage={stage} trend={trend} targetMs={figures[stage].targetMs} />
    </>
  );
}

/** Empty until a solve counts for the stages. */
export function StagesCard({ sessionId }: { sessionId: string }): ReactElement | null {
  const styles = useStyles();
  const stats = useSolveStats();
  const today = useToday();
  const goalMs = aimedGoalMs(useUserProfile(), stats);
  const [chosenPeriod, setPeriod] = useState<Period>();
  const sessionIds = stats.peersOf(sessionId);
  if (stats.recentSplitSolves(1, sessionIds, 'any').length === 0) return null;

  const asked = stageTrend(stats, sessionIds, chosenPeriod ?? 'month', today);
  // Back from a long break, there is nothing to see in the last month.
  const period = chosenPeriod ?? (asked.points.length > 0 ? 'month' : 'all');
  const trend =
    chosenPeriod || period === 'month' ? asked : stageTrend(stats, sessionIds, period, today);
  const figures = stageFigures(stats, sessionId, goalMs);
  return (
    <Card title="Stages" style={styles.card}>
      <AppText variant="heading" testID="stage-headline">
        {describeTrend(trend, period)}
      </AppText>
      <Selector label="Period" choices={PERIODS} value={period} onChange={setPeriod} />
      <StageTrends trend={trend} figures={figures} />
      <StageTable figures={figures} goalMs={goalMs} />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.md },
  tile: {
    flexGrow: 1,
    flexBasis: 60,
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.control,
  },
  chosen: { backgroundColor: palette.primary, borderColor: palette.primary },
}));

import { WEAKEST_STAGE_MIN_SOLVES } from '@cube-timer/core/stats';
import { STAGE_NAMES, formatTime } from '@cube-timer/core/results';
import type { ReachedGoal, StagePace, TrainingDay } from '@cube-timer/core/training';
import { RADII, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { reportingFailure } from '../../../flows/report-failure';
import { editUserProfile, useUserProfile } from '../../../store/user-profile';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Column, Inline } from '../../../ui/layout';
import { themedStyles, usePalette } from '../../../ui/palette';
import { ProgressBar } from '../../../ui/ProgressBar';
import { RowGroup } from '../../../ui/rows';
import { goalSeconds, seconds, tenths } from './seconds';

function Movement({ movedMs }: { movedMs: number }): ReactElement {
  const moved = tenths(movedMs);
  return (
    <AppText variant="caption" tone={moved < 0 ? 'success' : 'muted'} tabular>
      {moved === 0 ? 'No change' : `${seconds(moved)} ${moved < 0 ? 'faster' : 'slower'}`}
    </AppText>
  );
}

interface StageLineProps {
  pace: StagePace;
  longestMs: number;
  weakest: boolean;
}

/** The bar is the stage's average, and the mark on it is the stage's share of the goal. */
function StageLine({ pace, longestMs, weakest }: StageLineProps): ReactElement {
  const styles = useStyles();
  const { stage, meanMs, targetMs, movedMs } = pace;
  const backgroundColor = usePalette().stage[stage];
  const along = (ms: number): DimensionValue => `${(100 * ms) / longestMs}%`;
  const over = tenths(meanMs) - tenths(targetMs);
  const verdict = over > 0 ? `${seconds(over)} over` : 'On target';
  return (
    <Column gap="xs" accessible testID={`pace-${stage}`}>
      <Inline spread wrap>
        <AppText variant="label" bold={weakest} tabular>
          {`${STAGE_NAMES[stage]}  ${seconds(tenths(meanMs))}`}
        </AppText>
        <AppText variant="label" bold={weakest} tone={over > 0 ? 'text' : 'success'} tabular>
          {verdict}
        </AppText>
      </Inline>
      <View aria-hidden style={styles.gauge}>
        <View style={styles.track}>
          <View style={[styles.bar, { width: along(meanMs), backgroundColor }]} />
        </View>
        <View style={[styles.mark, { left: along(targetMs) }]} />
      </View>
      <Inline spread wrap>
        <AppText variant="caption" tone="muted" tabular>
          {`Target ${seconds(tenths(targetMs))}`}
        </AppText>
        {movedMs !== null && <Movement movedMs={movedMs} />}
      </Inline>
    </Column>
  );
}

function SolvesSoFar({ count }: { count: number }): ReactElement {
  const words = `${count} of ${WEAKEST_STAGE_MIN_SOLVES} voice solves`;
  return (
    <RowGroup label="Why this routine">
      <AppText variant="label">{words}</AppText>
      <ProgressBar label={words} done={count} total={WEAKEST_STAGE_MIN_SOLVES} />
      <AppText variant="label" tone="muted">
        Say &quot;Check&quot; after each stage of a voice solve. After ten, the routine turns to the
        stage that costs you most.
      </AppText>
    </RowGroup>
  );
}

export function RoutineReason({ day: { plan, reason } }: { day: TrainingDay }): ReactElement {
  const ownGoal = useUserProfile().goalMs === plan.goalMs;
  const { weakest, stages, solveCount, comparedSolves } = reason;
  if (weakest === 'none') return <SolvesSoFar count={solveCount} />;
  const longestMs = Math.max(...stages.flatMap(({ meanMs, targetMs }) => [meanMs, targetMs]));
  const goal = `${ownGoal ? 'your goal' : 'the next milestone'}, ${goalSeconds(plan.goalMs)}`;
  return (
    <RowGroup label="Why this routine">
      <AppText variant="label" tone="muted">
        {`Your last ${solveCount} voice solves, against each stage’s share of ${goal}.`}
      </AppText>
      <Column>
        {stages.map((pace) => (
          <StageLine
            key={pace.stage}
            pace={pace}
            longestMs={longestMs}
            weakest={pace.stage === weakest}
          />
        ))}
      </Column>
      <AppText variant="caption" tone="muted">
        The weakest stage is the one furthest over its share, in proportion.{' '}
        {comparedSolves > 0
          ? `Faster and slower compare your last ${comparedSolves} with the ${comparedSolves} before.`
          : `From ${2 * WEAKEST_STAGE_MIN_SOLVES} voice solves, this also shows how each has moved.`}
      </AppText>
      {weakest !== plan.weakestStage && (
        <Banner
          text={`${STAGE_NAMES[weakest]} is now the weakest. Tomorrow’s routine follows it.`}
        />
      )}
    </RowGroup>
  );
}

export function GoalPrompt({ reached }: { reached: ReachedGoal }): ReactElement {
  const { goalMs, ao12Ms, nextGoalMs } = reached;
  return (
    <Banner
      tone="success"
      text={`Goal reached: your Ao12 of ${formatTime(ao12Ms)} is under ${goalSeconds(goalMs)}.`}
    >
      <Button
        label={`Aim for ${goalSeconds(nextGoalMs)}`}
        onPress={() => void reportingFailure(editUserProfile({ goalMs: nextGoalMs }))}
      />
    </Banner>
  );
}

const useStyles = themedStyles((palette) => ({
  gauge: { height: SPACE.lg, justifyContent: 'center' },
  track: { borderRadius: RADII.pill, backgroundColor: palette.surface },
  bar: { height: SPACE.sm, borderRadius: RADII.pill },
  mark: {
    position: 'absolute',
    width: 4,
    height: '100%',
    marginLeft: -4,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.page,
    backgroundColor: palette.text,
  },
}));

import { STAGES, STAGE_NAMES, formatTime, type Stage } from '@cube-timer/core/results';
import { shownSplitsMs } from '@cube-timer/core/timer';
import { RADII, SPACE } from '@cube-timer/shared/tokens';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Column, Inline } from '../../ui/layout';
import { themedStyles, usePalette } from '../../ui/palette';

interface StageProps {
  stage: Stage;
  /** The stages that have ended, as far as their times may be shown. */
  splitsMs?: readonly number[];
}

const StageSteps = memo(function StageSteps({ stage, splitsMs = [] }: StageProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const endedMs = shownSplitsMs(splitsMs);
  return (
    <Inline gap="xs">
      {STAGES.map((step, index) => {
        const reached = index <= STAGES.indexOf(stage);
        return (
          <View
            key={step}
            style={[styles.step, reached && { backgroundColor: palette.stage[step] }]}
          >
            <AppText
              variant="label"
              tone="muted"
              tabular
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={reached && { color: palette.onStage[step] }}
            >
              {index < endedMs.length ? formatTime(endedMs[index], 1) : STAGE_NAMES[step]}
            </AppText>
          </View>
        );
      })}
    </Inline>
  );
});

/** Large and in the stage's colour, so that a Check shows in the corner of the eye. */
export function StageBand({
  stage,
  splitsMs,
  testID,
}: StageProps & { testID?: string }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Column gap="xs" style={styles.stack}>
      <View style={[styles.band, { backgroundColor: palette.stage[stage] }]}>
        <AppText
          testID={testID}
          variant="stage"
          allowFontScaling={false}
          style={{ color: palette.onStage[stage] }}
        >
          {STAGE_NAMES[stage]}
        </AppText>
      </View>
      <StageSteps stage={stage} splitsMs={splitsMs} />
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  stack: { flex: 1, pointerEvents: 'none' },
  band: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
  step: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: RADII.sm,
    backgroundColor: palette.surface,
  },
}));

import { STAGES, STAGE_NAMES, formatTime, type Stage } from '@cube-timer/core/results';
import { shownSplitsMs } from '@cube-timer/core/timer';
import { RADII, SPACE } from '@cube-timer/shared/tokens';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Column, Inline } from '../../ui/layout';
import { themedStyles, usePalette } from '../../ui/palette';

interface StepProps {
  stage: Stage;
  reached: boolean;
  text: string;
}

const Step = memo(function Step({ stage, reached, text }: StepProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.step, reached && { backgroundColor: palette.stage[stage] }]}>
      <AppText
        variant="label"
        tone="muted"
        tabular
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={reached && { color: palette.onStage[stage] }}
      >
        {text}
      </AppText>
    </View>
  );
});

interface StageBandProps {
  stage: Stage;
  /** The stages that have ended, as far as their times may be shown. */
  splitsMs: readonly number[];
  testID?: string;
}

/** Large and in the stage's colour, so that a Check shows in the corner of the eye. */
export function StageBand({ stage, splitsMs, testID }: StageBandProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const endedMs = shownSplitsMs(splitsMs);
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
      <Inline gap="xs">
        {STAGES.map((step, index) => (
          <Step
            key={step}
            stage={step}
            reached={index <= STAGES.indexOf(stage)}
            text={index < endedMs.length ? formatTime(endedMs[index], 1) : STAGE_NAMES[step]}
          />
        ))}
      </Inline>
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

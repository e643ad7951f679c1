import { STEP_NUMBERS } from '@cube-timer/core/coach/beginner';
import { RADII, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Column, Inline } from '../../../ui/layout';
import { themedStyles } from '../../../ui/palette';

interface StepTrackProps {
  isDone: (step: number) => boolean;
  /** Ends the count: "3 of 7 steps done". */
  what?: string;
}

/** The seven steps in a row, with a tick on each that is done. */
export function StepTrack({ isDone, what = 'done' }: StepTrackProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.track}>
      <Inline aria-hidden>
        {STEP_NUMBERS.map((step) => (
          <View key={step} style={[styles.stop, isDone(step) && styles.done]}>
            {isDone(step) ? (
              <Icon name="checkmark" size={18} tone="onPrimary" />
            ) : (
              <AppText variant="label" tone="muted" maxFontSizeMultiplier={1.3}>
                {step}
              </AppText>
            )}
          </View>
        ))}
      </Inline>
      <AppText variant="label" tone="muted" centred>
        {`${STEP_NUMBERS.filter(isDone).length} of ${STEP_NUMBERS.length} steps ${what}`}
      </AppText>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { alignItems: 'center' },
  stop: {
    width: SPACE.xxxl,
    height: SPACE.xxxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.pill,
  },
  done: { backgroundColor: palette.primary, borderColor: palette.primary },
}));

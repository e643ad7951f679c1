import { RADII, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { reportingFailure } from '../../../flows/report-failure';
import { useMetronome } from '../../../flows/train/metronome';
import { METRONOME_RATES, metronomeRate } from '../../../store/training';
import { AppText } from '../../../ui/AppText';
import { Column, Inline } from '../../../ui/layout';
import { themedStyles } from '../../../ui/palette';
import { Selector } from '../../../ui/Selector';

const LABEL = 'Metronome, in turns a second';
const CHOICES = METRONOME_RATES.map((value) => ({
  value,
  label: value === 0 ? 'Off' : `${value}`,
}));
const LIGHTS = [0, 1, 2, 3];

/** The lights keep the beat for a phone that is muted. */
export function Metronome({ ticking }: { ticking: boolean }): ReactElement {
  const styles = useStyles();
  const rate = metronomeRate.useValue();
  const beats = useMetronome(ticking ? rate : 0);
  const lit = ticking && rate > 0 ? beats % LIGHTS.length : null;
  return (
    <Column gap="xs">
      <Inline spread>
        <AppText variant="caption" tone="muted" style={styles.label}>
          {LABEL}
        </AppText>
        <Inline aria-hidden>
          {LIGHTS.map((light) => (
            <View key={light} style={[styles.light, light === lit && styles.lit]} />
          ))}
        </Inline>
      </Inline>
      <Selector
        label={LABEL}
        choices={CHOICES}
        value={rate}
        onChange={(chosen) => void reportingFailure(metronomeRate.set(chosen))}
      />
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  label: { flexShrink: 1 },
  light: {
    width: SPACE.lg,
    height: SPACE.lg,
    borderRadius: RADII.pill,
    backgroundColor: palette.border,
  },
  lit: { backgroundColor: palette.primary },
}));

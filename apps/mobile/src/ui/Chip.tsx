import { RADII, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, type Tone } from './AppText';
import { themedStyles, usePalette } from './palette';

export function Chip({
  label,
  tone = 'muted',
  inverted,
}: {
  label: string;
  tone?: Tone;
  inverted?: boolean;
}): ReactElement {
  const styles = useStyles();
  const borderColor = usePalette()[tone];
  return (
    <View style={[styles.pill, inverted ? styles.inverted : { borderColor }]}>
      <AppText variant="caption" bold tone={inverted ? 'onPrimary' : tone}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    borderWidth: 1,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
  },
  inverted: { backgroundColor: palette.primary, borderColor: palette.primary },
}));

import { RADII, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { AppText } from './AppText';
import { themedStyles } from './palette';

export function Card({
  title,
  detail,
  children,
  style,
  ...rest
}: ViewProps & { title?: string; detail?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, style]}>
      {(title ?? detail) !== undefined && (
        <View>
          {title !== undefined && <AppText bold>{title}</AppText>}
          {detail !== undefined && (
            <AppText variant="label" tone="muted">
              {detail}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.card,
    backgroundColor: palette.card,
  },
}));

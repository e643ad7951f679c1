import { RADII, SIZES, SPACE, TYPE_SCALE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useAnnounced } from './announce';
import { AppText } from './AppText';
import { Column } from './layout';
import { themedStyles, usePalette } from './palette';

export interface TextFieldProps extends TextInputProps {
  label: string;
  help?: string;
  error?: string;
}

export function TextField({ label, help, error, style, ...rest }: TextFieldProps): ReactElement {
  const styles = useStyles();
  useAnnounced(error);
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={usePalette().muted}
        {...rest}
        style={[styles.input, error !== undefined && styles.wrong, style]}
      />
      {error !== undefined && (
        <AppText role="alert" variant="label" tone="danger">
          {error}
        </AppText>
      )}
      {error === undefined && help !== undefined && (
        <AppText variant="caption" tone="muted">
          {help}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.control,
    color: palette.text,
    fontSize: TYPE_SCALE.body.fontSize,
  },
  wrong: { borderColor: palette.danger },
}));

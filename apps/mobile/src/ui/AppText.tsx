import { TYPE_SCALE } from '@cube-timer/shared/tokens';
import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from './palette';

export type Tone = 'text' | 'muted' | 'onPrimary' | 'danger' | 'success' | 'warning' | 'info';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  tone?: Tone;
  centred?: boolean;
  bold?: boolean;
  /** Digits of equal width, for times. */
  tabular?: boolean;
}

/** Caps the system's text size within a part that never scrolls away. */
export const TextScaleLimit = createContext<number | undefined>(undefined);

export function AppText({
  variant = 'body',
  tone = 'text',
  centred,
  bold,
  tabular,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const color = usePalette()[tone];
  const limit = useContext(TextScaleLimit);
  return (
    <Text
      maxFontSizeMultiplier={limit}
      {...rest}
      style={[
        sizes[variant],
        { color },
        centred && styles.centred,
        bold && styles.bold,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const sizes = StyleSheet.create(TYPE_SCALE);

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  bold: { fontWeight: '700' },
  tabular: { fontVariant: ['tabular-nums'] },
});

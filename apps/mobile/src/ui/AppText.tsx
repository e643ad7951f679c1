import { TYPE_SCALE } from '@cube-timer/shared/tokens';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, type TextProps } from 'react-native';
import { themedStyles } from './palette';

export type Tone = 'text' | 'muted' | 'onPrimary' | 'danger' | 'success' | 'warning' | 'info';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  tone?: Tone;
  centred?: boolean;
  bold?: boolean;
  /** Digits of equal width, for times. */
  tabular?: boolean;
}

const TextScaleLimit = createContext<number | undefined>(undefined);
export const LIMITED_SCALE = 1.3;
/** An upright tablet has room for text of any size. */
const UNLIMITED_FROM_HEIGHT = 1000;

/** Caps the system's text size in a part that would otherwise crowd out the rest of the page. */
export function LimitedText({ children }: { children: ReactNode }): ReactElement {
  const roomy = useWindowDimensions().height >= UNLIMITED_FROM_HEIGHT;
  return <TextScaleLimit value={roomy ? undefined : LIMITED_SCALE}>{children}</TextScaleLimit>;
}

/** Lifts that cap, for a part that scrolls by itself. */
export function UnlimitedText({ children }: { children: ReactNode }): ReactElement {
  return <TextScaleLimit value={undefined}>{children}</TextScaleLimit>;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  centred,
  bold,
  tabular,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const tones = useTones();
  const limit = useContext(TextScaleLimit);
  return (
    <Text
      maxFontSizeMultiplier={limit}
      {...rest}
      style={[
        sizes[variant],
        tones[tone],
        centred && styles.centred,
        bold && styles.bold,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const useTones = themedStyles(({ text, muted, onPrimary, danger, success, warning, info }) => ({
  text: { color: text },
  muted: { color: muted },
  onPrimary: { color: onPrimary },
  danger: { color: danger },
  success: { color: success },
  warning: { color: warning },
  info: { color: info },
}));

const sizes = StyleSheet.create(TYPE_SCALE);

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  bold: { fontWeight: '700' },
  tabular: { fontVariant: ['tabular-nums'] },
});

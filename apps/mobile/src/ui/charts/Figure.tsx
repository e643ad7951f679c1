import { SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps, type Tone } from '../AppText';

interface FigureProps extends Pick<AppTextProps, 'variant' | 'testID'> {
  label: string;
  value: string;
}

/** Any larger, and three would no longer share a small phone's row. */
const VALUE_MAX_SCALE = 1.3;

/** A number over its name. Three share a row. */
export function Figure({ label, value, variant = 'title', testID }: FigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText variant={variant} tabular maxFontSizeMultiplier={VALUE_MAX_SCALE} testID={testID}>
        {value}
      </AppText>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

/** A change that may be only luck stays grey. */
export function changeTone({ byMs, clear }: { byMs: number; clear: boolean }): Tone {
  if (!clear) return 'muted';
  return byMs < 0 ? 'success' : 'danger';
}

const styles = StyleSheet.create({ figure: { minWidth: '31%', paddingRight: SPACE.sm } });

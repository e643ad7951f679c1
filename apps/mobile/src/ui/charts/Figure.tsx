import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps, type Tone } from '../AppText';

interface FigureProps extends Pick<AppTextProps, 'variant' | 'testID'> {
  label: string;
  value: string;
}

/** A number over its name. Three share a row. */
export function Figure({ label, value, variant = 'title', testID }: FigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText variant={variant} tabular testID={testID}>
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

const styles = StyleSheet.create({ figure: { minWidth: '31%' } });

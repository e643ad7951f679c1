import { formatChange } from '@cube-timer/core/results';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../AppText';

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

/** How much a time has moved. One that may be only luck stays grey. */
export function Change({
  byMs,
  clear,
  ...rest
}: { byMs: number; clear: boolean } & AppTextProps): ReactElement {
  return (
    <AppText
      variant="caption"
      tabular
      bold={clear}
      tone={!clear ? 'muted' : byMs < 0 ? 'success' : 'danger'}
      {...rest}
    >
      {formatChange(byMs)}
    </AppText>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: '31%' } });

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from './palette';

export function Waiting(): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={usePalette().muted} style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

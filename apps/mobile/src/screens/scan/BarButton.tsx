import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';

/** A lesser action in the top bar, which leaves the title its room when the text is large. */
export function BarButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return <Button label={label} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { maxWidth: '45%' } });

import { SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Column, Inline } from './layout';

export function NumberedList({ items }: { items: readonly string[] }): ReactElement {
  return (
    <Column role="list" gap="sm">
      {items.map((item, index) => (
        <Inline key={index} accessible role="listitem" style={styles.item}>
          {items.length > 1 && (
            <AppText bold tabular tone="muted" style={styles.number}>
              {index + 1}
            </AppText>
          )}
          <AppText style={styles.fill}>{item}</AppText>
        </Inline>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  number: { minWidth: SPACE.lg },
  fill: { flex: 1 },
});

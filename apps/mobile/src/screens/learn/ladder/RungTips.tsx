import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { Inline } from '../../../ui/layout';

export function RungTips({ tips }: { tips: readonly string[] }): ReactElement {
  return (
    <Card title="When you practise">
      {tips.map((tip, index) => (
        <Inline key={tip} accessible style={styles.tip}>
          <AppText tone="muted" tabular>
            {index + 1}
          </AppText>
          <AppText style={styles.words}>{tip}</AppText>
        </Inline>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tip: { alignItems: 'flex-start' },
  words: { flex: 1 },
});

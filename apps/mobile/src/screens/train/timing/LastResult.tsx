import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnounced } from '../../../ui/announce';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Inline } from '../../../ui/layout';

interface LastResultProps {
  /** Nothing shows until there is a result. */
  words: string | undefined;
  good: boolean;
  onUndo: () => void;
}

export function LastResult({ words, good, onUndo }: LastResultProps): ReactElement | null {
  useAnnounced(words);
  if (words === undefined) return null;
  return (
    <Inline>
      <Icon name={good ? 'checkmark-circle' : 'close-circle'} tone={good ? 'success' : 'danger'} />
      <AppText variant="label" aria-live="polite" testID="last-answer" style={styles.words}>
        {words}
      </AppText>
      <Button kind="quiet" icon="arrow-undo-outline" label="Undo" onPress={onUndo} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});

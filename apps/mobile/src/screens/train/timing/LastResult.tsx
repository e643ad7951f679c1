import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnounced } from '../../../ui/announce';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Inline } from '../../../ui/layout';

const FALSE_START = 'A false start: the time doesn’t count';

interface LastResultProps {
  /** Nothing shows until there is a result. */
  words: string | undefined;
  good: boolean;
  falseStart: boolean;
  onUndo: () => void;
}

export function LastResult({
  words,
  good,
  falseStart,
  onUndo,
}: LastResultProps): ReactElement | null {
  useAnnounced(falseStart ? `${words}. ${FALSE_START}` : words);
  if (words === undefined) return null;
  return (
    <Inline>
      <Icon name={good ? 'checkmark-circle' : 'close-circle'} tone={good ? 'success' : 'danger'} />
      <View aria-live="polite" style={styles.words}>
        <AppText variant="label" testID="last-answer">
          {words}
        </AppText>
        {falseStart && (
          <AppText variant="caption" tone="warning">
            {FALSE_START}
          </AppText>
        )}
      </View>
      <Button kind="quiet" icon="arrow-undo-outline" label="Undo" onPress={onUndo} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});

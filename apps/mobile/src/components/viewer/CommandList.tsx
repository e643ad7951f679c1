import type { Keyword } from '@cube-timer/core/interfaces';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeywordNames } from '../../flows/voice/names';
import { AppText } from '../../ui/AppText';
import { Inline } from '../../ui/layout';

const COMMANDS: [Keyword, string][] = [
  ['check', 'next move'],
  ['cancel', 'back one'],
  ['go', 'play'],
  ['stop', 'pause'],
];

/** What to say to the viewer, in the user's own words. */
export function CommandList(): ReactElement {
  const names = useKeywordNames();
  return (
    <Inline wrap gap="xs">
      {COMMANDS.map(([word, effect]) => (
        <AppText key={word} variant="label" tone="muted" style={styles.command}>
          <AppText variant="label" bold>
            “{names[word]}”
          </AppText>{' '}
          {effect}
        </AppText>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  command: { minWidth: '48%' },
});

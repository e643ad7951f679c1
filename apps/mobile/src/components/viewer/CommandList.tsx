import type { Keyword } from '@cube-timer/core/interfaces';
import { keywordNames } from '@cube-timer/core/keywords';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUserProfile } from '../../store/user-profile';
import { AppText } from '../../ui/AppText';
import { Inline } from '../../ui/layout';

const COMMANDS: [Keyword, string][] = [
  ['check', 'next move'],
  ['cancel', 'back one'],
  ['go', 'play'],
  ['stop', 'pause'],
];

/** What to say to the viewer, in the user's voice language. */
export function CommandList(): ReactElement {
  const names = keywordNames(useUserProfile().voiceLocale);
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

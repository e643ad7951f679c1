import type { Keyword } from '@cube-timer/core/interfaces';
import { KEYWORDS, keywordNames } from '@cube-timer/core/keywords';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Column, Inline } from '../../ui/layout';

const MEANINGS: Record<Keyword, string> = {
  go: 'Starts the clock',
  check: 'Ends Cross, F2L and OLL',
  stop: 'Stops the clock and saves',
  done: 'The same as Stop',
  cancel: 'Discards the solve',
};

/** The five words and what they do, with the language's own beside the English. */
export function KeywordList({ locale }: { locale: string }): ReactElement {
  return (
    <Column gap="xs">
      {KEYWORDS.map((keyword) => {
        const names = [...new Set([keywordNames(locale)[keyword], keywordNames()[keyword]])];
        return (
          <Inline key={keyword} accessible>
            <AppText bold style={names.length > 1 ? styles.meaning : styles.word}>
              {names.join(' or ')}
            </AppText>
            <AppText variant="label" tone="muted" style={styles.meaning}>
              {MEANINGS[keyword]}
            </AppText>
          </Inline>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  word: { flex: 1 },
  meaning: { flex: 3 },
});

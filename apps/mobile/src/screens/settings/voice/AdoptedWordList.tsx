import { keywordNames } from '@cube-timer/core/keywords';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { reportingFailure } from '../../../flows/report-failure';
import { adoptWord, adoptedWords } from '../../../store/voice-setup';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/Button';
import { Inline } from '../../../ui/layout';
import { RowGroup } from '../../../ui/rows';

export function AdoptedWordList({ locale }: { locale: string }): ReactElement | null {
  const adopted = Object.entries(adoptedWords.useValue()[locale] ?? {});
  if (adopted.length === 0) return null;
  return (
    <RowGroup label="Your words">
      {adopted.map(([text, keyword]) => (
        <Inline key={text}>
          <AppText variant="label" style={styles.text}>
            “{text}” counts as {keywordNames(locale)[keyword]}
          </AppText>
          <IconButton
            icon="trash-outline"
            label={`Remove “${text}”`}
            onPress={() => void reportingFailure(adoptWord(locale, text, null))}
          />
        </Inline>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });

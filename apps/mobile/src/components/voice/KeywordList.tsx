import { KEYWORDS, keywordNames } from '@cube-timer/core/keywords';
import type { TaughtWord } from '@cube-timer/core/recogniser';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useRecogniserInUse } from '../../flows/voice/in-use';
import { useWordNames } from '../../flows/voice/names';
import { AppText } from '../../ui/AppText';
import { Column, Inline } from '../../ui/layout';

export const MEANINGS: Record<TaughtWord, string> = {
  go: 'Starts the clock',
  check: 'Ends Cross, F2L and OLL',
  stop: 'Stops the clock and saves',
  done: 'The same as Stop',
  cancel: 'Discards the solve',
  plusTwo: 'Gives the last solve a +2',
  dnf: 'Marks the last solve DNF',
  delete: 'Deletes the last solve',
  newScramble: 'Shows another scramble',
  inspect: 'Starts the inspection',
};

/** From this text size a word such as "Abbrechen" no longer fits beside its meaning. */
const STACKED_FROM_SCALE = 1.3;

/** The five words and what they do, with the English beside them where that works too. */
export function KeywordList(): ReactElement {
  const recogniser = useRecogniserInUse();
  const own = useWordNames(recogniser);
  const also = recogniser === 'platform' ? keywordNames() : own;
  const stacked = useWindowDimensions().fontScale >= STACKED_FROM_SCALE;
  const Entry = stacked ? View : Inline;
  return (
    <Column gap={stacked ? 'sm' : 'xs'}>
      {KEYWORDS.map((keyword) => {
        const names = [...new Set([own[keyword], also[keyword]])];
        return (
          <Entry key={keyword} accessible>
            <AppText bold style={!stacked && (names.length > 1 ? styles.meaning : styles.word)}>
              {names.join(' or ')}
            </AppText>
            <AppText variant="label" tone="muted" style={!stacked && styles.meaning}>
              {MEANINGS[keyword]}
            </AppText>
          </Entry>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  word: { flex: 1 },
  meaning: { flex: 3 },
});

import type { Keyword } from '@cube-timer/core/interfaces';
import {
  MIN_CONFIDENCE,
  MIN_GAP_MS,
  verdictsOf,
  type Trial,
  type TrialWord,
  type Verdict,
} from '@cube-timer/core/keywords';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Inline } from '../../../ui/layout';
import { RowGroup } from '../../../ui/rows';

const WORDS_SHOWN = 12;

const REASONS: Record<Exclude<Verdict, 'accepted'>, string> = {
  pending: 'Waiting for the recogniser',
  'too-soon': `Ignored: within ${MIN_GAP_MS} ms of the word before`,
  'other-word': 'Not a keyword',
  'low-score': `Not accepted: confidence under ${MIN_CONFIDENCE}`,
  'in-sentence': 'Not accepted: part of a sentence',
  'other-voice': 'Not accepted: much quieter than your voice',
  'own-speech': 'Ignored: the app was speaking',
  rewritten: 'Not accepted: the recogniser took it back',
};

interface HeardWordProps {
  word: TrialWord;
  verdict: Verdict;
  names: Record<Keyword, string>;
}

function HeardWord({ word: { text, heard, score }, verdict, names }: HeardWordProps): ReactElement {
  const confidence = heard?.confidence ?? score;
  const accepted = verdict === 'accepted';
  const refusedIcon = verdict === 'pending' ? 'ellipsis-horizontal' : 'close-circle-outline';
  return (
    <Inline accessible testID="heard-word">
      <Icon
        name={accepted ? 'checkmark-circle' : refusedIcon}
        tone={accepted ? 'success' : 'muted'}
      />
      <View style={styles.words}>
        <AppText variant="label">“{text}”</AppText>
        <AppText variant="caption" tone="muted">
          {accepted ? `Accepted as ${heard && names[heard.word]}` : REASONS[verdict]}
        </AppText>
      </View>
      {confidence !== null && (
        <View style={styles.score}>
          <AppText variant="label" tabular>
            {/* Cut and not rounded, so that 0.599 doesn't read as a pass. */}
            {confidence.toFixed(4).slice(0, 4)}
          </AppText>
          <AppText variant="caption" tone="muted">
            {score === null ? 'estimated' : 'confidence'}
          </AppText>
        </View>
      )}
    </Inline>
  );
}

/** The newest words first, each with what became of it. */
export function HeardWordList({
  trial,
  names,
}: Pick<HeardWordProps, 'names'> & { trial: Trial }): ReactElement {
  const verdicts = verdictsOf(trial);
  const rows = trial.words.map((word, index) => ({ word, verdict: verdicts[index] }));
  return (
    <RowGroup label="Heard">
      {rows.length === 0 && (
        <AppText variant="label" tone="muted">
          Each word shows here with its confidence. None is stored.
        </AppText>
      )}
      {rows
        .slice(-WORDS_SHOWN)
        .reverse()
        .map((row) => (
          <HeardWord key={row.word.id} {...row} names={names} />
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  score: { alignItems: 'flex-end' },
});

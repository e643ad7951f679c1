import type { Keyword } from '@cube-timer/core/interfaces';
import { KEYWORDS, askedKeyword, passedKeywords, type Trial } from '@cube-timer/core/keywords';
import { SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeywordTrial } from '../../../components/voice/keyword-trial';
import { LevelMeter } from '../../../components/voice/LevelMeter';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Inline } from '../../../ui/layout';

interface TrialPromptProps {
  trial: Trial;
  phase: KeywordTrial['phase'];
  names: Record<Keyword, string>;
}

function wording({ trial, phase, names }: TrialPromptProps): [title: string, detail: string] {
  const asked = askedKeyword(trial);
  const passed = passedKeywords(trial).length;
  if (phase === 'starting') return ['Starting…', 'Opening the microphone.'];
  if (phase === 'listening' && asked) return [`Say “${names[asked]}”`, 'Listening'];
  if (passed === KEYWORDS.length) return ['All five heard', 'Voice is ready for a solve.'];
  if (phase === 'off' && trial.words.length === 0) {
    return [
      'Five words',
      'Put the device where it will be when you solve, and speak as you will then.',
    ];
  }
  return [`${passed} of 5 heard`, 'Move closer, or choose the voice language nearest your accent.'];
}

/** The word to say, the live level, and which words have passed. */
export function TrialPrompt(props: TrialPromptProps): ReactElement {
  const [title, detail] = wording(props);
  const passed = passedKeywords(props.trial);
  return (
    <Card style={styles.card}>
      <View role="status" aria-live="polite">
        <AppText variant="hint" centred maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        <AppText variant="label" tone="muted" centred>
          {detail}
        </AppText>
      </View>
      <LevelMeter />
      <Inline wrap gap="xs" style={styles.words}>
        {KEYWORDS.map((keyword) => {
          const name = props.names[keyword];
          const heard = passed.includes(keyword);
          return (
            <View
              key={keyword}
              accessible
              role="img"
              aria-label={`${name}: ${heard ? 'heard' : 'not heard yet'}`}
            >
              <Chip label={name} inverted={heard} />
            </View>
          );
        })}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg, paddingVertical: SPACE.xl },
  words: { justifyContent: 'center' },
});

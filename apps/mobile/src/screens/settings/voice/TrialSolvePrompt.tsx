import { TRIAL_SOLVE, missedWords, type TrialSolve } from '@cube-timer/core/listening';
import type { Keyword } from '@cube-timer/core/interfaces';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LevelMeter } from '../../../components/voice/LevelMeter';
import type { WordNames } from '../../../flows/voice/names';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Column, Inline, useIsSideways } from '../../../ui/layout';
import { Prompt } from './Prompt';
import { WordChips } from './WordChips';

interface TrialProps {
  trial: TrialSolve;
  names: WordNames;
}

/** The words of a solve, each ticked as it is heard. */
export function TrialSolvePrompt({
  trial,
  names,
  listening,
}: TrialProps & { listening: boolean }): ReactElement {
  const gap = useIsSideways() ? 'xs' : 'sm';
  const detail = 'Keep turning your cube. Say each once.';
  return (
    <Prompt large title="Try it" detail={listening ? detail : 'Opening the microphone…'}>
      <Column gap={gap} style={styles.script}>
        {TRIAL_SOLVE.map((word, place) => {
          const heard = trial.heard[place];
          const label = `${names[word]}: ${heard ? 'heard' : 'not heard yet'}`;
          return (
            <Inline key={place} accessible role="img" aria-label={label} gap="md">
              <Icon
                name={heard ? 'checkmark-circle' : 'ellipse-outline'}
                size={32}
                tone={heard ? 'text' : 'muted'}
              />
              <AppText variant="title" tone={heard ? 'text' : 'muted'}>
                {names[word]}
              </AppText>
            </Inline>
          );
        })}
      </Column>
      <LevelMeter />
    </Prompt>
  );
}

/** Says plainly how well the trial was heard, and offers more takes of what was missed. */
export function TrialVerdict({
  trial,
  names,
  onAddTakes,
}: TrialProps & { onAddTakes: (words: Keyword[]) => void }): ReactElement {
  const missed = missedWords(trial);
  const listed = (words: Keyword[]): string =>
    [...new Set(words)].map((word) => `“${names[word]}”`).join(', ');
  const findings = [
    missed.length > 0 &&
      `It missed ${listed(missed)}. Add takes, turning the cube as you say them.`,
    trial.extra.length > 0 &&
      `It also heard ${listed(trial.extra)}. If you didn’t say that, teach a longer word in its place.`,
  ].filter(Boolean);
  return (
    <Prompt
      title={`Heard ${trial.heard.filter(Boolean).length} of ${TRIAL_SOLVE.length}`}
      detail={findings.join(' ') || 'Every word, and nothing else. Voice is ready.'}
    >
      <WordChips
        words={TRIAL_SOLVE.map((word, place) => ({ name: names[word], heard: trial.heard[place] }))}
      />
      {missed.length > 0 && (
        <Button
          icon="mic"
          label={`Add takes of ${listed(missed)}`}
          onPress={() => onAddTakes(missed)}
        />
      )}
    </Prompt>
  );
}

const styles = StyleSheet.create({ script: { alignSelf: 'center' } });

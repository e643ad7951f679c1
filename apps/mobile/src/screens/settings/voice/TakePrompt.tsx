import { hasAllTakes, type RefusedTake, type Round } from '@cube-timer/core/listening';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MEANINGS } from '../../../components/voice/KeywordList';
import { LevelMeter } from '../../../components/voice/LevelMeter';
import type { WordNames } from '../../../flows/voice/names';
import { useAnnounced } from '../../../ui/announce';
import { AppText } from '../../../ui/AppText';
import { Prompt } from './Prompt';
import { TakeTicks } from './TakeTicks';
import { WordChips } from './WordChips';

const PROBLEMS: Record<RefusedTake, string> = {
  'cut-off': 'That was cut off. Say it again.',
  'too-quiet': 'Too quiet. Speak up, or move closer.',
  'too-long': 'Only the word, please, then a pause.',
  unlike: 'One sounded different. Say it again.',
};

const ENCOURAGEMENTS = ['Say it as you will in a solve', 'Again', 'Once more', 'Got it'];

interface TakePromptProps {
  round: Round;
  names: WordNames;
  listening: boolean;
}

/** The word to say, a tick for each take, and the live level. */
export function TakePrompt({ round, names, listening }: TakePromptProps): ReactElement {
  const { words, at, takes, problem } = round;
  const advice = problem ? PROBLEMS[problem] : ENCOURAGEMENTS[takes.length];
  const status = listening ? advice : 'Opening the microphone…';
  useAnnounced(problem ? advice : undefined);
  return (
    <Prompt large title={`“${names[words[at]]}”`} detail={MEANINGS[words[at]]}>
      <TakeTicks key={at} done={takes.length} />
      <AppText
        role="status"
        aria-live="polite"
        variant="heading"
        tone={problem ? 'warning' : 'text'}
        centred
        style={styles.status}
      >
        {status}
      </AppText>
      <LevelMeter />
      {words.length > 1 && (
        <WordChips
          words={words.map((word, place) => ({
            name: names[word],
            heard: place < at || (place === at && hasAllTakes(round)),
          }))}
        />
      )}
    </Prompt>
  );
}

// Two lines high, so that a long message doesn't move the ticks.
const styles = StyleSheet.create({ status: { minHeight: 52 } });

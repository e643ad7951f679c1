import type { Keyword } from '@cube-timer/core/interfaces';
import { KEYWORDS, askedKeyword, passedKeywords, type Trial } from '@cube-timer/core/keywords';
import type { ReactElement } from 'react';
import type { KeywordTrial } from '../../../components/voice/keyword-trial';
import { LevelMeter } from '../../../components/voice/LevelMeter';
import { Prompt } from './Prompt';
import { WordChips } from './WordChips';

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
  const words = KEYWORDS.map((word) => ({ name: props.names[word], heard: passed.includes(word) }));
  return (
    <Prompt title={title} detail={detail}>
      <LevelMeter />
      <WordChips words={words} />
    </Prompt>
  );
}

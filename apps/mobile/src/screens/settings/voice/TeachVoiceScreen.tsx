import { KEYWORDS } from '@cube-timer/core/keywords';
import { untaughtKeywords } from '@cube-timer/core/listening';
import { isStale, wordsTooAlike, type TaughtWord } from '@cube-timer/core/recogniser';
import { useMemo, useState, type ReactElement } from 'react';
import { BUILT_IN_PRIVACY } from '../../../components/voice/privacy';
import { useAppNavigation } from '../../../flows/app-navigation';
import { taught } from '../../../store/voice-taught';
import { AppText } from '../../../ui/AppText';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Inline, TwoPanes } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { ForgetVoice } from './ForgetVoice';
import { OwnWordSheet } from './OwnWordSheet';
import { Prompt } from './Prompt';
import { TakePrompt } from './TakePrompt';
import { TaughtWordList } from './TaughtWordList';
import { TrialSolvePrompt, TrialVerdict } from './TrialSolvePrompt';
import { useTeaching, type Teaching } from './use-teaching';

interface PartProps {
  teaching: Teaching;
  onOwnWord: (word: TaughtWord) => void;
}

function useUntaught(): TaughtWord[] {
  return untaughtKeywords(taught.useValue().voice);
}

function Summary({ teaching: { step, names, teach } }: Pick<PartProps, 'teaching'>): ReactElement {
  const left = useUntaught().length;
  const why = isStale(taught.useValue().voice)
    ? 'The recogniser is new, and must learn again. '
    : '';
  if (step.name === 'verdict') {
    const addTakes = (words: TaughtWord[]): void => void teach(words, true);
    return <TrialVerdict trial={step.trial} names={names} onAddTakes={addTakes} />;
  }
  if (left === 0) {
    return <Prompt title="It knows your words" detail="Choose a word to add takes or change it." />;
  }
  return (
    <Prompt
      title={left < KEYWORDS.length ? `${left} to go` : 'Five words, three times each'}
      detail={`${why}It takes under a minute. Put the device where it will be when you solve.`}
    />
  );
}

function AlikeWarning({ teaching: { names }, onOwnWord }: PartProps): ReactElement | null {
  const { voice } = taught.useValue();
  const [pair] = useMemo(() => wordsTooAlike(voice), [voice]);
  if (!pair) return null;
  const [first, second] = pair.map((word) => `“${names[word]}”`);
  return (
    <Banner tone="warning" text={`${first} and ${second} sound too alike, and may be mixed up.`}>
      <Button label={`Change ${second}`} onPress={() => onOwnWord(pair[1])} />
    </Banner>
  );
}

function Controls({ teaching, onOwnWord }: PartProps): ReactElement {
  const { gate, step, teach, startTrial, stop } = teaching;
  const { goBack } = useAppNavigation();
  const untaught = useUntaught();
  if (step.name === 'trial') return <Button label="I have said them all" onPress={stop} />;
  if (step.name === 'takes') {
    const { words, at } = step.round;
    return (
      <Inline>
        <Button grow label="Use my own word" onPress={() => onOwnWord(words[at])} />
        <Button grow label="Pause" onPress={stop} />
      </Inline>
    );
  }
  if (untaught.length > 0) {
    return (
      <Button
        kind="primary"
        icon="mic"
        label={untaught.length < KEYWORDS.length ? 'Carry on' : 'Start teaching'}
        disabled={gate.blocked}
        onPress={() => void teach(untaught)}
      />
    );
  }
  return (
    <Inline>
      <Button
        grow
        icon="mic"
        label={step.name === 'verdict' ? 'Try again' : 'Trial solve'}
        disabled={gate.blocked}
        onPress={() => void startTrial()}
      />
      <Button grow kind="primary" label="Finish" onPress={() => goBack()} />
    </Inline>
  );
}

export function TeachVoiceScreen(): ReactElement {
  const [renaming, setRenaming] = useState<TaughtWord | null>(null);
  const teaching = useTeaching(renaming !== null);
  const { gate, step, listening, names, teach, teachAs } = teaching;
  const parts = { teaching, onOwnWord: setRenaming };

  return (
    <Page title="Teach your voice" footer={<Controls {...parts} />} scrollKey={step.name}>
      {gate.notice}
      {step.name !== 'trial' && <AlikeWarning {...parts} />}
      {step.name === 'takes' && (
        <TakePrompt round={step.round} names={names} listening={listening} />
      )}
      {step.name === 'trial' && (
        <TrialSolvePrompt trial={step.trial} names={names} listening={listening} />
      )}
      {(step.name === 'rest' || step.name === 'verdict') && (
        <TwoPanes
          first={
            <>
              <Summary teaching={teaching} />
              <AppText variant="caption" tone="muted">
                {BUILT_IN_PRIVACY}
              </AppText>
            </>
          }
          second={
            <>
              <TaughtWordList
                names={names}
                onTeach={(word, adding) => void teach([word], adding)}
                onOwnWord={setRenaming}
              />
              <ForgetVoice onForgotten={teaching.stop} />
            </>
          }
        />
      )}
      {renaming && (
        <OwnWordSheet
          name={names[renaming]}
          onClose={() => setRenaming(null)}
          onChoose={(name) => {
            setRenaming(null);
            void teachAs(renaming, name);
          }}
        />
      )}
    </Page>
  );
}

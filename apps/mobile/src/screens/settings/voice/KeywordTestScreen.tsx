import { askedKeyword, keywordNames, mishearingOf } from '@cube-timer/core/keywords';
import type { ReactElement } from 'react';
import { reportingFailure } from '../../../flows/report-failure';
import { useKeywordTrial } from '../../../components/voice/keyword-trial';
import { useRecogniserInUse } from '../../../flows/voice/in-use';
import { useUserProfile } from '../../../store/user-profile';
import { adoptWord, adoptedWords, recogniserDelayMs } from '../../../store/voice-setup';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Inline, TwoPanes } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { AdoptedWordList } from './AdoptedWordList';
import { HeardWordList } from './HeardWordList';
import { TeachVoiceScreen } from './TeachVoiceScreen';
import { TrialPrompt } from './TrialPrompt';

function DelayCard({ finished }: { finished: boolean }): ReactElement {
  const delayMs = recogniserDelayMs.useValue();
  if (delayMs !== null) {
    return (
      <Card
        title={`Delay: ${delayMs} ms`}
        detail="How late this device reports a word. It is kept out of your times."
      />
    );
  }
  return (
    <Card
      title="Delay: not measured"
      detail={
        finished
          ? 'Too few words could be timed, so a typical delay is used. Say some more, in quiet.'
          : 'Three clear words show how late this device reports them.'
      }
    />
  );
}

function PlatformTest(): ReactElement {
  const { voiceLocale } = useUserProfile();
  const { gate, trial, phase, start, stop, skip } = useKeywordTrial();
  const names = keywordNames(voiceLocale);
  const asked = askedKeyword(trial);
  const misheard = mishearingOf(trial, adoptedWords.useValue()[voiceLocale]);

  const controls =
    phase === 'off' ? (
      <Button
        kind="primary"
        icon="mic"
        label={trial.words.length > 0 ? 'Test again' : 'Start test'}
        disabled={gate.blocked}
        onPress={() => void start()}
      />
    ) : (
      <Inline>
        {asked && <Button grow label="Skip this word" onPress={() => skip(asked)} />}
        <Button grow kind={asked ? 'outline' : 'primary'} label="End test" onPress={stop} />
      </Inline>
    );

  return (
    <Page title="Keyword test" footer={controls}>
      {gate.notice}
      <TwoPanes
        first={
          <>
            <TrialPrompt trial={trial} phase={phase} names={names} />
            {misheard && (
              <Banner
                text={`Your “${names[misheard.keyword]}” keeps being heard as “${misheard.text}”.`}
              >
                <Button
                  label={`Count “${misheard.text}” as ${names[misheard.keyword]}`}
                  onPress={() =>
                    void reportingFailure(adoptWord(voiceLocale, misheard.text, misheard.keyword))
                  }
                />
              </Banner>
            )}
            {(phase === 'off' || asked === null) && <DelayCard finished={asked === null} />}
          </>
        }
        second={
          <>
            <HeardWordList trial={trial} names={names} />
            <AdoptedWordList locale={voiceLocale} />
          </>
        }
      />
      {gate.sheet}
    </Page>
  );
}

/** The built-in recogniser's test is its trial solve. */
export function KeywordTestScreen(): ReactElement {
  return useRecogniserInUse() === 'built-in' ? <TeachVoiceScreen /> : <PlatformTest />;
}

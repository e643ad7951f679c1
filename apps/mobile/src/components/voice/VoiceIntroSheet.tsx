import type { ReactElement, ReactNode } from 'react';
import { needsConsent, permissionFor } from '../../flows/voice/access';
import { useRecogniserInUse } from '../../flows/voice/in-use';
import { networkConsent } from '../../store/voice-setup';
import { useVoiceStatus } from '../../store/voice-status';
import { isReady, taught } from '../../store/voice-taught';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { KeywordList } from './KeywordList';
import { OnDeviceOffer } from './OnDeviceOffer';
import { NETWORK_WARNING } from './privacy';

export type IntroAnswer = 'listen' | 'test' | 'built-in' | 'refuse' | 'close';

export interface VoiceIntro {
  title: string;
  words: ReactNode;
}

interface VoiceIntroSheetProps {
  intro?: VoiceIntro;
  offerTest: boolean;
  /** False when the user is only reviewing a refusal. */
  listensNext: boolean;
  /** `consents` is true if the answer was given under the network warning. */
  onAnswer: (answer: IntroAnswer, consents: boolean) => void;
}

const ON_DEVICE = 'Speech is recognised on this device. Audio is never recorded.';

/** The words, the best recogniser that this device has, and the consent where that is needed. */
export function VoiceIntroSheet({
  intro,
  offerTest,
  listensNext,
  onAnswer,
}: VoiceIntroSheetProps): ReactElement {
  const access = useVoiceStatus((status) => status.access);
  const recogniser = useRecogniserInUse();
  const isTaught = isReady(taught.useValue());
  const consented = networkConsent.useValue();
  const onDevice = recogniser === 'built-in' || access?.place === 'device';
  const asking = access !== null && needsConsent(recogniser, access, consented);
  const mustTeach = recogniser === 'built-in' && !isTaught;
  const answer = (chosen: IntroAnswer) => () => onAnswer(chosen, asking);
  const [allow, proceed] = listensNext
    ? ['Allow and listen', 'Start listening']
    : ['Allow', 'Continue'];

  const builtIn = (
    <Column gap="sm">
      <Banner
        tone="success"
        text={isTaught ? ON_DEVICE : `Teach the app your words, in under a minute. ${ON_DEVICE}`}
      />
      <Button
        kind="primary"
        icon="mic"
        label={isTaught ? 'Use the built-in recogniser' : 'Teach it my words'}
        onPress={() => onAnswer('built-in', false)}
      />
    </Column>
  );
  const asItIs = (
    <>
      {onDevice ? (
        <Banner tone="success" text={ON_DEVICE} />
      ) : (
        <Banner tone="warning" text={NETWORK_WARNING}>
          <OnDeviceOffer />
        </Banner>
      )}
      {access && permissionFor(recogniser, access) !== 'granted' && (
        <AppText variant="label" tone="muted">
          Next, your device asks for the microphone.
        </AppText>
      )}
      <Column gap="sm">
        <Button
          kind={asking ? 'outline' : 'primary'}
          label={asking ? allow : proceed}
          onPress={answer('listen')}
        />
        {offerTest && (
          <Button
            label={asking ? 'Allow and test the words' : 'Test the words first'}
            onPress={answer('test')}
          />
        )}
        {asking && <Button kind="quiet" label="Not now" onPress={answer('refuse')} />}
      </Column>
    </>
  );

  return (
    <BottomSheet title={intro?.title ?? 'Time by voice'} onClose={answer('close')}>
      {intro?.words ?? <KeywordList />}
      {(mustTeach || asking) && builtIn}
      {asking && (
        <AppText variant="label" bold>
          Or use this device’s own recogniser
        </AppText>
      )}
      {!mustTeach && asItIs}
    </BottomSheet>
  );
}

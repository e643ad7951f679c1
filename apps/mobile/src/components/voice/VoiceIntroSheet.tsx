import type { ReactElement, ReactNode } from 'react';
import { useUserProfile } from '../../store/user-profile';
import { networkConsent } from '../../store/voice-setup';
import { useVoiceStatus } from '../../store/voice-status';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { KeywordList } from './KeywordList';
import { OnDeviceOffer } from './OnDeviceOffer';

export type IntroAnswer = 'listen' | 'test' | 'refuse' | 'close';

export const NETWORK_WARNING =
  'This device’s recogniser may use a network service, which would receive your audio. This app never records it.';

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

/** The words, what happens to the audio, and the consent where that is needed. */
export function VoiceIntroSheet({
  intro,
  offerTest,
  listensNext,
  onAnswer,
}: VoiceIntroSheetProps): ReactElement {
  const { voiceLocale } = useUserProfile();
  const access = useVoiceStatus((status) => status.access);
  const onDevice = access?.place === 'device';
  const asking = !networkConsent.useValue() && !onDevice;
  const answer = (chosen: IntroAnswer) => () => onAnswer(chosen, asking);
  const [allow, proceed] = listensNext
    ? ['Allow and listen', 'Start listening']
    : ['Allow', 'Continue'];
  return (
    <BottomSheet title={intro?.title ?? 'Time by voice'} onClose={answer('close')}>
      {intro?.words ?? <KeywordList locale={voiceLocale} />}
      {onDevice ? (
        <Banner
          tone="success"
          text="Speech is recognised on this device. Audio is never recorded."
        />
      ) : (
        <Banner tone="warning" text={NETWORK_WARNING}>
          <OnDeviceOffer />
        </Banner>
      )}
      {access?.permission !== 'granted' && (
        <AppText variant="label" tone="muted">
          Next, your device asks for the microphone.
        </AppText>
      )}
      <Column gap="sm">
        <Button kind="primary" label={asking ? allow : proceed} onPress={answer('listen')} />
        {offerTest && (
          <Button
            label={asking ? 'Allow and test the words' : 'Test the words first'}
            onPress={answer('test')}
          />
        )}
        {asking && <Button kind="quiet" label="Not now" onPress={answer('refuse')} />}
      </Column>
    </BottomSheet>
  );
}

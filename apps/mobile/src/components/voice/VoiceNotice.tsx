import type { LostReason } from '@cube-timer/core/interfaces';
import { useState, type ReactElement } from 'react';
import { openSystemSettings } from '../../lib/device/system-settings';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/layout';
import { openTab, useAppNavigation } from '../../flows/app-navigation';
import { reportingFailure } from '../../flows/report-failure';
import { askPermission, type VoiceBlock } from '../../flows/voice/access';
import type { RecogniserKind } from '../../flows/voice/in-use';
import { useVoiceStatus } from '../../store/voice-status';
import { BuiltInOffer } from './BuiltInOffer';

type Matter = VoiceBlock | LostReason | 'unheard';

const TEXTS: Record<Matter, string> = {
  insecure:
    'A browser gives the microphone only to HTTPS pages and localhost. Tap mode works here.',
  permission: 'Voice is off: it needs the microphone. Tap mode still works.',
  consent: 'Voice is off until you allow a recogniser that may use the network.',
  busy: 'The microphone is busy or missing. Close whatever is using it, then try again.',
  interrupted: 'A call or another app took the microphone. Try again when it is free.',
  language: 'The recogniser doesn’t have this language. Choose another, or download it.',
  network: 'The recogniser can’t reach its network service. Go online, or use Tap mode.',
  unheard: 'The microphone hears you, but no words are coming through.',
  failed: 'The recogniser isn’t working. Check that the device’s dictation is on, then try again.',
};

const SPEECH_REFUSED =
  'Voice is off: in this language, the device’s recogniser needs the Speech Recognition permission.';
const BUILT_IN_TEXTS: typeof TEXTS = {
  ...TEXTS,
  failed: 'The built-in recogniser did not start. Reload the app, then try again.',
  unheard: 'The microphone gives no sound. Check that it isn’t muted, or blocked by the system.',
};

/** What the built-in recogniser would not suffer from. */
const PLATFORM_MATTERS: Matter[] = ['consent', 'language', 'network', 'failed', 'unheard'];

function PermissionActions({ recogniser }: { recogniser: RecogniserKind }): ReactElement {
  const [showsDirections, setShowsDirections] = useState(false);
  const open = async (): Promise<void> => setShowsDirections(!(await openSystemSettings()));
  return (
    <>
      {showsDirections && (
        <AppText role="status" variant="label">
          Choose the icon beside this page’s address, allow the microphone, then check again.
        </AppText>
      )}
      <Inline wrap>
        <Button
          role="link"
          label="Open settings"
          onPress={() => void reportingFailure(open(), 'Settings did not open.')}
        />
        <Button kind="quiet" label="Check again" onPress={() => void askPermission(recogniser)} />
      </Inline>
    </>
  );
}

/** Says why Voice isn't listening, with a way forward. */
export function VoiceNotice({
  matter,
  recogniser,
  onReview,
}: {
  recogniser: RecogniserKind;
  matter: Matter;
  onReview: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const isSpeechDenied = useVoiceStatus(
    ({ access }) => access?.microphone !== 'denied' && access?.permission === 'denied',
  );
  const lacksOnlySpeech = recogniser === 'platform' && matter === 'permission' && isSpeechDenied;
  const offersOurs = recogniser === 'platform' && PLATFORM_MATTERS.includes(matter);
  const text = (recogniser === 'built-in' ? BUILT_IN_TEXTS : TEXTS)[matter];
  return (
    <Banner tone="warning" text={lacksOnlySpeech ? SPEECH_REFUSED : text}>
      {(offersOurs || lacksOnlySpeech) && <BuiltInOffer />}
      {matter === 'permission' && <PermissionActions recogniser={recogniser} />}
      {matter === 'consent' && <Button label="Review" onPress={onReview} />}
      {matter === 'language' && (
        <Button label="Voice settings" onPress={() => openTab(navigation, 'Settings')} />
      )}
    </Banner>
  );
}

import type { LostReason } from '@cube-timer/core/interfaces';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { openSystemSettings } from '../../lib/device/system-settings';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/layout';
import { openTab, useAppNavigation } from '../../flows/app-navigation';
import { reportingFailure } from '../../flows/report-failure';
import { askPermission, type VoiceBlock } from '../../flows/voice/access';

type Matter = VoiceBlock | LostReason | 'unheard';

const TEXTS: Record<Matter, string> = {
  missing:
    Platform.OS === 'web'
      ? 'This browser has no speech recogniser. Use Chrome, Edge or Safari for Voice. Tap mode works here.'
      : 'This device has no speech recogniser. Install one to use Voice. Tap mode works without it.',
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

function PermissionActions(): ReactElement {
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
        <Button kind="quiet" label="Check again" onPress={() => void askPermission()} />
      </Inline>
    </>
  );
}

/** Says why Voice isn't listening, with a way forward. */
export function VoiceNotice({
  matter,
  onReview,
}: {
  matter: Matter;
  onReview: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Banner tone="warning" text={TEXTS[matter]}>
      {matter === 'permission' && <PermissionActions />}
      {matter === 'consent' && <Button label="Review" onPress={onReview} />}
      {matter === 'language' && (
        <Button label="Voice settings" onPress={() => openTab(navigation, 'Settings')} />
      )}
    </Banner>
  );
}

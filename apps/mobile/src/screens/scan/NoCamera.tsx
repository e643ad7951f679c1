import { useState, type ReactElement } from 'react';
import { reportingFailure } from '../../flows/report-failure';
import type { CameraAccess } from '../../lib/camera/camera-access';
import { openSystemSettings } from '../../lib/device/system-settings';
import { Banner } from '../../ui/Banner';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';
import { Waiting } from '../../ui/Waiting';
import { ButtonStack } from './ButtonStack';
import { BY_HAND, SCAN_TITLE } from './scan-words';

const NOTICES = {
  unasked: {
    title: 'Show your cube to the camera',
    detail:
      'Take a photo of each face, and see which step you are on and what to do next. The colours are read on this device, and the photos are discarded.',
  },
  denied: {
    title: 'Camera access is off',
    detail: 'Allow the camera in settings, or enter your cube’s colours by hand.',
  },
  absent: {
    title: 'No camera found',
    detail: 'Connect one and try again, or enter your cube’s colours by hand.',
  },
  insecure: {
    title: 'The camera needs HTTPS',
    detail:
      'A browser offers its camera only to localhost and HTTPS pages. You can enter your cube’s colours by hand.',
  },
  failed: {
    title: 'The camera could not start',
    detail: 'Another app may be using it. Try again, or enter your cube’s colours by hand.',
  },
};

interface NoCameraProps {
  access: Exclude<CameraAccess, 'granted'>;
  onAsk: () => void;
  onByHand: () => void;
}

/** Before the camera has been allowed, and whenever it can't be used. */
export function NoCamera({ access, onAsk, onByHand }: NoCameraProps): ReactElement {
  const [settingsOpened, setSettingsOpened] = useState<boolean>();
  if (access === 'checking') {
    return (
      <Page title={SCAN_TITLE}>
        <Waiting />
      </Page>
    );
  }
  const openSettings = (): void =>
    void reportingFailure(openSystemSettings().then(setSettingsOpened), 'Settings did not open.');
  return (
    <Page
      title={SCAN_TITLE}
      footer={
        <>
          {access === 'denied' && settingsOpened === false && (
            <Banner text="Press the icon beside the address bar, allow the camera, then try again." />
          )}
          <ButtonStack
            choices={[
              access === 'denied' && { label: 'Open settings', onPress: openSettings },
              access === 'unasked'
                ? { kind: 'primary', icon: 'camera', label: 'Allow camera', onPress: onAsk }
                : { label: 'Try again', onPress: onAsk },
              {
                kind: access === 'unasked' ? 'outline' : 'primary',
                label: BY_HAND,
                onPress: onByHand,
              },
            ]}
          />
        </>
      }
    >
      <EmptyNotice {...NOTICES[access]} />
    </Page>
  );
}

import { siblingLocale, voiceLocaleName } from '@cube-timer/core/keywords';
import type { ReactElement } from 'react';
import { editUserProfile } from '../../store/user-profile';
import { useVoiceStatus } from '../../store/voice-status';
import { Button } from '../../ui/Button';
import { reportingFailure } from '../../flows/report-failure';
import { DownloadLanguage } from './DownloadLanguage';

/** The ways to keep recognition on the device, if it isn't there and there are any. */
export function OnDeviceOffer(): ReactElement | null {
  const access = useVoiceStatus((status) => status.access);
  if (access?.recogniser !== 'present' || access.place === 'device') return null;
  const { locale, place, localLocales } = access;
  const sibling = siblingLocale(locale, localLocales);
  return (
    <>
      {sibling && (
        <Button
          label={`Use ${voiceLocaleName(sibling)}, on this device`}
          onPress={() => void reportingFailure(editUserProfile({ voiceLocale: sibling }))}
        />
      )}
      {place === 'downloadable' && <DownloadLanguage key={locale} locale={locale} />}
    </>
  );
}

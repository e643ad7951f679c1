import { voiceLocaleName } from '@cube-timer/core/keywords';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../../flows/app-navigation';
import { reportingFailure } from '../../../flows/report-failure';
import { useVoiceAccess } from '../../../flows/voice/access';
import { useRecogniserInUse } from '../../../flows/voice/in-use';
import { OnDeviceOffer } from '../../../components/voice/OnDeviceOffer';
import { NETWORK_WARNING } from '../../../components/voice/privacy';
import { useUserProfile } from '../../../store/user-profile';
import { editVoiceOptions, useVoiceOptions, type VoiceOptions } from '../../../store/voice-options';
import { networkConsent, recogniserDelayMs } from '../../../store/voice-setup';
import { LinkRow, RowGroup, SwitchRow } from '../../../ui/rows';
import { RecogniserRows } from './RecogniserRows';
import { VoiceLanguageSheet } from './VoiceLanguageSheet';

const OPTIONS: { name: keyof VoiceOptions; label: string; help: string }[] = [
  { name: 'tick', label: 'Tick on each Check', help: 'So you know it was heard without looking.' },
  { name: 'readResult', label: 'Read the result aloud', help: 'After each voice solve.' },
  { name: 'hideTime', label: 'Hide the running time', help: 'The time shows when you stop.' },
];

export function VoiceSettingsGroup(): ReactElement {
  const navigation = useAppNavigation();
  const { voiceLocale } = useUserProfile();
  const { access } = useVoiceAccess();
  const options = useVoiceOptions();
  const consented = networkConsent.useValue();
  const delayMs = recogniserDelayMs.useValue();
  const [choosing, setChoosing] = useState(false);
  const isPlatform = useRecogniserInUse() === 'platform';
  const place = isPlatform && access?.recogniser === 'present' ? access.place : null;

  return (
    <RowGroup label="Voice">
      <RecogniserRows access={access} />
      <LinkRow
        label="Voice language"
        help={voiceLocaleName(voiceLocale) + (place === 'device' ? ', on this device' : '')}
        onPress={() => setChoosing(true)}
      />
      {isPlatform && <OnDeviceOffer />}
      {isPlatform && (
        <LinkRow
          label="Keyword test"
          help={
            delayMs === null
              ? 'See how well you are heard, and measure this device’s delay.'
              : `This device reports a word ${delayMs} ms late. Times allow for it.`
          }
          onPress={() => navigation.navigate('KeywordTest')}
        />
      )}
      {OPTIONS.map(({ name, ...words }) => (
        <SwitchRow
          key={name}
          {...words}
          value={options[name]}
          onChange={(on) => void reportingFailure(editVoiceOptions({ [name]: on }))}
        />
      ))}
      {(consented || (place !== null && place !== 'device')) && (
        <SwitchRow
          label="Allow network recognition"
          help={
            place === 'device' || !isPlatform
              ? 'Used only by the device’s recogniser, for a language that is not on the device.'
              : `${NETWORK_WARNING} Without this, Voice needs the built-in recogniser.`
          }
          value={consented}
          onChange={(on) => void reportingFailure(networkConsent.set(on))}
        />
      )}
      {choosing && <VoiceLanguageSheet onClose={() => setChoosing(false)} />}
    </RowGroup>
  );
}

import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useAppNavigation } from '../../../flows/app-navigation';
import { reportingFailure } from '../../../flows/report-failure';
import { useRecogniserInUse, type RecogniserKind } from '../../../flows/voice/in-use';
import type { VoiceAccess } from '../../../lib/voice/access-types';
import { isReady, setVoiceAside, taught } from '../../../store/voice-taught';
import { AppText } from '../../../ui/AppText';
import { Column } from '../../../ui/layout';
import { LinkRow } from '../../../ui/rows';
import { Selector } from '../../../ui/Selector';

const OWNER = Platform.OS === 'web' ? 'browser' : 'device';

function descriptionOf(inUse: RecogniserKind, access: VoiceAccess | null): string {
  if (access?.recogniser === 'missing') {
    return `This ${OWNER} has none of its own, so Voice uses the built-in one. It runs on this device.`;
  }
  if (inUse === 'built-in')
    return 'It hears the words that you taught, on this device and offline.';
  return `The ${OWNER}’s own needs no teaching. The built-in one answers sooner, and works offline.`;
}

/** Which recogniser is in use, and the way to teach ours. */
export function RecogniserRows({ access }: { access: VoiceAccess | null }): ReactElement {
  const navigation = useAppNavigation();
  const inUse = useRecogniserInUse();
  const ready = isReady(taught.useValue());
  const teach = (): void => navigation.navigate('TeachVoice');

  function choose(recogniser: RecogniserKind): void {
    if (recogniser === 'built-in' && !ready) teach();
    else if (ready) void reportingFailure(setVoiceAside(recogniser === 'platform'));
  }

  return (
    <>
      <Column gap="xs">
        <AppText variant="label">Recogniser</AppText>
        <Selector<RecogniserKind>
          label="Recogniser"
          choices={[
            {
              value: 'platform',
              label: `The ${OWNER}’s`,
              greyed: access?.recogniser === 'missing',
            },
            { value: 'built-in', label: 'Built-in' },
          ]}
          value={inUse}
          onChange={choose}
        />
        <AppText variant="caption" tone="muted">
          {descriptionOf(inUse, access)}
        </AppText>
      </Column>
      <LinkRow
        label="Teach your voice"
        help={
          ready
            ? 'Try it, add takes, change a word, or forget your voice.'
            : 'Five words for the built-in recogniser, in under a minute.'
        }
        onPress={teach}
      />
    </>
  );
}

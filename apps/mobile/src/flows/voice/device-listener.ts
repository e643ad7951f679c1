import { SpeechListener, watchedForDeafness } from '@cube-timer/core/keywords';
import { BuiltInListener } from '@cube-timer/core/listening';
import { deviceClock } from '../../lib/device/clock';
import { openMicrophone } from '../../lib/voice/microphone';
import { platformRecogniser } from '../../lib/voice/platform';
import { networkConsent } from '../../store/voice-setup';
import { useMicrophoneLevel, useVoiceStatus } from '../../store/voice-status';
import { taught } from '../../store/voice-taught';

/** Without consent the answer is always yes, so that a mistake fails and never goes online. */
function staysOnDevice(locale: string): boolean {
  const { access } = useVoiceStatus.getState();
  return !networkConsent.get() || (access?.locale === locale && access.place === 'device');
}

const showUnheard = (unheard: boolean): void => useVoiceStatus.setState({ unheard });
const recogniser = watchedForDeafness(platformRecogniser(staysOnDevice), deviceClock, showUnheard);

// There is one microphone, so `useKeywordListener` lets only one of these listen at a time.
export const platformListener = new SpeechListener(recogniser, deviceClock);
export const builtInListener = new BuiltInListener(
  openMicrophone,
  deviceClock,
  () => taught.get().voice,
);

const showLevel = (level: number): void => useMicrophoneLevel.setState({ level });
platformListener.on('level', showLevel);
builtInListener.on('level', showLevel);
builtInListener.on('mute', showUnheard);

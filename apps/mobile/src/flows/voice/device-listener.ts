import { SpeechListener, watchedForDeafness } from '@cube-timer/core/keywords';
import { deviceClock } from '../../lib/device/clock';
import { platformRecogniser } from '../../lib/voice/platform';
import { networkConsent } from '../../store/voice-setup';
import { useMicrophoneLevel, useVoiceStatus } from '../../store/voice-status';

/** Without consent the answer is always yes, so that a mistake fails and never goes online. */
function staysOnDevice(locale: string): boolean {
  const { access } = useVoiceStatus.getState();
  return !networkConsent.get() || (access?.locale === locale && access.place === 'device');
}

const recogniser = watchedForDeafness(platformRecogniser(staysOnDevice), deviceClock, (unheard) =>
  useVoiceStatus.setState({ unheard }),
);

/** There is one microphone, and so one listener. */
export const deviceListener = new SpeechListener(recogniser, deviceClock);

deviceListener.on('level', (level) => useMicrophoneLevel.setState({ level }));

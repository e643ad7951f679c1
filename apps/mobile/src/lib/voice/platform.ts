import type { Recogniser } from '@cube-timer/core/interfaces';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { deviceClock } from '../device/clock';
import { logFault } from '../device/faults';
import type { DownloadOutcome, RecognitionPlace, VoiceAccess } from './access-types';
import { phoneRecogniser } from './phone-recogniser';

const ANDROID_13 = 33;
const isIos = Platform.OS === 'ios';

async function placeOf(locale: string): Promise<RecognitionPlace> {
  if (!speech.supportsOnDeviceRecognition()) return 'network';
  // That check is of the device's own locale. For any other, iOS may silently use the network.
  if (isIos) {
    const [{ languageCode, regionCode, languageTag }] = getLocales();
    return locale === languageTag && locale === `${languageCode}-${regionCode}`
      ? 'device'
      : 'network';
  }
  // Before Android 13, asking to stay on the device is only a hint.
  if (Number(Platform.Version) < ANDROID_13) return 'network';
  try {
    const { locales, installedLocales } = await speech.getSupportedLocales({});
    if (installedLocales.includes(locale)) return 'device';
    return locales.includes(locale) ? 'downloadable' : 'network';
  } catch (error) {
    logFault(error);
    return 'network';
  }
}

export async function readVoiceAccess(locale: string): Promise<VoiceAccess> {
  const [{ granted, canAskAgain }, place] = await Promise.all([
    speech.getPermissionsAsync(),
    placeOf(locale),
  ]);
  // On iOS the check also fails while offline, which passes, so a run is left to find out.
  const present = isIos || place !== 'network' || speech.isRecognitionAvailable();
  return {
    recogniser: present ? 'present' : 'missing',
    permission: granted ? 'granted' : canAskAgain ? 'unasked' : 'denied',
    place,
  };
}

export async function askForMicrophone(): Promise<boolean> {
  return (await speech.requestPermissionsAsync()).granted;
}

export async function downloadLanguage(locale: string): Promise<DownloadOutcome> {
  const { status } = await speech.androidTriggerOfflineModelDownload({ locale });
  return status === 'download_success' ? 'installed' : 'later';
}

export function platformRecogniser(staysOnDevice: (locale: string) => boolean): Recogniser {
  return phoneRecogniser({ speech, isIos, clock: deviceClock, staysOnDevice });
}

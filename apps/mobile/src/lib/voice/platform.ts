import type { Recogniser } from '@cube-timer/core/interfaces';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { deviceClock } from '../device/clock';
import { logError } from '../device/errors';
import type { DownloadOutcome, RecognitionPlace, VoiceAccess } from './access-types';
import { phoneRecogniser } from './phone-recogniser';

const ANDROID_13 = 33;
const isIos = Platform.OS === 'ios';

interface OfflineLocales {
  installedLocales: string[];
  /** Those that can be downloaded. */
  locales: string[];
}

async function offlineLocales(): Promise<OfflineLocales> {
  const none = { installedLocales: [], locales: [] };
  if (!speech.supportsOnDeviceRecognition()) return none;
  // That check is of the device's own locale. For any other, iOS may silently use the network.
  if (isIos) {
    const [{ languageCode, regionCode, languageTag }] = getLocales();
    const isPlain = languageTag === `${languageCode}-${regionCode}`;
    return isPlain ? { ...none, installedLocales: [languageTag] } : none;
  }
  // Before Android 13, asking to stay on the device is only a hint.
  if (Number(Platform.Version) < ANDROID_13) return none;
  return (await speech.getSupportedLocales({}).catch(logError)) ?? none;
}

function placeOf(locale: string, { installedLocales, locales }: OfflineLocales): RecognitionPlace {
  if (installedLocales.includes(locale)) return 'device';
  return locales.includes(locale) ? 'downloadable' : 'network';
}

export async function readVoiceAccess(locale: string): Promise<VoiceAccess> {
  const [{ granted, canAskAgain }, offline] = await Promise.all([
    speech.getPermissionsAsync(),
    offlineLocales(),
  ]);
  const place = placeOf(locale, offline);
  // On iOS the check also fails while offline, which passes, so a run is left to find out.
  const present = isIos || place !== 'network' || speech.isRecognitionAvailable();
  return {
    recogniser: present ? 'present' : 'missing',
    permission: granted ? 'granted' : canAskAgain ? 'unasked' : 'denied',
    place,
    localLocales: offline.installedLocales,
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

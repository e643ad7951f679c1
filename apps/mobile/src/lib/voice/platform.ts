import type { Recogniser } from '@cube-timer/core/interfaces';
import type { PermissionResponse } from 'expo';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { deviceClock } from '../device/clock';
import { logError } from '../device/errors';
import type { DownloadOutcome, Permission, RecognitionPlace, VoiceAccess } from './access-types';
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

function permissionOf({ granted, canAskAgain }: PermissionResponse): Permission {
  return granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';
}

export async function readVoiceAccess(locale: string): Promise<VoiceAccess> {
  const [microphone, both, offline] = await Promise.all([
    speech.getMicrophonePermissionsAsync(),
    speech.getPermissionsAsync(),
    offlineLocales(),
  ]);
  const place = placeOf(locale, offline);
  // On iOS the check also fails while offline, which passes, so a run is left to find out.
  const present = isIos || place !== 'network' || speech.isRecognitionAvailable();
  return {
    recogniser: present ? 'present' : 'missing',
    microphone: permissionOf(microphone),
    permission: permissionOf(place === 'device' ? microphone : both),
    place,
    localLocales: offline.installedLocales,
  };
}

/** iOS's Speech Recognition permission is for sending audio to Apple, so it is asked only for that. */
export async function askForMicrophone(onDevice: boolean): Promise<boolean> {
  const asking = onDevice
    ? speech.requestMicrophonePermissionsAsync()
    : speech.requestPermissionsAsync();
  return (await asking).granted;
}

export async function downloadLanguage(locale: string): Promise<DownloadOutcome> {
  const { status } = await speech.androidTriggerOfflineModelDownload({ locale });
  return status === 'download_success' ? 'installed' : 'later';
}

export function platformRecogniser(staysOnDevice: (locale: string) => boolean): Recogniser {
  return phoneRecogniser({ speech, isIos, clock: deviceClock, staysOnDevice });
}

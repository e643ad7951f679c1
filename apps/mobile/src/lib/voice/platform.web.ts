import type { Recogniser } from '@cube-timer/core/interfaces';
import { logError } from '../device/errors';
import type { DownloadOutcome, Permission, RecognitionPlace, VoiceAccess } from './access-types';
import { isRefusal, releaseMicrophone } from './browser-capture';
import { openBrowserMeter } from './browser-meter';
import { browserRecogniser, type BrowserRecognition } from './browser-recogniser';

interface LocalLanguages {
  langs: string[];
  processLocally: true;
}

interface RecognitionClass {
  new (): BrowserRecognition;
  available?(languages: LocalLanguages): Promise<string>;
  install?(languages: LocalLanguages): Promise<boolean>;
}

// expo-speech-recognition's wrapper ignores `processLocally`, so the browser is called directly.
function recognitionClass(): RecognitionClass | undefined {
  return Reflect.get(window, 'SpeechRecognition') ?? Reflect.get(window, 'webkitSpeechRecognition');
}

async function placeOf(locale: string): Promise<RecognitionPlace> {
  const status = await recognitionClass()
    ?.available?.({ langs: [locale], processLocally: true })
    .catch(logError);
  if (status === 'available') return 'device';
  return status === 'downloadable' || status === 'downloading' ? 'downloadable' : 'network';
}

async function permissionState(): Promise<Permission> {
  // Some browsers can't be asked, and then only opening the microphone tells.
  const status = await navigator.permissions?.query({ name: 'microphone' }).catch(logError);
  return !status || status.state === 'prompt' ? 'unasked' : status.state;
}

export async function readVoiceAccess(locale: string): Promise<VoiceAccess> {
  const [permission, place] = await Promise.all([permissionState(), placeOf(locale)]);
  const recogniser = recognitionClass() ? 'present' : 'missing';
  return {
    recogniser: window.isSecureContext ? recogniser : 'insecure',
    microphone: permission,
    permission,
    place,
    localLocales: [],
  };
}

export async function askForMicrophone(): Promise<boolean> {
  try {
    releaseMicrophone(await navigator.mediaDevices.getUserMedia({ audio: true }));
    return true;
  } catch (error) {
    // A microphone that is missing or busy is reported by the recogniser when it starts.
    logError(error);
    return !isRefusal(error);
  }
}

export async function downloadLanguage(locale: string): Promise<DownloadOutcome> {
  const installed = await recognitionClass()?.install?.({ langs: [locale], processLocally: true });
  if (!installed) throw new Error('The browser could not download this language.');
  return 'installed';
}

export function platformRecogniser(staysOnDevice: (locale: string) => boolean): Recogniser {
  return browserRecogniser({
    newRecognition() {
      const Recognition = recognitionClass();
      if (!Recognition) throw new Error('This browser has no speech recogniser.');
      return new Recognition();
    },
    userAgent: navigator.userAgent,
    openMeter: openBrowserMeter,
    staysOnDevice,
  });
}

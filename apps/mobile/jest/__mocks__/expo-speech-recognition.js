import { Platform } from 'react-native';

const handlers = new Map();
const emit = (event, detail = null) => {
  for (const handle of [...(handlers.get(event) ?? [])]) handle(detail);
};
const WORKING = {
  /** 'granted', 'undetermined' or 'denied'. */
  permission: 'granted',
  /** iOS's Speech Recognition, which Android lacks. */
  speechPermission: 'granted',
  /** What the user answers when asked. */
  answer: 'granted',
  available: true,
  onDevice: true,
  installedLocales: ['en-US'],
  failure: null,
};

function endRun(error) {
  recogniser.running = false;
  if (error) emit('error', { error, message: error });
  emit('end');
}

/** The test's hand on the stand-in. Wrap what sends events in `act`. */
export const recogniser = {
  ...WORKING,
  running: false,
  emit,
  interim(transcript) {
    if (!recogniser.running) return;
    emit('result', { isFinal: false, results: [{ transcript, confidence: 0, segments: [] }] });
  },
  final(transcript, confidence = 0.9) {
    if (!recogniser.running) return;
    emit('result', { isFinal: true, results: [{ transcript, confidence, segments: [] }] });
  },
  say(transcript, confidence) {
    recogniser.interim(transcript);
    recogniser.final(transcript, confidence);
  },
  /** Ends the run with an error. Restarts fail too until `recover`, except after an interruption. */
  fail(error) {
    recogniser.failure = error === 'interrupted' ? null : error;
    endRun(error);
  },
  recover() {
    recogniser.failure = null;
  },
  reset() {
    Object.assign(recogniser, WORKING);
  },
};

function permissionResponse(names) {
  const states = names.map((name) => recogniser[name]);
  const status = ['denied', 'undetermined', 'granted'].find((state) => states.includes(state));
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    expires: 'never',
  };
}

function askFor(names) {
  for (const name of names) {
    if (recogniser[name] === 'undetermined') recogniser[name] = recogniser.answer;
  }
  return permissionResponse(names);
}

const MICROPHONE = ['permission'];
const BOTH = Platform.OS === 'ios' ? ['permission', 'speechPermission'] : MICROPHONE;

export const ExpoSpeechRecognitionModule = {
  addListener(event, handle) {
    handlers.set(event, (handlers.get(event) ?? new Set()).add(handle));
    return { remove: () => handlers.get(event).delete(handle) };
  },
  start: jest.fn(({ requiresOnDeviceRecognition }) => {
    if (!permissionResponse(requiresOnDeviceRecognition ? MICROPHONE : BOTH).granted)
      return endRun('not-allowed');
    if (recogniser.failure) return endRun(recogniser.failure);
    recogniser.running = true;
    emit('audiostart', { uri: null, timestamp: Date.now() });
    emit('start');
  }),
  stop: jest.fn(() => endRun(Platform.OS === 'android' ? 'client' : undefined)),
  abort: jest.fn(() => endRun('aborted')),
  getPermissionsAsync: async () => permissionResponse(BOTH),
  getMicrophonePermissionsAsync: async () => permissionResponse(MICROPHONE),
  requestPermissionsAsync: jest.fn(async () => askFor(BOTH)),
  requestMicrophonePermissionsAsync: jest.fn(async () => askFor(MICROPHONE)),
  isRecognitionAvailable: () => recogniser.available,
  supportsOnDeviceRecognition: () => recogniser.onDevice,
  getSupportedLocales: async () => ({
    locales: ['en-US', 'en-GB', 'de-DE', 'fr-FR', 'es-ES', 'pt-BR'],
    installedLocales: recogniser.installedLocales,
  }),
  androidTriggerOfflineModelDownload: jest.fn(async ({ locale }) => {
    recogniser.installedLocales = [...recogniser.installedLocales, locale];
    return { status: 'download_success', message: '' };
  }),
};

// The Android preset reports no system version, and on-device recognition needs Android 13.
if (Platform.OS === 'android') {
  Object.defineProperty(Platform, 'Version', { configurable: true, get: () => 34 });
}

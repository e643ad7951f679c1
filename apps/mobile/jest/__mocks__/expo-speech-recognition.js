const handlers = new Map();
const emit = (event, detail = null) => {
  for (const handle of [...(handlers.get(event) ?? [])]) handle(detail);
};
const WORKING = {
  /** 'granted', 'undetermined' or 'denied'. */
  permission: 'granted',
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

const permissionResponse = () => ({
  status: recogniser.permission,
  granted: recogniser.permission === 'granted',
  canAskAgain: recogniser.permission !== 'denied',
  expires: 'never',
});

export const ExpoSpeechRecognitionModule = {
  addListener(event, handle) {
    handlers.set(event, (handlers.get(event) ?? new Set()).add(handle));
    return { remove: () => handlers.get(event).delete(handle) };
  },
  start: jest.fn(() => {
    if (recogniser.permission !== 'granted') return endRun('not-allowed');
    if (recogniser.failure) return endRun(recogniser.failure);
    recogniser.running = true;
    emit('audiostart', { uri: null, timestamp: Date.now() });
    emit('start');
  }),
  stop: jest.fn(() => endRun()),
  abort: jest.fn(() => endRun('aborted')),
  getPermissionsAsync: async () => permissionResponse(),
  requestPermissionsAsync: jest.fn(async () => {
    if (recogniser.permission === 'undetermined') recogniser.permission = recogniser.answer;
    return permissionResponse();
  }),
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
const { Platform } = require('react-native');
if (Platform.OS === 'android') {
  Object.defineProperty(Platform, 'Version', { configurable: true, get: () => 34 });
}

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { ExpoSpeechRecognitionModule, recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { setAppState } from '../../../../jest/app-state';
import { startApp } from '../../../../jest/start-app';
import { records } from '../../../store/records';
import { userProfile } from '../../../store/user-profile';
import { voiceOptions } from '../../../store/voice-options';
import { networkConsent, recogniserDelayMs } from '../../../store/voice-setup';
import { useVoiceStatus } from '../../../store/voice-status';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};
const say = (...result) => act(async () => recogniser.say(...result));
const lastOptions = () => ExpoSpeechRecognitionModule.start.mock.lastCall[0];

async function startTest() {
  await startApp({ path: 'keyword-test' });
  await press('Start test');
  await press('Start listening');
  await screen.findByText('Say “Go”');
}

beforeEach(() => {
  recogniser.reset();
  useVoiceStatus.setState(useVoiceStatus.getInitialState());
  ExpoSpeechRecognitionModule.start.mockClear();
});

it('shows why a word was refused, adopts a mishearing and stores no transcript', async () => {
  recogniser.permission = 'undetermined';
  await startTest();
  expect(lastOptions()).toMatchObject({ requiresOnDeviceRecognition: true });

  await say('go', 0.41);
  expect(screen.getByTestId('heard-word')).toHaveTextContent(/confidence under 0\.6.*0\.41/);
  await say('go', 0.93);
  await say('marmalade');
  await say('Jack');
  await say('Jack');
  await press('Count “jack” as Check');
  await screen.findByText('“jack” counts as Check');
  // Adopting restarts the listener, and a word within 300 ms of the Go would be ignored.
  await act(() => new Promise((resolve) => setTimeout(resolve, 350)));
  await say('Jack');
  expect(screen.getByText('Accepted as Check')).toBeOnTheScreen();
  expect(screen.getByText('Say “Stop”')).toBeOnTheScreen();
  expect(JSON.stringify(records.list('device'))).not.toContain('marmalade');

  await press('End test');
  expect(recogniser.running).toBe(false);
});

it('measures the delay from word times, and keeps it', async () => {
  await startTest();
  const startedMs = Date.now();
  const nowMs = performance.now();
  const clock = jest.spyOn(performance, 'now');
  await act(async () => {
    clock.mockReturnValue(nowMs);
    jest.spyOn(Date, 'now').mockReturnValueOnce(startedMs);
    recogniser.emit('audiostart', { timestamp: startedMs });
    ['go', 'check', 'stop'].forEach((segment, index) => {
      const startTimeMillis = 2000 * (index + 1);
      const segments = [
        { segment, startTimeMillis, endTimeMillis: startTimeMillis + 300, confidence: 0.9 },
      ];
      clock.mockReturnValue(nowMs + startTimeMillis + 540);
      recogniser.emit('result', {
        isFinal: true,
        results: [{ transcript: segment, confidence: 0.9, segments }],
      });
    });
    clock.mockRestore();
  });
  await press('End test');
  expect(await screen.findByText('Delay: 540 ms')).toBeOnTheScreen();
  expect(recogniserDelayMs.get()).toBe(540);
});

it('links to settings when permission is denied, and recovers on return', async () => {
  recogniser.permission = 'denied';
  await startApp({ path: 'keyword-test' });
  await press('Open settings', 'link');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Start test' })).toBeDisabled();

  recogniser.permission = 'granted';
  await setAppState('active');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Start test' })).toBeEnabled());
});

it('never listens off the device without consent', async () => {
  recogniser.onDevice = false;
  await startApp({ path: 'keyword-test' });
  await press('Start test');
  await screen.findByText(/may use a network service/);
  await press('Not now');
  expect(screen.getByRole('button', { name: 'Start test' })).toBeDisabled();
  expect(ExpoSpeechRecognitionModule.start).not.toHaveBeenCalled();

  await press('Review');
  await press('Allow');
  await press('Start test');
  await screen.findByText('Say “Go”');
  expect(lastOptions()).toMatchObject({ requiresOnDeviceRecognition: false });

  await act(() => networkConsent.set(false));
  await waitFor(() => expect(recogniser.running).toBe(false));
});

it('offers the variant of the language that is on the device, in place of consent', async () => {
  await startApp({ path: 'keyword-test', profile: { voiceLocale: 'en-GB' } });
  await press('Start test');
  await press('Use English (United States), on this device');
  await press('Start listening');
  await screen.findByText('Say “Go”');
  expect(lastOptions()).toMatchObject({ lang: 'en-US', requiresOnDeviceRecognition: true });
  expect(networkConsent.get()).toBe(false);
});

it('says that a call took the microphone, starts again, and stops in the background', async () => {
  await startTest();
  await act(async () => recogniser.fail('interrupted'));
  expect(screen.getByText(/A call or another app/)).toBeOnTheScreen();
  await press('Start test');
  await screen.findByText('Say “Go”');
  expect(screen.queryByText(/A call or another app/)).toBeNull();

  await setAppState('background');
  expect(recogniser.running).toBe(false);
});

it('sets the language and the options, and offers the download where there is one', async () => {
  await startApp({ path: 'settings' });
  await press('Tick on each Check', 'switch');
  await waitFor(() =>
    expect(voiceOptions()).toEqual({ tick: true, readResult: false, hideTime: false }),
  );

  await press(/Voice language/);
  await press('Deutsch (Deutschland)', 'radio');
  // iOS can vouch only for the device's own locale, and Android hasn't got this one yet.
  expect(
    await screen.findByRole('switch', { name: 'Allow network recognition' }),
  ).not.toBeChecked();
  expect(userProfile().voiceLocale).toBe('de-DE');
  if (Platform.OS === 'android') {
    await press('Download Deutsch (Deutschland)');
    expect(await screen.findByText('Deutsch (Deutschland), on this device')).toBeOnTheScreen();
  }
});

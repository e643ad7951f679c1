import { KEYWORDS } from '@cube-timer/core/keywords';
import { learnKeywords } from '@cube-timer/core/recogniser/recordings.ts';
import { roomWith, syntheticWord } from '@cube-timer/core/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ExpoSpeechRecognitionModule, recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { microphone } from 'react-native-audio-api';
import { startApp } from '../../../../jest/start-app';
import { records } from '../../../store/records';
import { networkConsent, voiceIntroduced } from '../../../store/voice-setup';
import { useVoiceStatus } from '../../../store/voice-status';
import { taught } from '../../../store/voice-taught';

const realNow = performance.now.bind(performance);
/** Audio is played faster than life, so the clock is moved on by its length. */
let playedMs = 0;
let seed = 0;

const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};
const spoken = (word) => roomWith(1700, [[400, syntheticWord(word, ++seed)]]);

async function say(...words) {
  for (const word of words) {
    await waitFor(() => expect(microphone.recorder?.ready).toBeTruthy());
    await act(async () => microphone.play(spoken(word), (ms) => (playedMs += ms)));
  }
}

async function startTaught(path) {
  await startApp({ path });
  const takes = KEYWORDS.map((word) => [word, [spoken(word), spoken(word), spoken(word)]]);
  const voice = learnKeywords(Object.fromEntries(takes));
  await act(() => taught.set({ voice, names: {}, setAside: false }));
  await act(() => voiceIntroduced.set(true));
}

performance.now = () => realNow() + playedMs;

beforeEach(() => {
  seed = 0;
  recogniser.reset();
  microphone.reset();
  useVoiceStatus.setState(useVoiceStatus.getInitialState());
  jest.clearAllMocks();
});

it('is offered in place of consent, is taught on screen, and then times a solve', async () => {
  Object.assign(recogniser, {
    onDevice: false,
    permission: 'undetermined',
    speechPermission: 'undetermined',
  });
  await startApp({ path: 'timer?mode=voice' });
  await press('Arm');
  await press('Teach it my words');
  await press('Start teaching');
  for (const name of ['Go', 'Check', 'Stop', 'Done', 'Cancel']) {
    await screen.findByText(`“${name}”`);
    await say(...Array(3).fill(name.toLowerCase()));
  }
  expect(microphone.session).toMatchObject({
    active: true,
    iosCategory: 'playAndRecord',
    iosOptions: expect.arrayContaining(['mixWithOthers', 'defaultToSpeaker']),
  });

  await screen.findByText('Try it');
  await say('go', 'check', 'check', 'check', 'done');
  await screen.findByText('Heard 5 of 5');
  await waitFor(() => expect(microphone.session.active).toBe(false));
  await press('Finish');

  await press('Arm');
  await say('go', 'check', 'check', 'check', 'stop');
  await screen.findByTestId('split-bar');
  await waitFor(() => expect(records.list('solve')[0]?.splitsMs).toHaveLength(4));
  await press('Disarm');
  await waitFor(() => expect(microphone.recorder).toBeNull());
  expect(ExpoSpeechRecognitionModule.start).not.toHaveBeenCalled();
  expect([networkConsent.get(), recogniser.speechPermission]).toEqual([false, 'undetermined']);
});

it('says what the trial missed, adds takes of it, and learns a word of the user’s own', async () => {
  await startTaught('teach-voice');
  await press('Trial solve');
  await say('go', 'check', 'done');
  await screen.findByText('Heard 3 of 5');
  await press('Add takes of “Check”');
  await say('check', 'go', 'check');
  await screen.findByText('One sounded different. Say it again.');
  await say('check');
  await press('I have said them all');
  expect(taught.get().voice.words.check).toHaveLength(6);

  await press(/^Cancel/);
  await press('Use my own word');
  fireEvent.changeText(screen.getByLabelText('Your word'), 'Goh');
  await press('Teach this word');
  await screen.findByText('“Goh”');
  await say('go', 'go', 'go');
  await press('I have said them all');
  await screen.findByText('“Go” and “Goh” sound too alike, and may be mixed up.');

  await press('Forget my voice');
  await press('Forget');
  await screen.findByText('Five words, three times each');
  expect(JSON.stringify(records.list('device'))).not.toMatch(/embeddings|Goh/);
});

it('says that the microphone is busy, and hands the session back', async () => {
  microphone.failure = 'Failed to open audio stream: ErrorUnavailable';
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await startApp({ path: 'teach-voice' });
  await press('Start teaching');
  await screen.findByText(/microphone is busy/);
  await waitFor(() => expect(microphone.session.active).toBe(false));
  console.warn.mockRestore();
});

it('hears a microphone that gives 48 kHz, and keeps the clock going when it is taken away', async () => {
  await startTaught('timer?mode=voice');
  microphone.sampleRate = 48_000;
  await press('Arm');
  await waitFor(() => expect(microphone.recorder?.ready).toBeTruthy());
  const go = spoken('go');
  const tripled = Float32Array.from({ length: 3 * go.length }, (_, at) => go[Math.floor(at / 3)]);
  await act(async () => microphone.play(tripled, (ms) => (playedMs += ms)));
  expect(await screen.findByTestId('stage-label')).toHaveTextContent('Cross');

  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await act(async () => microphone.fail('Android recorder error: ErrorDisconnected'));
  await screen.findByText(/Voice lost\.\sTap to stop/, {}, { timeout: 30_000 });
  await waitFor(() => expect(microphone.session.active).toBe(false));
  console.warn.mockRestore();
});

it('is chosen in Settings, and offered again when the platform’s recogniser fails', async () => {
  await startTaught('settings');
  expect(screen.getByRole('radio', { name: 'Built-in' })).toBeChecked();
  await press('The device’s', 'radio');
  await press(/Keyword test/);
  recogniser.failure = 'client';
  await press('Start test');
  await press('Use the built-in recogniser');
  await screen.findByText('It knows your words');
});

it('asks iOS for Speech Recognition only to use the network, and offers ours if refused', async () => {
  recogniser.speechPermission = 'denied';
  await startApp({ path: 'keyword-test' });
  await press('Start test');
  await press('Start listening');
  await screen.findByText('Say “Go”');
  await press('End test');
  if (Platform.OS !== 'ios') return;

  recogniser.onDevice = false;
  await press('Start test');
  await screen.findByText(/needs the Speech Recognition permission/);
  await press('Use the built-in recogniser');
  expect(await screen.findByRole('button', { name: 'Start teaching' })).toBeEnabled();
});

it('is left only by the edge of the screen, on iOS 26 too', async () => {
  await startApp({ path: 'teach-voice' });
  const pushed = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'RNSScreen' && props.stackPresentation === 'push',
  );
  expect(pushed.map(({ props }) => props.fullScreenSwipeEnabled)).toEqual(['false', 'false']);
});

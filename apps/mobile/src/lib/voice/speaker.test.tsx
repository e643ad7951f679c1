import { activity, players } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { sayAloud } from './speaker';

const settled = () => new Promise((resolve) => setTimeout(resolve));
const isMusicLowered = () => [...players].some(({ playing }) => playing);

it('lowers music only while it speaks, even if the app is left meanwhile', async () => {
  Speech.speak.mockImplementationOnce(() => {});
  const speaking = sayAloud('twelve seconds', () => {});
  await settled();
  // iOS's synthesiser lowers the music by itself.
  expect(isMusicLowered()).toBe(Platform.OS === 'android');

  activity.leave();
  Speech.speak.mock.lastCall[1].onDone();
  await speaking;
  await settled();
  activity.return();
  expect(isMusicLowered()).toBe(false);
});

import { sampleHistory } from '@cube-timer/core/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { startApp } from '../../../jest/start-app';
import { openRecords } from '../../flows/startup';
import { spareDisk } from '../../lib/storage/disks';
import { records } from '../../store/records';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const solves = sampleHistory(70);
const rows = solves.map((record) => ({ type: 'solve', record, unsent: true }));
const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

it('shares an export that imports on an erased phone', async () => {
  const picked = new File(Paths.cache, 'picked.json');
  const shared = new Promise((resolve) =>
    shareAsync.mockImplementation(async (uri) => resolve(picked.write(await new File(uri).text()))),
  );
  await startApp({ rows, path: 'settings' });
  await press('Export');
  await act(() => shared);
  await press('Erase all data');
  await press('Erase');
  await screen.findByRole('radio', { name: 'Can solve' });
  expect([await AsyncStorage.getAllKeys(), await spareDisk.keys()]).toEqual([[], []]);

  screen.unmount();
  await startApp({ path: 'settings' });
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: picked.uri }] });
  await press('Import');
  expect(await screen.findByText('Added 70 solves from Voice Cube Timer.')).toBeOnTheScreen();
  expect([records.list('solve'), picked.exists]).toEqual([solves, false]);
  await press('Close');
});

it('restores the solves from its own files when AsyncStorage has emptied itself', async () => {
  await startApp({ rows, path: 'settings' });
  await act(async () => {
    await records.flushed();
    await AsyncStorage.clear();
    await records.erase(false);
    await openRecords();
  });
  expect(await screen.findByText(/restored from the app’s second copy/)).toBeOnTheScreen();
  expect(records.list('solve')).toHaveLength(70);
});

import { sampleHistory } from '@cube-timer/core/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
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

const willPick = ({ uri, name, size: realSize }, size = realSize) =>
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name, size, mimeType: 'application/octet-stream', lastModified: 1 }],
  });

it('shares an export that imports on an erased phone', async () => {
  const picked = new File(Paths.cache, 'picked.json');
  const shared = new Promise((resolve) =>
    shareAsync.mockImplementation(async (uri) => resolve(picked.write(await new File(uri).text()))),
  );
  await startApp({ rows, path: 'settings' });
  await press('Export');
  await act(() => shared);
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*voice-cube-timer-[\d-]+\.json$/),
    expect.objectContaining({ mimeType: 'application/json', UTI: 'public.json' }),
  );
  await press('Erase all data');
  await press('Erase');
  await screen.findByRole('radio', { name: 'Can solve' });
  expect([await AsyncStorage.getAllKeys(), await spareDisk.keys()]).toEqual([[], []]);

  screen.unmount();
  await startApp({ path: 'settings' });
  willPick(picked);
  await press('Import');
  await press('Import 70 solves');
  expect(await screen.findByText('Added 70 solves from Voice Cube Timer.')).toBeOnTheScreen();
  expect([records.list('solve'), picked.exists]).toEqual([solves, Platform.OS !== 'ios']);
  await press('Close');
});

it('reads nothing of an oversized file, and stays put when the picker is cancelled', async () => {
  const picked = new File(Paths.cache, 'film.mp4');
  picked.write('');
  const text = jest.spyOn(File.prototype, 'text');
  await startApp({ path: 'settings' });
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await press('Import');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  willPick(picked, 2 ** 30);
  await press('Import');
  expect(await screen.findByText(/over the limit of 250 MB/)).toBeOnTheScreen();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
  expect(text.mock.contexts.map(({ uri }) => uri)).not.toContain(picked.uri);
  text.mockRestore();
  await press('OK');
});

it('says when the share sheet or the picker is refused', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));
  getDocumentAsync.mockRejectedValueOnce(new Error('Different document picking in progress.'));
  await startApp({ path: 'settings' });
  await press('Export');
  expect(await screen.findByText(/Another share request/)).toBeOnTheScreen();
  await press('OK');
  await press('Import');
  expect(await screen.findByText(/document picking in progress/)).toBeOnTheScreen();
  console.warn.mockRestore();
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

import { MemoryBackend, SAMPLE_PASSWORD, syncingDevice } from '@cube-timer/core/sync/testing';
import { sampleHistory, sampleSolve } from '@cube-timer/core/testing';
import { PAGE_MAX_RECORDS } from '@cube-timer/shared/contract';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { setConnected } from 'expo-network';
import { keychain } from 'expo-secure-store';
import { startApp } from '../../../../jest/start-app';
import { reachableAddressSchema } from '../../../lib/api/server-address';
import { chosenServerUrl } from '../../../store/sync-status';
import { currentSession } from '../../../store/current-session';
import { records } from '../../../store/records';

const SERVER = 'https://cube.invalid';
let backend;
let requests;

beforeEach(() => {
  backend = new MemoryBackend();
  requests = [];
  axios.defaults.adapter = async (config) => {
    requests.push(config);
    const { status, body } = await backend.transport({
      method: config.method.toUpperCase(),
      path: config.url,
      token: config.headers.Authorization?.replace('Bearer ', ''),
      body: JSON.parse(config.data),
    });
    return { status, data: body, headers: {}, config };
  };
});

const press = async (name) => fireEventAsync.press(await screen.findByRole('button', { name }));
const type = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);
const shown = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const solvesOf = (username) => backend.recordsOf(username).filter(({ type }) => type === 'solve');

async function enter(button, username, password = SAMPLE_PASSWORD) {
  await fireEventAsync.press(await screen.findByRole('radio', { name: button }));
  await type('Username', username);
  await type('Password', password);
  await press(button);
}

async function signedUp() {
  const rows = [
    { type: 'solve', record: sampleSolve(1), unsent: true },
    records.edited('device', { id: 'serverUrl', value: SERVER }),
  ];
  await startApp({ path: 'account', rows });
  // The solve's badges come a moment later, and would be left unsent.
  await waitFor(() => expect(records.list('badge')).not.toHaveLength(0));
  await enter('Sign up', 'cuber');
  await shown(/^Last synced today/);
}

it('drops a token left by an earlier install, and asks for a safe server address', async () => {
  keychain.set('sync-token', { value: 'left over' });
  await startApp({ path: 'settings' });
  await press(/^Sign up/);
  await shown(/no recovery/);
  await waitFor(() => expect(keychain.size).toBe(0));
  expect(screen.getByRole('button', { name: 'Sign up' })).toBeDisabled();

  await press(/^Change server/);
  await type('Server address', 'http://cube.invalid');
  await press('Save');
  await shown(/only over HTTPS/);
  await type('Server address', 'cube.invalid/');
  await press('Save');
  await shown(SERVER);

  await enter('Sign up', 'no', 'short');
  await shown('Use 3 to 20 letters (a–z), digits or underscores.');
  await shown('Use at least 10 characters.');
  expect(requests).toEqual([]);
  await enter('Sign in', 'cuber');
  await shown('Wrong username or password.');
  await enter('Sign up', ' Cuber ');
  await shown('Signed in as cuber');
  expect(requests[0]).toMatchObject({ baseURL: SERVER, timeout: 15_000 });
  expect([...keychain.values()]).toMatchObject([{ keychainAccessible: 'this device only' }]);
  await shown(/^Last synced today/);
});

it('queues changes offline, sends them on reconnecting, and signs out only of sync on a 401', async () => {
  await signedUp();
  expect(solvesOf('cuber')).toHaveLength(1);
  backend.failure = { kind: 'offline' };
  setConnected(false);
  await act(() => records.save('solve', sampleSolve(2)));
  await shown('Will sync when online');

  backend.failure = { kind: 'none' };
  setConnected(true);
  await waitFor(() => expect(screen.queryByText('Will sync when online')).toBeNull());
  expect(solvesOf('cuber')).toHaveLength(2);

  backend.failure = { kind: 'status', status: 401 };
  await press('Sync now');
  await shown(/^The server signed you out/);
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('cuber');
  expect([records.list('solve').length, keychain.size]).toEqual([2, 0]);
});

it('stays signed in while the keychain refuses to be read, and syncs afterwards', async () => {
  await signedUp();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const read = jest.spyOn(keychain, 'get').mockImplementation(() => {
    throw new Error('User interaction is not allowed.');
  });
  await act(() => records.save('solve', sampleSolve(2)));
  await press('Sync now');
  await waitFor(() => expect(read).toHaveBeenCalled());
  expect(solvesOf('cuber')).toHaveLength(1);

  read.mockRestore();
  await press('Sync now');
  await waitFor(() => expect(solvesOf('cuber')).toHaveLength(2));
  await shown('Signed in as cuber');
  console.warn.mockRestore();
});

it('asks before adding this device’s data to another account', async () => {
  await signedUp();
  await (await syncingDevice(backend.transport)).join('signup', 'other');
  await press('Sign out');
  const before = requests.length;
  await enter('Sign up', 'third');
  await press('Keep them out');
  await press('Stay signed out');
  expect(requests).toHaveLength(before);
  await enter('Sign up', 'other');
  await press('Add and sync');
  await shown('That username is taken.');
  await enter('Sign in', 'other');
  await shown(/1 solve.*a different account, cuber/);
  await press('Close');
  expect(backend.recordsOf('other')).toEqual([]);

  await press('Sign in');
  await press('Add and sync');
  await shown(/^Last synced today/);
  expect(solvesOf('other')).toHaveLength(1);
});

/** An account whose last solve is in "Evenings", and whose newest session is empty. */
async function accountWithSessions() {
  const other = await syncingDevice(backend.transport);
  const sessionId = '00000000-0000-4000-8000-00000000000a';
  const newest = { id: sessionId.replace(/a$/, 'b'), name: 'Newest', createdAt: Date.now() + 1e6 };
  await other.records.save('session', { id: sessionId, name: 'Evenings', createdAt: 1 });
  await other.records.save('session', newest);
  await other.records.save('solve', sampleSolve(5000, { sessionId }));
  await other.join('signup', 'other');
  await other.client.sync();
}

const startOnAccount = (solves) =>
  startApp({
    path: 'account',
    rows: [
      ...solves.map((record) => ({ type: 'solve', record, unsent: true })),
      records.edited('device', { id: 'serverUrl', value: SERVER }),
    ],
  });

it('stays in the session that is in use when others arrive', async () => {
  await accountWithSessions();
  await startOnAccount([sampleSolve(1)]);
  await enter('Sign in', 'other');
  await press('Add and sync');
  await shown(/^Last synced today/);
  expect(currentSession().name).toBe('Main');
});

it('signs in without the device’s solves, and carries on in the account’s last session', async () => {
  await accountWithSessions();
  await startOnAccount([sampleSolve(1)]);
  await enter('Sign in', 'other');
  await press('Keep them out');
  await shown('1 solve has not been backed up.');
  await press('Erase and sign in');
  await waitFor(() => expect(currentSession()?.name).toBe('Evenings'));
  const kept = [sampleSolve(5000).id];
  expect(records.list('solve').map(({ id }) => id)).toEqual(kept);
  expect(solvesOf('other').map(({ id }) => id)).toEqual(kept);
  expect(chosenServerUrl.get()).toBe(SERVER);
});

it('says that a long history is still arriving, until it all has', async () => {
  const other = await syncingDevice(backend.transport);
  const solves = sampleHistory(PAGE_MAX_RECORDS + 1);
  await other.records.commit(() => solves.map((solve) => other.records.edited('solve', solve)));
  await other.join('signup', 'other');
  await other.client.sync();
  const { adapter } = axios.defaults;
  let sendTheRest;
  const held = new Promise((resolve) => (sendTheRest = resolve));
  axios.defaults.adapter = async (config) => {
    if (JSON.parse(config.data).cursor > 0) await held;
    return adapter(config);
  };
  await startOnAccount([]);
  await enter('Sign in', 'other');
  await press('Back');
  await shown('Fetching your solves…');
  sendTheRest();
  await waitFor(() => expect(screen.queryByText('Fetching your solves…')).toBeNull());
  expect(records.list('solve')).toHaveLength(solves.length);
});

it('erases nothing if the new account is refused', async () => {
  await accountWithSessions();
  await signedUp();
  await press('Sign out');
  await enter('Sign up', 'other');
  await press('Keep them out');
  await press('Erase and sign in');
  await shown(/That username is taken/);
  expect(records.list('solve')).toHaveLength(1);
});

it('deletes the account with its password, and keeps the local data', async () => {
  await signedUp();
  await press('Delete account');
  await type('Password', 'not the password');
  await press('Delete for good');
  await shown('Wrong password.');
  await type('Password', SAMPLE_PASSWORD);
  await press('Delete for good');
  await shown(/^Account deleted/);
  expect([backend.recordsOf('cuber'), records.list('solve').length]).toEqual([[], 1]);
});

it('says what became of a slow deletion whose sheet was closed', async () => {
  await signedUp();
  let reply;
  backend.failure = { kind: 'delay', ms: 60_000, clock: { after: (_ms, task) => (reply = task) } };
  await press('Delete account');
  await type('Password', SAMPLE_PASSWORD);
  fireEvent.press(screen.getByRole('button', { name: 'Delete for good' }));
  await waitFor(() => expect(reply).toBeDefined());
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  await press('Close');
  await shown(/^Still deleting/);
  await act(async () => reply());
  await shown(/may or may not be deleted/);

  backend.failure = { kind: 'none' };
  await press('Sync now');
  await shown(/^The account cuber no longer exists/);
  expect(screen.getByRole('button', { name: 'Sign up' })).toBeOnTheScreen();
});

it('warns of unsent solves before signing out or erasing', async () => {
  await signedUp();
  backend.failure = { kind: 'offline' };
  await act(() =>
    records.commit(() => [2, 3, 4].map((n) => records.edited('solve', sampleSolve(n)))),
  );
  await press('Sign out');
  await shown('3 solves have not been backed up.');
  await press('Sign out anyway');
  await screen.findByLabelText('Username');
  await press('Back');
  await fireEventAsync.press(await screen.findByLabelText(/^Settings/));
  await press('Erase all data');
  await shown('3 solves have not been backed up.');
});

it.each([
  ['expired', 'Signed out of sync'],
  ['deleted', /^The account cuber no longer exists/],
])('shows a sign-in that ended as %s until it is dismissed', async (phase, text) => {
  const value = { phase, username: 'cuber' };
  await startApp({
    path: 'settings',
    rows: [records.edited('device', { id: 'membership', value })],
  });
  await shown(text);
  expect(screen.queryByRole('button', { name: 'Sign in again' }) !== null).toBe(
    phase === 'expired',
  );
  await press('Dismiss');
  await waitFor(() => expect(screen.queryByText(text)).toBeNull());
});

it('refuses plain HTTP, even to the phone itself, in a release build', () => {
  const problem = () =>
    reachableAddressSchema().safeParse('http://localhost:8080').error?.issues[0].message;
  expect(problem()).toBeUndefined();
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  expect(problem()).toMatch(/only over HTTPS/);
  release.restore();
});

it('signs in at onboarding, which the account’s profile ends', async () => {
  const home = await syncingDevice(backend.transport);
  await home.records.edit('profile', 'profile', { goalMs: 20_000 });
  await home.records.save('solve', sampleSolve(1));
  await home.join('signup', 'cuber');
  await home.client.sync();
  await startApp({ profile: null });
  await act(() => chosenServerUrl.set(SERVER));
  await press('Sign in');
  await screen.findByLabelText('Username');
  await type('Username', 'cuber');
  await type('Password', SAMPLE_PASSWORD);
  await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');
  expect(await screen.findByRole('heading', { name: 'Timer' })).toBeOnTheScreen();
  expect([records.list('profile')[0].goalMs, records.list('solve').length]).toEqual([20_000, 1]);
});

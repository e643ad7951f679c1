import { describe, expect, it, vi } from 'vitest';
import { FIRST_SESSION_ID, PROFILE_ID } from '../storage';
import { sampleHistory, sampleSolve } from '../testing';
import { Unreachable, serverAddressSchema, type HttpTransport } from '.';
import { checkpointIn, authStateIn, rewindCheckpoint, unsentSolveCount } from './state';
import { MemoryBackend, SAMPLE_ADDRESS, SAMPLE_PASSWORD, syncingDevice } from './testing';
import { addSolves, solveCount, twoDevices } from './testing/two-devices.test.support';

describe('syncing', () => {
  it.each([0, 1])('adds 1,000 solves and 1 to make 1,001, device %i going first', async (first) => {
    const { phone, tablet } = await twoDevices();
    await addSolves(phone, sampleHistory(1000));
    await addSolves(tablet, [sampleSolve(1)]);
    for (const turn of [0, 1, 2]) await [phone, tablet][(first + turn) % 2].client.sync();
    expect([solveCount(phone), solveCount(tablet)]).toEqual([1001, 1001]);
  });

  it('gives a newly onboarded device the account’s profile and first session', async () => {
    const { phone, tablet, syncBoth } = await twoDevices();
    const profile = { ...phone.records.get('profile', PROFILE_ID), goalMs: 20_000 };
    await phone.records.commit(() => [{ type: 'profile', record: profile, unsent: true }]);
    await syncBoth();
    expect(tablet.records.list('profile')).toEqual([{ ...profile, updatedAt: 0 }]);
    expect(tablet.records.list('session')).toEqual(phone.records.list('session'));
    expect(tablet.records.list('session')).toMatchObject([{ id: FIRST_SESSION_ID }]);
  });

  it('resumes 39,000 solves after a failure, and isn’t synced until the server has all', async () => {
    const { backend, wire, phone } = await twoDevices();
    await addSolves(phone, sampleHistory(39_000));
    const failing = phone.client.sync(({ sent }) => {
      if (sent >= 20_000) backend.failure = { kind: 'offline' };
    });
    await expect(failing).rejects.toThrow(Unreachable);
    expect(checkpointIn(phone.records).lastSyncAt).toBeNull();

    backend.failure = { kind: 'none' };
    wire.transport = vi.fn(backend.transport);
    const onProgress = vi.fn();
    await phone.client.sync(onProgress);
    expect(backend.recordsOf('cuber')).toHaveLength(39_002);
    expect(wire.transport).toHaveBeenCalledTimes(39);
    expect(onProgress).toHaveBeenLastCalledWith({ sent: 19_002, toSend: 19_002, received: 0 });
    expect(checkpointIn(phone.records).lastSyncAt).toBe(phone.clock.wallMs());
  });

  it('sends an edit that was made while its record was on the way', async () => {
    const { phone, tablet, beforeReply } = await twoDevices();
    const solve = sampleSolve(1);
    await addSolves(phone, [solve]);
    beforeReply(() => phone.records.edit('solve', solve.id, { penalty: 'dnf' }));
    await phone.client.sync();
    await tablet.client.sync();
    expect(tablet.records.get('solve', solve.id).penalty).toBe('dnf');
  });

  it('keeps one request in flight, and makes none while a solve runs', async () => {
    const { backend, wire, phone } = await twoDevices();
    const log: string[] = [];
    wire.transport = async (request) => {
      log.push('out');
      return backend.transport(request).finally(() => log.push('back'));
    };
    let endSolve;
    const solve = new Promise<void>((resolve) => (endSolve = resolve));
    wire.pause = () => solve;
    const syncs = [];
    for (let call = 0; call < 5; call++) {
      syncs.push(phone.client.sync());
      await new Promise((resolve) => setTimeout(resolve));
    }
    expect(log).toEqual([]);
    endSolve();
    await Promise.all(syncs);
    expect(log).toEqual(['out', 'back', 'out', 'back']);
  });

  it('downloads everything again after its storage was salvaged', async () => {
    const { backend, phone, syncBoth } = await twoDevices();
    await addSolves(phone, sampleHistory(50));
    await syncBoth();
    await phone.records.flushed();
    for (const { texts } of [phone.primary, phone.spare]) {
      for (const [key, text] of texts)
        if (key.startsWith('solve')) texts.set(key, text.slice(0, 900));
    }
    const restarted = await syncingDevice(backend.transport, phone);
    expect(solveCount(restarted)).toBeLessThan(50);
    await restarted.client.sync();
    expect(solveCount(restarted)).toBe(50);
  });

  it('sends a session and a badge before the solves that depend on them', async () => {
    const { backend, phone, syncBoth } = await twoDevices();
    await syncBoth();
    await addSolves(phone, sampleHistory(600));
    await phone.records.save('session', { id: 'later', name: 'Later', createdAt: 1 });
    await phone.records.save('badge', { id: 'sub-30', earnedAt: 1 });
    await phone.client.sync();
    expect(backend.recordsOf('cuber').slice(2, 4)).toMatchObject([
      { id: 'later' },
      { id: 'sub-30' },
    ]);
  });

  it('keeps device values on the device', async () => {
    const { backend, phone } = await twoDevices();
    await phone.records.save('device', { id: 'voiceConsent', value: true });
    await phone.client.sync();
    expect(backend.recordsOf('cuber').map(({ type }) => type)).toEqual(['profile', 'session']);
  });
});

describe('a sync that fails', () => {
  const page =
    (status: number, body: unknown): HttpTransport =>
    async () => ({ status, body });

  it.each<[string, (backend: MemoryBackend) => HttpTransport]>([
    [
      'a server error',
      (backend) => ((backend.failure = { kind: 'status', status: 500 }), backend.transport),
    ],
    ['a Wi-Fi login page', () => page(200, '<html>')],
    ['a proxy’s own 409', () => page(409, 'Conflict')],
    ['a reply of the wrong shape', () => page(200, { cursor: 'many', records: [] })],
    [
      'a reply that never ends',
      () => page(200, { cursor: 0, mark: null, records: [], more: true }),
    ],
  ])('changes nothing on the device after %s', async (_name, transportFor) => {
    const { backend, wire, phone, syncBoth } = await twoDevices();
    await syncBoth();
    await addSolves(phone, [sampleSolve(1)]);
    const before = new Map(phone.primary.texts);
    wire.transport = transportFor(backend);
    await expect(phone.client.sync()).rejects.toThrow();
    expect(phone.primary.texts).toEqual(before);
  });

  it('gives up on a slow server at 15 s, and stores no duplicate on the retry', async () => {
    const { backend, phone } = await twoDevices();
    await addSolves(phone, [sampleSolve(1)]);
    const clock = { after: vi.fn((_ms, task) => (task(), () => {})) };
    backend.failure = { kind: 'delay', ms: 60_000, clock };
    await expect(phone.client.sync()).rejects.toThrow(Unreachable);
    expect(clock.after).toHaveBeenCalledWith(15_000, expect.anything());
    expect(phone.records.unsentRows(9)).toHaveLength(3);
    backend.failure = { kind: 'delay', ms: 14_000, clock };
    await phone.client.sync();
    expect(backend.recordsOf('cuber')).toHaveLength(3);
  });

  it('signs out of sync only on a 401, and keeps the queue for the next sign-in', async () => {
    const { backend, phone } = await twoDevices();
    await addSolves(phone, [sampleSolve(1)]);
    backend.failure = { kind: 'status', status: 401 };
    expect(await phone.client.sync()).toEqual({ kind: 'expired' });
    expect(authStateIn(phone.records)).toEqual({ phase: 'expired', username: 'cuber' });
    expect(await phone.vault.read()).toBeNull();
    backend.failure = { kind: 'none' };
    await phone.join('signin', 'cuber');
    await phone.client.sync();
    expect(backend.recordsOf('cuber')).toHaveLength(3);
  });

  it('passes over damaged records, however many, and sends the rest', async () => {
    const { phone, tablet, syncBoth } = await twoDevices();
    await addSolves(
      phone,
      sampleHistory(1100).map((solve) => ({ ...solve, timeMs: -1 })),
    );
    await addSolves(phone, [sampleSolve(1), sampleSolve(2, { id: 'nul\0' })]);
    expect(await phone.client.sync()).toEqual({ kind: 'synced', unsendable: 1101 });
    await syncBoth();
    expect([solveCount(phone), solveCount(tablet)]).toEqual([1102, 1]);
  });

  it('counts the account’s records that it can’t read, and takes the rest', async () => {
    const { backend, phone, tablet, syncBoth } = await twoDevices();
    const strange = {
      type: 'solve',
      id: 'x',
      updatedAt: 1,
      deleted: false,
      data: { mode: 'feet' },
    };
    const body = { cursor: 0, mark: null, records: [strange] };
    await backend.transport({
      method: 'POST',
      path: '/sync',
      token: await phone.vault.read(),
      body,
    });
    await addSolves(phone, [sampleSolve(1)]);
    await syncBoth();
    await rewindCheckpoint(tablet.records);
    await tablet.client.sync();
    expect([solveCount(tablet), checkpointIn(tablet.records).unreadable]).toEqual([1, 1]);
  });

  it('still downloads when the account is full, and says that it is', async () => {
    const { phone, tablet, syncBoth } = await twoDevices(new MemoryBackend(3));
    await syncBoth();
    await addSolves(tablet, [sampleSolve(1)]);
    await tablet.client.sync();
    await addSolves(phone, [sampleSolve(2)]);
    await expect(phone.client.sync()).rejects.toThrow('This account is full.');
    expect([solveCount(phone), phone.records.unsentRows(9).length]).toEqual([2, 1]);
  });
});

describe('accounts', () => {
  const credentials = { username: 'other', password: SAMPLE_PASSWORD };

  it('drops the reply to a request made before an erase', async () => {
    const { phone, tablet, beforeReply } = await twoDevices();
    await addSolves(tablet, [sampleSolve(1)]);
    await tablet.client.sync();
    beforeReply(() => phone.records.erase());
    expect(await phone.client.sync()).toEqual({ kind: 'stopped' });
    expect(phone.primary.texts.size).toBe(0);
  });

  it('asks before adding one account’s data to another, and changes nothing until told to', async () => {
    const { backend, phone, syncBoth } = await twoDevices();
    await addSolves(phone, [sampleSolve(1)]);
    await syncBoth();
    await phone.accounts.signOut();
    const declined = await phone.accounts.enter('signup', SAMPLE_ADDRESS, credentials);
    expect(declined.question).toEqual({ otherOwner: 'cuber', solves: 1 });
    declined.decline();
    expect(await phone.client.sync()).toEqual({ kind: 'stopped' });
    await expect(phone.join('signin', 'other')).rejects.toThrow('Wrong username');

    await phone.join('signup', 'other');
    await phone.client.sync();
    expect(backend.recordsOf('other')).toEqual(expect.arrayContaining(backend.recordsOf('cuber')));
  });

  it('counts a deletion whose reply was lost as done, when it is tried again', async () => {
    const { phone, beforeReply } = await twoDevices();
    beforeReply(() => Promise.reject(new Error('Timed out')));
    await expect(phone.accounts.deleteAccount(credentials)).rejects.toThrow(Unreachable);
    await phone.accounts.deleteAccount(credentials);
    expect(authStateIn(phone.records)).toEqual({ phase: 'signedOut' });
  });

  it('counts the solves that no server has', async () => {
    const { phone } = await twoDevices();
    await addSolves(phone, [sampleSolve(1)]);
    await phone.client.sync();
    await addSolves(phone, [sampleSolve(2), sampleSolve(3), sampleSolve(4, { deleted: true })]);
    expect(unsentSolveCount(phone.records)).toBe(2);
    await phone.client.sync();
    expect(unsentSolveCount(phone.records)).toBe(0);
  });

  it('signs out while offline', async () => {
    const { backend, phone } = await twoDevices();
    backend.failure = { kind: 'offline' };
    await phone.accounts.signOut();
    expect([authStateIn(phone.records).phase, await phone.vault.read()]).toEqual([
      'signedOut',
      null,
    ]);
  });

  it('deletes the account only when the server says so, and keeps the local data', async () => {
    const { backend, wire, phone, tablet, syncBoth } = await twoDevices();
    await addSolves(phone, [sampleSolve(1)]);
    await syncBoth();
    await expect(phone.accounts.deleteAccount({ password: 'not it' })).rejects.toThrow(
      'Wrong password.',
    );
    wire.transport = async () => ({ status: 200, body: '<html>' });
    await expect(phone.accounts.deleteAccount(credentials)).rejects.toThrow(Unreachable);
    expect(authStateIn(phone.records).phase).toBe('signedIn');

    wire.transport = backend.transport;
    await phone.accounts.deleteAccount(credentials);
    expect(await tablet.client.sync()).toEqual({ kind: 'expired' });
    expect(authStateIn(tablet.records)).toEqual({ phase: 'deleted', username: 'cuber' });
    expect([phone, tablet].map(({ records }) => unsentSolveCount(records))).toEqual([1, 1]);
    expect([backend.recordsOf('cuber'), solveCount(phone), solveCount(tablet)]).toEqual([[], 1, 1]);
  });

  it.each([
    [' Cube.Invalid ', 'https://cube.invalid'],
    ['https://cube.invalid:8443/timer/?x#y', 'https://cube.invalid:8443/timer'],
    ['http://localhost:8080/', 'http://localhost:8080'],
    ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
  ])('reads the address %s', (typed, address) => {
    expect(serverAddressSchema.parse(typed)).toBe(address);
  });

  it.each([
    '',
    'not an address',
    'ftp://cube.invalid',
    'http://cube.invalid',
    'http://192.0.2.1:8080',
    'http://localhost.cube.invalid',
    'http://localhost@cube.invalid',
  ])('sends no password to "%s"', async (address) => {
    const transport = vi.fn();
    const { accounts } = await syncingDevice(transport);
    await expect(accounts.enter('signin', address, credentials)).rejects.toThrow(/https:/);
    expect(transport).not.toHaveBeenCalled();
  });
});

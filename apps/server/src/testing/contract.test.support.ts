import { Backend, type HttpTransport } from '@cube-timer/core/sync';
import { SAMPLE_PASSWORD, syncingDevice } from '@cube-timer/core/sync/testing';
import { sampleHistory } from '@cube-timer/core/testing';
import { BODY_MAX_BYTES } from '@cube-timer/shared/contract';
import { expect, it } from 'vitest';
import { WireAccount, freshUsername, wireSolve, wireSolves } from './wire-account';

const refused = (status: number, code: string) => ({ status, code });
const password = SAMPLE_PASSWORD;

/** What every backend must do. `start` gives one whose accounts hold `maxRecords`. */
export function contractSuite(start: (maxRecords: number) => Promise<HttpTransport>) {
  const withAccount = async (maxRecords = 500_000) => {
    const transport = await start(maxRecords);
    return {
      transport,
      backend: new Backend(transport),
      account: await WireAccount.signUp(transport),
    };
  };

  it('answers the health check, and 404 for an unknown route', async () => {
    const transport = await start(1);
    expect(await transport({ method: 'GET', path: '/health' })).toMatchObject({ status: 200 });
    const unknown = await transport({ method: 'POST', path: '/auth/reset', body: {} });
    expect(unknown).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it('signs in with the name in any case and the password in any Unicode form', async () => {
    const backend = new Backend(await start(1));
    const username = freshUsername();
    const first = await backend.enter('signup', { username, password: 'caf\u00e9 au lait' });
    const second = await backend.enter('signin', {
      username: ` ${username.toUpperCase()} `,
      password: 'cafe\u0301 au lait',
    });
    expect(second.accountId).toBe(first.accountId);
    expect(second.token).not.toBe(first.token);
  });

  it('gives a name to only one of two sign-ups made at once', async () => {
    const backend = new Backend(await start(1));
    const credentials = { username: freshUsername(), password };
    const both = await Promise.allSettled([1, 2].map(() => backend.enter('signup', credentials)));
    expect(both.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: refused(409, 'username_taken') },
    ]);
  });

  it('refuses a bad name or password, and says which', async () => {
    const backend = new Backend(await start(1));
    for (const username of ['ab', 'a'.repeat(21), 'two words', 'zoë', 'a\0bc']) {
      await expect(backend.enter('signup', { username, password })).rejects.toThrow(/^username/);
    }
    for (const bad of ['nine char', '\u{1f9ca}'.repeat(9), 'x'.repeat(129)]) {
      const entering = backend.enter('signup', { username: freshUsername(), password: bad });
      await expect(entering).rejects.toThrow(/^password/);
    }
  });

  it('answers an unknown name and a wrong password alike', async () => {
    const { transport, account } = await withAccount();
    const signIn = (username: string) =>
      transport({ method: 'POST', path: '/auth/signin', body: { username, password: 'not it' } });
    const wrong = await signIn(account.username);
    expect(wrong.status).toBe(401);
    expect(await signIn(freshUsername())).toEqual(wrong);
  });

  it('revokes only the token that signs out', async () => {
    const { backend, transport, account } = await withAccount();
    const { token } = await backend.enter('signin', { username: account.username, password });
    await backend.signOut(account.token);
    await expect(account.sync()).rejects.toMatchObject(refused(401, 'signed_out'));
    expect(await new WireAccount(transport, account.username, token).download()).toEqual([]);
    expect(await transport({ method: 'POST', path: '/sync', body: {} })).toMatchObject({
      status: 401,
    });
  });

  it('deletes an account only with its password, and frees its name', async () => {
    const { backend, transport, account } = await withAccount();
    await account.sync({ records: [wireSolve('a')] });
    await expect(
      backend.deleteAccount(account.token, { password: 'not it' }),
    ).rejects.toMatchObject(refused(403, 'wrong_password'));
    expect(await account.download()).toHaveLength(1);

    await backend.deleteAccount(account.token, { password });
    await expect(account.sync()).rejects.toMatchObject({ status: 401 });
    const { token } = await backend.enter('signup', { username: account.username, password });
    expect(await new WireAccount(transport, account.username, token).download()).toEqual([]);
  });

  it('stores only what is new or strictly newer, tombstones too', async () => {
    const { account } = await withAccount();
    const [a, b] = [wireSolve('a', { updatedAt: 5 }), wireSolve('b', { updatedAt: 5 })];
    const first = await account.sync({ records: [a, b] });
    const losers = [wireSolve('a', { updatedAt: 5, data: {} }), wireSolve('b', { updatedAt: 4 })];
    expect(await account.sync({ ...first, records: losers })).toEqual({ ...first, records: [] });

    const tombstone = wireSolve('a', { updatedAt: 8.64e15, deleted: true });
    const session = wireSolve('a', { type: 'session', updatedAt: 0 });
    const next = await account.sync({ ...first, records: [tombstone, session, { ...a }] });
    expect(next.mark).not.toBe(first.mark);
    expect(next.records).toEqual([tombstone, session]);
    expect(await account.download()).toEqual([b, tombstone, session]);
  });

  it('keeps the keys that a winning record lacks', async () => {
    const { account } = await withAccount();
    await account.sync({ records: [wireSolve('a', { data: { penalty: 'none', later: [1] } })] });
    await account.sync({ records: [wireSolve('a', { updatedAt: 2, data: { penalty: 'plus2' } })] });
    expect(await account.download()).toEqual([
      wireSolve('a', { updatedAt: 2, data: { penalty: 'plus2', later: [1] } }),
    ]);
  });

  it('merges edits to different fields, and lets a client that notes none write over them', async () => {
    const { account } = await withAccount();
    const blank = { note: '', penalty: 'none' };
    const edit = (updatedAt: number, field: string, value: string) => {
      const edits = { baseAt: 1, fieldsAt: { [field]: updatedAt } };
      return wireSolve('a', { updatedAt, data: { ...blank, [field]: value, edits } });
    };
    await account.sync({ records: [edit(9, 'penalty', 'plus2')] });
    const merged = await account.sync({ records: [edit(5, 'note', 'mine')] });
    expect(merged.records).toMatchObject([
      { updatedAt: 10, data: { note: 'mine', penalty: 'plus2' } },
    ]);

    const whole = wireSolve('a', { updatedAt: 11, data: blank });
    await account.sync({ records: [whole] });
    await account.sync({ records: [edit(5, 'note', 'mine')] });
    expect(await account.download()).toMatchObject([whole]);
  });

  it('never grows a record past its limit by keeping keys', async () => {
    const { account } = await withAccount();
    const large = (key: string, updatedAt: number) =>
      wireSolve('a', { updatedAt, data: { [key]: 'x'.repeat(10_000) } });
    await account.sync({ records: [large('first', 1), large('second', 2)] });
    expect(await account.download()).toEqual([large('second', 2)]);
  });

  it('says whether an account still exists', async () => {
    const backend = new Backend(await start(1));
    const { token, accountId } = await backend.enter('signup', {
      username: freshUsername(),
      password,
    });
    expect(await backend.accountExists(accountId)).toBe(true);
    await backend.deleteAccount(token, { password });
    expect(await backend.accountExists(accountId)).toBe(false);
  });

  it('returns any text exactly as it was sent', async () => {
    const { account } = await withAccount();
    const note = "'; drop table records; \0 \ud83d <b>\u{1f9ca}</b> \\u0000";
    const record = wireSolve("'/%_ é \u{1f9ca}", { data: { note, later: { field: [1, null] } } });
    await account.sync({ records: [record] });
    expect(await account.download()).toEqual([record]);
  });

  it('pages by 500 records, and by 1 MiB', async () => {
    const { account } = await withAccount();
    const small = wireSolves('small', 600);
    const large = wireSolves('large', 60).map((record) => ({
      ...record,
      data: { note: '魔'.repeat(16_000) },
    }));
    const pages = [small.slice(0, 500), small.slice(500)];
    for (const records of [...pages, large.slice(0, 20), large.slice(20, 40), large.slice(40)])
      await account.sync({ records });

    const first = await account.sync();
    expect(first).toMatchObject({ more: true, records: pages[0] });
    const second = await account.sync({ cursor: first.cursor });
    expect(second.more).toBe(true);
    expect(Buffer.byteLength(JSON.stringify(second))).toBeLessThanOrEqual(BODY_MAX_BYTES);
    expect(await account.download()).toEqual([...small, ...large]);
  });

  it('accepts an older mark, but answers 409 to another account’s and stores nothing', async () => {
    const { transport, account } = await withAccount();
    const { mark } = await account.sync({ records: [wireSolve('a')] });
    await account.sync({ records: [wireSolve('b')] });
    expect((await account.sync({ mark })).records).toHaveLength(2);

    const other = await WireAccount.signUp(transport);
    await expect(other.sync({ mark, records: [wireSolve('c')] })).rejects.toMatchObject(
      refused(409, 'unknown_mark'),
    );
    expect(await other.download()).toEqual([]);
  });

  it('lets no account read or change another’s records, even by the same id', async () => {
    const { backend, transport, account } = await withAccount();
    const other = await WireAccount.signUp(transport);
    const mine = [wireSolve('shared'), wireSolve('private')];
    const theirs = wireSolve('shared', { updatedAt: 99, deleted: true });
    await account.sync({ records: mine });
    expect((await other.sync({ records: [theirs] })).records).toEqual([theirs]);
    await backend.deleteAccount(other.token, { password });
    expect(await account.download()).toEqual(mine);
  });

  it('names the bad field in a malformed request, and stores none of it', async () => {
    const { transport, account } = await withAccount();
    const withRecord = (fields: object) => ({
      records: [wireSolve('sound'), { ...wireSolve('bad'), ...fields }],
    });
    const cases: [object, RegExp][] = [
      [{ cursor: -1 }, /^cursor/],
      [{ cursor: 1e300 }, /^cursor/],
      [{ mark: '\0' }, /^mark/],
      [{ records: 'none' }, /^records/],
      [{ records: wireSolves('many', 501) }, /^records: .*500/],
      [withRecord({ type: 'device' }), /^records\.1\.type/],
      [withRecord({ id: '' }), /^records\.1\.id/],
      [withRecord({ id: 'a\0' }), /^records\.1\.id/],
      [withRecord({ id: '\ud83d' }), /^records\.1\.id/],
      [withRecord({ updatedAt: 1.5 }), /^records\.1\.updatedAt/],
      [withRecord({ deleted: 'no' }), /^records\.1\.deleted/],
      [withRecord({ data: { edits: 5 } }), /^records\.1\.data: .*edits/],
      [withRecord({ data: [] }), /^records\.1\.data/],
      [withRecord({ data: { note: 'x'.repeat(20_000) } }), /^records\.1\.data: .*16384/],
      [withRecord({ data: { deep: [[[[[[[[[]]]]]]]]] } }), /^records\.1\.data: .*deep/],
    ];
    for (const [fields, cause] of cases) {
      const body = { cursor: 0, mark: null, records: [wireSolve('sound')], ...fields };
      expect(
        await transport({ method: 'POST', path: '/sync', token: account.token, body }),
      ).toEqual({
        status: 400,
        body: { code: 'malformed', message: expect.stringMatching(cause) },
      });
    }
    expect(await account.download()).toEqual([]);
  });

  it('refuses new records past the quota, but still takes edits', async () => {
    const { account } = await withAccount(2);
    await account.sync({ records: [wireSolve('a'), wireSolve('b')] });
    await expect(account.sync({ records: [wireSolve('c')] })).rejects.toMatchObject(
      refused(403, 'account_full'),
    );
    await account.sync({ records: [wireSolve('a', { updatedAt: 2 })] });
    expect(await account.download()).toEqual([wireSolve('b'), wireSolve('a', { updatedAt: 2 })]);
  });

  it('carries one device’s history to another through the real client', async () => {
    const transport = await start(500_000);
    const [first, second] = [await syncingDevice(transport), await syncingDevice(transport)];
    const history = sampleHistory(1200);
    const username = freshUsername();
    await first.records.commit(() =>
      history.map((record) => ({ type: 'solve' as const, record, unsent: true })),
    );
    await first.join('signup', username);
    await first.client.sync();
    await second.join('signin', username);
    await second.client.sync();
    expect(history.map(({ id }) => second.records.get('solve', id))).toEqual(history);
  });
}

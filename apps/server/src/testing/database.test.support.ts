import { Backend } from '@cube-timer/core/sync';
import { SAMPLE_PASSWORD } from '@cube-timer/core/sync/testing';
import { expect, it, vi } from 'vitest';
import { DAY_MS, sweepExpired } from '../storage/sweep';
import type { Store } from '../storage/tables';
import { serverProcess, testServer, type Env } from './harness.test.support';
import { WireAccount, freshUsername, wireSolve, wireSolves } from './wire-account';

async function everyRow(database: Store) {
  const tables = await database.introspection.getTables();
  const rows = tables.map(({ name }) =>
    database
      .selectFrom(name as 'accounts')
      .selectAll()
      .execute(),
  );
  return (await Promise.all(rows)).flat().map((row) => JSON.stringify(row));
}

/** What the real server must do on either database. `place` gives the settings that name one. */
export function databaseSuite(place: () => Env) {
  const behindProxy = async () => {
    const server = await testServer({ ...place(), TRUST_PROXY: 'loopback' });
    const signIn = (username: string, password: string, address = '192.0.2.1') =>
      server.app.inject({
        method: 'POST',
        url: '/auth/signin',
        headers: { 'x-forwarded-for': address },
        body: { username, password },
      });
    return { ...server, signIn, account: await WireAccount.signUp(server.transport) };
  };

  it('stores the password as argon2id, and neither it nor the token as given', async () => {
    const { database, account } = await behindProxy();
    const stored = (await everyRow(database)).join('\n');
    expect(stored).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
    expect(stored).not.toContain(SAMPLE_PASSWORD);
    expect(stored).not.toContain(account.token);
    expect(Buffer.from(account.token, 'base64url')).toHaveLength(32);
  });

  it('leaves no row of a deleted account in any table', async () => {
    const { database, transport, signIn } = await behindProxy();
    const before = await everyRow(database);
    const account = await WireAccount.signUp(transport);
    await account.sync({ records: wireSolves('a', 20) });
    await signIn(account.username, SAMPLE_PASSWORD);
    await signIn(account.username, 'a wrong guess');
    expect((await everyRow(database)).length).toBeGreaterThan(before.length + 20);
    await new Backend(transport).deleteAccount(account.token, { password: SAMPLE_PASSWORD });
    expect((await everyRow(database)).sort()).toEqual(before.sort());
  });

  it('keeps a token that is in use, and expires one after 90 idle days', async () => {
    const { clock, account } = await behindProxy();
    for (let spell = 0; spell < 3; spell++) {
      clock.nowMs += 89 * DAY_MS;
      await account.sync();
    }
    clock.nowMs += 90 * DAY_MS;
    await expect(account.sync()).rejects.toMatchObject({ status: 401 });
  });

  it('doubles the wait after five failures, up to five minutes, and then lets the owner in', async () => {
    const { clock, signIn, account } = await behindProxy();
    const waits: number[] = [];
    for (let failures = 1; failures <= 15; failures++) {
      expect((await signIn(account.username, 'a wrong guess')).statusCode).toBe(401);
      if (failures < 5) continue;
      const early = await signIn(account.username, SAMPLE_PASSWORD);
      expect(early.statusCode).toBe(429);
      waits.push(Number(early.headers['retry-after']));
      clock.nowMs += waits[waits.length - 1] * 1000;
    }
    expect(waits).toEqual([1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
    expect((await signIn(account.username, SAMPLE_PASSWORD)).statusCode).toBe(200);
    expect((await signIn(account.username, 'a wrong guess')).statusCode).toBe(401);
  });

  it('counts attempts made at once, and doesn’t make another address wait for them', async () => {
    const { signIn, account } = await behindProxy();
    for (const username of [account.username, freshUsername()]) {
      const replies = await Promise.all(Array.from({ length: 12 }, () => signIn(username, 'no')));
      expect(replies.filter(({ statusCode }) => statusCode === 401)).toHaveLength(5);
    }
    expect((await signIn(account.username, SAMPLE_PASSWORD, '192.0.2.2')).statusCode).toBe(200);
  });

  it('slows failures on one name that come from many addresses', async () => {
    const { clock, signIn, account } = await behindProxy();
    for (let host = 1; host <= 20; host++) await signIn(account.username, 'no', `192.0.2.${host}`);
    expect((await signIn(account.username, 'no', '192.0.2.21')).statusCode).toBe(429);
    clock.nowMs += 1000;
    expect((await signIn(account.username, SAMPLE_PASSWORD, '192.0.2.21')).statusCode).toBe(200);
  });

  it('sweeps away idle tokens, old failures and all but the latest of old marks', async () => {
    const { database, clock, signIn, account } = await behindProxy();
    await account.sync({ records: [wireSolve('a')] });
    const { mark } = await account.sync({ records: [wireSolve('b')] });
    await signIn(account.username, 'a wrong guess');
    await sweepExpired(database, clock.nowMs + 3650 * DAY_MS);
    expect(await database.selectFrom('tokens').selectAll().execute()).toEqual([]);
    expect(await database.selectFrom('failures').selectAll().execute()).toEqual([]);
    const marks = await database
      .selectFrom('marks')
      .innerJoin('accounts', 'accounts.id', 'marks.account_id')
      .select('mark')
      .where('username', '=', account.username)
      .execute();
    expect(marks).toEqual([{ mark }]);
  });

  it('loses nothing that it acknowledged when it is killed under load', async () => {
    const env = place();
    const doomed = await serverProcess(env);
    const account = await WireAccount.signUp(doomed.transport);
    const acknowledged: string[] = [];
    const writers = Array.from({ length: 8 }, async (_, writer) => {
      for (let batch = 0, cursor = 0; ; batch++) {
        const records = wireSolves(`${writer}-${batch}`, 25);
        ({ cursor } = await account.sync({ cursor, records }));
        acknowledged.push(...records.map(({ id }) => id));
      }
    });
    const cutOff = Promise.allSettled(writers);
    await vi.waitUntil(() => acknowledged.length >= 3000, { timeout: 100_000, interval: 5 });
    await doomed.stop('SIGKILL');
    await cutOff;

    const kept = await account.via((await serverProcess(env)).transport).download();
    const keptIds = new Set(kept.map(({ id }) => id));
    expect(acknowledged.filter((id) => !keptIds.has(id))).toEqual([]);
    expect(kept.length % 25).toBe(0);
  });
}

import { Backend } from '@cube-timer/core/sync';
import { SAMPLE_PASSWORD } from '@cube-timer/core/sync/testing';
import { BLANKS } from '@cube-timer/shared/record-types';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { openDatabase } from '../storage/database';
import { readSettings } from '../settings';
import { DAY_MS, sweepExpired } from '../storage/sweep';
import type { Store } from '../storage/tables';
import { UNDO_GRACE_MS, blankTombstones } from '../sync/tombstones';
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

const bytesOf = (records: unknown[]) =>
  Buffer.byteLength(records.map((record) => JSON.stringify(record)).join(''));

async function sizeOf(database: Store, username: string) {
  const accounts = database.selectFrom('accounts').select('size_bytes');
  return (await accounts.where('username', '=', username).executeTakeFirstOrThrow()).size_bytes;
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

  it('keeps a tombstone’s content only until Undo has passed', async () => {
    const { database, clock, account } = await behindProxy();
    const deleted = wireSolves('gone', 600).map((solve) => ({
      ...solve,
      deleted: true,
      data: { note: 'private' },
    }));
    for (const records of [deleted.slice(0, 300), deleted.slice(300)])
      await account.sync({ records });
    await blankTombstones(database, clock.nowMs + UNDO_GRACE_MS - 1);
    expect(await account.download()).toEqual(deleted);

    const undone = { ...deleted[0], updatedAt: 2, deleted: false };
    await account.sync({ records: [undone] });
    await blankTombstones(database, clock.nowMs + UNDO_GRACE_MS);
    const blanked = deleted.slice(1).map((solve) => ({ ...solve, data: BLANKS.solve }));
    expect(await account.download()).toEqual([...blanked, undone]);
    expect(await sizeOf(database, account.username)).toBe(bytesOf([...blanked, undone]));
  });

  it('blanks the tombstones and counts the bytes that the first release stored', async () => {
    const env = place();
    const first = await testServer(env);
    const account = await WireAccount.signUp(first.transport);
    const gone = wireSolve('gone', { deleted: true, data: { note: 'private' } });
    const kept = wireSolve('kept', { data: { note: 'é', later: { deleted: true } } });
    await account.sync({ records: [gone, kept] });
    for (const undoing of [
      sql`drop index records_to_blank`,
      sql`alter table records drop column blank_at`,
      sql`alter table accounts drop column size_bytes`,
      sql`delete from kysely_migration where name > '002'`,
    ])
      await undoing.execute(first.database);

    const { database, transport } = await testServer(env);
    const upgraded = [{ ...gone, data: BLANKS.solve }, kept];
    expect(await account.via(transport).download()).toEqual(upgraded);
    expect(await sizeOf(database, account.username)).toBe(bytesOf(upgraded));
  });

  it('refuses to grow an account past its size, but lets it shrink', async () => {
    const { transport } = await testServer({ ...place(), MAX_MEGABYTES: '1' });
    const account = await WireAccount.signUp(transport);
    const large = wireSolves('large', 70).map((solve) => ({
      ...solve,
      data: { note: 'é'.repeat(8000) },
    }));
    await account.sync({ records: large.slice(0, 60) });
    const grow = () => account.sync({ records: large.slice(60) });
    await expect(grow()).rejects.toMatchObject({ code: 'account_full' });
    const emptied = large
      .slice(0, 10)
      .map((solve) => ({ ...solve, updatedAt: 2, data: { note: '' } }));
    await account.sync({ records: emptied });
    await grow();
    expect(await account.download()).toHaveLength(70);
  });

  it('answers polls while another process holds a lock, and tells a writer that it is busy', async () => {
    const env = place();
    const account = await WireAccount.signUp((await testServer(env)).transport);
    const write = () => account.sync({ records: [wireSolve('a')] });
    const other = await openDatabase(readSettings(env));
    await other.transaction().execute(async (transaction) => {
      await transaction
        .updateTable('accounts')
        .set({ last_seq: 0 })
        .where('username', '=', account.username)
        .execute();
      expect(await account.download()).toEqual([]);
      await expect(write()).rejects.toMatchObject({ status: 503, code: 'busy' });
    });
    await other.destroy();
    expect((await write()).records).toHaveLength(1);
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

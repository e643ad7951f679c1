import { Backend } from '@cube-timer/core/sync';
import { SAMPLE_PASSWORD } from '@cube-timer/core/sync/testing';
import type { WireRecord } from '@cube-timer/shared/contract';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { contractSuite } from './testing/contract.test.support';
import { databaseSuite } from './testing/database.test.support';
import { serverProcess, testServer } from './testing/harness.test.support';
import { scratchPostgres, type ScratchPostgres } from './testing/scratch-postgres';
import { WireAccount, wireSolve, wireSolves } from './testing/wire-account';

let postgres: ScratchPostgres;
const place = () => ({ DATABASE_URL: postgres.url });

beforeAll(async () => {
  postgres = await scratchPostgres();
});
afterAll(() => postgres?.stop());

describe('two server processes', () => {
  // First, so that both find the database empty and race to create its tables.
  it('give a reader every record that concurrent writers store in one account', async () => {
    const servers = await Promise.all([serverProcess(place()), serverProcess(place())]);
    const signedUp = await WireAccount.signUp(servers[0].transport);
    const through = servers.map(({ transport }) => signedUp.via(transport));

    let writing = true;
    const writers = Promise.all(
      Array.from({ length: 10 }, async (_, writer) => {
        for (let batch = 0; batch < 40; batch++) {
          const contested = wireSolve('contested', { updatedAt: batch * 10 + writer });
          const records = [...wireSolves(`${writer}-${batch}`, 5), contested];
          await through[(writer + batch) % 2].sync({ cursor: Number.MAX_SAFE_INTEGER, records });
        }
      }),
    ).finally(() => (writing = false));

    const seen = new Map<string, WireRecord>();
    for (let turn = 0, cursor = 0, done = false; !done; turn++) {
      const afterWriters = !writing;
      const reply = await through[turn % 2].sync({ cursor });
      for (const record of reply.records as WireRecord[]) seen.set(record.id, record);
      cursor = reply.cursor;
      done = afterWriters && !reply.more;
    }
    await writers;
    expect(seen.size).toBe(2001);
    expect(seen.get('contested')?.updatedAt).toBe(399);
  });

  it('share sign-outs and the waits after failed sign-ins', async () => {
    const servers = await Promise.all([testServer(place()), testServer(place())]);
    const [first, second] = servers.map(({ transport }) => new Backend(transport));
    const account = await WireAccount.signUp(servers[0].transport);
    await second.signOut(account.token);
    await expect(account.sync()).rejects.toMatchObject({ status: 401 });

    const { username } = account;
    for (let failure = 0; failure < 5; failure++)
      await expect(first.enter('signin', { username, password: 'no' })).rejects.toThrow(/Wrong/);
    await expect(
      second.enter('signin', { username, password: SAMPLE_PASSWORD }),
    ).rejects.toMatchObject({ status: 429 });
  });
});

describe('the server on PostgreSQL', () => {
  contractSuite(
    async (maxRecords) =>
      (await testServer({ ...place(), MAX_RECORDS: `${maxRecords}` })).transport,
  );
  databaseSuite(place);

  it('carries on after the database drops its connections', async () => {
    const account = await WireAccount.signUp((await serverProcess(place())).transport);
    await account.sync({ records: [wireSolve('a')] });
    const admin = new pg.Client(postgres.url);
    await admin.connect();
    await admin.query(`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`);
    await admin.end();
    await vi.waitFor(async () => expect(await account.download()).toHaveLength(1), 30_000);
  });
});

import { once } from 'node:events';
import { request, type ClientRequest } from 'node:http';
import { Backend } from '@cube-timer/core/sync';
import { SAMPLE_PASSWORD } from '@cube-timer/core/sync/testing';
import { expect, it, onTestFinished, vi } from 'vitest';
import {
  scratchFolder,
  serverProcess,
  sqliteBytes,
  testServer,
} from './testing/harness.test.support';
import { WireAccount, wireSolve } from './testing/wire-account';

/** An upload that the server has begun on, and whose body never ends. */
async function stalledUpload(url: string, { token }: WireAccount): Promise<ClientRequest> {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const upload = request(`${url}/sync`, { method: 'POST', headers, agent: false });
  // It can only end by being cut off.
  upload.on('error', () => {});
  onTestFinished(() => void upload.destroy());
  await once(upload, 'continue');
  upload.write('{"cursor":');
  return upload;
}

it('refuses an account’s 17th request at once, and no other account’s', async () => {
  const { url, transport } = await testServer();
  const [account, other] = [
    await WireAccount.signUp(transport),
    await WireAccount.signUp(transport),
  ];
  const uploads = [];
  while (uploads.length < 15) uploads.push(await stalledUpload(url, account));
  await account.sync();
  uploads.push(await stalledUpload(url, account));
  await expect(account.sync()).rejects.toMatchObject({ status: 429 });
  await other.sync();
  for (const upload of uploads) upload.destroy();
  await vi.waitFor(() => account.sync(), 30_000);
});

it('reads only a small body from someone who has not signed in', async () => {
  const { transport } = await testServer();
  const body = { username: 'x'.repeat(20_000) };
  expect(await transport({ method: 'POST', path: '/auth/signin', body })).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('16384 bytes') },
  });
});

it('stops on SIGTERM though an upload has stalled, and keeps what it stored', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const server = await serverProcess(env);
  const account = await WireAccount.signUp(server.transport);
  await account.sync({ records: [wireSolve('a')] });
  await stalledUpload(server.url, account);
  await server.stop('SIGTERM');
  expect(await account.via((await testServer(env)).transport).download()).toHaveLength(1);
});

it('leaves nothing of a deleted account in any of SQLite’s files', async () => {
  const folder = scratchFolder();
  const { transport } = await testServer({ DATA_DIR: folder });
  const account = await WireAccount.signUp(transport);
  await account.sync({ records: [wireSolve('a', { data: { note: 'a private note' } })] });
  const traces = () =>
    ['a private note', account.username].filter((text) => sqliteBytes(folder).includes(text));
  expect(traces()).toHaveLength(2);
  await new Backend(transport).deleteAccount(account.token, { password: SAMPLE_PASSWORD });
  expect(traces()).toEqual([]);
});

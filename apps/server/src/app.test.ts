import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { SAMPLE_PASSWORD } from '@cube-timer/core/sync/testing';
import { describe, expect, it, vi } from 'vitest';
import { scratchFolder, testServer } from './testing/harness.test.support';
import { WireAccount, wireSolve } from './testing/wire-account';

const BUNDLE = '/assets/index-B4x_k2Qz.js';
const FONT = '/assets/Ionicons-C9wY1mEa.woff2';

function builtApp() {
  const root = join(scratchFolder(), '.hidden/dist');
  const files = {
    '/index.html': 'the page',
    '/sw.js': 'the worker',
    [BUNDLE]: 'the bundle',
    [`${BUNDLE}.br`]: brotliCompressSync('the bundle'),
    [FONT]: 'the font',
    '/../outside.txt': 'not served',
  };
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), content);
  }
  return root;
}

describe('the web app', () => {
  it('has its page at every app address, and 404 for a missing file or API route', async () => {
    const { app } = await testServer({}, builtApp());
    for (const url of ['/', '/timer', '/account', '/case/OLL-27', '/coach?scramble=R.U']) {
      const { statusCode, body, headers } = await app.inject(url);
      expect([statusCode, body, headers['cache-control']]).toEqual([200, 'the page', 'no-cache']);
    }
    for (const url of ['/gone.js', '/assets/gone', '/sync', '/auth/signin', '/%2e%2e/outside.txt'])
      expect((await app.inject(url)).json()).toMatchObject({ code: 'not_found' });
    expect((await app.inject({ method: 'POST', url: '/timer' })).statusCode).toBe(404);
    expect((await app.inject('/%zz')).json()).toMatchObject({ code: 'malformed' });
  });

  it('lets a browser keep hashed files but not the service worker, and sends them compressed', async () => {
    const { app } = await testServer({}, builtApp());
    expect((await app.inject(FONT)).headers['cache-control']).toContain('immutable');
    expect((await app.inject('/sw.js')).headers['cache-control']).toBe('no-cache');
    const { headers } = await app.inject({ url: BUNDLE, headers: { 'accept-encoding': 'br' } });
    expect(headers).toMatchObject({
      'content-encoding': 'br',
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
    });
  });

  it('allows only its own scripts, and doesn’t force HTTPS on a home network', async () => {
    const { app } = await testServer({}, builtApp());
    const policy = (await app.inject('/')).headers['content-security-policy'];
    expect(policy).toContain("script-src 'self';");
    expect(policy).not.toContain('upgrade-insecure-requests');
  });

  it('says how to build it when it is missing', async () => {
    const { app } = await testServer();
    expect((await app.inject('/')).json().message).toContain('pnpm build');
  });
});

describe('the API', () => {
  it('names what is wrong with a body that it can’t read, and stores nothing', async () => {
    const { app, transport } = await testServer();
    const account = await WireAccount.signUp(transport);
    const sound = JSON.stringify({ cursor: 0, mark: null, records: [wireSolve('a')] });
    const nested = sound.replace('9000', '['.repeat(200_000) + ']'.repeat(200_000));
    const cases: [string, string, number, RegExp][] = [
      ['application/json', sound.slice(0, -1), 400, /not valid JSON/],
      ['application/json', '', 400, /empty/],
      ['application/json', 'null', 400, /^body/],
      ['application/json', nested, 400, /nest/],
      ['application/json', sound + ' '.repeat(1024 * 1024), 413, /1048576 bytes/],
      ['text/plain', sound, 415, /application\/json/],
    ];
    for (const [type, body, status, cause] of cases) {
      const headers = { 'content-type': type, authorization: `Bearer ${account.token}` };
      const reply = await app.inject({ method: 'POST', url: '/sync', headers, body });
      expect([reply.statusCode, reply.json().message]).toEqual([
        status,
        expect.stringMatching(cause),
      ]);
    }
    expect(await account.download()).toEqual([]);
  });

  it('limits each account by itself, and never the app’s files', async () => {
    const limits = { ACCOUNT_PER_MINUTE: '2', ADDRESS_PER_MINUTE: '4' };
    const { app, transport } = await testServer(limits, builtApp());
    const [busy, other] = [
      await WireAccount.signUp(transport),
      await WireAccount.signUp(transport),
    ];
    await busy.sync();
    await busy.sync();
    await expect(busy.sync()).rejects.toMatchObject({ status: 429, code: 'slow_down' });
    await other.sync();
    await expect(other.sync()).rejects.toMatchObject({ status: 429 });
    for (let load = 0; load < 10; load++) expect((await app.inject(BUNDLE)).statusCode).toBe(200);
  });

  it.each([
    [{}, [400, 429, 429]],
    [{ TRUST_PROXY: 'loopback' }, [400, 400, 429]],
  ])('believes X-Forwarded-For only from a trusted proxy: %o', async (env, statuses) => {
    const { app } = await testServer({ AUTH_PER_MINUTE: '1', ...env });
    const seen = [];
    for (const chain of ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.2']) {
      const headers = { 'x-forwarded-for': chain };
      const reply = await app.inject({ method: 'POST', url: '/auth/signin', headers, body: {} });
      seen.push(reply.statusCode);
    }
    expect(seen).toEqual(statuses);
  });

  it('can be closed to new accounts', async () => {
    const { transport } = await testServer({ SIGNUPS: 'closed' });
    await expect(WireAccount.signUp(transport)).rejects.toMatchObject({ code: 'signups_closed' });
  });

  it('lets only the listed origins call it, once there is a list', async () => {
    const { app } = await testServer({ CORS_ORIGINS: 'https://a.invalid' });
    const allowed = async (origin: string) => {
      const headers = { origin, 'access-control-request-method': 'DELETE' };
      const reply = await app.inject({ method: 'OPTIONS', url: '/account', headers });
      return reply.headers['access-control-allow-origin'];
    };
    expect(await allowed('https://a.invalid')).toBe('https://a.invalid');
    expect(await allowed('https://b.invalid')).toBeUndefined();
  });

  it('logs a fault, but tells the caller nothing of it, and logs no secret', async () => {
    const stderr = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
    const { transport, database } = await testServer({ LOG_LEVEL: 'info' });
    const account = await WireAccount.signUp(transport);
    await database.schema.dropTable('records').execute();
    await expect(account.sync()).rejects.toThrow('The server had an error. Try again soon.');
    const log = stderr.mock.calls.join('\n');
    stderr.mockRestore();
    expect(log).toContain('no such table');
    expect(log).not.toContain(SAMPLE_PASSWORD);
    expect(log).not.toContain(account.token);
  });
});

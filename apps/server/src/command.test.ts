import { copyFileSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import { syncingDevice } from '@cube-timer/core/sync/testing';
import { sampleSolve } from '@cube-timer/core/testing';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import manifest from '../../../package.json';
import { runCommand } from './command';
import { scratchFolder, testServer, type Env } from './testing/harness.test.support';

async function command(env: Env, ...args: string[]) {
  const spies = (['log', 'error'] as const).map((name) =>
    vi.spyOn(console, name).mockImplementation(() => {}),
  );
  const place = { HOST: '127.0.0.1', PORT: '0', DATA_DIR: scratchFolder() };
  await runCommand({ webRoot: scratchFolder(), env: { ...place, ...env }, args });
  const [out, error] = spies.map((spy) => spy.mock.calls.join('\n'));
  const code = process.exitCode ?? 0;
  process.exitCode = 0;
  vi.restoreAllMocks();
  return { out, error, code };
}

it('lists the settings with their defaults', async () => {
  const { out, code } = await command({}, '--help');
  expect(code).toBe(0);
  expect(out).toMatch(/PORT .*8080[^]*HOST .*localhost[^]*DATA_DIR[^]*DATABASE_URL/);
});

it('gives the package’s version', async () => {
  expect(await command({}, '--version')).toEqual({ out: manifest.version, error: '', code: 0 });
});

it.each([
  [['--port', '3000'], 'There is no option --port. Set the environment variable PORT instead.'],
  [
    ['--data-dir=x'],
    'There is no option --data-dir. Set the environment variable DATA_DIR instead.',
  ],
  [['-p'], 'There is no option -p. Settings are environment variables, which --help lists.'],
])('points from %j to the settings', async (args, error) => {
  expect(await command({}, ...args)).toEqual({ out: '', error, code: 1 });
});

it.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ DATABASE_URL: 'mysql://secret' }, 'DATABASE_URL must begin with postgres://.'],
  [{ TRUST_PROXY: 'true' }, expect.stringMatching(/^TRUST_PROXY must be addresses.*$/)],
  [{ DATA_DIR: join(import.meta.filename, 'x') }, expect.stringMatching(/^Could not open .*$/)],
])('explains a bad setting in one line: %o', async (env, error) => {
  expect(await command(env)).toEqual({ out: '', error, code: 1 });
});

it('explains a port that is in use', async () => {
  const { port } = new URL((await testServer()).url);
  const { error } = await command({ PORT: port });
  expect(error).toBe(`Port ${port} is in use. Set PORT to another.`);
});

it('leaves alone a database that a newer server has written', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const { database } = await testServer(env);
  await sql`insert into kysely_migration values ('999-later', '2099')`.execute(database);
  expect((await command(env)).error).toContain('newer version');
});

it('backs up a running server, and a device refills what the restored copy lacks', async () => {
  const [live, restored] = [{ DATA_DIR: scratchFolder() }, { DATA_DIR: scratchFolder() }];
  const backup = join(scratchFolder(), 'backup.sqlite');
  let server = await testServer(live);
  const phone = await syncingDevice((request) => server.transport(request));
  await phone.join('signup', 'cuber');
  await phone.records.save('solve', sampleSolve(1));
  await phone.client.sync();
  expect(await command(live, '--backup', backup)).toMatchObject({ code: 0 });
  expect((await command(live, '--backup', backup)).error).toContain('already exists');
  await phone.records.save('solve', sampleSolve(2));
  await phone.client.sync();

  copyFileSync(backup, join(restored.DATA_DIR, 'sync.sqlite'));
  server = await testServer(restored);
  const tablet = await syncingDevice(server.transport);
  await tablet.join('signin', 'cuber');
  await tablet.client.sync();
  expect(tablet.records.list('solve')).toHaveLength(1);
  await phone.client.sync();
  await tablet.client.sync();
  expect(tablet.records.list('solve')).toHaveLength(2);
});

it('makes no backup of a folder that holds no database', async () => {
  const backup = join(scratchFolder(), 'backup.sqlite');
  expect(await command({}, '--backup', backup)).toMatchObject({ code: 1 });
  expect(existsSync(backup)).toBe(false);
});

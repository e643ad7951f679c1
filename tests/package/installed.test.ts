import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { startServer } from '../../e2e/support/server';

const folder = mkdtempSync(join(tmpdir(), 'cube-timer-package-'));
const command = join(folder, 'node_modules/.bin/voice-cube-timer');
const npm = (args, cwd) =>
  execFileSync('npm', args, { cwd, stdio: 'pipe', env: { ...process.env, NODE_ENV: undefined } });

beforeAll(() => {
  npm(['pack', '--pack-destination', folder], join(import.meta.dirname, '../..'));
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(['install', `./${tarball}`], folder);
});

afterAll(() => rmSync(folder, { recursive: true, force: true }));

it('lists its settings with --help', () => {
  expect(execFileSync(command, ['--help'], { encoding: 'utf8' })).toMatch(/PORT[^]*DATA_DIR/);
});

it('serves the whole app and its API from outside the checkout', async () => {
  const { url, stop } = await startServer({}, [command]);
  onTestFinished(() => stop());
  const worker = await (await fetch(`${url}/sw.js`)).text();
  const files = Array.from(worker.matchAll(/url:"([^"]+)"/g), ([, path]) => path);
  expect(files.filter((path) => /\.(woff2|html)$/.test(path))).toHaveLength(2);
  for (const path of files)
    expect((await fetch(`${url}/${path}`, { method: 'HEAD' })).status, path).toBe(200);

  const signUp = await fetch(`${url}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ username: 'cuber', password: 'a long password' }),
  });
  expect(await signUp.json()).toHaveProperty('token');
});

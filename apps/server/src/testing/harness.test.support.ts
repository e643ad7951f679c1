import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { startServer } from '../../../../e2e/support/server';
import { assembleApp } from '../app';
import { readSettings } from '../settings';
import { openDatabase } from '../storage/database';
import { fetchTransport } from './fetch-transport';
import { NO_RATE_LIMITS } from './unlimited';

export type Env = Record<string, string>;

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'cube-timer-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** All of the database's files, free pages and log included, as text. */
export function sqliteBytes(folder: string) {
  return readdirSync(folder)
    .map((name) => readFileSync(join(folder, name), 'latin1'))
    .join();
}

/** The server in this process, for the length of one test, with a clock that the test can move. */
export async function testServer(env: Env = {}, webRoot = join(scratchFolder(), 'unbuilt')) {
  const settings = readSettings({ DATA_DIR: scratchFolder(), ...env });
  const database = await openDatabase(settings);
  const clock = { nowMs: Date.now() };
  const app = await assembleApp({ database, settings, webRoot, nowMs: () => clock.nowMs });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(async () => {
    await app.close();
    await database.destroy();
  });
  return { app, database, clock, url, transport: fetchTransport(url) };
}

/** The server in a process of its own, for the length of one test. */
export async function serverProcess(env: Env) {
  const server = await startServer({ ...NO_RATE_LIMITS, ...env });
  onTestFinished(() => server.stop());
  return { ...server, transport: fetchTransport(server.url) };
}

import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const run = promisify(execFile);

export interface ScratchPostgres {
  /** An empty database. */
  url: string;
  stop(): Promise<void>;
}

/** Debian keeps the server's programs off the PATH. */
function program(name: string): string {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  const newest = Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
  return join(DEBIAN_VERSIONS, String(newest), 'bin', name);
}

/** PostgreSQL refuses to run as root. */
async function clusterOwner(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (flag: string): Promise<number> =>
    Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

async function scratchCluster(): Promise<ScratchPostgres> {
  const folder = mkdtempSync(join(tmpdir(), 'cube-timer-postgres-'));
  const [data, passwordFile, log] = ['data', 'password', 'log'].map((name) => join(folder, name));
  const password = randomBytes(16).toString('hex');
  writeFileSync(passwordFile, password);
  const owner = await clusterOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const postgres = (name: string, ...args: string[]): Promise<unknown> =>
    run(program(name), ['-D', data, ...args], { cwd: folder, ...owner });

  const login = ['-U', 'cube', '-A', 'scram-sha-256', '--pwfile', passwordFile];
  await postgres('initdb', ...login, '-E', 'UTF8', '--no-locale', '--no-sync');
  const port = await freePort();
  await postgres('pg_ctl', 'start', '-l', log, '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`);
  return {
    url: `postgres://cube:${password}@127.0.0.1:${port}/postgres`,
    async stop() {
      await postgres('pg_ctl', 'stop', '-m', 'fast');
      rmSync(folder, { recursive: true });
    },
  };
}

async function scratchDatabaseAt(serverUrl: string): Promise<ScratchPostgres> {
  const name = `cube_timer_test_${randomBytes(6).toString('hex')}`;
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    async stop() {
      await admin.query(`drop database ${name} with (force)`);
      await admin.end();
    },
  };
}

/** A throwaway cluster on a free loopback port or, given TEST_DATABASE_URL, a new database there. */
export function scratchPostgres(): Promise<ScratchPostgres> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl ? scratchDatabaseAt(serverUrl) : scratchCluster();
}

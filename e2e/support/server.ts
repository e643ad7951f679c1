import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export interface RunningServer {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** The real server, on a free loopback port and a data folder of its own. */
export async function startServer(
  env: Record<string, string> = {},
  nodeArgs = ['--import', 'tsx', 'apps/server/src/main.ts'],
): Promise<RunningServer> {
  const dataDir = mkdtempSync(join(tmpdir(), 'cube-timer-'));
  const child = spawn(process.execPath, nodeArgs, {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: {
      ...process.env,
      PORT: '0',
      HOST: '127.0.0.1',
      DATA_DIR: dataDir,
      DATABASE_URL: undefined,
      ...env,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const stop = async (signal?: NodeJS.Signals): Promise<void> => {
    child.kill(signal);
    await exited;
    rmSync(dataDir, { recursive: true, force: true });
  };
  for await (const line of createInterface(child.stdout)) {
    const url = /http:\/\/[^\s/]+/.exec(line)?.[0];
    if (url) {
      setImmediate(() => child.stdout.resume());
      return { url, stop };
    }
  }
  throw new Error('The server ended before it was listening.');
}

import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command with its output shown, and ends this process if it fails. */
export function run(command, args, { cwd = ROOT, env = {} } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
    // npx is a batch file on Windows.
    shell: process.platform === 'win32' && command === 'npx',
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs the pinned pnpm, which npx fetches on a machine that has only Node. */
export function pnpm(args, options) {
  const { packageManager } = JSON.parse(
    readFileSync(new URL('../package.json', import.meta.url), 'utf8'),
  );
  run('npx', ['--yes', packageManager, ...args], options);
}

export function installPackages() {
  pnpm(['install', '--frozen-lockfile', '--prod=false', '--config.confirm-modules-purge=false']);
}

import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const SETTINGS = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // `npm install --global` passes its mode on to whatever its scripts start.
  npm_config_global: undefined,
  npm_config_location: undefined,
  INIT_CWD: undefined,
};

/** Runs a command with its output shown, and ends this process if it fails. */
export function run(command, args, { cwd = ROOT, env = {} } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, ...SETTINGS, ...env },
    // npm and npx are batch files on Windows.
    shell: process.platform === 'win32' && ['npm', 'npx'].includes(command),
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

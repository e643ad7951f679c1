import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const APP = join(import.meta.dirname, '../../apps/mobile');
export const fromApp = createRequire(join(APP, 'package.json'));

/** Runs a tool of Expo's outside Vitest's NODE_ENV, which would change what Babel makes. */
export function expo(args, { cwd = APP, tool = 'cli' } = {}) {
  return execFileSync(process.execPath, [fromApp.resolve(`expo/bin/${tool}`), ...args], {
    cwd,
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
    env: { ...process.env, NODE_ENV: undefined, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { expo } from './expo';

const output = mkdtempSync(join(tmpdir(), 'cube-timer-export-'));
// Hermes's compiler, which also proves that it accepts our syntax, has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

beforeAll(() => {
  expo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    output,
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);
});

afterAll(() => rmSync(output, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function modulesMatching(pattern) {
    const folder = join(output, '_expo/static/js', platform);
    return readdirSync(folder)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources)
      .filter((path) => pattern.test(path));
  }

  it('has three.js as a module, and not the build that crashes on load', () => {
    expect(modulesMatching(/three\/build\/three\.module\.js$/)).toHaveLength(1);
    expect(modulesMatching(/three\.cjs$/)).toEqual([]);
  });

  it.each([
    'expo-speech-recognition',
    'expo-camera',
    'expo-gl',
    'expo-image-manipulator',
    'expo-secure-store',
    'expo-sharing',
    'expo-keep-awake',
    'async-storage',
  ])('uses %s', (name) => {
    expect(modulesMatching(new RegExp(`/${name}/(build|src|lib)/`))).not.toEqual([]);
  });

  it('has no code that is meant for browsers or tests', () => {
    expect(
      modulesMatching(
        /(apps\/mobile|^)\/src\/.*\.web\.|\/(idb|workbox-window|react-native-web|canvaskit-wasm)\/|core\/src\/testing\//,
      ),
    ).toEqual([]);
  });
});

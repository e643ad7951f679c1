import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { expo } from './expo';
import { loadEveryModule } from './phone-runtime';

const output = mkdtempSync(join(tmpdir(), 'cube-timer-export-'));
// Hermes's compiler, which also proves that it accepts our syntax, has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

function exportBundles(folder, options) {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  expo(['export', ...platforms, '--output-dir', join(output, folder), ...options]);
}

function filesOf(folder, platform, ending) {
  const path = join(output, folder, '_expo/static/js', platform);
  return readdirSync(path)
    .filter((name) => name.endsWith(ending))
    .map((name) => join(path, name));
}

beforeAll(() => {
  exportBundles('text', ['--no-bytecode', '--source-maps']);
  if (hasHermesCompiler) exportBundles('bytecode', []);
});

afterAll(() => rmSync(output, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function modulesMatching(pattern) {
    return filesOf('text', platform, '.map')
      .flatMap((map) => JSON.parse(readFileSync(map, 'utf8')).sources)
      .filter((path) => pattern.test(path));
  }

  it.runIf(hasHermesCompiler)('compiles for Hermes', () => {
    expect(filesOf('bytecode', platform, '.hbc')).toHaveLength(1);
  });

  it('starts, and loads each of its modules, with only a phone’s globals', () => {
    const [bundle] = filesOf('text', platform, '.js');
    const { modules, errors } = loadEveryModule(readFileSync(bundle, 'utf8'));
    expect(errors).toEqual([]);
    expect(modules).toBeGreaterThan(1000);
  });

  it('has three.js as a module, and not the build that crashes on load', () => {
    expect(modulesMatching(/three\/build\/three\.module\.js$/)).toHaveLength(1);
    expect(modulesMatching(/three\.cjs$/)).toEqual([]);
  });

  it.each([
    'expo-speech-recognition',
    'react-native-audio-api',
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

  it('has the built-in recogniser, on the phone’s microphone and in no worker', () => {
    expect(modulesMatching(/listening\/analyser\.ts$/)).toHaveLength(1);
    expect(modulesMatching(/voice\/phone-capture\.ts$/)).toHaveLength(1);
    expect(modulesMatching(/voice\/(recogniser-worker|browser-capture)\.ts$/)).toEqual([]);
  });

  it('has no code that is meant for browsers or tests', () => {
    expect(
      modulesMatching(
        /(apps\/mobile|^)\/src\/.*\.web\.|\/(idb|workbox-window|react-native-web|canvaskit-wasm)\/|core\/src\/testing\//,
      ),
    ).toEqual([]);
  });
});

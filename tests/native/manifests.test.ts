import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from 'plist';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { APP, expo, fromApp } from './expo';

const { AndroidConfig } = fromApp('expo/config-plugins');
const project = mkdtempSync(join(tmpdir(), 'cube-timer-prebuild-'));
const read = (path) => readFileSync(join(project, path), 'utf8');

// Generated in a copy, so that a developer's own ios and android folders are left alone.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(join(APP, name), join(project, name), { recursive: true });
  symlinkSync(join(APP, 'node_modules'), join(project, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install'], { cwd: project });
});

afterAll(() => rmSync(project, { recursive: true, force: true }));

describe('Android', () => {
  const manifestAt = async (folder) =>
    (
      await AndroidConfig.Manifest.readAndroidManifestAsync(
        join(folder, 'src/main/AndroidManifest.xml'),
      )
    ).manifest;
  const appManifest = () => manifestAt(join(project, 'android/app'));
  const gradleProperties = () =>
    Object.fromEntries(
      read('android/gradle.properties')
        .split('\n')
        .map((line) => line.split('=')),
    );

  function linkedFolders() {
    const linked = (command) =>
      JSON.parse(expo([command, '--platform', 'android', '--json'], { tool: 'autolinking' }));
    return [
      ...linked('resolve').modules.flatMap(({ projects }) =>
        projects.map(({ sourceDir }) => sourceDir),
      ),
      ...Object.values(linked('react-native-config').dependencies).flatMap(
        ({ platforms }) => platforms.android?.sourceDir ?? [],
      ),
    ].filter((folder) => existsSync(join(folder, 'src/main/AndroidManifest.xml')));
  }

  it('asks only for what the app uses, counting what Gradle will merge in from each library', async () => {
    const folders = linkedFolders();
    const manifests = await Promise.all([appManifest(), ...folders.map(manifestAt)]);
    const permissions = manifests
      .flatMap((manifest) => manifest['uses-permission'] ?? [])
      .map(({ $ }) => $);
    const removed = permissions
      .filter((entry) => entry['tools:node'] === 'remove')
      .map((entry) => entry['android:name']);
    const asked = new Set(
      permissions.map((entry) => entry['android:name']).filter((name) => !removed.includes(name)),
    );
    expect(folders.length).toBeGreaterThan(15);
    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
    ]);
  });

  it('keeps out of cloud backups, runs no service and can find the recogniser', async () => {
    const { application, queries } = await appManifest();
    expect(application[0].$['android:allowBackup']).toBe('false');
    expect(
      Object.keys(application[0].$).filter((name) => /BackupContent|ExtractionRules/.test(name)),
    ).toEqual([]);
    expect(application[0].service).toBeUndefined();
    expect(JSON.stringify(queries)).toContain('android.speech.RecognitionService');
  });

  it('has room for a long history, and links no barcode scanner', () => {
    expect(gradleProperties()).toMatchObject({
      AsyncStorage_db_size_in_MB: '512',
      'expo.camera.barcode-scanner-enabled': 'false',
    });
  });

  it('downloads no codecs for the microphone library', () => {
    expect(gradleProperties()).toMatchObject({
      disableAudioapiFFmpeg: 'true',
      disableAudioapiStaticExternalLibs: 'true',
    });
  });

  it('has our icon and splash', () => {
    expect(readdirSync(join(project, 'android/app/src/main/res/mipmap-xxhdpi'))).toContain(
      'ic_launcher_monochrome.webp',
    );
    expect(readdirSync(join(project, 'android/app/src/main/res/drawable-night-xxhdpi'))).toContain(
      'splashscreen_logo.png',
    );
  });
});

describe('iOS', () => {
  const infoPlist = () => plist.parse(read('ios/VoiceCubeTimer/Info.plist'));

  it('explains the microphone, speech and the camera, and asks for nothing else', () => {
    const reasons = Object.fromEntries(
      Object.entries(infoPlist()).filter(([key]) => key.endsWith('UsageDescription')),
    );
    expect(reasons).toEqual({
      NSCameraUsageDescription: expect.stringContaining('discarded'),
      NSMicrophoneUsageDescription: expect.stringContaining('never recorded'),
      NSSpeechRecognitionUsageDescription: expect.stringContaining('Check'),
      // The development client adds this one, and its build phase strips it from a release.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('never runs in the background, needs HTTPS and follows the system’s theme', () => {
    expect(infoPlist().UIBackgroundModes).toBeUndefined();
    expect(infoPlist()).toMatchObject({
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
      UIUserInterfaceStyle: 'Automatic',
    });
  });

  it('downloads no codecs for the microphone library', () => {
    expect(read('ios/Podfile')).toContain("ENV['DISABLE_AUDIOAPI_FFMPEG'] = '1'");
    expect(read('ios/Podfile')).toContain("ENV['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'] = '1'");
  });

  it('links no barcode scanner', () => {
    expect(
      JSON.parse(read('ios/Podfile.properties.json'))['expo.camera.barcode-scanner-enabled'],
    ).toBe('false');
  });
});

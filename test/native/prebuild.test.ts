import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import plist from '@expo/plist';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type InfoPlist } from 'expo/config-plugins';

import { filesUnder, ROOT, runTool } from './project';

const APP_ID = 'org.example.bells';
const SOUNDS = filesUnder('client/assets/sounds', '.wav').map((path) => basename(path));

let scratch: string;
const read = (path: string) => readFileSync(join(scratch, path), 'utf8');

beforeAll(async () => {
  // Prebuild rewrites package.json and adds two folders, so it runs on a copy.
  scratch = mkdtempSync(join(tmpdir(), 'twinbell-prebuild-'));
  for (const path of ['app.config.ts', 'package.json', 'client/assets', 'modules', 'plugins']) {
    cpSync(join(ROOT, path), join(scratch, path), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'));
  await runTool('expo', ['prebuild', '--no-install'], {
    cwd: scratch,
    env: { TWINBELL_APP_ID: APP_ID },
  });
}, 180_000);

afterAll(() => rmSync(scratch, { recursive: true, force: true }));

test('only the public settings reach the app', async () => {
  const output = await runTool('expo', ['config', '--type', 'public', '--json'], {
    cwd: scratch,
    env: { TWINBELL_APP_ID: '', TWINBELL_PUBLIC_REGION: 'north', TWINBELL_KEY: 'kept-back' },
  });
  const config = JSON.parse(output) as ExpoConfig;

  expect(config.extra?.settings).toMatchObject({ TWINBELL_PUBLIC_REGION: 'north' });
  expect(output).not.toContain('kept-back');
  expect(config.android?.package).toBe('app.twinbell');
});

describe('Android', () => {
  let manifest: AndroidConfig.Manifest.AndroidManifest;

  beforeAll(async () => {
    const path = join(scratch, 'android/app/src/main/AndroidManifest.xml');
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
  });

  const permissions = (mergeRule: 'remove' | undefined) =>
    manifest.manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('asks only for what the app uses', () => {
    expect(permissions(undefined)).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  test('keeps libraries from adding the microphone, storage, overlays or remote push', () => {
    expect(permissions('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  test('is portrait, is not backed up, and has no media service', () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);

    expect(activity.$['android:screenOrientation']).toBe('portrait');
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.service ?? []).toEqual([]);
  });

  test('takes its id from the environment, and answers to it as a scheme', () => {
    expect(read('android/app/build.gradle')).toContain(`applicationId '${APP_ID}'`);
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual(
      expect.arrayContaining(['twinbell', APP_ID]),
    );
  });

  test('has room for years of history', () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=50$/m);
  });

  test('bundles every sound, and the fallback and the icon that the alarm service looks up', () => {
    const resources = (kind: string) =>
      readdirSync(join(scratch, 'android/app/src/main/res', kind));

    expect(resources('raw')).toEqual(expect.arrayContaining([...SOUNDS, 'twin_bell.wav']));
    expect(resources('drawable-xxhdpi')).toContain('notification_icon.png');
  });

  test.each(['Medium', 'Bold', 'ExtraBold'])('registers the font Nunito-%s', (weight) => {
    expect(read('android/app/src/main/java/org/example/bells/MainApplication.kt')).toContain(
      `addCustomFont(this, "Nunito-${weight}"`,
    );
  });
});

describe('iOS', () => {
  const info = (): InfoPlist => plist.parse(read('ios/Twinbell/Info.plist'));

  test('explains AlarmKit and the camera, and asks for nothing else', () => {
    const explanations = Object.entries(info()).filter(
      // The development client's own build step takes its local network text out of a release.
      ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );

    expect(Object.fromEntries(explanations)).toEqual({
      NSAlarmKitUsageDescription: expect.stringContaining('Twinbell'),
      NSCameraUsageDescription: expect.stringContaining('Twinbell'),
    });
  });

  test('is dark, and keeps sounding in the background', () => {
    expect(info()).toMatchObject({ UIUserInterfaceStyle: 'Dark', UIBackgroundModes: ['audio'] });
  });

  test('answers to its own scheme and its id', () => {
    expect(info().CFBundleURLTypes?.[0]?.CFBundleURLSchemes).toEqual(['twinbell', APP_ID]);
  });

  test('is entitled to time-sensitive notifications only', () => {
    expect(plist.parse(read('ios/Twinbell/Twinbell.entitlements'))).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('bundles every sound and the three fonts', () => {
    const fonts = ['Nunito_500Medium.ttf', 'Nunito_700Bold.ttf', 'Nunito_800ExtraBold.ttf'];
    const bundled = read('ios/Twinbell.xcodeproj/project.pbxproj').match(/\S+(?= in Resources)/g);

    expect(bundled).toEqual(expect.arrayContaining([...SOUNDS, ...fonts]));
    expect(info().UIAppFonts).toEqual(fonts);
  });
});

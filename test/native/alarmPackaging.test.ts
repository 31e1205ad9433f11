import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { filesUnder, ROOT } from './project';

const MAIN = 'modules/system-alarm/android/src/main';
const read = (path: string) => readFileSync(join(ROOT, path), 'utf8');
const kotlin = filesUnder(MAIN, '.kt').map(read).join('\n');

let manifest: AndroidConfig.Manifest.AndroidManifest['manifest'];

beforeAll(async () => {
  const path = join(ROOT, MAIN, 'AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path));
});

test('the alarm asks for exactly the permissions that it uses', () => {
  expect(manifest['uses-permission']?.map(({ $ }) => $)).toEqual([
    { 'android:name': 'android.permission.FOREGROUND_SERVICE' },
    { 'android:name': 'android.permission.FOREGROUND_SERVICE_SYSTEM_EXEMPTED' },
    { 'android:name': 'android.permission.POST_NOTIFICATIONS' },
    { 'android:name': 'android.permission.RECEIVE_BOOT_COMPLETED' },
    { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
    { 'android:name': 'android.permission.USE_EXACT_ALARM' },
    { 'android:name': 'android.permission.USE_FULL_SCREEN_INTENT' },
    { 'android:name': 'android.permission.VIBRATE' },
    { 'android:name': 'android.permission.WAKE_LOCK' },
  ]);
});

test('it re-arms after a boot, even a locked one, an update, and a clock or zone change', () => {
  const receiver = manifest.application?.[0]?.receiver?.[0];

  expect(receiver?.$).toMatchObject({ 'android:directBootAware': 'true' });
  expect(receiver?.['intent-filter']?.[0]?.action?.map(({ $ }) => $['android:name'])).toEqual([
    'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.LOCKED_BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIME_SET',
    'android.intent.action.TIMEZONE_CHANGED',
  ]);
});

test('its service rings before the first unlock and outlives the app’s task', () => {
  expect(manifest.application?.[0]?.service?.[0]?.$).toMatchObject({
    'android:name': '.RingService',
    'android:directBootAware': 'true',
    'android:foregroundServiceType': 'systemExempted',
    'android:stopWithTask': 'false',
  });
});

test('every component exists, and no other app can reach it', () => {
  const { receiver = [], service = [] } = manifest.application?.[0] ?? {};
  const components = [...receiver, ...service];

  expect(components).toHaveLength(3);
  for (const { $ } of components) {
    expect($['android:exported']).toBe('false');
    expect(kotlin).toContain(`\nclass ${$['android:name'].slice(1)} : `);
  }
});

test('the strings that Kotlin uses are the ones defined', () => {
  const names = (text: string, pattern: RegExp) => new Set(text.match(pattern));

  expect(names(kotlin, /(?<=R\.string\.)\w+/g)).toEqual(
    names(read(`${MAIN}/res/values/strings.xml`), /(?<=<string name=")\w+/g),
  );
});

test('the sounds are kept from resource shrinking', async () => {
  const rules = await XML.parseXMLAsync(read(`${MAIN}/res/raw/system_alarm_keep.xml`));

  expect(rules).toMatchObject({
    resources: { $: { 'tools:keep': expect.stringContaining('@raw/*') } },
  });
});

test('an iPhone without AlarmKit can still launch the app', () => {
  const unguarded = filesUnder('modules/system-alarm/ios', '.swift')
    .map(read)
    .filter((source) => /^import (AlarmKit|AppIntents)$/m.test(source))
    .map((source) => source.match(/(?<!@available\(iOS 26\.1, \*\)\n)^\w.* \{/gm));

  expect(unguarded).toEqual([null, null]);
  expect(read('modules/system-alarm/ios/SystemAlarm.podspec')).toContain(
    "s.weak_frameworks = 'AlarmKit'",
  );
});

import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';

const BACKGROUND = '#0C0A09';
const ACCENT = '#FB923C';
const IMAGES = './client/assets/images';
const SOUNDS = './client/assets/sounds';

const applicationId = process.env.TWINBELL_APP_ID || 'app.twinbell';

const settings = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => name.startsWith('TWINBELL_PUBLIC_')),
);

const sounds = readdirSync(join(__dirname, SOUNDS))
  .filter((file) => file.endsWith('.wav'))
  .map((file) => `${SOUNDS}/${file}`);

// iOS finds a font by the PostScript name inside its file. Android is given the same names.
const fonts = Object.entries({ Medium: 500, Bold: 700, ExtraBold: 800 }).map(([name, weight]) => ({
  fontFamily: `Nunito-${name}`,
  path: `./node_modules/@expo-google-fonts/nunito/${weight}${name}/Nunito_${weight}${name}.ttf`,
  weight,
}));

const noMicrophone = { microphonePermission: false, recordAudioAndroid: false };

const config: ExpoConfig = {
  name: 'Twinbell',
  slug: 'twinbell',
  version: '1.0.0',
  scheme: 'twinbell',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  primaryColor: ACCENT,
  icon: `${IMAGES}/icon.png`,
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSAlarmKitUsageDescription:
        'Twinbell rings your alarms even when your iPhone is silenced or in a Focus.',
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: applicationId,
    // Google's sign-in redirects to the application id. iOS registers that scheme unasked.
    scheme: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${IMAGES}/adaptive-icon.png`,
      monochromeImage: `${IMAGES}/monochrome-icon.png`,
      backgroundColor: BACKGROUND,
    },
    // The alarm's own permissions are in the manifest of modules/system-alarm.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: `${IMAGES}/favicon.png` },
  plugins: [
    // Listed first so that it runs last, after expo-notifications has added the entitlement.
    './plugins/withoutRemotePush',
    ['./plugins/withAsyncStorageSize', { megabytes: 50 }],
    // Its background playback would add a media service, and Android rings from the alarm service.
    ['expo-audio', { ...noMicrophone, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      {
        ...noMicrophone,
        cameraPermission: 'Twinbell uses the camera to scan the code that proves you are up.',
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: fonts.map(({ path }) => path) },
        android: {
          fonts: fonts.map(({ fontFamily, ...file }) => ({ fontFamily, fontDefinitions: [file] })),
        },
      },
    ],
    ['expo-notifications', { icon: `${IMAGES}/notification-icon.png`, color: ACCENT, sounds }],
    [
      'expo-splash-screen',
      { image: `${IMAGES}/splash-icon.png`, imageWidth: 160, backgroundColor: BACKGROUND },
    ],
  ],
  extra: { settings },
};

export default config;

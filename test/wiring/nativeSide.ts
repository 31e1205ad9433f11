// Only what a phone provides is replaced. Everything above it is the production code.

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@modules/system-alarm', () => ({ systemAlarmModule: null, WAKE_TASK: 'TwinbellWake' }));
jest.mock('@modules/store-billing', () => ({ storeBillingModule: null }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.requireActual('react-native-gesture-handler/jestSetup');

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: true }],
}));

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID, webcrypto } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues: (array) =>
      array.set(webcrypto.getRandomValues(Buffer.alloc(array.length))) ?? array,
    digestStringAsync: async (_algorithm, text, options) =>
      createHash('sha256')
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    paused: true,
    currentTime: 0,
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
  })),
}));

jest.mock('expo-notifications', () => ({
  // Its enums only, because jest-expo lacks the Android modules that the rest would load.
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getNotificationChannelsAsync: jest.fn(async () => []),
  setNotificationChannelAsync: jest.fn(async () => null),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  scheduleNotificationAsync: jest.fn(async () => ''),
  cancelScheduledNotificationAsync: jest.fn(async () => {}),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
}));

jest.mock('expo-constants', () => {
  const settings = {
    TWINBELL_PUBLIC_FIREBASE_API_KEY: 'key',
    TWINBELL_PUBLIC_FIREBASE_PROJECT_ID: 'demo-wiring',
    TWINBELL_PUBLIC_FIREBASE_APP_ID: 'app',
    TWINBELL_PUBLIC_FUNCTIONS_URL: 'https://functions.twinbell.example/',
    TWINBELL_PUBLIC_TERMS_URL: 'https://twinbell.example/terms',
    TWINBELL_PUBLIC_PRIVACY_URL: 'https://twinbell.example/privacy',
    TWINBELL_PUBLIC_SUPPORT_URL: 'https://twinbell.example/support',
  };
  const expoConfig = {
    scheme: 'twinbell',
    android: { package: 'app.twinbell' },
    extra: { settings },
  };
  return { ...jest.requireActual('expo-constants'), __esModule: true, default: { expoConfig } };
});

// Firebase is down for these tests, which is how the app must be able to ring.
jest.mock('@/services/adapters/firebase/backend', () => {
  throw new Error('Firebase did not load.');
});

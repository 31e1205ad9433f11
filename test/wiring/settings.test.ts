import Constants from 'expo-constants';
import { readSettings } from '@/services/adapters/settings';

test('a build without its settings names each one that is missing', () => {
  const { settings } = Constants.expoConfig.extra;
  expect(readSettings().functionsUrl).toBe('https://functions.twinbell.example');
  delete settings.TWINBELL_PUBLIC_FIREBASE_API_KEY;
  settings.TWINBELL_PUBLIC_FUNCTIONS_URL = ' ';
  expect(readSettings).toThrow(
    'lacks TWINBELL_PUBLIC_FIREBASE_API_KEY, TWINBELL_PUBLIC_FUNCTIONS_URL.',
  );
});

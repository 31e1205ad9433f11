/** Keeps Expo's, Firebase's and Google's tools from looking for anything beyond this computer. */
export const TOOL_ENV = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
};

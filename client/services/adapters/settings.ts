import Constants from 'expo-constants';

const PREFIX = 'TWINBELL_PUBLIC_';

export interface Settings {
  firebase: { apiKey: string; projectId: string; appId: string };
  functionsUrl: string;
  links: { terms: string; privacy: string; support: string };
  googleClientIds: { ios?: string; android?: string };
  appleServiceId?: string;
}

/** The settings that the build was given. Throws, naming each one that is missing. */
export function readSettings(): Settings {
  const given: Record<string, string | undefined> = Constants.expoConfig?.extra?.settings ?? {};
  const missing: string[] = [];
  const optional = (name: string) => given[PREFIX + name]?.trim() || undefined;
  const required = (name: string) => {
    const value = optional(name);
    if (!value) missing.push(PREFIX + name);
    return value ?? '';
  };
  const settings = {
    firebase: {
      apiKey: required('FIREBASE_API_KEY'),
      projectId: required('FIREBASE_PROJECT_ID'),
      appId: required('FIREBASE_APP_ID'),
    },
    functionsUrl: required('FUNCTIONS_URL').replace(/\/+$/, ''),
    links: {
      terms: required('TERMS_URL'),
      privacy: required('PRIVACY_URL'),
      support: required('SUPPORT_URL'),
    },
    googleClientIds: {
      ios: optional('GOOGLE_IOS_CLIENT_ID'),
      android: optional('GOOGLE_ANDROID_CLIENT_ID'),
    },
    appleServiceId: optional('APPLE_SERVICE_ID'),
  };
  if (missing.length > 0) {
    throw new Error(`This build lacks ${missing.join(', ')}. See .env.example.`);
  }
  return settings;
}

import { defineSecret, defineString } from 'firebase-functions/params';

const setting = (name: string, description: string) => defineString(name, { description });

export const appId = setting('APP_ID', 'The iOS bundle id and Android package name');
export const sandboxUserIds = setting(
  'SANDBOX_USER_IDS',
  'User ids of testers and store reviewers, separated by commas',
);

export const appleIssuerId = setting('APPLE_ISSUER_ID', 'The issuer id of the In-App Purchase key');
export const appleStoreKeyId = setting('APPLE_STORE_KEY_ID', 'The id of the In-App Purchase key');
export const appleStoreKey = defineSecret('APPLE_STORE_KEY');

export const appleTeamId = setting('APPLE_TEAM_ID', 'The Apple developer team id');
export const appleServiceId = setting('APPLE_SERVICE_ID', 'The Services ID for Apple sign-in');
export const appleRedirectUrl = setting('APPLE_REDIRECT_URL', 'The address of appleRelay');
export const appleSignInKeyId = setting('APPLE_SIGN_IN_KEY_ID', 'The id of the Apple sign-in key');
export const appleSignInKey = defineSecret('APPLE_SIGN_IN_KEY');

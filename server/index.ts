import { SECOND } from '@shared/time/units';
import { create as createHttp } from 'axios';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { GoogleAuth } from 'google-auth-library';
import { recheckPurchases as recheck } from './functions/recheckPurchases';
import { endpoint } from './http/endpoint';
import { APPLE_ID_URL, createAppleSignIn } from './services/appleSignIn';
import { createAppStore } from './services/appStore';
import { createInboxPush } from './services/inboxPush';
import { createPlayStore } from './services/playStore';
import type { Services } from './services/types';
import * as settings from './settings';

const app = initializeApp();
const http = createHttp({ timeout: 8 * SECOND });
const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });

// Settings have values only while a function runs, and a secret only in the functions that list it.
const services = (): Services => ({
  db: getFirestore(app),
  auth: getAuth(app),
  now: Date.now,
  logError,
  push: createInboxPush(getFirestore(app), Date.now),
  sandboxUserIds: settings.sandboxUserIds.value().split(/[\s,]+/),
  stores: {
    apple: createAppStore(http, {
      productionUrl: 'https://api.storekit.apple.com',
      sandboxUrl: 'https://api.storekit-sandbox.apple.com',
      bundleId: settings.appId.value(),
      issuerId: settings.appleIssuerId.value(),
      key: () => ({ id: settings.appleStoreKeyId.value(), pem: settings.appleStoreKey.value() }),
    }),
    google: createPlayStore(http, {
      url: 'https://androidpublisher.googleapis.com',
      packageName: settings.appId.value(),
      accessToken: () => googleAuth.getAccessToken(),
      now: Date.now,
    }),
  },
  appleSignIn: createAppleSignIn(http, {
    url: APPLE_ID_URL,
    teamId: settings.appleTeamId.value(),
    serviceId: settings.appleServiceId.value(),
    redirectUrl: settings.appleRedirectUrl.value(),
    key: () => ({ id: settings.appleSignInKeyId.value(), pem: settings.appleSignInKey.value() }),
  }),
});

const asksStores = { secrets: [settings.appleStoreKey] };

export const ensureProfile = endpoint('ensureProfile', services);
export const deleteAccount = endpoint('deleteAccount', services, {
  secrets: [settings.appleSignInKey],
  timeoutSeconds: 540,
});
export const reportCrash = endpoint('reportCrash', services);
export { appleRelay } from './functions/appleRelay';

export const syncAlarms = endpoint('syncAlarms', services);
export const createInvite = endpoint('createInvite', services);
export const joinInvite = endpoint('joinInvite', services);
export const unpair = endpoint('unpair', services);
export const postStatus = endpoint('postStatus', services);

export const sendNudge = endpoint('sendNudge', services);
export const confirmNudges = endpoint('confirmNudges', services);

export const writeChallenge = endpoint('writeChallenge', services);
export const withdrawChallenge = endpoint('withdrawChallenge', services);
export const markChallenge = endpoint('markChallenge', services);

export const verifyPurchase = endpoint('verifyPurchase', services, asksStores);
export const holdCredit = endpoint('holdCredit', services);
export const spendCredit = endpoint('spendCredit', services);
export const recheckPurchases = onSchedule(
  { ...asksStores, schedule: 'every 10 minutes', timeoutSeconds: 540 },
  () => recheck(services()),
);

import type { IncomingMessage } from 'node:http';
import { create as createHttp } from 'axios';
import { createAppleSignIn } from '../../server/services/appleSignIn';
import { createAppStore } from '../../server/services/appStore';
import { createInboxPush } from '../../server/services/inboxPush';
import type { Services } from '../../server/services/types';
import { DEV_APPLE_KEY, DEV_BUNDLE_ID } from '../hub/appleAccount';
import { clockOf, DEV_NOW_HEADER } from '../hub/devClock';
import { fakePushes } from './fakePush';

type Backend = Pick<Services, 'db' | 'auth' | 'logError'> & { hubUrl: string };

/** The real Apple clients aimed at the hub, with the clock and push that the request asks for. */
export function devServices({ hubUrl, ...backend }: Backend, request: IncomingMessage): Services {
  const now = clockOf(request);
  const hub = createHttp({ baseURL: hubUrl, proxy: false, headers: { [DEV_NOW_HEADER]: now() } });
  const key = () => DEV_APPLE_KEY;
  const appStore = createAppStore(hub, {
    productionUrl: '/apple',
    sandboxUrl: '/apple',
    bundleId: DEV_BUNDLE_ID,
    issuerId: 'dev',
    key,
  });
  const fakePush = fakePushes(hub, now)[String(request.headers['x-dev-push'])];

  return {
    ...backend,
    now,
    push: fakePush ?? createInboxPush(backend.db, now),
    // The hub is the only store, whichever phone the app runs on.
    stores: { apple: appStore, google: appStore },
    sandboxUserIds: [],
    appleSignIn: createAppleSignIn(hub, {
      url: '/apple',
      teamId: 'dev',
      serviceId: DEV_BUNDLE_ID,
      redirectUrl: hubUrl,
      key,
    }),
  };
}

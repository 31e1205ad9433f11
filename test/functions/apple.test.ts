import { createPublicKey } from 'node:crypto';
import { jwtVerify, UnsecuredJWT } from 'jose';
import { DEV_APPLE_KEY } from '../../dev/hub/appleAccount';
import { createAppleSignIn } from '../../server/services/appleSignIn';
import { createAppStore } from '../../server/services/appStore';
import { HANG, mockServer } from './mockServer';

const failure = (errorCode) => [Math.floor(errorCode / 10_000), { errorCode, errorMessage: 'No.' }];
const apple = mockServer(failure(4040010));
const key = () => DEV_APPLE_KEY;
const verified = (token) => jwtVerify(token, createPublicKey(DEV_APPLE_KEY.pem));

describe('the App Store client', () => {
  const store = createAppStore(apple.http, {
    productionUrl: '/live',
    sandboxUrl: '/sandbox',
    bundleId: 'app.twinbell',
    issuerId: 'issuer',
    key,
  });
  const lookUp = (transactionId = '7') => store.lookUp({ transactionId });
  const LIVE = '/live/inApps/v1/transactions/7';
  const jws = (payload) => new UnsecuredJWT(payload).encode();
  const transaction = (change = {}) => ({
    signedTransactionInfo: jws({
      transactionId: '7',
      originalTransactionId: '7',
      bundleId: 'app.twinbell',
      productId: 'twinbell.snooze.t099',
      appAccountToken: 'AB12',
      environment: 'Production',
      price: 150_000,
      currency: 'JPY',
      ...change,
    }),
  });

  test('reads a transaction, with a token signed as Apple asks', async () => {
    apple.replies[LIVE] = [200, transaction()];
    expect(await lookUp()).toEqual({
      originalId: '7',
      productId: 'twinbell.snooze.t099',
      accountToken: 'ab12',
      sandbox: false,
      price: { amountCents: 15_000, currency: 'JPY' },
      refunded: false,
      active: true,
      expiresAt: null,
    });
    expect(
      await verified(apple.requests[0].get('Authorization').replace('Bearer ', '')),
    ).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: DEV_APPLE_KEY.id, typ: 'JWT' },
      payload: { iss: 'issuer', aud: 'appstoreconnect-v1', bid: 'app.twinbell' },
    });
  });

  test('sees a refund', async () => {
    apple.replies[LIVE] = [200, transaction({ revocationDate: 5 })];
    expect(await lookUp()).toMatchObject({ refunded: true, active: false });
  });

  test.each([
    ['active', 1, {}, true, 200],
    ['expired', 2, {}, false, 200],
    ['in billing retry', 3, {}, false, 200],
    ['in its grace period', 4, { gracePeriodExpiresDate: 300 }, true, 300],
    ['revoked', 5, {}, false, 200],
  ])(
    'follows a subscription that is %s to its latest renewal',
    async (_, status, renewal, active, expiresAt) => {
      const monthly = (expiresDate) =>
        transaction({ productId: 'twinbell.pro.monthly', expiresDate });
      const latest = {
        ...monthly(200),
        originalTransactionId: '7',
        status,
        signedRenewalInfo: jws(renewal),
      };
      const relatives = { ...latest, ...monthly(900), originalTransactionId: '8', status: 1 };
      apple.replies[LIVE] = [200, monthly(100)];
      apple.replies['/live/inApps/v1/subscriptions/7'] = [
        200,
        { data: [{ lastTransactions: [relatives, latest] }] },
      ];
      expect(await lookUp()).toMatchObject({ originalId: '7', active, expiresAt });
    },
  );

  test.each([[failure(4040010)], [[401]]])('asks the sandbox after %j', async (reply) => {
    apple.replies[LIVE] = reply;
    apple.replies['/sandbox/inApps/v1/transactions/7'] = [
      200,
      transaction({ environment: 'Sandbox' }),
    ];
    expect(await lookUp()).toMatchObject({ sandbox: true });
  });

  test.each([
    ['an unknown id', failure(4040010)],
    ['a malformed id', failure(4000006)],
    ["another app's purchase", [200, transaction({ bundleId: 'app.other' })]],
  ])('finds nothing for %s', async (_, reply) => {
    apple.replies[LIVE] = reply;
    expect(await lookUp()).toBeNull();
  });

  test.each([
    ['a refused key', [401], /401/],
    ['a retryable 404', failure(4040002), /404/],
    ['a rate limit', failure(4290000), /429/],
    ['an outage', failure(5000001), /500/],
    ['a garbled reply', [200, '<html>'], /invalid_type/],
    ['silence', HANG, /timeout/],
  ])('gives no verdict on %s', async (_, reply, reason) => {
    apple.replies[LIVE] = reply;
    await expect(lookUp()).rejects.toMatchObject({ message: expect.stringMatching(reason) });
  });

  test('keeps an id inside its part of the address', async () => {
    await lookUp('../7?x');
    expect(apple.requests[0].url).toBe('/live/inApps/v1/transactions/..%2F7%3Fx');
  });
});

describe('revoking an Apple sign-in', () => {
  const signIn = createAppleSignIn(apple.http, {
    url: '',
    teamId: 'team',
    serviceId: 'service',
    redirectUrl: 'relay',
    key,
  });

  test('trades the code for a refresh token and revokes that', async () => {
    apple.replies = {
      '/auth/token': [200, { access_token: 'a1', refresh_token: 'r1' }],
      '/auth/revoke': [200],
    };
    await signIn.revoke('c1');
    const [trade, revocation] = apple.requests.map(({ body }) => body);
    expect(trade).toMatchObject({
      client_id: 'service',
      grant_type: 'authorization_code',
      code: 'c1',
      redirect_uri: 'relay',
    });
    expect(revocation).toMatchObject({ token: 'r1', token_type_hint: 'refresh_token' });
    expect((await verified(revocation.client_secret)).payload).toMatchObject({
      iss: 'team',
      sub: 'service',
      aud: 'https://appleid.apple.com',
    });
  });

  test('takes a spent code as done, and any other refusal as a failure', async () => {
    apple.replies['/auth/token'] = [400, { error: 'invalid_grant' }];
    await expect(signIn.revoke('c1')).resolves.toBeUndefined();
    apple.replies['/auth/token'] = [400, { error: 'invalid_client' }];
    await expect(signIn.revoke('c1')).rejects.toMatchObject({ status: 400 });
  });
});

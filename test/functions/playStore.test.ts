import { createPlayStore } from '../../server/services/playStore';
import { HANG, mockServer } from './mockServer';
import { SEVEN } from './samples';

const failure = (code, reason) => [code, { error: { code, message: 'No.', errors: [{ reason }] } }];
const play = mockServer(failure(400, 'invalid'));
const store = createPlayStore(play.http, {
  url: '',
  packageName: 'app.twinbell',
  accessToken: async () => 'access',
  now: () => SEVEN,
});
const PURCHASES = '/androidpublisher/v3/applications/app.twinbell/purchases';

function lookUp(productId, path, reply) {
  play.replies[`${PURCHASES}/${path}/tokens/to%2Fken`] = reply;
  return store.lookUp({ productId, transactionId: 'to/ken' });
}

const lookUpSnooze = (reply) =>
  lookUp('twinbell.snooze.t299', 'products/twinbell.snooze.t299', reply);

const product = (change = {}) => [
  200,
  {
    kind: 'androidpublisher#productPurchase',
    purchaseState: 0,
    consumptionState: 1,
    obfuscatedExternalAccountId: 'ab12',
    ...change,
  },
];

const lookUpSubscription = (state, expiresAt, change = {}) =>
  lookUp('twinbell.pro.monthly', 'subscriptionsv2', [
    200,
    {
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: [
        { productId: 'twinbell.pro.monthly', expiryTime: expiresAt && new Date(expiresAt) },
      ],
      externalAccountIdentifiers: { obfuscatedExternalAccountId: 'ab12' },
      ...change,
    },
  ]);

test("a product is read with the service account's token", async () => {
  expect(await lookUpSnooze(product())).toEqual({
    originalId: 'to/ken',
    productId: 'twinbell.snooze.t299',
    accountToken: 'ab12',
    sandbox: false,
    price: null,
    refunded: false,
    active: true,
    expiresAt: null,
  });
  expect(play.requests[0].get('Authorization')).toBe('Bearer access');
});

test.each([
  ['a refund', { purchaseState: 1 }, { refunded: true, active: false }],
  ["a licence tester's purchase", { purchaseType: 0 }, { sandbox: true }],
  ['a promo code', { purchaseType: 1 }, { sandbox: false }],
  [
    'a cheaper product',
    { productId: 'twinbell.snooze.t099' },
    { productId: 'twinbell.snooze.t099' },
  ],
])('%s is seen for what it is', async (_, change, expected) => {
  expect(await lookUpSnooze(product(change))).toMatchObject(expected);
});

test.each([
  ['ACTIVE', SEVEN + 1, true],
  ['IN_GRACE_PERIOD', SEVEN + 1, true],
  ['CANCELED', SEVEN + 1, true],
  ['CANCELED', SEVEN, false],
  ['ON_HOLD', SEVEN, false],
  ['PAUSED', SEVEN, false],
  ['EXPIRED', SEVEN, false],
])('a subscription that is %s until %d is active: %s', async (state, expiresAt, active) => {
  expect(await lookUpSubscription(state, expiresAt)).toMatchObject({
    active,
    expiresAt,
    accountToken: 'ab12',
    sandbox: false,
  });
});

test('a test subscription is a sandbox purchase', async () => {
  expect((await lookUpSubscription('ACTIVE', SEVEN, { testPurchase: {} })).sandbox).toBe(true);
});

test('a pending payment has no verdict yet', async () => {
  await expect(lookUpSnooze(product({ purchaseState: 2 }))).rejects.toThrow('still waiting');
  await expect(lookUpSubscription('PENDING')).rejects.toThrow('still waiting');
});

test.each([
  [400, 'invalid'],
  [400, 'purchaseTokenDoesNotMatchProductId'],
  [404, 'purchaseTokenNotFound'],
  [410, 'purchaseTokenNoLongerValid'],
])('%d %s finds nothing', async (status, reason) => {
  expect(await lookUpSnooze(failure(status, reason))).toBeNull();
});

test.each([
  [401, 'permissionDenied'],
  [403, 'quotaExceeded'],
  [404, 'applicationNotFound'],
  [503, 'backendError'],
])('%d %s gives no verdict', async (status, reason) => {
  await expect(lookUpSnooze(failure(status, reason))).rejects.toMatchObject({ status });
});

test('silence gives no verdict', async () => {
  await expect(lookUpSnooze(HANG)).rejects.toMatchObject({ code: 'ECONNABORTED' });
});

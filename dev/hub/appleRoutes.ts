import { planOfProduct } from '@shared/products';
import { DAY } from '@shared/time/units';
import { Router, type RequestHandler } from 'express';
import { signAppleToken } from '../../server/services/appleToken';
import { DEV_APPLE_KEY, DEV_BUNDLE_ID } from './appleAccount';
import { clockOf } from './devClock';
import { STORE_PRICE_CENTS } from './prices';
import type { Purchase, Purchases } from './purchases';

const PERIOD = 30 * DAY;
const STATUS = { active: 1, expired: 2, revoked: 5 };

/** A subscription renews by itself until it is told to lapse. */
function expiryOf({ productId, purchasedAt, lapsedAt }: Purchase, now: number) {
  if (planOfProduct(productId) !== 'monthly') return undefined;
  const renewals = Math.max(0, Math.floor((now - purchasedAt) / PERIOD));
  return lapsedAt ?? purchasedAt + (renewals + 1) * PERIOD;
}

function statusOf({ refundedAt, lapsedAt }: Purchase): number {
  if (refundedAt) return STATUS.revoked;
  return lapsedAt ? STATUS.expired : STATUS.active;
}

const transactionReply = async (purchase: Purchase, now: number) => ({
  signedTransactionInfo: await signAppleToken(DEV_APPLE_KEY, {
    transactionId: purchase.transactionId,
    originalTransactionId: purchase.transactionId,
    bundleId: DEV_BUNDLE_ID,
    productId: purchase.productId,
    appAccountToken: purchase.accountToken ?? undefined,
    purchaseDate: purchase.purchasedAt,
    expiresDate: expiryOf(purchase, now),
    revocationDate: purchase.refundedAt,
    environment: 'Production',
    price: (STORE_PRICE_CENTS[purchase.productId] ?? 0) * 10,
    currency: 'USD',
  }),
});

async function statusReply(purchase: Purchase, now: number) {
  const latest = {
    ...(await transactionReply(purchase, now)),
    originalTransactionId: purchase.transactionId,
    status: statusOf(purchase),
    signedRenewalInfo: await signAppleToken(DEV_APPLE_KEY, { productId: purchase.productId }),
  };
  return { data: [{ lastTransactions: [latest] }] };
}

/** Apple as the server calls it: the App Store Server API and the sign-in token service. */
export function appleRoutes(purchases: Purchases) {
  const answerWith =
    (reply: (purchase: Purchase, now: number) => Promise<object>): RequestHandler<{ id: string }> =>
    async (request, response) => {
      const purchase = purchases.find(request.params.id);
      if (purchase) response.json(await reply(purchase, clockOf(request)()));
      else response.status(404).json({ errorCode: 4040010, errorMessage: 'Not found.' });
    };

  return Router()
    .get('/inApps/v1/transactions/:id', answerWith(transactionReply))
    .get('/inApps/v1/subscriptions/:id', answerWith(statusReply))
    .post('/auth/token', (_, response) => response.json({ refresh_token: 'dev' }))
    .post('/auth/revoke', (_, response) => response.end());
}

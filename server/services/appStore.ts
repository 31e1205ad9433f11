import { planOfProduct } from '@shared/products';
import { isAxiosError, type AxiosInstance } from 'axios';
import { decodeJwt } from 'jose';
import * as z from 'zod/mini';
import { signAppleToken, type AppleKey } from './appleToken';
import type { StoreClient, StorePurchase } from './types';

interface AppStoreSettings {
  productionUrl: string;
  sandboxUrl: string;
  bundleId: string;
  issuerId: string;
  key(): AppleKey;
}

/** Apple's other 404 codes mean "ask again" or a fault in our own set-up. */
const TRANSACTION_NOT_FOUND = [4040005, 4040010];
const ACTIVE_OR_IN_GRACE = [1, 4];

// Signatures are not checked: these come from Apple over TLS, never from a phone.
const signed = <Payload extends z.ZodMiniType>(payload: Payload) =>
  z.pipe(
    z.string(),
    z.transform((jws) => payload.parse(decodeJwt(jws))),
  );

const signedTransaction = signed(
  z.object({
    originalTransactionId: z.string(),
    bundleId: z.string(),
    productId: z.string(),
    environment: z.string(),
    appAccountToken: z.optional(z.string()),
    expiresDate: z.optional(z.number()),
    revocationDate: z.optional(z.number()),
    /** In thousandths of the currency's unit. */
    price: z.optional(z.number()),
    currency: z.optional(z.string()),
  }),
);

const transactionReply = z.object({ signedTransactionInfo: signedTransaction });

const subscriptionStatus = z.extend(transactionReply, {
  originalTransactionId: z.string(),
  status: z.number(),
  signedRenewalInfo: signed(z.object({ gracePeriodExpiresDate: z.optional(z.number()) })),
});

const statusReply = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionStatus) })),
});

function toPurchase(transaction: z.infer<typeof signedTransaction>): StorePurchase {
  const { price, currency } = transaction;
  const refunded = transaction.revocationDate !== undefined;
  return {
    originalId: transaction.originalTransactionId,
    productId: transaction.productId,
    accountToken: transaction.appAccountToken?.toLowerCase() || null,
    sandbox: transaction.environment !== 'Production',
    price:
      price !== undefined && currency ? { amountCents: Math.round(price / 10), currency } : null,
    refunded,
    active: !refunded,
    expiresAt: transaction.expiresDate ?? null,
  };
}

function toSubscription(latest: z.infer<typeof subscriptionStatus>): StorePurchase {
  const purchase = toPurchase(latest.signedTransactionInfo);
  const graceEnd = latest.signedRenewalInfo.gracePeriodExpiresDate ?? 0;
  return {
    ...purchase,
    active: purchase.active && ACTIVE_OR_IN_GRACE.includes(latest.status),
    expiresAt: Math.max(purchase.expiresAt ?? 0, graceEnd),
  };
}

const isUnknownTransaction = (error: unknown): boolean =>
  isAxiosError(error) &&
  (error.response?.status === 400 ||
    TRANSACTION_NOT_FOUND.includes(error.response?.data?.errorCode));

/** A client of the App Store Server API. */
export function createAppStore(http: AxiosInstance, settings: AppStoreSettings): StoreClient {
  async function get(url: string): Promise<unknown> {
    const claims = { iss: settings.issuerId, aud: 'appstoreconnect-v1', bid: settings.bundleId };
    const token = await signAppleToken(settings.key(), claims);
    return (await http.get(url, { headers: { Authorization: `Bearer ${token}` } })).data;
  }

  async function ask(baseUrl: string, transactionId: string): Promise<StorePurchase | null> {
    const id = encodeURIComponent(transactionId);
    const reply = transactionReply.parse(await get(`${baseUrl}/inApps/v1/transactions/${id}`));
    const transaction = reply.signedTransactionInfo;
    if (transaction.bundleId !== settings.bundleId) return null;
    if (planOfProduct(transaction.productId) !== 'monthly') return toPurchase(transaction);

    const latest = statusReply
      .parse(await get(`${baseUrl}/inApps/v1/subscriptions/${id}`))
      .data.flatMap((group) => group.lastTransactions)
      .find((item) => item.originalTransactionId === transaction.originalTransactionId);
    if (!latest) throw new Error('The App Store gave no status for a subscription that it knows.');
    return toSubscription(latest);
  }

  return {
    async lookUp({ transactionId }) {
      // The sandbox is asked after any failure, since production answers 401 until an app's first
      // release. A receipt is unknown only when both say so.
      let failure: unknown;
      for (const baseUrl of [settings.productionUrl, settings.sandboxUrl]) {
        try {
          return await ask(baseUrl, transactionId);
        } catch (error) {
          if (!isUnknownTransaction(error)) failure ??= error;
        }
      }
      if (failure) throw failure;
      return null;
    },
  };
}

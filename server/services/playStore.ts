import type { Receipt } from '@shared/model/money';
import { planOfProduct } from '@shared/products';
import { isAxiosError, type AxiosInstance } from 'axios';
import * as z from 'zod/mini';
import type { StoreClient, StorePurchase } from './types';

interface PlayStoreSettings {
  url: string;
  packageName: string;
  accessToken(): Promise<string | null | undefined>;
  now(): number;
}

const PURCHASE_STATE = { purchased: 0, cancelled: 1, pending: 2 } as const;
const TEST_PURCHASE = 0;

const productReply = z.object({
  purchaseState: z.enum(PURCHASE_STATE),
  purchaseType: z.optional(z.number()),
  productId: z.optional(z.string()),
  obfuscatedExternalAccountId: z.optional(z.string()),
});

const lineItem = z.object({ productId: z.string(), expiryTime: z.optional(z.string()) });

const subscriptionReply = z.object({
  subscriptionState: z.string(),
  lineItems: z.tuple([lineItem], lineItem),
  testPurchase: z.optional(z.object({})),
  externalAccountIdentifiers: z.optional(
    z.object({ obfuscatedExternalAccountId: z.optional(z.string()) }),
  ),
});

const stillPending = () => new Error('Google Play is still waiting for this payment.');

function toProduct(receipt: Receipt, data: unknown): StorePurchase {
  const reply = productReply.parse(data);
  if (reply.purchaseState === PURCHASE_STATE.pending) throw stillPending();
  const refunded = reply.purchaseState === PURCHASE_STATE.cancelled;
  return {
    originalId: receipt.transactionId,
    // Play may leave the product out, having matched the token against the one in the address.
    productId: reply.productId ?? receipt.productId,
    accountToken: reply.obfuscatedExternalAccountId ?? null,
    sandbox: reply.purchaseType === TEST_PURCHASE,
    price: null,
    refunded,
    active: !refunded,
    expiresAt: null,
  };
}

function toSubscription(receipt: Receipt, data: unknown, now: number): StorePurchase {
  const reply = subscriptionReply.parse(data);
  const state = reply.subscriptionState.replace('SUBSCRIPTION_STATE_', '');
  if (state === 'PENDING') throw stillPending();
  const [{ productId, expiryTime }] = reply.lineItems;
  const expiresAt = expiryTime ? Date.parse(expiryTime) : 0;
  return {
    originalId: receipt.transactionId,
    productId,
    accountToken: reply.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    sandbox: reply.testPurchase !== undefined,
    price: null,
    // Play reports a revoked subscription as expired.
    refunded: false,
    active: state === 'CANCELED' ? expiresAt > now : ['ACTIVE', 'IN_GRACE_PERIOD'].includes(state),
    expiresAt,
  };
}

/** An unknown package is a fault in our own set-up, and says nothing about the receipt. */
const isUnknownToken = (error: unknown): boolean =>
  isAxiosError(error) &&
  [400, 404, 410].includes(error.response?.status ?? 0) &&
  error.response?.data?.error?.errors?.[0]?.reason !== 'applicationNotFound';

/** A client of the Google Play Developer API. */
export const createPlayStore = (http: AxiosInstance, settings: PlayStoreSettings): StoreClient => ({
  async lookUp(receipt) {
    const renews = planOfProduct(receipt.productId) === 'monthly';
    const app = `${settings.url}/androidpublisher/v3/applications/${settings.packageName}`;
    const kind = renews ? 'subscriptionsv2' : `products/${encodeURIComponent(receipt.productId)}`;
    const url = `${app}/purchases/${kind}/tokens/${encodeURIComponent(receipt.transactionId)}`;
    const headers = { Authorization: `Bearer ${await settings.accessToken()}` };
    try {
      const { data } = await http.get<unknown>(url, { headers });
      return renews ? toSubscription(receipt, data, settings.now()) : toProduct(receipt, data);
    } catch (error) {
      if (isUnknownToken(error)) return null;
      throw error;
    }
  },
});

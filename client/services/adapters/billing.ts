import type { NativePurchase, StoreBillingModule, StoreErrorCode } from '@modules/store-billing';
import type { Receipt } from '@shared/model/money';
import {
  planOfProduct,
  PRICE_TIERS,
  proProductId,
  snoozeProductId,
  tierOfProduct,
} from '@shared/products';
import type { Billing, Purchase, PurchaseFailure, PurchaseResult } from '../billing';

const FAILURES: Record<StoreErrorCode, PurchaseFailure> = {
  ERR_STORE_UNAVAILABLE: 'unavailable',
  ERR_STORE_OFFLINE: 'offline',
  ERR_STORE_REFUSED: 'refused',
};

export function createBilling(native: StoreBillingModule | null, store: Receipt['store']): Billing {
  let accountToken = '';

  const purchaseOf = ({ productId, transactionId, ...rest }: NativePurchase): Purchase => ({
    receipt: { store, productId, transactionId },
    accountToken: rest.accountToken,
  });

  async function buy(productId: string): Promise<PurchaseResult> {
    if (!native) return { outcome: 'unavailable' };
    try {
      const isSubscription = planOfProduct(productId) === 'monthly';
      const result = await native.purchase(productId, isSubscription, accountToken);
      if (result.outcome !== 'purchased') return result;
      return { outcome: 'purchased', purchase: purchaseOf(result.purchase) };
    } catch (error) {
      return { outcome: FAILURES[(error as { code: StoreErrorCode }).code] ?? 'refused' };
    }
  }

  async function entitlement() {
    const owned = (await native?.owned()) ?? [];
    return owned.filter(({ productId }) => planOfProduct(productId)).map(purchaseOf);
  }

  return {
    async getProducts() {
      const oneTime = [...PRICE_TIERS.map(snoozeProductId), proProductId('lifetime')];
      const products = (await native?.products(oneTime, [proProductId('monthly')])) ?? [];
      return products.map(({ id, displayPrice, priceMicros, currency }) => {
        return { amountCents: Math.round(priceMicros / 10_000), currency, id, displayPrice };
      });
    },
    buySnooze: (tier) => buy(snoozeProductId(tier)),
    buyPro: (plan) => buy(proProductId(plan)),
    async restore() {
      if (!native) throw new Error('This device has no store.');
      await native.sync();
      return entitlement();
    },
    entitlement,
    setAccountToken(token) {
      accountToken = token;
    },
    unfinished: async () => ((await native?.unfinished()) ?? []).map(purchaseOf),
    finish: async ({ transactionId, productId }) =>
      native?.finish(transactionId, tierOfProduct(productId) !== undefined),
    onPurchase(handler) {
      const listener = native?.addListener('onPurchase', (it) => handler(purchaseOf(it)));
      return () => listener?.remove();
    },
  };
}

import { createStore } from 'zustand/vanilla';
import type { NativePurchase, StoreBillingModule, StoreErrorCode } from '@modules/store-billing';
import { PURCHASE_TIMEOUT } from '@shared/limits';
import { SECOND } from '@shared/time/units';
import { STORE_PRICE_CENTS } from '../hub/prices';
import { askHub, functionsUrl, post } from './addresses';
import { controls } from './controls';

export interface Offer {
  productId: string;
  answer(confirmed: boolean): void;
}

export const purchaseSheet = createStore<{ offer: Offer | null }>(() => ({ offer: null }));

export const displayPrice = (id: string) => `$${((STORE_PRICE_CENTS[id] ?? 0) / 100).toFixed(2)}`;

const DELAYS: Record<string, number> = { slow: 10 * SECOND, late: PURCHASE_TIMEOUT + 5 * SECOND };

const storeError = (code: StoreErrorCode) => Object.assign(new Error(code), { code });

async function askStore<Reply>(action: string, body: object = {}): Promise<Reply> {
  const { store, owner } = controls.getState();
  if (store === 'unavailable') throw storeError('ERR_STORE_UNAVAILABLE');
  return askHub<Reply>(`/store/${action}`, { ...body, storeAccount: owner }).catch((error) => {
    throw storeError(error instanceof TypeError ? 'ERR_STORE_OFFLINE' : 'ERR_STORE_REFUSED');
  });
}

const askBuyer = (productId: string) =>
  new Promise<boolean>((answer) =>
    purchaseSheet.setState({ offer: { productId, answer } }),
  ).finally(() => purchaseSheet.setState({ offer: null }));

const list = () => askStore<Record<'unfinished' | 'owned', NativePurchase[]>>('list');

/** Stands in for the native module, so that the real `Billing` adapter runs above it. */
export const fakeStore: StoreBillingModule = {
  async products(oneTimeIds, subscriptionIds) {
    await list();
    return [...oneTimeIds, ...subscriptionIds].map((id) => ({
      id,
      displayPrice: displayPrice(id),
      priceMicros: (STORE_PRICE_CENTS[id] ?? 0) * 10_000,
      currency: 'USD',
    }));
  },
  async purchase(productId, _isSubscription, accountToken) {
    const { store } = controls.getState();
    if (store === 'refuse') throw storeError('ERR_STORE_REFUSED');
    if (store === 'cancel' || (store === 'ask' && !(await askBuyer(productId)))) {
      return { outcome: 'cancelled' };
    }
    if (DELAYS[store]) await new Promise((resolve) => setTimeout(resolve, DELAYS[store]));
    return { outcome: 'purchased', purchase: await askStore('buy', { productId, accountToken }) };
  },
  unfinished: async () => (await list()).unfinished,
  owned: async () => (await list()).owned,
  finish: (transactionId) => askStore('finish', { transactionId }),
  sync: async () => void (await list()),
  // As on a phone, a late payment answers the `purchase` call that asked for it.
  addListener: () => ({ remove() {} }),
};

/** Ends the subscription or refunds the last purchase, and has the server notice at once. */
export async function reverse(action: 'lapse' | 'refund', userId: string): Promise<void> {
  await askStore(action);
  await post(`${functionsUrl}/devRecheck`, { userId });
}

import { randomInt } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { planOfProduct } from '@shared/products';

export interface Purchase {
  transactionId: string;
  productId: string;
  accountToken: string | null;
  purchasedAt: number;
  /** Who is signed in to the store, which is not who is signed in to the app. */
  storeAccount: string;
  finished?: boolean;
  lapsedAt?: number;
  refundedAt?: number;
}

export type Order = Pick<Purchase, 'storeAccount' | 'productId' | 'accountToken'>;

const isPro = ({ productId }: Purchase) => planOfProduct(productId) !== undefined;

/** The stand-in store's records, kept in `file` if there is one. */
export function openPurchases(file?: string) {
  const all: Purchase[] = file && existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : [];

  const save = () => file && writeFileSync(file, JSON.stringify(all));
  const find = (id: string) => all.find(({ transactionId }) => transactionId === id);
  const standing = (storeAccount: string) =>
    all.filter((it) => it.storeAccount === storeAccount && !it.lapsedAt && !it.refundedAt);

  function amend(purchase: Purchase | undefined, change: Partial<Purchase>): void {
    if (purchase) Object.assign(purchase, change);
    save();
  }

  return {
    find,

    /** Gives back Pro that is already owned. Like Play, it refuses an unfinished consumable. */
    buy({ storeAccount, productId, accountToken }: Order, now: number): Purchase | null {
      const last = standing(storeAccount).findLast((it) => it.productId === productId);
      if (last && isPro(last)) return last;
      if (last && !last.finished) return null;
      const transactionId = String(2e15 + randomInt(1e14));
      const purchase = { transactionId, storeAccount, productId, accountToken, purchasedAt: now };
      all.push(purchase);
      save();
      return purchase;
    },

    list: (storeAccount: string) => ({
      unfinished: standing(storeAccount).filter(({ finished }) => !finished),
      owned: standing(storeAccount).filter(isPro),
    }),

    finish: (transactionId: string) => amend(find(transactionId), { finished: true }),

    lapse(storeAccount: string, now: number): void {
      const renews = ({ productId }: Purchase) => planOfProduct(productId) === 'monthly';
      amend(standing(storeAccount).find(renews), { lapsedAt: now });
    },

    refund: (storeAccount: string, now: number) =>
      amend(standing(storeAccount).at(-1), { refundedAt: now }),
  };
}

export type Purchases = ReturnType<typeof openPurchases>;

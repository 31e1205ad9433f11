import type { PriceTier } from '@shared/model/alarm';
import type { Receipt } from '@shared/model/money';
import { listPrice, planOfProduct, PRICE_TIERS } from '@shared/products';
import { proProductId, snoozeProductId, type ProPlan } from '@shared/products';
import type { Purchase, PurchaseFailure, PurchaseResult } from '@/services/billing';

/** `slow` and `pending` take the money only at `approve`. */
export type StoreAnswer = 'purchased' | 'slow' | PurchaseFailure;

/** One store account. Like Play, it will not sell a product again while one is unfinished. */
export class AppStore {
  answer: StoreAnswer = 'purchased';
  currency = 'USD';
  confirmed: Purchase[] = [];
  unfinished: Purchase[] = [];
  private waiting: (() => void)[] = [];

  constructor(readonly announce: (purchase: Purchase) => void) {}

  private charge(productId: string, accountToken: string): Purchase {
    const transactionId = `transaction-${this.confirmed.length + 1}`;
    const purchase: Purchase = {
      receipt: { store: 'google', productId, transactionId },
      accountToken,
    };
    this.confirmed.push(purchase);
    this.unfinished.push(purchase);
    return purchase;
  }

  private async buy(productId: string, accountToken: string): Promise<PurchaseResult> {
    const { answer } = this;
    const charge = () => this.charge(productId, accountToken);
    if (this.unfinished.some(({ receipt }) => receipt.productId === productId)) {
      return { outcome: 'refused' };
    }
    if (answer === 'pending') this.waiting.push(() => this.announce(charge()));
    if (answer === 'slow') await new Promise<void>((resolve) => this.waiting.push(resolve));
    else if (answer !== 'purchased') return { outcome: answer };
    return { outcome: 'purchased', purchase: charge() };
  }

  approve() {
    this.waiting.splice(0).forEach((complete) => complete());
  }

  callsFor(accountToken: () => string) {
    const owned = async () => this.confirmed.filter((it) => planOfProduct(it.receipt.productId));
    return {
      getProducts: async () =>
        PRICE_TIERS.map((tier) => {
          const { amountCents } = listPrice(tier);
          const displayPrice = `${amountCents / 100} ${this.currency}`;
          return { amountCents, currency: this.currency, id: snoozeProductId(tier), displayPrice };
        }),
      buySnooze: (tier: PriceTier) => this.buy(snoozeProductId(tier), accountToken()),
      buyPro: (plan: ProPlan) => this.buy(proProductId(plan), accountToken()),
      restore: owned,
      entitlement: owned,
      unfinished: async () => this.unfinished,
      finish: async ({ transactionId }: Receipt) => {
        this.unfinished = this.unfinished.filter(
          (it) => it.receipt.transactionId !== transactionId,
        );
      },
    };
  }
}

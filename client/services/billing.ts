import type { PriceTier } from '@shared/model/alarm';
import type { Money, Receipt } from '@shared/model/money';
import type { ProPlan } from '@shared/products';
import type { Unsubscribe } from './device';

export interface Product extends Money {
  id: string;
  /** As the store writes it. */
  displayPrice: string;
}

export interface Purchase {
  receipt: Receipt;
  accountToken: string | null;
}

export type PurchaseFailure = 'cancelled' | 'refused' | 'offline' | 'unavailable' | 'pending';

export type PurchaseResult =
  { outcome: 'purchased'; purchase: Purchase } | { outcome: PurchaseFailure };

export interface Billing {
  getProducts(): Promise<Product[]>;
  buySnooze(tier: PriceTier): Promise<PurchaseResult>;
  buyPro(plan: ProPlan): Promise<PurchaseResult>;
  /** Asks the store afresh, which may prompt for its sign-in, and gives the Pro purchases. */
  restore(): Promise<Purchase[]>;
  /** The Pro purchases that the store already knows on this phone. Only the server grants Pro. */
  entitlement(): Promise<Purchase[]>;

  /** Names the account that later purchases are for. */
  setAccountToken(token: string): void;
  unfinished(): Promise<Purchase[]>;
  finish(receipt: Receipt): Promise<void>;
  /** A payment that lands outside a `buy` call, such as an approved Ask to Buy. */
  onPurchase(handler: (purchase: Purchase) => void): Unsubscribe;
}

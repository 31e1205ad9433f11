import type { PriceTier } from './model/alarm';
import type { Money } from './model/money';

export type ProPlan = 'monthly' | 'lifetime';

export const PRICE_TIERS: readonly PriceTier[] = ['t099', 't199', 't299'];
export const PRO_PLANS: readonly ProPlan[] = ['monthly', 'lifetime'];

export const snoozeProductId = (tier: PriceTier): string => `twinbell.snooze.${tier}`;
export const proProductId = (plan: ProPlan): string => `twinbell.pro.${plan}`;

export const tierOfProduct = (productId: string): PriceTier | undefined =>
  PRICE_TIERS.find((tier) => snoozeProductId(tier) === productId);

export const planOfProduct = (productId: string): ProPlan | undefined =>
  PRO_PLANS.find((plan) => proProductId(plan) === productId);

const US_CENTS: Record<PriceTier, number> = { t099: 99, t199: 199, t299: 299 };

/** A tier's US price, which stands in until the store has given its own. */
export const listPrice = (tier: PriceTier): Money => ({
  amountCents: US_CENTS[tier],
  currency: 'USD',
});

import { listPrice, PRICE_TIERS, proProductId, snoozeProductId } from '@shared/products';

/** What the stand-in store charges, in US cents, by product id. */
export const STORE_PRICE_CENTS: Record<string, number> = {
  ...Object.fromEntries(
    PRICE_TIERS.map((tier) => [snoozeProductId(tier), listPrice(tier).amountCents]),
  ),
  [proProductId('monthly')]: 399,
  [proProductId('lifetime')]: 2999,
};

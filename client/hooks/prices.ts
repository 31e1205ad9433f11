import { formatTotals } from '@shared/format/amounts';
import type { PriceTier } from '@shared/model/alarm';
import type { Money } from '@shared/model/money';
import { paidThisMonth, snoozePrice } from '@/flows/money/prices';
import { useSummaries } from './history';
import { useAccount } from './session';
import { useClockFormat, useNow } from './time';

export function useSnoozePrices() {
  const products = useAccount((state) => state.products);
  return (tier: PriceTier) => snoozePrice(products, tier);
}

/** Writes totals, and nothing paid as zero in the store's currency. */
export function useTotalsFormat() {
  const currency = useAccount((state) => state.products[0]?.currency ?? 'USD');
  return (totals: readonly Money[]) => formatTotals(totals, currency);
}

export const usePaidThisMonth = (): Money[] =>
  paidThisMonth(useSummaries(), useNow(), useClockFormat().timeZone);

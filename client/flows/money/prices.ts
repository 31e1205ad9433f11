import { formatMoney } from '@shared/format/amounts';
import type { MonthSummary } from '@shared/history/summary';
import type { PriceTier } from '@shared/model/alarm';
import type { Money } from '@shared/model/money';
import { listPrice, snoozeProductId } from '@shared/products';
import { localDate, monthOfDate } from '@shared/time/zone';
import type { Product } from '@/services/billing';

export function snoozePrice(products: readonly Product[], tier: PriceTier): Product {
  const id = snoozeProductId(tier);
  const fromStore = products.find((product) => product.id === id);
  return fromStore ?? { id, ...listPrice(tier), displayPrice: formatMoney(listPrice(tier)) };
}

export function paidThisMonth(summaries: readonly MonthSummary[], now: number, timeZone: string) {
  const month = monthOfDate(localDate(now, timeZone));
  return summaries.find(({ id }) => id === month)?.paid ?? [];
}

export function wouldPassCap(capCents: number | null, paid: readonly Money[], price: Money) {
  const soFar = paid.find(({ currency }) => currency === price.currency)?.amountCents ?? 0;
  return capCents !== null && soFar + price.amountCents > capCents;
}

import type { Money } from '../model/money';

export const plural = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const formatMoney = ({ amountCents, currency }: Money): string =>
  (amountCents / 100).toLocaleString(undefined, { style: 'currency', currency });

/** Totals in different currencies stand side by side and are never added together. */
export function formatTotals(totals: readonly Money[], currencyOfZero: string): string {
  const shown = totals.length > 0 ? totals : [{ amountCents: 0, currency: currencyOfZero }];
  return shown.map(formatMoney).join(' + ');
}

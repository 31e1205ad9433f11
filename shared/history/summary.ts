import * as z from 'zod/mini';
import { STREAK_SNOOZES } from '../limits';
import * as field from '../model/fields';
import { moneySchema, type Money, type SnoozeCharge } from '../model/money';
import type { Outcome } from '../model/wakeEvent';
import type { MonthRecords } from './month';

/** Enough of a month to work out streaks and totals without opening it. */
export const monthSummarySchema = z.object({
  /** `YYYY-MM` */
  id: z.string(),
  /** Lengths of the month's runs of good days, in order. Each gap between two is a reset. */
  runs: z.array(field.count),
  snoozes: field.count,
  paid: z.array(moneySchema),
});

export type MonthSummary = z.infer<typeof monthSummarySchema>;

export const keepsStreak = (event: Pick<Outcome, 'status' | 'snoozeCount'>): boolean =>
  event.status === 'awake' && event.snoozeCount <= STREAK_SNOOZES;

/** One total for each currency. */
function sumMoney(amounts: readonly Money[]): Money[] {
  const totals = new Map<string, number>();
  for (const { currency, amountCents } of amounts) {
    totals.set(currency, (totals.get(currency) ?? 0) + amountCents);
  }
  return [...totals].map(([currency, amountCents]) => ({ currency, amountCents }));
}

export const amountPaid = (charges: readonly SnoozeCharge[]): Money[] =>
  sumMoney(charges.filter((charge) => charge.refundedAt === null));

export function summarizeMonth(id: string, { events, charges }: MonthRecords): MonthSummary {
  const dayCounts = new Map<string, boolean>();
  for (const event of events) {
    dayCounts.set(event.localDate, keepsStreak(event) && (dayCounts.get(event.localDate) ?? true));
  }
  const runs = [0];
  for (const date of [...dayCounts.keys()].sort()) {
    runs.push(dayCounts.get(date) ? (runs.pop() ?? 0) + 1 : 0);
  }
  const snoozes = events.reduce((sum, event) => sum + event.snoozeCount, 0);
  return { id, runs, snoozes, paid: amountPaid(charges) };
}

/** Takes the summaries oldest first. */
export function streaksOf(summaries: readonly MonthSummary[]) {
  let current = 0;
  let longest = 0;
  for (const { runs } of summaries) {
    runs.forEach((run, index) => {
      current = index === 0 ? current + run : run;
      longest = Math.max(longest, current);
    });
  }
  return { current, longest };
}

export const totalsOf = (summaries: readonly MonthSummary[]) => ({
  snoozes: summaries.reduce((sum, month) => sum + month.snoozes, 0),
  paid: sumMoney(summaries.flatMap((month) => month.paid)),
});

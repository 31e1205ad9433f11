import type { MonthSummary } from '@shared/history/summary';
import { STREAK_SNOOZES } from '@shared/limits';
import { isSpendable, type Credit } from '@shared/model/money';
import type { LiveEvent } from '@shared/model/wakeEvent';
import { canSnooze, missedAt, snoozeEnd, snoozesThatFit } from '@shared/wake/event';
import type { Product } from '@/services/billing';
import type { AccountState } from '@/stores/accountStore';
import { nextAlarm } from '../alarms/upcoming';
import { paidThisMonth, snoozePrice, wouldPassCap } from './prices';

export type SnoozeOffer =
  | { available: false; reason: 'off' | 'used-up' | 'capped' }
  | {
      available: true;
      /** Null for a free snooze. */
      price: Product | null;
      credit: Credit | undefined;
      /** Counting this one. */
      left: number;
      endsStreak: boolean;
      /** When another alarm would ring during this snooze. */
      interruptedAt: number | null;
    };

export function snoozeOffer(
  state: AccountState,
  summaries: readonly MonthSummary[],
  event: LiveEvent,
  now: number,
): SnoozeOffer {
  const { snoozeMode, snoozePriceTier: tier, snoozeMinutes } = event.alarm;
  if (snoozeMode === 'off' || event.mode !== 'real') return { available: false, reason: 'off' };
  if (!canSnooze(event, now)) return { available: false, reason: 'used-up' };

  const price = snoozeMode === 'paid' ? snoozePrice(state.products, tier) : null;
  const credit = state.credits.find((it) => price && it.priceTier === tier && isSpendable(it));
  // A charge is filed under its morning's month, also when the snooze comes after midnight.
  const paid = paidThisMonth(summaries, event.scheduledAt, event.timeZone);
  if (price && !credit && wouldPassCap(state.profile.monthlyCapCents, paid, price)) {
    return { available: false, reason: 'capped' };
  }

  const nextOther = Math.min(
    nextAlarm(state, now, state.watchedZone)?.occurrence.scheduledAt ?? Infinity,
    ...state.live.filter(({ id }) => id !== event.id).map((it) => it.snoozeUntil ?? it.firstRangAt),
  );
  return {
    available: true,
    price,
    credit,
    left: snoozesThatFit(snoozeMinutes, missedAt(event) - now, event.snoozeCount),
    endsStreak: event.snoozeCount === STREAK_SNOOZES,
    interruptedAt: nextOther < snoozeEnd(event, now) ? nextOther : null,
  };
}

import { DAY, HOUR } from '@shared/time/units';
import type { LedgerRow } from '../data/collections';

type Standing = Omit<LedgerRow, 'recheckAt'>;

export const SHORTEST_WAIT = HOUR;
const LONGEST_WAIT = 30 * DAY;
/** The stores try a failed renewal for this long, and may still revive the subscription. */
const BILLING_RETRY = 60 * DAY;
const SNOOZE_REFUND_WATCH = 120 * DAY;

function nextSubscriptionCheck(active: boolean, expiresAt: number, now: number): number | null {
  if (!active) return now < expiresAt + BILLING_RETRY ? now + DAY : null;
  return expiresAt > now ? Math.min(expiresAt, now + DAY) : now + SHORTEST_WAIT;
}

/** Most refunds come early, so the wait grows with the purchase's age. */
function nextRefundCheck({ kind, active, recordedAt }: Standing, now: number): number | null {
  const age = now - recordedAt;
  if (!active || (kind === 'snooze' && age >= SNOOZE_REFUND_WATCH)) return null;
  return now + Math.min(Math.max(age, DAY), LONGEST_WAIT);
}

export const withNextCheck = (row: Standing, now: number): LedgerRow => ({
  ...row,
  recheckAt:
    row.expiresAt === null
      ? nextRefundCheck(row, now)
      : nextSubscriptionCheck(row.active, row.expiresAt, now),
});

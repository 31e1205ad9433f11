import { paymentId } from '@shared/ids';
import { PURCHASE_TIMEOUT } from '@shared/limits';
import { upsert } from '@shared/lists';
import type { PriceTier } from '@shared/model/alarm';
import { isSpendable, type PaidSnooze, type Payment, type Receipt } from '@shared/model/money';
import { canSnooze } from '@shared/wake/event';
import type { AccountState } from '@/stores/accountStore';
import { enqueue } from '../outbox/queue';
import type { Moment, Session } from '../session';
import { applyHappening, findEvent } from '../wake/transitions';
import { snoozePrice } from './prices';

/** A payment comes back only until it is finished, which is long before this many more are made. */
const REMEMBERED_PAYMENTS = 50;

/** Starts the snooze and records its charge together. Null if the event can no longer snooze. */
function snoozeFor(
  state: AccountState,
  eventId: string | undefined,
  payment: Payment,
  moment: Moment,
) {
  const event = findEvent(state, eventId);
  if (!event || !canSnooze(event, moment.now)) return null;
  const snooze: PaidSnooze = {
    wakeEventId: event.id,
    snoozeNumber: event.snoozeCount + 1,
    localDate: event.localDate,
    chargedAt: moment.now,
  };
  const snoozed = { type: 'snoozed' as const, paidCents: payment.amountCents };
  const next = applyHappening(state, event.id, snoozed, moment);
  const charge = { kind: 'charge' as const, value: { ...payment, ...snooze } };
  return { state: { ...next, unfiled: [...next.unfiled, charge] }, snooze };
}

export function spendCredit(
  state: AccountState,
  eventId: string,
  creditId: string,
  moment: Moment,
) {
  const credit = state.credits.find((it) => it.id === creditId && isSpendable(it));
  if (!credit) return state;
  const { spentAt: _unspent, ...payment } = credit;
  const paid = snoozeFor(state, eventId, payment, moment);
  if (!paid) return state;
  const credits = upsert(state.credits, [{ ...credit, spentAt: moment.now }]);
  const { snooze } = paid;
  return enqueue({ ...paid.state, credits }, { kind: 'credit', creditId, snooze });
}

/**
 * Turns a confirmed payment into exactly one snooze or one credit, however often it is reported.
 * The store is told that it is finished only once that has been stored.
 */
export async function acceptPayment(session: Session, receipt: Receipt, tier: PriceTier) {
  const { runtime, services } = session;
  const id = paymentId(receipt.transactionId);
  await session.change((state, moment) => {
    if (state.paymentIds.includes(id)) return state;
    const { amountCents, currency } = snoozePrice(state.products, tier);
    const price = { amountCents, currency };
    const storeTransactionId = receipt.transactionId;
    const payment = { ...price, id, priceTier: tier, storeTransactionId, refundedAt: null };

    // Android stops timers behind the purchase sheet, so the timeout is judged by the clock.
    const { checkout } = runtime.getState();
    const isAwaited =
      checkout?.tier === tier && moment.now - checkout.startedAt <= PURCHASE_TIMEOUT;
    const paid = snoozeFor(state, isAwaited ? checkout.eventId : undefined, payment, moment);
    if (!paid) session.toast('Your payment came through late. It will pay for your next snooze.');

    const credits = paid ? state.credits : upsert([{ ...payment, spentAt: null }], state.credits);
    const paymentIds = [...state.paymentIds, id].slice(-REMEMBERED_PAYMENTS);
    const claim = { receipt, price, snooze: paid?.snooze ?? null };
    return enqueue({ ...(paid?.state ?? state), credits, paymentIds }, { kind: 'purchase', claim });
  });
  // After a sign-out nothing was recorded, so the store must keep it for the account's return.
  if (!session.store.getState().paymentIds.includes(id)) return;
  // If either step fails, the store reports the payment again and this is repeated.
  await session.store
    .save()
    .then(() => services.billing.finish(receipt))
    .catch(session.report);
}

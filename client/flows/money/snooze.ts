import { PURCHASE_TIMEOUT } from '@shared/limits';
import { withoutId } from '@shared/lists';
import type { Credit } from '@shared/model/money';
import type { LiveEvent } from '@shared/model/wakeEvent';
import { snoozeProductId } from '@shared/products';
import { canSnooze } from '@shared/wake/event';
import type { PurchaseFailure } from '@/services/billing';
import { entriesOf } from '@/stores/outboxEntry';
import { callServer, refusalCode } from '../server';
import type { Session } from '../session';
import { within } from '../timing';
import { tell } from '../wake/challenge';
import { findEvent } from '../wake/transitions';
import { snoozeOffer } from './offer';
import { acceptPayment, spendCredit } from './payments';
import { billingFor, refreshPrices, takeInUnfinished } from './store';

type Failure = PurchaseFailure | 'timeout' | 'locked' | 'no-credit';

const FAILURES: Record<Failure, string> = {
  cancelled: 'Purchase cancelled, so the alarm keeps ringing.',
  refused: 'The store refused the payment. You were not charged.',
  offline: 'Paid snooze needs a connection, and there is none.',
  unavailable: "The store isn't available on this device, so there is no paid snooze.",
  pending: 'The payment is waiting for approval. If it goes through, it becomes a credit.',
  timeout: 'The store took too long. If the payment goes through, it becomes a credit.',
  locked: 'Unlock your phone to pay for a snooze.',
  'no-credit': 'That credit is no longer available on this phone.',
};

/** Asked after a slow step: is this checkout still open, and can its event still snooze? */
function watchCheckout({ runtime, store, services }: Session): () => boolean {
  const { checkout } = runtime.getState();
  return () => {
    const event = findEvent(store.getState(), checkout?.eventId);
    const isOpen = runtime.getState().checkout === checkout;
    return isOpen && event !== undefined && canSnooze(event, services.clock.now());
  };
}

async function payByCredit(
  session: Session,
  event: LiveEvent,
  credit: Credit,
): Promise<Failure | null> {
  const { store } = session;
  const isStillWanted = watchCheckout(session);
  const phoneId = store.getState().phoneId ?? session.services.chance.uuid();
  await session.change((state) => ({ ...state, phoneId }));
  const unverified = entriesOf(store.getState().outbox, 'purchase').find(
    ({ claim }) => claim.receipt.transactionId === credit.storeTransactionId,
  );
  try {
    if (unverified) await callServer(session, 'verifyPurchase', unverified.claim);
    await callServer(session, 'holdCredit', { creditId: credit.id, phoneId });
  } catch (error) {
    if (!['credit-unavailable', 'receipt-invalid'].includes(refusalCode(error))) return 'offline';
    await session.change((state) => ({ ...state, credits: withoutId(state.credits, credit.id) }));
    return 'no-credit';
  }
  if (!isStillWanted()) return null;
  await session.change((state, moment) => spendCredit(state, event.id, credit.id, moment));
  return null;
}

async function payAtStore(session: Session, event: LiveEvent): Promise<Failure | null> {
  const tier = event.alarm.snoozePriceTier;
  const isStillWanted = watchCheckout(session);
  if (session.store.getState().products.length === 0) await refreshPrices(session);
  // A payment left unfinished pays for this snooze, and Play would not sell another meanwhile.
  await takeInUnfinished(session, snoozeProductId(tier)).catch(() => undefined);
  if (!isStillWanted()) return null;

  const result = await billingFor(session).buySnooze(tier);
  if (result.outcome !== 'purchased') return result.outcome;
  await acceptPayment(session, result.purchase.receipt, tier);
  return null;
}

async function pay(session: Session, event: LiveEvent, credit?: Credit): Promise<Failure | null> {
  const { runtime, services } = session;
  const startCheckout = () => {
    const startedAt = services.clock.now();
    runtime.setState({
      checkout: { eventId: event.id, tier: event.alarm.snoozePriceTier, startedAt },
    });
  };
  if (!runtime.getState().online) return 'offline';
  startCheckout();
  if (!credit && runtime.getState().system.locked) {
    if (!(await services.systemAlarm.requestUnlock().catch(() => false))) return 'locked';
    startCheckout();
  }
  const paying = credit ? payByCredit(session, event, credit) : payAtStore(session, event);
  const failure = await within(services.clock, PURCHASE_TIMEOUT, paying);
  const isSnoozing = findEvent(session.store.getState(), event.id)?.status === 'snoozing';
  if (failure !== undefined || isSnoozing) return failure ?? null;
  return credit ? 'offline' : 'timeout';
}

/** Whatever stands in the way of a snooze, the alarm rings on and a toast says why. */
export async function snooze(session: Session, eventId: string): Promise<void> {
  const { store, history, runtime, services } = session;
  const event = findEvent(store.getState(), eventId);
  if (!event || runtime.getState().checkout) return;
  const { summaries } = history.index.getState();
  const offer = snoozeOffer(store.getState(), summaries, event, services.clock.now());
  if (!offer.available) return;
  if (!offer.price) return tell(session, eventId, { type: 'snoozed', paidCents: 0 });
  try {
    const failure = await pay(session, event, offer.credit);
    if (failure) session.toast(FAILURES[failure]);
  } finally {
    runtime.setState({ checkout: null });
  }
}

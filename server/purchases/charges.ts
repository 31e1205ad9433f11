import {
  snoozeChargeSchema,
  type Credit,
  type PaidSnooze,
  type Payment,
} from '@shared/model/money';
import type { Transaction } from 'firebase-admin/firestore';
import { chargesOf, creditsOf, synced, wakeEventsOf } from '../data/collections';
import { read } from '../data/read';
import type { Call } from '../http/handler';

// Each of these reads before it writes, so it must be the first write of its transaction.

export type Buyer = Pick<Call, 'db' | 'now' | 'userId'>;

export async function readPayment(tx: Transaction, { db, userId }: Buyer, id: string) {
  const [charge, credit] = await read(
    tx,
    chargesOf(db, userId).doc(id),
    creditsOf(db, userId).doc(id),
  );
  return { charge, credit };
}

async function addToPaidAmount(tx: Transaction, buyer: Buyer, wakeEventId: string, cents: number) {
  const ref = wakeEventsOf(buyer.db, buyer.userId).doc(wakeEventId);
  const [event] = await read(tx, ref);
  const paid = { paidAmountCents: (event?.paidAmountCents ?? 0) + cents };
  // Until its owner backs the event up, the amount stands alone and stays out of the phones' feed.
  tx.set(ref, event?.status ? synced(paid) : paid, { merge: true });
}

export async function chargePayment(
  tx: Transaction,
  buyer: Buyer,
  payment: Payment,
  snooze: PaidSnooze,
): Promise<void> {
  await addToPaidAmount(tx, buyer, snooze.wakeEventId, payment.amountCents);
  const charge = snoozeChargeSchema.parse({ ...payment, ...snooze });
  tx.create(chargesOf(buyer.db, buyer.userId).doc(charge.id), synced(charge));
}

export async function chargeCredit(
  tx: Transaction,
  buyer: Buyer,
  credit: Credit,
  snooze: PaidSnooze,
): Promise<void> {
  await chargePayment(tx, buyer, credit, snooze);
  const ref = creditsOf(buyer.db, buyer.userId).doc(credit.id);
  tx.update(ref, synced({ spentAt: snooze.chargedAt }));
}

export async function refundPayment(tx: Transaction, buyer: Buyer, id: string): Promise<void> {
  const { db, now, userId } = buyer;
  const { charge, credit } = await readPayment(tx, buyer, id);
  const refund = synced({ refundedAt: now() });
  if (charge) {
    await addToPaidAmount(tx, buyer, charge.wakeEventId, -charge.amountCents);
    tx.update(chargesOf(db, userId).doc(id), refund);
  }
  if (credit) tx.update(creditsOf(db, userId).doc(id), refund);
}

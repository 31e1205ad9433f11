import { Refusal } from '@shared/api/refusals';
import type { ResultOf } from '@shared/api/requests';
import { paymentId } from '@shared/ids';
import type { Payment, PurchaseClaim } from '@shared/model/money';
import { isSpendable } from '@shared/model/money';
import { listPrice } from '@shared/products';
import type { Transaction } from 'firebase-admin/firestore';
import { requireProfile } from '../account/profile';
import { creditsOf, ledger, synced, users } from '../data/collections';
import { read } from '../data/read';
import type { StorePurchase } from '../services/types';
import { chargeCredit, chargePayment, readPayment, type Buyer } from './charges';
import { withNextCheck } from './recheckTimes';

type SnoozeClaim = PurchaseClaim & Pick<Payment, 'priceTier'>;

async function recordFirst(tx: Transaction, buyer: Buyer, payment: Payment, claim: SnoozeClaim) {
  const { db, userId } = buyer;
  const { receipt, snooze } = claim;
  if (snooze) await chargePayment(tx, buyer, payment, snooze);
  else tx.create(creditsOf(db, userId).doc(payment.id), synced({ ...payment, spentAt: null }));

  const recordedAt = buyer.now();
  const row = { receipt, userId, recordedAt, active: true, expiresAt: null };
  tx.create(ledger(db).doc(payment.id), withNextCheck({ ...row, kind: 'snooze' }, recordedAt));
  return snooze ? 'charge' : 'credit';
}

/** A payment can be reported as a credit before the snooze that it bought is. */
async function recordReplay(tx: Transaction, buyer: Buyer, { id }: Payment, claim: SnoozeClaim) {
  const { charge, credit } = await readPayment(tx, buyer, id);
  if (charge) return 'charge';
  if (!claim.snooze || !credit || !isSpendable(credit)) return 'credit';
  await chargeCredit(tx, buyer, credit, claim.snooze);
  return 'charge';
}

/** Records a confirmed snooze payment once, as a charge or as a credit. */
export function claimSnooze(
  claim: SnoozeClaim,
  purchase: StorePurchase,
  buyer: Buyer,
): Promise<ResultOf<'verifyPurchase'>> {
  const { db, userId } = buyer;
  const payment: Payment = {
    ...(purchase.price ?? claim.price ?? listPrice(claim.priceTier)),
    // The store's spelling of the id, so that another spelling cannot count a second time.
    id: paymentId(purchase.originalId),
    storeTransactionId: purchase.originalId,
    priceTier: claim.priceTier,
    refundedAt: null,
  };

  return db.runTransaction(async (tx) => {
    const [profile, row] = await read(tx, users(db).doc(userId), ledger(db).doc(payment.id));
    const { accountToken, proStatus } = requireProfile(profile);
    const isOwn = row ? row.userId === userId : purchase.accountToken === accountToken;
    if (!isOwn) throw new Refusal('receipt-foreign');
    if (!row && purchase.refunded) throw new Refusal('receipt-invalid');
    const record = row ? recordReplay : recordFirst;
    return { recorded: await record(tx, buyer, payment, claim), proStatus };
  });
}

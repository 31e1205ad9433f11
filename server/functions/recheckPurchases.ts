import type { Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { LedgerRow } from '../data/collections';
import { forEachDocument } from '../data/pages';
import { purchasesDue } from '../data/queries';
import { refundPayment } from '../purchases/charges';
import { proRowId, saveProRow } from '../purchases/entitlement';
import { SHORTEST_WAIT, withNextCheck } from '../purchases/recheckTimes';
import { errorDetails } from '../services/errorDetails';
import type { Services, StorePurchase } from '../services/types';

type Entry = QueryDocumentSnapshot<LedgerRow>;

function standing(entry: Entry, purchase: StorePurchase | null, now: number) {
  const { kind, active, expiresAt } = entry.data();
  // A store forgets old receipts. What was paid for then stands, and runs out when it was due to.
  if (!purchase) return { active: active && now < (expiresAt ?? Infinity), expiresAt };
  if (kind === 'snooze') return { active: active && purchase.active, expiresAt };
  const boughtByAnother = proRowId(purchase) !== entry.id;
  if (boughtByAnother) return { active: false, expiresAt };
  return { active: purchase.active, expiresAt: purchase.expiresAt };
}

/** A restore or a deletion may have overtaken the store's answer, and then knows better. */
const unlessChanged = (entry: Entry, write: (tx: Transaction) => unknown) =>
  entry.ref.firestore.runTransaction(async (tx) => {
    if ((await tx.get(entry.ref)).updateTime?.isEqual(entry.updateTime)) await write(tx);
  });

async function recheck(entry: Entry, { db, now, stores }: Services): Promise<void> {
  const before = entry.data();
  if (before.userId === null) return;
  const buyer = { db, now, userId: before.userId };
  const purchase = await stores[before.receipt.store].lookUp(before.receipt);
  const row = withNextCheck({ ...before, ...standing(entry, purchase, now()) }, now());
  const changed = row.active !== before.active || row.expiresAt !== before.expiresAt;

  await unlessChanged(entry, async (tx) => {
    if (changed && row.kind === 'pro') return saveProRow(tx, buyer, entry.id, row);
    if (changed) await refundPayment(tx, buyer, entry.id);
    return tx.set(entry.ref, row);
  });
}

/** Asks the stores about renewals, expiry and refunds. A store's silence is never a lapse. */
export const recheckPurchases = (
  services: Services,
  purchases: Query<LedgerRow> = purchasesDue(services.db, services.now()),
): Promise<void> =>
  forEachDocument(purchases, (entry) =>
    recheck(entry, services).catch((error: unknown) => {
      services.logError('A purchase could not be re-checked', errorDetails(error));
      const recheckAt = services.now() + SHORTEST_WAIT;
      return unlessChanged(entry, (tx) => tx.update(entry.ref, { recheckAt }));
    }),
  );

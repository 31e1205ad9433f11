import { Refusal } from '@shared/api/refusals';
import type { Receipt } from '@shared/model/money';
import type { ProStatus } from '@shared/model/user';
import { ledger } from '../data/collections';
import { usersWithToken } from '../data/queries';
import { read } from '../data/read';
import type { StorePurchase } from '../services/types';
import type { Buyer } from './charges';
import { proRowId, saveProRow } from './entitlement';
import { withNextCheck } from './recheckTimes';

/**
 * Pro belongs to the account that bought it. Once that is deleted, or if there never was one (a
 * code redeemed in the store), it goes to the first account that restores it.
 */
export async function claimPro(
  receipt: Receipt,
  purchase: StorePurchase,
  buyer: Buyer,
): Promise<ProStatus> {
  const { db, now, userId } = buyer;
  const id = proRowId(purchase);
  const [boughtBy] = (await usersWithToken(db, purchase.accountToken).get()).docs;

  return db.runTransaction(async (tx) => {
    const [known] = await read(tx, ledger(db).doc(id));
    const ownerId = known?.userId ?? boughtBy?.id ?? userId;
    if (ownerId !== userId) throw new Refusal('receipt-foreign');
    if (!known && purchase.refunded) throw new Refusal('receipt-invalid');

    const { active, expiresAt } = purchase;
    const row = { receipt, userId, recordedAt: known?.recordedAt ?? now(), active, expiresAt };
    return saveProRow(tx, buyer, id, withNextCheck({ ...row, kind: 'pro' }, now()));
  });
}

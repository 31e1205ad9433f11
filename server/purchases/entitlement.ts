import { derivedId } from '@shared/ids';
import type { ProStatus, User } from '@shared/model/user';
import { publishSchedule } from '@shared/partner/publish';
import { planOfProduct } from '@shared/products';
import type { Transaction } from 'firebase-admin/firestore';
import { readAccount } from '../account/profile';
import { ledger, statuses, users, type LedgerRow } from '../data/collections';
import { liveAlarms, proPurchasesBy } from '../data/queries';
import { readMatches } from '../data/read';
import type { StorePurchase } from '../services/types';
import type { Buyer } from './charges';

/** Apple keeps the original id when another account subscribes again, so the token is part of it. */
export const proRowId = ({ originalId, accountToken }: StorePurchase): string =>
  derivedId('pro', originalId, accountToken ?? '');

function entitlementFrom(rows: LedgerRow[]): Pick<User, 'proStatus' | 'proExpiresAt'> {
  const active = rows.filter((row) => row.active);
  if (active.length === 0) return { proStatus: 'none', proExpiresAt: null };
  if (active.some((row) => planOfProduct(row.receipt.productId) === 'lifetime')) {
    return { proStatus: 'lifetime', proExpiresAt: null };
  }
  const proExpiresAt = Math.max(...active.map((row) => row.expiresAt ?? 0));
  return { proStatus: 'subscription', proExpiresAt };
}

/** Stores a Pro purchase, and sets the account's status from all of those that it holds. */
export async function saveProRow(
  tx: Transaction,
  { db, now, userId }: Buyer,
  id: string,
  row: LedgerRow,
): Promise<ProStatus> {
  const { user: before, status } = await readAccount(tx, db, userId);
  const held = await proPurchasesBy(db, userId).get();
  const others = held.docs.filter((other) => other.id !== id).map((other) => other.data());
  const entitlement = entitlementFrom([...others, row]);
  const user = { ...before, ...entitlement };

  if (user.proStatus !== before.proStatus) {
    const alarms = await readMatches(liveAlarms(db, userId));
    const publication = { user, alarms, changes: [], signedOutAt: status.signedOut ? now() : null };
    tx.set(statuses(db).doc(userId), publishSchedule(status, publication, now()));
  }
  tx.update(users(db).doc(userId), entitlement);
  tx.set(ledger(db).doc(id), row);
  return user.proStatus;
}

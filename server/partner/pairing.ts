import { derivedId } from '@shared/ids';
import type { User } from '@shared/model/user';
import { freshSnapshot } from '@shared/partner/publish';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readAccount, type Account } from '../account/profile';
import { inboxOf, pairings, statuses, users } from '../data/collections';
import { challengesWith } from '../data/queries';
import type { Services } from '../services/types';

/** A pairing's id follows from its code, so one read finds it and no two can share a code. */
export const pairingWithCode = (db: Firestore, code: string) =>
  pairings(db).doc(derivedId('pairing', code));

/** Starts the status afresh, so that no partner sees mornings from before their pairing. */
export function setPartner(
  tx: Transaction,
  { db, now }: Services,
  { user, status }: Account,
  link: Pick<User, 'pairingId' | 'partnerId'>,
): void {
  tx.update(users(db).doc(user.id), { ...link, invite: null });
  tx.set(statuses(db).doc(user.id), freshSnapshot({ ...user, ...link }, now(), status));
}

/** Ends the user's pairing, if any, with the questions and waiting messages of both people. */
export async function endPairing(tx: Transaction, services: Services, user: User): Promise<void> {
  if (!user.pairingId || !user.partnerId) return;
  const { db } = services;
  const memberIds = [user.id, user.partnerId];
  const accounts = await Promise.all(memberIds.map((id) => readAccount(tx, db, id)));
  const leftovers = await Promise.all([
    challengesWith(db, user.id).get(),
    ...memberIds.map((id) => inboxOf(db, id).get()),
  ]);

  for (const found of leftovers) found.forEach(({ ref }) => tx.delete(ref));
  for (const account of accounts) {
    setPartner(tx, services, account, { pairingId: null, partnerId: null });
  }
  tx.update(pairings(db).doc(user.pairingId), { state: 'ended' });
}

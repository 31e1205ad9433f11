import { retireLogins } from '../account/logins';
import { rateLimits, statuses, users } from '../data/collections';
import { forEachDocument } from '../data/pages';
import { nudgesWith, pairingsWith, purchasesBy } from '../data/queries';
import { read } from '../data/read';
import type { Handler } from '../http/handler';
import { endPairing } from '../partner/pairing';

export const deleteAccount: Handler<'deleteAccount'> = async ({ appleAuthorizationCode }, call) => {
  const { db, userId } = call;
  const profile = users(db).doc(userId);
  // First, so that an outage at Apple leaves the account whole for another try.
  if (appleAuthorizationCode) await call.appleSignIn.revoke(appleAuthorizationCode);
  await retireLogins(call);

  // Without the profile nothing new can be written, so the sweep that follows misses nothing.
  await db.runTransaction(async (tx) => {
    const [user] = await read(tx, profile);
    if (user) await endPairing(tx, call, user);
    tx.delete(profile).delete(statuses(db).doc(userId)).delete(rateLimits(db).doc(userId));
  });

  await Promise.all([
    db.recursiveDelete(profile),
    forEachDocument(nudgesWith(db, userId), ({ ref }) => ref.delete()),
    forEachDocument(pairingsWith(db, userId), ({ ref }) => ref.delete()),
    // Ledger rows stay, so that their receipts cannot be counted again.
    forEachDocument(purchasesBy(db, userId), ({ ref }) =>
      ref.update({ userId: null, recheckAt: null }),
    ),
  ]);
};

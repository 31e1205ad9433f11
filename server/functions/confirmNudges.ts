import { MINUTE } from '@shared/time/units';
import { readProfile } from '../account/profile';
import { nudges, synced } from '../data/collections';
import { forEachDocument } from '../data/pages';
import { inboxBefore } from '../data/queries';
import { read } from '../data/read';
import type { Handler } from '../http/handler';

/** Long enough for the user's other phone to hear the message too. */
const INBOX_LIFETIME = 5 * MINUTE;

export const confirmNudges: Handler<'confirmNudges'> = async ({ ids }, { db, now, userId }) => {
  await db.runTransaction(async (tx) => {
    await readProfile(tx, db, userId);
    for (const nudge of await read(tx, ...ids.map((id) => nudges(db).doc(id)))) {
      if (nudge?.toUserId !== userId || nudge.deliveredAt !== null) continue;
      tx.update(nudges(db).doc(nudge.id), synced({ deliveredAt: now() }));
    }
  });
  await forEachDocument(inboxBefore(db, userId, now() - INBOX_LIFETIME), ({ ref }) => ref.delete());
};

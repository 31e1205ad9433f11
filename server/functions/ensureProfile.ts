import { randomUUID } from 'node:crypto';
import { displayNameSchema, newUser } from '@shared/model/user';
import { freshSnapshot } from '@shared/partner/publish';
import { cleanLine } from '@shared/text';
import { requireCurrentLogin } from '../account/logins';
import { statuses, users } from '../data/collections';
import { read } from '../data/read';
import type { Handler } from '../http/handler';
import { requireKnownZone, requireValid } from '../http/input';

export const ensureProfile: Handler<'ensureProfile'> = async (request, call) => {
  const { db, now, userId } = call;
  const displayName = requireValid(displayNameSchema, cleanLine(request.displayName));
  requireKnownZone(request.timeZone);

  return db.runTransaction(async (tx) => {
    const [stored] = await read(tx, users(db).doc(userId));
    // After the read: a deletion retires the logins before it removes the profile.
    await requireCurrentLogin(call);
    if (stored) return stored;

    const user = newUser({
      id: userId,
      displayName,
      timeZone: request.timeZone,
      accountToken: randomUUID(),
      createdAt: now(),
    });
    tx.set(users(db).doc(userId), user);
    tx.set(statuses(db).doc(userId), freshSnapshot(user, user.createdAt));
    return user;
  });
};

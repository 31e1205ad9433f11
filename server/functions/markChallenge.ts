import { requireProfile } from '../account/profile';
import { challenges, users } from '../data/collections';
import { read } from '../data/read';
import type { Handler } from '../http/handler';

export const markChallenge: Handler<'markChallenge'> = (mark, { db, userId }) =>
  db.runTransaction(async (tx) => {
    const ref = challenges(db).doc(mark.id);
    const [profile, challenge] = await read(tx, users(db).doc(userId), ref);
    requireProfile(profile);
    if (challenge?.targetUserId !== userId) return;
    tx.update(ref, {
      askedAt: challenge.askedAt ?? mark.askedAt ?? mark.answeredAt,
      answeredAt: challenge.answeredAt ?? mark.answeredAt,
    });
  });

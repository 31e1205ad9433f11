import { requireProfile } from '../account/profile';
import { challenges, users } from '../data/collections';
import { read } from '../data/read';
import type { Handler } from '../http/handler';

export const withdrawChallenge: Handler<'withdrawChallenge'> = ({ id }, { db, userId }) =>
  db.runTransaction(async (tx) => {
    const ref = challenges(db).doc(id);
    const [profile, challenge] = await read(tx, users(db).doc(userId), ref);
    requireProfile(profile);
    if (challenge?.authorId === userId) tx.delete(ref);
  });

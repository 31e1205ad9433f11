import { Refusal } from '@shared/api/refusals';
import { isSpendable } from '@shared/model/money';
import { DAY } from '@shared/time/units';
import { requireProfile } from '../account/profile';
import { creditsOf, synced, users } from '../data/collections';
import { read } from '../data/read';
import type { Handler } from '../http/handler';

export const holdCredit: Handler<'holdCredit'> = ({ creditId, phoneId }, { db, now, userId }) =>
  db.runTransaction(async (tx) => {
    const ref = creditsOf(db, userId).doc(creditId);
    const [profile, credit] = await read(tx, users(db).doc(userId), ref);
    requireProfile(profile);
    if (!credit || !isSpendable(credit)) throw new Refusal('credit-unavailable');
    const { hold } = credit;
    if (hold && hold.phoneId !== phoneId && now() < hold.until) {
      throw new Refusal('credit-unavailable', hold.until);
    }
    tx.update(ref, synced({ hold: { phoneId, until: now() + DAY } }));
  });

import { countAttempt } from '../account/hourlyLimit';
import { requireProfile } from '../account/profile';
import { rateLimits, users } from '../data/collections';
import { read } from '../data/read';
import type { Handler } from '../http/handler';

const CRASH_REPORTS = { max: 10, refusal: 'rate-limited' } as const;

export const reportCrash: Handler<'reportCrash'> = async (crash, { db, now, userId, logError }) => {
  const limitsRef = rateLimits(db).doc(userId);
  const { accountToken } = await db.runTransaction(async (tx) => {
    const [profile, limits] = await read(tx, users(db).doc(userId), limitsRef);
    const user = requireProfile(profile);
    tx.set(limitsRef, { ...limits, crashes: countAttempt(CRASH_REPORTS, now(), limits?.crashes) });
    return user;
  });
  // The log outlives an account, and its token leads nowhere once the profile is gone.
  logError('The app crashed', { ...crash, accountToken });
};

import { Refusal, type RefusalCode } from '@shared/api/refusals';
import { WRONG_CODES_PER_HOUR } from '@shared/limits';
import { normalizeInviteCode } from '@shared/text';
import { countAttempt } from '../account/hourlyLimit';
import { readAccount } from '../account/profile';
import { rateLimits } from '../data/collections';
import { read } from '../data/read';
import type { Handler } from '../http/handler';
import { pairingWithCode, setPartner } from '../partner/pairing';

const WRONG_CODES = { max: WRONG_CODES_PER_HOUR, refusal: 'too-many-tries' } as const;

export const joinInvite: Handler<'joinInvite'> = async ({ code, requestId }, call) => {
  const { db, now, userId } = call;
  const pairingRef = pairingWithCode(db, normalizeInviteCode(code));
  const limitsRef = rateLimits(db).doc(userId);
  const pairingId = pairingRef.id;

  const outcome = await db.runTransaction(async (tx) => {
    const joiner = await readAccount(tx, db, userId);
    const [pairing, limits] = await read(tx, pairingRef, limitsRef);
    const isRetry = pairing?.joinRequestId === requestId && pairing.userB === userId;
    if (isRetry && pairing.state === 'active') return { pairingId, partnerId: pairing.userA };

    const wrongCodes = countAttempt(WRONG_CODES, now(), limits?.wrongCodes);
    // Returned, since throwing would roll the count back.
    const wrongCode = (reason: RefusalCode) => {
      tx.set(limitsRef, { ...limits, wrongCodes });
      return new Refusal(reason);
    };
    if (!pairing) return wrongCode('code-unknown');
    if (pairing.userA === userId) throw new Refusal('code-own');
    if (pairing.userB) return wrongCode('code-used');
    if (joiner.user.pairingId) throw new Refusal('already-paired');
    const isOpen = pairing.state === 'pending' && now() < pairing.inviteExpiresAt;
    if (!isOpen) return wrongCode('code-expired');

    const inviter = await readAccount(tx, db, pairing.userA);
    // The inviter has since made another invite, or joined someone else's.
    if (inviter.user.invite?.code !== pairing.inviteCode) return wrongCode('code-expired');

    setPartner(tx, call, joiner, { pairingId, partnerId: pairing.userA });
    setPartner(tx, call, inviter, { pairingId, partnerId: userId });
    tx.update(pairingRef, {
      state: 'active',
      userB: userId,
      memberIds: [pairing.userA, userId],
      joinRequestId: requestId,
    });
    const ownInvite = joiner.user.invite;
    if (ownInvite) tx.update(pairingWithCode(db, ownInvite.code), { state: 'ended' });
    return { pairingId, partnerId: pairing.userA };
  });

  if (outcome instanceof Refusal) throw outcome;
  return outcome;
};

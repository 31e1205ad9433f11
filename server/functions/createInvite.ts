import { randomInt } from 'node:crypto';
import { Refusal } from '@shared/api/refusals';
import { INVITE_LIFETIME } from '@shared/limits';
import { INVITE_ALPHABET, INVITE_CODE_LENGTH } from '@shared/partner/invite';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readProfile } from '../account/profile';
import { users } from '../data/collections';
import type { Handler } from '../http/handler';
import { pairingWithCode } from '../partner/pairing';

const randomCharacter = () => INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length));

async function unusedCode(tx: Transaction, db: Firestore): Promise<string> {
  const code = Array.from({ length: INVITE_CODE_LENGTH }, randomCharacter).join('');
  return (await tx.get(pairingWithCode(db, code))).exists ? unusedCode(tx, db) : code;
}

export const createInvite: Handler<'createInvite'> = (_, { db, now, userId }) =>
  db.runTransaction(async (tx) => {
    const user = await readProfile(tx, db, userId);
    const createdAt = now();
    if (user.pairingId) throw new Refusal('already-paired');
    if (user.invite && user.invite.expiresAt > createdAt) return user.invite;

    const invite = { code: await unusedCode(tx, db), expiresAt: createdAt + INVITE_LIFETIME };
    const pairing = pairingWithCode(db, invite.code);
    tx.create(pairing, {
      id: pairing.id,
      userA: userId,
      userB: null,
      memberIds: [userId],
      inviteCode: invite.code,
      inviteExpiresAt: invite.expiresAt,
      state: 'pending',
      joinRequestId: null,
      createdAt,
    });
    tx.update(users(db).doc(userId), { invite });
    return invite;
  });

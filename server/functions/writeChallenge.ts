import { Refusal } from '@shared/api/refusals';
import { MAX_QUEUED_QUESTIONS } from '@shared/limits';
import { sortedBy } from '@shared/lists';
import { partnerChallengeSchema } from '@shared/model/partner';
import { hasPro } from '@shared/model/user';
import { cleanLine } from '@shared/text';
import { requireProfile } from '../account/profile';
import { challenges, users } from '../data/collections';
import { challengesBy } from '../data/queries';
import { read, readMatches } from '../data/read';
import type { Handler } from '../http/handler';
import { requireValid } from '../http/input';

/** Both phones read every question at launch, so few of the asked ones are kept. */
const ASKED_KEPT = 5;

export const writeChallenge: Handler<'writeChallenge'> = (request, { db, now, userId }) =>
  db.runTransaction(async (tx) => {
    const ref = challenges(db).doc(request.id);
    const [profile, existing] = await read(tx, users(db).doc(userId), ref);
    const author = requireProfile(profile);
    if (existing?.authorId === userId) return partnerChallengeSchema.parse(existing);
    if (existing) throw new Refusal('bad-request');
    if (!hasPro(author)) throw new Refusal('pro-required');
    if (!author.partnerId) throw new Refusal('not-paired');

    const written = await readMatches(challengesBy(db, userId));
    const asked = written.filter(({ askedAt }) => askedAt !== null);
    if (written.length - asked.length >= MAX_QUEUED_QUESTIONS) throw new Refusal('queue-full');

    const challenge = requireValid(partnerChallengeSchema, {
      ...request,
      question: cleanLine(request.question),
      authorId: userId,
      targetUserId: author.partnerId,
      createdAt: now(),
      askedAt: null,
      answeredAt: null,
    });
    // Changes nothing, but keeps the count above true: see readMatches.
    tx.update(users(db).doc(userId), { id: userId });
    tx.create(ref, { ...challenge, memberIds: [userId, author.partnerId] });
    for (const { id } of sortedBy(asked, (it) => it.createdAt).slice(0, -ASKED_KEPT)) {
      tx.delete(challenges(db).doc(id));
    }
    return challenge;
  });

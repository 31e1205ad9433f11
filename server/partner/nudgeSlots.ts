import { Refusal } from '@shared/api/refusals';
import type { RequestOf } from '@shared/api/requests';
import { withoutId } from '@shared/lists';
import { nudgeSchema, type Nudge } from '@shared/model/partner';
import { isLive } from '@shared/model/wakeEvent';
import { deriveMornings } from '@shared/partner/mornings';
import { NUDGE_MESSAGES, nudgeAllowance } from '@shared/partner/nudges';
import { DAY, SECOND } from '@shared/time/units';
import { requireProfile } from '../account/profile';
import { nudges, rateLimits, statuses, users, type NudgeSlot } from '../data/collections';
import { read } from '../data/read';
import type { Call } from '../http/handler';

export const PUSH_TIMEOUT = 3 * SECOND;
/** By now the call that took a slot has finished or died, so its retry may take over. */
const SLOT_LEASE = 2 * PUSH_TIMEOUT;

/** A slot whose call died counts against other nudges, since its push may have gone out. */
function withSlot(taken: readonly NudgeSlot[], slot: NudgeSlot): NudgeSlot[] {
  const others = withoutId(taken, slot.id).filter(({ sentAt }) => sentAt > slot.sentAt - DAY);
  const { left, readyAt } = nudgeAllowance(others, slot.wakeEventId);
  if (left === 0) throw new Refusal('nudge-limit');
  const earlierTry = taken.find(({ id }) => id === slot.id);
  const retryAt = Math.max(readyAt, earlierTry ? earlierTry.sentAt + SLOT_LEASE : 0);
  if (slot.sentAt < retryAt) throw new Refusal('nudge-cooldown', retryAt);
  return [...others, slot];
}

/** Checks that a nudge may go and takes its slot, or finds that it has gone already. */
export const reserveNudge = (
  { id, wakeEventId, messageId }: RequestOf<'sendNudge'>,
  { db, now, userId }: Call,
): Promise<{ nudge: Nudge; alreadySent: boolean }> =>
  db.runTransaction(async (tx) => {
    const limitsRef = rateLimits(db).doc(userId);
    const [profile, limits] = await read(tx, statuses(db).doc(userId), limitsRef);
    const sender = requireProfile(profile);
    const taken = limits?.nudges ?? [];
    if (taken.some((slot) => slot.id === id)) {
      const [sent] = await read(tx, nudges(db).doc(id));
      if (sent?.fromUserId === userId) return { nudge: nudgeSchema.parse(sent), alreadySent: true };
    }

    const [sleeper] = sender.partnerId ? await read(tx, statuses(db).doc(sender.partnerId)) : [];
    if (!sleeper) throw new Refusal('not-paired');
    const slot = { id, wakeEventId, sentAt: now() };
    const morning = deriveMornings(sleeper, slot.sentAt).find((it) => it.id === wakeEventId);
    if (!morning || !isLive(morning)) throw new Refusal('not-ringing');
    if (sleeper.nudgesMuted) throw new Refusal('nudges-muted');

    tx.set(limitsRef, { ...limits, nudges: withSlot(taken, slot) });
    const nudge = {
      ...slot,
      fromUserId: userId,
      toUserId: sleeper.userId,
      fromName: sender.displayName,
      message: NUDGE_MESSAGES[messageId],
      localDate: morning.localDate,
      deliveredAt: null,
    };
    return { nudge, alreadySent: false };
  });

export const releaseNudge = (id: string, { db, userId }: Call): Promise<void> =>
  db.runTransaction(async (tx) => {
    const limitsRef = rateLimits(db).doc(userId);
    const [limits] = await read(tx, limitsRef);
    if (limits?.nudges) tx.update(limitsRef, { nudges: withoutId(limits.nudges, id) });
  });

import { Refusal } from '@shared/api/refusals';
import type { RequestOf } from '@shared/api/requests';
import { withoutId } from '@shared/lists';
import { nudgeSchema, type Nudge, type StatusSnapshot } from '@shared/model/partner';
import { isLive } from '@shared/model/wakeEvent';
import { deriveMornings } from '@shared/partner/mornings';
import { NUDGE_MESSAGES, nudgeAllowance } from '@shared/partner/nudges';
import { DAY, SECOND } from '@shared/time/units';
import { FieldValue } from 'firebase-admin/firestore';
import { requireProfile } from '../account/profile';
import { nudges, pairings, statuses, type NudgeSlot } from '../data/collections';
import { optimistically } from '../data/optimistically';
import { read } from '../data/read';
import type { Call } from '../http/handler';

export interface Reservation {
  nudge: Nudge;
  pairingId: string;
  alreadySent: boolean;
}

export const PUSH_TIMEOUT = 3 * SECOND;
/** By now the call that took a slot has finished or died, so its retry may take over. */
const SLOT_LEASE = 2 * PUSH_TIMEOUT;

const slotOf = ({ id, wakeEventId, sentAt }: Nudge): NudgeSlot => ({ id, wakeEventId, sentAt });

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

function draftNudge(
  { id, wakeEventId, messageId }: RequestOf<'sendNudge'>,
  sender: StatusSnapshot,
  sleeper: StatusSnapshot,
  sentAt: number,
): Nudge {
  const morning = deriveMornings(sleeper, sentAt).find((it) => it.id === wakeEventId);
  if (!morning || !isLive(morning)) throw new Refusal('not-ringing');
  if (sleeper.nudgesMuted) throw new Refusal('nudges-muted');
  return {
    id,
    wakeEventId,
    sentAt,
    fromUserId: sender.userId,
    toUserId: sleeper.userId,
    fromName: sender.displayName,
    message: NUDGE_MESSAGES[messageId],
    localDate: morning.localDate,
    deliveredAt: null,
  };
}

/**
 * Checks that a nudge may go and takes its slot, or finds that it has gone already. The slots are
 * on the pairing, so one precondition covers both the limits and an unpairing.
 */
export const reserveNudge = (request: RequestOf<'sendNudge'>, { db, now, userId }: Call) =>
  optimistically(async (): Promise<Reservation> => {
    const sender = requireProfile((await statuses(db).doc(userId).get()).data());
    const { pairingId, partnerId } = sender;
    if (!pairingId || !partnerId) throw new Refusal('not-paired');
    const [document, [sleeper]] = await Promise.all([
      pairings(db).doc(pairingId).get(),
      read(db, statuses(db).doc(partnerId)),
    ]);
    const pairing = document.data();
    if (pairing?.state !== 'active' || !sleeper) throw new Refusal('not-paired');

    const taken = pairing.nudgeSlots?.[userId] ?? [];
    if (taken.some(({ id }) => id === request.id)) {
      const [sent] = await read(db, nudges(db).doc(request.id));
      if (sent?.fromUserId === userId) {
        return { nudge: nudgeSchema.parse(sent), pairingId, alreadySent: true };
      }
    }

    const nudge = draftNudge(request, sender, sleeper, now());
    await document.ref.update(`nudgeSlots.${userId}`, withSlot(taken, slotOf(nudge)), {
      lastUpdateTime: document.updateTime,
    });
    return { nudge, pairingId, alreadySent: false };
  });

export async function releaseNudge({ nudge, pairingId }: Reservation, { db }: Call): Promise<void> {
  const withoutSlot = FieldValue.arrayRemove(slotOf(nudge));
  await pairings(db).doc(pairingId).update(`nudgeSlots.${nudge.fromUserId}`, withoutSlot);
}

import { Refusal } from '@shared/api/refusals';
import type { Nudge } from '@shared/model/partner';
import { inboxOf, nudges, pairings, synced } from '../data/collections';
import { optimistically } from '../data/optimistically';
import type { Call, Handler } from '../http/handler';
import { PUSH_TIMEOUT, releaseNudge, reserveNudge, type Reservation } from '../partner/nudgeSlots';
import { errorDetails } from '../services/errorDetails';

function pushInTime(nudge: Nudge, { push }: Call): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error('The push service did not answer.')), PUSH_TIMEOUT);
    push.send(nudge.toUserId, { title: nudge.fromName, body: nudge.message }).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

/** The pairing may have ended during the push, and a deleted account must stay without a trace. */
const record = ({ nudge, pairingId }: Reservation, { db }: Call) =>
  optimistically(async () => {
    const { id, fromUserId, toUserId } = nudge;
    const pairing = await pairings(db).doc(pairingId).get();
    if (pairing.data()?.state !== 'active') {
      await db.recursiveDelete(inboxOf(db, toUserId));
      throw new Refusal('not-paired');
    }
    await db
      .batch()
      // Changes nothing: a precondition needs a write to carry it.
      .update(pairing.ref, { state: 'active' }, { lastUpdateTime: pairing.updateTime })
      .create(nudges(db).doc(id), synced({ ...nudge, memberIds: [fromUserId, toUserId] }))
      .commit();
  });

export const sendNudge: Handler<'sendNudge'> = async (request, call) => {
  const reservation = await reserveNudge(request, call);
  const { nudge, alreadySent } = reservation;
  if (alreadySent) return nudge;
  try {
    await pushInTime(nudge, call);
  } catch (error) {
    call.logError('A push failed', errorDetails(error));
    await releaseNudge(reservation, call);
    throw new Refusal('push-failed');
  }
  await record(reservation, call);
  return nudge;
};

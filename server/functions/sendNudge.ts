import { Refusal } from '@shared/api/refusals';
import type { Nudge } from '@shared/model/partner';
import { inboxOf, nudges, statuses, synced } from '../data/collections';
import { read } from '../data/read';
import type { Call, Handler } from '../http/handler';
import { PUSH_TIMEOUT, releaseNudge, reserveNudge } from '../partner/nudgeSlots';
import { errorDetails } from '../services/errorDetails';

function pushInTime(nudge: Nudge, { push }: Call): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error('The push service did not answer.')), PUSH_TIMEOUT);
    push.send(nudge.toUserId, { title: nudge.fromName, body: nudge.message }).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

/** Either account may have been deleted during the push, and must then stay without a trace. */
async function record(nudge: Nudge, { db }: Call): Promise<void> {
  const { id, fromUserId, toUserId } = nudge;
  const sleeper = await db.runTransaction(async (tx) => {
    const [status] = await read(tx, statuses(db).doc(toUserId));
    if (status?.partnerId === fromUserId) {
      tx.create(nudges(db).doc(id), synced({ ...nudge, memberIds: [fromUserId, toUserId] }));
    }
    return status;
  });
  if (!sleeper) await db.recursiveDelete(inboxOf(db, toUserId));
  if (sleeper?.partnerId !== fromUserId) throw new Refusal('not-paired');
}

export const sendNudge: Handler<'sendNudge'> = async (request, call) => {
  const { nudge, alreadySent } = await reserveNudge(request, call);
  if (alreadySent) return nudge;
  try {
    await pushInTime(nudge, call);
  } catch (error) {
    call.logError('A push failed', errorDetails(error));
    await releaseNudge(nudge.id, call);
    throw new Refusal('push-failed');
  }
  await record(nudge, call);
  return nudge;
};

import { publishSchedule } from '@shared/partner/publish';
import { mergeAlarms } from '../account/mergeAlarms';
import { readAccount } from '../account/profile';
import { alarmsOf, statuses, synced, users } from '../data/collections';
import { liveAlarms } from '../data/queries';
import { read, readMatches } from '../data/read';
import type { Handler } from '../http/handler';
import { requireKnownZone } from '../http/input';

const except = <T extends { id: string }>(items: T[], gone: readonly { id: string }[]): T[] =>
  items.filter((item) => !gone.some(({ id }) => id === item.id));

export const syncAlarms: Handler<'syncAlarms'> = async (request, { db, now, userId }) => {
  const { timeZone, signedOutAt } = request;
  requireKnownZone(timeZone);
  const refOf = ({ id }: { id: string }) => alarmsOf(db, userId).doc(id);

  return db.runTransaction(async (tx) => {
    const account = await readAccount(tx, db, userId);
    const [stored, named] = await Promise.all([
      readMatches(liveAlarms(db, userId)),
      read(tx, ...[...request.alarms, ...request.deletions].map(refOf)),
    ]);

    const user = { ...account.user, timeZone };
    const tombstones = named.filter((it) => it !== undefined && 'deletedAt' in it);
    const deletions = except(request.deletions, tombstones);
    const edits = except(request.alarms, [...tombstones, ...deletions]);
    const { alarms, accepted, refusedIds } = mergeAlarms(user, except(stored, deletions), edits);
    const changes = [...accepted, ...deletions];

    for (const change of changes) tx.set(refOf(change), synced(change));
    tx.update(users(db).doc(userId), { timeZone });
    tx.set(
      statuses(db).doc(userId),
      publishSchedule(account.status, { user, alarms, changes, signedOutAt }, now()),
    );
    return { refusedIds };
  });
};

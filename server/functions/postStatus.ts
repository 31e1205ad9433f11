import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@shared/api/refusals';
import { applyReports } from '@shared/partner/publish';
import { requireProfile } from '../account/profile';
import { statuses } from '../data/collections';
import type { Handler } from '../http/handler';

export const postStatus: Handler<'postStatus'> = ({ pairingId, reports }, { db, now, userId }) =>
  db.runTransaction(async (tx) => {
    const document = await tx.get(statuses(db).doc(userId));
    const status = requireProfile(document.data());
    if (status.pairingId !== pairingId) throw new Refusal('not-paired');
    const next = applyReports(status, reports, now());
    if (!isDeepStrictEqual(next, status)) tx.set(document.ref, next);
  });

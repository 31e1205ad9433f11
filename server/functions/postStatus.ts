import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@shared/api/refusals';
import { applyReports } from '@shared/partner/publish';
import { requireProfile } from '../account/profile';
import { statuses } from '../data/collections';
import { optimistically } from '../data/optimistically';
import type { Handler } from '../http/handler';

export const postStatus: Handler<'postStatus'> = ({ pairingId, reports }, { db, now, userId }) =>
  optimistically(async () => {
    const document = await statuses(db).doc(userId).get();
    const status = requireProfile(document.data());
    if (status.pairingId !== pairingId) throw new Refusal('not-paired');
    const next = applyReports(status, reports, now());
    if (isDeepStrictEqual(next, status)) return;
    await document.ref.update(next, { lastUpdateTime: document.updateTime });
  });

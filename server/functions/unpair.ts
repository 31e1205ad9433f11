import { readProfile } from '../account/profile';
import type { Handler } from '../http/handler';
import { endPairing } from '../partner/pairing';

export const unpair: Handler<'unpair'> = ({ pairingId }, call) =>
  call.db.runTransaction(async (tx) => {
    const user = await readProfile(tx, call.db, call.userId);
    // A late retry must not end the pairing that came next.
    if (user.pairingId === pairingId) await endPairing(tx, call, user);
  });

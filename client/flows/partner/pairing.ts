import type { User } from '@shared/model/user';
import { INVITE_CODE_LENGTH } from '@shared/partner/invite';
import { normalizeInviteCode } from '@shared/text';
import { callServer, problemOf, refusalCode } from '../server';
import type { Session } from '../session';
import { mergeProfile } from '../sync/merge';

/** Shows what a function has confirmed, without waiting for the listener to say the same. */
export const confirmProfile = (session: Session, patch: Partial<User>): void =>
  void session.change((state, { now }) => mergeProfile(state, { ...state.profile, ...patch }, now));

export const createInvite = (session: Session): Promise<string | null> =>
  problemOf(
    callServer(session, 'createInvite', {}).then((invite) => confirmProfile(session, { invite })),
  );

/** A retry with the same `requestId` succeeds if the first try did and only its reply was lost. */
export async function joinInvite(session: Session, typed: string, requestId: string) {
  const code = normalizeInviteCode(typed);
  if (code.length !== INVITE_CODE_LENGTH) {
    return `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`;
  }
  return problemOf(
    callServer(session, 'joinInvite', { code, requestId }).then((pairing) =>
      confirmProfile(session, { ...pairing, invite: null }),
    ),
  );
}

const UNPAIRED = { pairingId: null, partnerId: null };

/** Losing sight of the partner can be the first news of an unpairing. An empty report asks. */
export async function checkPairing(session: Session): Promise<void> {
  const { pairingId } = session.store.getState().profile;
  if (!pairingId) return;
  const answer = await callServer(session, 'postStatus', { pairingId, reports: [] }).catch(
    refusalCode,
  );
  const isSamePairing = session.store.getState().profile.pairingId === pairingId;
  if (answer === 'not-paired' && isSamePairing) confirmProfile(session, UNPAIRED);
}

export async function unpair(session: Session): Promise<string | null> {
  const { pairingId } = session.store.getState().profile;
  if (!pairingId) return null;
  return problemOf(
    callServer(session, 'unpair', { pairingId }).then(() => confirmProfile(session, UNPAIRED)),
  );
}

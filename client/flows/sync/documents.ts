import type { PartnerChallenge, StatusSnapshot } from '@shared/model/partner';
import type { User } from '@shared/model/user';
import { zoneOf } from '@shared/partner/mornings';
import { clockGap } from '@shared/partner/view';
import type { Database } from '@/services/backend';
import { enqueueRepublish } from '../outbox/queue';
import { checkPairing } from '../partner/pairing';
import type { Session } from '../session';
import { keepListening } from './listener';
import { mergeProfile, mergeQuestions } from './merge';

export function followDocuments(session: Session, database: Database) {
  const { store, runtime, change } = session;
  const { userId } = session.login;
  const pairing = () => store.getState().profile.pairingId;

  return [
    keepListening<StatusSnapshot | null>(session, {
      target: pairing,
      open: (observer) => database.watchStatus(store.getState().profile.partnerId ?? '', observer),
      onValue: (partnerStatus) =>
        void change((state, { now, timeZone }) => {
          if (partnerStatus?.pairingId !== state.profile.pairingId) return state;
          const knownGap = state.knownGap ?? clockGap(now, zoneOf(partnerStatus), timeZone);
          return { ...state, partnerStatus, knownGap };
        }),
      onError: () => void checkPairing(session),
    }),
    keepListening<User | null>(session, {
      target: () => (runtime.getState().online ? userId : null),
      open: (observer) => database.watchProfile(userId, observer),
      onValue(user) {
        if (user) void change((state, { now }) => mergeProfile(state, user, now));
        runtime.setState(user ? { profileIsCurrent: true } : { login: 'lost' });
      },
    }),
    keepListening<boolean>(session, {
      target: () => userId,
      open: (observer) => database.watchContact(userId, observer),
      onValue: (inContact) => runtime.setState({ inContact }),
    }),
    keepListening<StatusSnapshot | null>(session, {
      target: pairing,
      open: (observer) => database.watchStatus(userId, observer),
      onValue: (ownStatus) =>
        void change((state) => {
          const next = { ...state, ownStatus };
          // Another phone signed out and withdrew the schedule, but this one still rings.
          return ownStatus?.signedOut ? enqueueRepublish(next) : next;
        }),
    }),
    keepListening<PartnerChallenge[]>(session, {
      target: pairing,
      open: (observer) => database.watchQuestions(userId, observer),
      onValue: (questions) => void change((state) => mergeQuestions(state, questions)),
    }),
  ];
}

import type { Firestore, Query, Timestamp } from 'firebase-admin/firestore';
import {
  alarmsOf,
  chargesOf,
  creditsOf,
  inboxOf,
  wakeEventsOf,
} from '../../server/data/collections';
import { challengesWith, nudgesWith } from '../../server/data/queries';

/** The queries that a phone listens to, besides its profile and the two statuses. */
export const phoneQueries = (db: Firestore, userId: string, cursor: Timestamp): Query[] => [
  ...[alarmsOf, wakeEventsOf, chargesOf, creditsOf, nudgesWith].map((collection) =>
    collection(db, userId).where('syncedAt', '>', cursor),
  ),
  inboxOf(db, userId).orderBy('sentAt').limitToLast(1),
  challengesWith(db, userId),
];

import type { Alarm } from '@shared/model/alarm';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { alarmsOf, challenges, inboxOf, ledger, nudges, pairings, users } from './collections';

// Every query that the server makes. A test holds each against firestore.indexes.json.

/** A tombstone has no `time`, so ordering by it leaves them out unread. */
export const liveAlarms = (db: Firestore, userId: string) =>
  alarmsOf(db, userId).orderBy('time') as Query<Alarm>;

export const inboxBefore = (db: Firestore, userId: string, instant: number) =>
  inboxOf(db, userId).where('sentAt', '<', instant);

export const challengesBy = (db: Firestore, authorId: string) =>
  challenges(db).where('authorId', '==', authorId);

const withMember = (collection: (db: Firestore) => Query) => (db: Firestore, userId: string) =>
  collection(db).where('memberIds', 'array-contains', userId);

export const challengesWith = withMember(challenges);
export const nudgesWith = withMember(nudges);
export const pairingsWith = withMember(pairings);

export const usersWithToken = (db: Firestore, accountToken: string | null) =>
  users(db).where('accountToken', '==', accountToken).limit(1);

export const purchasesBy = (db: Firestore, userId: string) =>
  ledger(db).where('userId', '==', userId);

export const proPurchasesBy = (db: Firestore, userId: string) =>
  purchasesBy(db, userId).where('kind', '==', 'pro');

export const purchasesDue = (db: Firestore, now: number) =>
  ledger(db).where('recheckAt', '<=', now).orderBy('recheckAt');

import type { Firestore } from 'firebase-admin/firestore';
import { inboxOf } from '../data/collections';
import type { PushService } from './types';

/** Delivers through the user's Firestore inbox, which their phone listens to. */
export const createInboxPush = (db: Firestore, now: () => number): PushService => ({
  async send(userId, { title, body }) {
    await inboxOf(db, userId).add({ title, body, sentAt: now() });
  },
});

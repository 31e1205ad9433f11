import type { Auth } from 'firebase/auth';
import {
  collection,
  limitToLast,
  onSnapshot,
  orderBy,
  query,
  type Firestore,
} from 'firebase/firestore';
import { inboxMessageSchema, type InboxMessage } from '@shared/model/partner';
import type { PushService } from '../../backend';
import type { Unsubscribe } from '../../device';
import { readable } from './database';

/** Push without a vendor: the server writes to the user's inbox, and this listens to it. */
export function createInboxPush(auth: Auth, firestore: Firestore): PushService {
  const handlers = new Set<(message: InboxMessage) => void>();
  let listening: { userId: string; stop: Unsubscribe } | null = null;

  function stop() {
    listening?.stop();
    listening = null;
  }

  function listen(userId: string): Unsubscribe {
    const inbox = collection(firestore, 'users', userId, 'inbox');
    return onSnapshot(query(inbox, orderBy('sentAt'), limitToLast(1)), {
      next({ docs }) {
        const [latest] = readable(inboxMessageSchema, docs);
        if (latest) handlers.forEach((handler) => handler(latest));
      },
      error: stop,
    });
  }

  return {
    async register() {
      const userId = auth.currentUser?.uid ?? null;
      if (listening?.userId !== userId) stop();
      if (userId) listening ??= { userId, stop: listen(userId) };
      return userId && `users/${userId}/inbox`;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
        if (handlers.size === 0) stop();
      };
    },
  };
}

import type { InboxMessage } from '@shared/model/partner';
import type { PushService } from '@/services/backend';
import { askHub } from './addresses';
import { controls } from './controls';

const POLL_EVERY = 300;

const handlers = new Set<(message: InboxMessage) => void>();

export const firePush = (message: InboxMessage) => handlers.forEach((handler) => handler(message));

/** Hears the real inbox, or else what the hub has recorded, as the panel says. */
export function switchablePush(inbox: PushService, userId: () => string | undefined): PushService {
  const isFake = () => controls.getState().push === 'fake';
  setInterval(async () => {
    if (!isFake() || !userId()) return;
    const sent = await askHub<InboxMessage[]>('/push/sent', { userId: userId() }).catch(() => []);
    sent.slice(-1).forEach(firePush);
  }, POLL_EVERY);

  return {
    register: inbox.register,
    onReceive(handler) {
      handlers.add(handler);
      const stopInbox = inbox.onReceive((message) => isFake() || handler(message));
      return () => {
        handlers.delete(handler);
        stopInbox();
      };
    },
  };
}

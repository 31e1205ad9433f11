import type { AxiosInstance } from 'axios';
import type { PushService } from '../../server/services/types';

/** The fake push service's behaviours, by the value of the `x-dev-push` header. */
export const fakePushes = (hub: AxiosInstance, now: () => number): Record<string, PushService> => ({
  fake: {
    async send(userId, message) {
      await hub.post('/push/send', { userId, message: { ...message, sentAt: now() } });
    },
  },
  refuse: { send: () => Promise.reject(new Error('The fake push service was told to refuse.')) },
  hang: { send: () => new Promise(() => {}) },
});

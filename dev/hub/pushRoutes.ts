import type { InboxMessage } from '@shared/model/partner';
import { Router } from 'express';

/** The fake push service. Functions run in many processes, so its memory is here. */
export function pushRoutes() {
  const sent = new Map<string, InboxMessage[]>();
  const sentTo = (userId: string) => sent.get(userId) ?? [];

  return Router()
    .post('/send', ({ body }, response) => {
      sent.set(body.userId, [...sentTo(body.userId), body.message]);
      response.json({});
    })
    .post('/sent', ({ body }, response) => response.json(sentTo(body.userId)));
}

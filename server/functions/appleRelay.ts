import { onRequest } from 'firebase-functions/https';

/** Fixed, so that the relay cannot be made to hand a credential to anyone else. */
const APP_ADDRESS = 'twinbell://apple-sign-in';
const RELAYED_FIELDS = ['state', 'code', 'id_token', 'user', 'error'];

/** Apple posts a sign-in's result only to an HTTPS address. This passes it on to the app. */
export const appleRelay = onRequest((request, response) => {
  if (request.method !== 'POST') {
    response.set('Allow', 'POST').sendStatus(405);
    return;
  }
  const form: Record<string, unknown> = request.body ?? {};
  const query = RELAYED_FIELDS.flatMap((name) => {
    const value = form[name];
    return typeof value === 'string' ? `${name}=${encodeURIComponent(value)}` : [];
  });
  response.set('Cache-Control', 'no-store').redirect(303, `${APP_ADDRESS}?${query.join('&')}`);
});

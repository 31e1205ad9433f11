import { onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';

const PREFLIGHT_HEADERS = {
  'Access-Control-Allow-Methods': 'POST',
  'Access-Control-Allow-Headers': 'Authorization, *',
  'Access-Control-Max-Age': '86400',
};

/** The built-in CORS option cannot set a max-age, without which a browser asks before each call. */
export const openToBrowsers = (
  options: HttpsOptions,
  respond: (...exchange: Parameters<HttpsFunction>) => Promise<void>,
): HttpsFunction =>
  onRequest({ ...options, cors: false }, async (request, response) => {
    response.set('Access-Control-Allow-Origin', '*');
    if (request.method === 'OPTIONS') response.set(PREFLIGHT_HEADERS).status(204).end();
    else await respond(request, response);
  });

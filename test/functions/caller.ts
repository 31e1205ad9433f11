import { Refusal, type Reply } from '@shared/api/refusals';
import type { FunctionName, RequestOf, ResultOf } from '@shared/api/requests';
import { DEV_NOW_HEADER } from '../../dev/hub/devClock';
import { EVENING_BEFORE } from './samples';

export const postJson = (url: string, body: object, headers: Record<string, string> = {}) =>
  fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });

/** Calls the dev functions as one signed-in person. A refusal is thrown. */
export const callerAt =
  (url: string, idToken: string) =>
  async <Name extends FunctionName>(
    name: Name,
    body: RequestOf<Name>,
    { now = EVENING_BEFORE, push = 'inbox' } = {},
  ): Promise<ResultOf<Name>> => {
    const response = await postJson(`${url}/${name}`, body, {
      Authorization: `Bearer ${idToken}`,
      [DEV_NOW_HEADER]: String(now),
      'x-dev-push': push,
    });
    const reply: Reply<ResultOf<Name>> = await response.json();
    if ('error' in reply) throw new Refusal(reply.error.code, reply.error.retryAt);
    return reply.result;
  };

export type Caller = ReturnType<typeof callerAt>;

import axios from 'axios';
import type { Auth } from 'firebase/auth';
import { Refusal, type Reply } from '@shared/api/refusals';
import type { FunctionName, RequestOf, ResultOf } from '@shared/api/requests';
import { SECOND } from '@shared/time/units';
import type { Functions } from '../../backend';

const TIMEOUT = 20 * SECOND;

export const createFunctions = (
  auth: Auth,
  baseURL: string,
  extraHeaders?: () => Record<string, string>,
): Functions => ({
  async call<Name extends FunctionName>(name: Name, request: RequestOf<Name>) {
    const unreachable = () => Promise.reject(new Refusal('unreachable'));
    await auth.authStateReady();
    const token = await auth.currentUser?.getIdToken().catch(unreachable);
    if (!token) throw new Refusal('unauthenticated');

    const { data: reply } = await axios
      .post<Reply<ResultOf<Name>> | undefined>(name, request, {
        baseURL,
        timeout: TIMEOUT,
        headers: { Authorization: `Bearer ${token}`, ...extraHeaders?.() },
        validateStatus: null,
      })
      .catch(unreachable);
    // A gateway or a hotel's sign-in page may answer in the server's place.
    if (typeof reply?.serverTime !== 'number') return unreachable();
    if ('error' in reply) throw new Refusal(reply.error.code, reply.error.retryAt);
    return reply;
  },
});

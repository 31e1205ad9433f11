import { Refusal, REFUSAL_STATUS, type Reply } from '@shared/api/refusals';
import { requestSchemas, type FunctionName, type RequestOf } from '@shared/api/requests';
import type { HttpsOptions, Request } from 'firebase-functions/https';
import { handlers } from '../functions';
import { errorDetails } from '../services/errorDetails';
import type { Services } from '../services/types';
import { identify } from './identify';
import { requireJson, requireValid } from './input';
import { openToBrowsers } from './openToBrowsers';

async function run<Name extends FunctionName>(name: Name, request: Request, services: Services) {
  if (request.method !== 'POST') throw new Refusal('bad-request');
  const caller = await identify(services.auth, request.get('Authorization'));
  const body = requireValid<unknown>(requestSchemas[name], requireJson(request.rawBody));
  return handlers[name](body as RequestOf<Name>, { ...services, ...caller });
}

async function answer(
  name: FunctionName,
  request: Request,
  services: Services,
): Promise<Reply<unknown>> {
  try {
    return { result: (await run(name, request, services)) ?? null, serverTime: services.now() };
  } catch (error) {
    const expected = error instanceof Refusal;
    if (!expected) services.logError(`${name} failed`, errorDetails(error));
    const { code, retryAt } = expected ? error : new Refusal('internal');
    return { error: { code, retryAt }, serverTime: services.now() };
  }
}

/** The Cloud Function of that name, behind its token check, size limit and parsing. */
export const endpoint = (
  name: FunctionName,
  servicesFor: (request: Request) => Services,
  options: HttpsOptions = {},
) =>
  openToBrowsers(options, async (request, response) => {
    const reply = await answer(name, request, servicesFor(request));
    response.status('error' in reply ? REFUSAL_STATUS[reply.error.code] : 200).json(reply);
  });

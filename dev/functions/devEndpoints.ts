import { requestSchemas, type FunctionName } from '@shared/api/requests';
import type { HttpsFunction, Request } from 'firebase-functions/https';
import { statuses } from '../../server/data/collections';
import { purchasesBy } from '../../server/data/queries';
import { appleRelay } from '../../server/functions/appleRelay';
import { recheckPurchases } from '../../server/functions/recheckPurchases';
import { openToBrowsers } from '../../server/http/openToBrowsers';
import { endpoint } from '../../server/http/endpoint';
import type { Services } from '../../server/services/types';

type DevTool = (body: { userId: string; value: number }, services: Services) => Promise<void>;

const recheckUser: DevTool = ({ userId }, services) =>
  recheckPurchases(services, purchasesBy(services.db, userId));

/** The least that a status change can cost, which the benchmark compares `postStatus` with. */
const bareWrite: DevTool = ({ userId, value }, { db }) =>
  db.runTransaction(async (tx) => {
    const { ref } = await tx.get(statuses(db).doc(userId));
    tx.update(ref, { snoozeCount: value });
  });

/** Every HTTP function of the app, and two tools that take no token. */
export function devEndpoints(
  servicesFor: (request: Request) => Services,
): Record<string, HttpsFunction> {
  const names = Object.keys(requestSchemas) as FunctionName[];
  const serve = (tool: DevTool) =>
    openToBrowsers({}, async (request, response) => {
      const services = servicesFor(request);
      await tool(request.body, services);
      response.json({ result: null, serverTime: services.now() });
    });

  return {
    ...Object.fromEntries(names.map((name) => [name, endpoint(name, servicesFor)])),
    appleRelay,
    devRecheck: serve(recheckUser),
    devBareWrite: serve(bareWrite),
  };
}

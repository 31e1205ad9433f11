import { Refusal } from '@shared/api/refusals';
import { oneAtATime } from '@shared/oneAtATime';
import type { Services } from '@/services';
import type { Backend } from '@/services/backend';
import type { Farewell } from '@/stores/loginStore';
import { syncRequest } from '../server';
import { backOff } from '../timing';

export interface FarewellSender {
  flush(): Promise<void>;
  stop(): void;
}

const loginNow = ({ logins }: Backend) =>
  new Promise<string | null>((resolve) => {
    const stop = logins.onUser((userId) => {
      stop();
      resolve(userId);
    });
  });

/**
 * Withdraws a signed-out account's shared schedule, so that its partner sees no misses for alarms
 * that cannot ring. The Firebase login is kept for this alone, until the server has been told.
 */
export function sendFarewell(
  { backend, clock, chance, network }: Services,
  { userId, timeZone, signedOutAt }: Farewell,
  onDone: () => Promise<void>,
): FarewellSender {
  let isStopped = false;
  let failures = 0;
  let cancelRetry = () => {};

  async function send() {
    const loaded = await backend();
    const isOwed = async () => (await loginNow(loaded)) === userId && !isStopped;
    if (!(await isOwed())) return;
    try {
      await loaded.functions.call('syncAlarms', syncRequest(timeZone, { signedOutAt }));
    } catch (error) {
      if (!(error instanceof Refusal && error.isPermanent)) throw error;
    }
    // Someone may have signed in meanwhile, and that login must stay.
    if (await isOwed()) await loaded.logins.signOut();
  }

  const flush = oneAtATime(async () => {
    cancelRetry();
    try {
      await send();
    } catch {
      if (!isStopped) cancelRetry = clock.after(backOff(failures++, chance.random), flush);
      return;
    }
    if (isStopped) return;
    stop();
    await onDone();
  });

  const stopWatching = network.onChange((online) => void (online && flush()));
  function stop() {
    isStopped = true;
    cancelRetry();
    stopWatching();
  }
  return { flush, stop };
}

import { SECOND } from '@shared/time/units';
import type { Twinbell } from '../app';
import { activeEvents } from './transitions';

/** Runs the app with no screen while an event is live, so statuses leave and nudges arrive. */
export async function runWhileLive(app: Twinbell): Promise<void> {
  await app.start();
  app.activate();
  const { session } = app.state.getState();
  if (!session) return;
  await session.reconcile();
  await new Promise<void>((resolve) => {
    const finishIfIdle = () => {
      if (activeEvents(session.store.getState()).length > 0) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = session.store.subscribe(finishIfIdle);
    finishIfIdle();
  });
  await app.flush(10 * SECOND);
}

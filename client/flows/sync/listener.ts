import type { Observer } from '@/services/backend';
import type { Unsubscribe } from '@/services/device';
import type { Session } from '../session';
import { backOff } from '../timing';

interface Subscription<Value> {
  /** What to listen to just now, or null for nothing. A new answer starts a new listener. */
  target(): string | null;
  open(observer: Observer<Value>): Unsubscribe;
  onValue(value: Value): void | Promise<void>;
  onError?(): void;
}

/**
 * A Firestore listener never calls back after an error, so this one opens itself again. The
 * function it returns does so at once, and leaves a healthy listener alone.
 */
export function keepListening<Value>(session: Session, subscription: Subscription<Value>) {
  const { clock, chance } = session.services;
  let current: { target: string; close: Unsubscribe } | null = null;
  let cancelRetry = () => {};
  let failures = 0;
  let closed = false;

  function close() {
    cancelRetry();
    current?.close();
    current = null;
  }

  function refresh() {
    const maySignal = !closed && session.runtime.getState().login === 'valid';
    const target = maySignal ? subscription.target() : null;
    if (current?.target === target) return;
    close();
    if (target === null) return;

    const own = { target, close: () => {} };
    const error = () => {
      if (current !== own) return;
      close();
      cancelRetry = clock.after(backOff(failures++, chance.random), refresh);
      subscription.onError?.();
    };
    // Values are handled in turn, and a failure starts over, so a cursor never passes unsaved news.
    let handled = Promise.resolve();
    const handle = async (value: Value) => {
      if (current !== own) return;
      await subscription.onValue(value);
      failures = 0;
    };
    const next = (value: Value) => {
      handled = handled.then(() => handle(value)).catch(error);
    };
    current = own;
    own.close = subscription.open({ next, error });
  }

  session.onClose(() => {
    closed = true;
    close();
  });
  return refresh;
}

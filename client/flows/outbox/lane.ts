import { Refusal } from '@shared/api/refusals';
import { oneAtATime } from '@shared/oneAtATime';
import type { Unsubscribe } from '@/services/device';
import { entriesOf, type EntryOf, type OutboxEntry, type OutboxKind } from '@/stores/outboxEntry';
import type { Session } from '../session';
import { backOff } from '../timing';

export interface Sender<Kind extends OutboxKind> {
  batchSize: number;
  /** Must be safe to repeat. */
  send(session: Session, batch: [EntryOf<Kind>, ...EntryOf<Kind>[]]): Promise<void>;
  mustWait?(session: Session, entry: EntryOf<Kind>): boolean;
}

export interface Lane {
  /** Sends what is queued, unless the lane is waiting out a failure. */
  sendQueued(): void;
  flushNow(): Promise<void>;
}

/**
 * Sends one kind of entry in order, one request at a time. Each kind has a lane of its own, so a
 * receipt that waits for the store never holds up a status.
 */
export function openLane<Kind extends OutboxKind>(
  session: Session,
  kind: Kind,
  sender: Sender<Kind>,
): Lane {
  const { store, runtime, services } = session;
  let failures = 0;
  let cancelRetry: Unsubscribe | null = null;
  let closed = false;

  const queued = () => entriesOf(store.getState().outbox, kind);
  const canSend = () =>
    !closed && runtime.getState().online && runtime.getState().login === 'valid';

  async function sendOrDrop(batch: [EntryOf<Kind>, ...EntryOf<Kind>[]]): Promise<OutboxEntry[]> {
    try {
      await sender.send(session, batch);
    } catch (error) {
      if (!(error instanceof Refusal && error.isPermanent)) throw error;
      if (error.code !== 'bad-request' && error.code !== 'too-large') return batch;
      // Halving narrows down the refused entry, so that its neighbours are not dropped with it.
      if (batch.length > 1) return sendOrDrop([batch[0], ...batch.slice(1, batch.length >> 1)]);
      session.report(error);
    }
    return batch;
  }

  const flushNow = oneAtATime(async () => {
    cancelRetry?.();
    cancelRetry = null;
    try {
      while (canSend()) {
        const [first, ...rest] = queued().slice(0, sender.batchSize);
        if (!first || [first, ...rest].some((it) => sender.mustWait?.(session, it))) break;
        await store.save();
        const done = new Set(await sendOrDrop([first, ...rest]));
        if (closed) return;
        store.setState(({ outbox }) => ({ outbox: outbox.filter((entry) => !done.has(entry)) }));
        await store.save();
        failures = 0;
      }
    } catch {
      const wait = backOff(failures++, services.chance.random);
      if (!closed) cancelRetry = services.clock.after(wait, () => void flushNow());
    }
  });

  session.onClose(() => {
    closed = true;
    cancelRetry?.();
  });
  const sendQueued = () => {
    if (!cancelRetry && queued().length > 0) void flushNow();
  };
  return { sendQueued, flushNow };
}

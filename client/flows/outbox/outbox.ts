import type { OutboxKind } from '@/stores/outboxEntry';
import type { Session } from '../session';
import { openLane } from './lane';
import { SENDERS } from './senders';

/** Sends each entry as it is queued. The function it returns also retries what has failed. */
export function startOutbox(session: Session): () => Promise<unknown> {
  const laneFor = <Kind extends OutboxKind>(kind: Kind) => openLane(session, kind, SENDERS[kind]);
  const lanes = (Object.keys(SENDERS) as OutboxKind[]).map(laneFor);
  session.onClose(
    session.store.subscribe((state, former) => {
      if (state.outbox !== former.outbox) lanes.forEach((lane) => lane.sendQueued());
    }),
  );
  return () => Promise.all(lanes.map((lane) => lane.flushNow()));
}

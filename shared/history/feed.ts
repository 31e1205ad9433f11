import { sortedBy } from '../lists';
import type { SnoozeCharge } from '../model/money';
import type { Nudge } from '../model/partner';
import type { WakeEvent } from '../model/wakeEvent';
import type { MonthRecords } from './month';

export type FeedRow = { id: string } & (
  | { kind: 'day'; date: string }
  | { kind: 'event'; event: WakeEvent; charges: SnoozeCharge[] }
  | { kind: 'nudge'; nudge: Nudge }
);

/** A month's wake events and nudges, newest first, under a heading for each day. */
export function feedOf({ events, charges, nudges }: MonthRecords): FeedRow[] {
  const inOrder = sortedBy(charges, (charge) => charge.chargedAt);
  const entries = [
    ...events.map((event) => {
      const own = inOrder.filter((charge) => charge.wakeEventId === event.id);
      const row: FeedRow = { id: event.id, kind: 'event', event, charges: own };
      return { date: event.localDate, at: event.scheduledAt, row };
    }),
    ...nudges.map((nudge) => {
      const row: FeedRow = { id: nudge.id, kind: 'nudge', nudge };
      return { date: nudge.localDate, at: nudge.sentAt, row };
    }),
  ].sort((a, b) => Date.parse(b.date) - Date.parse(a.date) || b.at - a.at);

  return entries.flatMap(({ date, row }, index): FeedRow[] =>
    date === entries[index - 1]?.date ? [row] : [{ id: date, kind: 'day', date }, row],
  );
}

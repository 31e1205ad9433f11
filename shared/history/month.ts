import * as z from 'zod/mini';
import { upsert } from '../lists';
import { snoozeChargeSchema, type SnoozeCharge } from '../model/money';
import { nudgeSchema, type Nudge } from '../model/partner';
import { wakeEventSchema, type WakeEvent } from '../model/wakeEvent';

export const historyRecordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('event'), value: wakeEventSchema }),
  z.object({ kind: z.literal('charge'), value: snoozeChargeSchema }),
  z.object({ kind: z.literal('nudge'), value: nudgeSchema }),
]);

export type HistoryRecord = z.infer<typeof historyRecordSchema>;

export interface MonthRecords {
  events: WakeEvent[];
  charges: SnoozeCharge[];
  nudges: Nudge[];
}

/** Awake beats missed. Otherwise the version that arrived last stands, as it does on the server. */
export function mergeEvents(known: readonly WakeEvent[], arrived: readonly WakeEvent[]) {
  return upsert(known, arrived, (old, next) =>
    old.status === 'awake' && next.status !== 'awake' ? old : next,
  ).filter((event) => !event.withdrawn);
}

/** Filing a record twice changes nothing, so an interrupted filing is simply repeated. */
export function fileRecords(month: MonthRecords, records: readonly HistoryRecord[]): MonthRecords {
  return {
    events: mergeEvents(
      month.events,
      records.flatMap((it) => (it.kind === 'event' ? [it.value] : [])),
    ),
    charges: upsert(
      month.charges,
      records.flatMap((it) => (it.kind === 'charge' ? [it.value] : [])),
    ),
    nudges: upsert(
      month.nudges,
      records.flatMap((it) => (it.kind === 'nudge' ? [it.value] : [])),
    ),
  };
}

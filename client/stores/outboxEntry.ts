import * as z from 'zod/mini';
import * as field from '@shared/model/fields';
import { paidSnoozeSchema, purchaseClaimSchema } from '@shared/model/money';
import { statusReportSchema } from '@shared/model/partner';
import { preferencesSchema } from '@shared/model/user';
import { wakeEventSchema } from '@shared/model/wakeEvent';

export const outboxEntrySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('status'), pairingId: field.uuid, report: statusReportSchema }),
  z.object({ kind: z.literal('event'), event: wakeEventSchema }),
  z.object({
    kind: z.literal('alarm'),
    /** Null only republishes the schedule, name and zone. */
    alarmId: z.nullable(field.uuid),
    deletedAt: z.nullable(field.instant),
  }),
  z.object({ kind: z.literal('preferences'), patch: z.partial(preferencesSchema) }),
  z.object({ kind: z.literal('purchase'), claim: purchaseClaimSchema }),
  z.object({ kind: z.literal('credit'), creditId: field.uuid, snooze: paidSnoozeSchema }),
  z.object({ kind: z.literal('question'), id: field.uuid }),
  z.object({ kind: z.literal('nudge'), id: field.uuid }),
]);

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type OutboxKind = OutboxEntry['kind'];
export type EntryOf<Kind extends OutboxKind> = Extract<OutboxEntry, { kind: Kind }>;

export const entriesOf = <Kind extends OutboxKind>(outbox: readonly OutboxEntry[], kind: Kind) =>
  outbox.filter((entry): entry is EntryOf<Kind> => entry.kind === kind);

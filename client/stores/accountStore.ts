import * as z from 'zod/mini';
import { historyRecordSchema } from '@shared/history/month';
import { alarmSchema } from '@shared/model/alarm';
import * as field from '@shared/model/fields';
import { creditSchema, moneySchema } from '@shared/model/money';
import { nudgeSchema, partnerChallengeSchema, statusSnapshotSchema } from '@shared/model/partner';
import { userSchema, type User } from '@shared/model/user';
import { liveEventSchema, wakeEventSchema } from '@shared/model/wakeEvent';
import type { KeyValueStorage } from '@/services/device';
import { accountPrefix } from './keys';
import { outboxEntrySchema } from './outboxEntry';
import { many, one, type StateOf } from './recordFile';
import { openStoredState, type StoredState } from './storedState';

const instantsByName = z.record(z.string(), z.number());

/**
 * All that an account keeps on the phone, apart from its history. It is one stored value, so a
 * transition, its outbox entry and its receipt land in one write. What rings comes first, since a
 * value that is cut off loses its end.
 */
const layoutFor = (profile: User) => ({
  alarms: many(alarmSchema),
  /** For each alarm, the instant up to which this phone has dealt with it. */
  watchedUntil: one(instantsByName, {}),
  /** The zone in which those instants were reached. */
  watchedZone: one(field.zoneName, profile.timeZone),
  live: many(liveEventSchema),
  /** Recent ended events, which keep their occurrences from ringing again. */
  ended: many(wakeEventSchema),
  /** A test ring, a practice or an early wake. A real alarm takes over from it. */
  trial: one(z.nullable(liveEventSchema), null),
  profile: one(userSchema, profile),
  phoneId: one(z.nullable(field.uuid), null),
  /** The last time that the phone's clock agreed with the server's. */
  clockConfirmedAt: one(field.instant, 0),

  outbox: many(outboxEntrySchema),
  /** Records on their way into the history. */
  unfiled: many(historyRecordSchema),
  /** Recent payments that have been turned into a snooze or a credit. */
  paymentIds: many(field.uuid),
  credits: many(creditSchema),
  products: many(z.extend(moneySchema, { id: z.string(), displayPrice: z.string() })),

  ownStatus: one(z.nullable(statusSnapshotSchema), null),
  partnerStatus: one(z.nullable(statusSnapshotSchema), null),
  /** The gap between the two clocks that the user last saw. */
  knownGap: one(z.nullable(z.number()), null),
  questions: many(partnerChallengeSchema),
  sentNudges: many(nudgeSchema),
  lastPushAt: one(field.instant, 0),

  /** Deletions that the backup has not echoed yet, so that an older copy cannot undo them. */
  deletedAlarmIds: many(field.uuid),
  /** Alarms that the server would not store on the free plan. */
  refusedAlarmIds: many(field.uuid),
  /** Alarms that a lapse switched off, until the user has been told. */
  lapsedAlarmIds: many(field.uuid),
  damageNotice: one(z.boolean(), false),
  feedCursors: one(instantsByName, {}),
});

export type AccountState = StateOf<ReturnType<typeof layoutFor>>;
export type AccountStore = StoredState<AccountState>;

/** `profile` stands in until one is stored. */
export const openAccountStore = (storage: KeyValueStorage, profile: User): Promise<AccountStore> =>
  openStoredState<AccountState>(storage, `${accountPrefix(profile.id)}state`, layoutFor(profile));

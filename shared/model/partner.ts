import * as z from 'zod/mini';
import { MAX_LENGTH } from '../limits';
import { alarmSchema } from './alarm';
import * as field from './fields';
import { displayNameSchema } from './user';
import { outcomeSchema } from './wakeEvent';

export interface Pairing {
  id: string;
  userA: string;
  userB: string | null;
  inviteCode: string;
  inviteExpiresAt: number;
  state: 'pending' | 'active' | 'ended';
  createdAt: number;
}

/** What a phone tells the server about a shared wake event. */
export const statusReportSchema = z.extend(outcomeSchema, {
  snoozeUntil: z.nullable(field.instant),
  observedAt: field.instant,
});

/** A shared wake event, either reported by a phone or derived from the schedule. */
const morningSchema = z.extend(statusReportSchema, { reported: z.boolean() });

const sharedAlarmSchema = z.extend(
  z.pick(alarmSchema, { id: true, time: true, repeatDays: true, skippedDate: true }),
  /** Occurrences count from this instant on. */
  { since: field.instant },
);

export const statusSnapshotSchema = z.object({
  userId: field.userId,
  wakeEventId: z.nullable(field.uuid),
  status: z.enum(['scheduled', 'ringing', 'snoozing', 'awake', 'missed']),
  snoozeCount: field.count,
  localTime: field.clockTime,
  /** When the status was observed, which may be long before it was uploaded. */
  updatedAt: field.instant,
  pairingId: z.nullable(field.uuid),
  partnerId: z.nullable(field.userId),
  displayName: displayNameSchema,
  timeZone: field.zoneName,
  utcOffsetMinutes: z.int(),
  isPro: z.boolean(),
  nudgesMuted: z.boolean(),
  signedOut: z.boolean(),
  schedule: z.array(sharedAlarmSchema),
  mornings: z.array(morningSchema),
});

export const nudgeSchema = z.object({
  id: field.uuid,
  fromUserId: field.userId,
  toUserId: field.userId,
  wakeEventId: field.uuid,
  sentAt: field.instant,
  fromName: displayNameSchema,
  message: z.string(),
  /** The sleeper's date of the morning that was nudged. */
  localDate: field.calendarDate,
  deliveredAt: z.nullable(field.instant),
});

export const partnerChallengeSchema = z.object({
  id: field.uuid,
  authorId: field.userId,
  targetUserId: field.userId,
  question: field.text(MAX_LENGTH.question, 1),
  answerHash: field.sha256,
  createdAt: field.instant,
  askedAt: z.nullable(field.instant),
  answeredAt: z.nullable(field.instant),
});

export const inboxMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  sentAt: field.instant,
});

export type StatusReport = z.infer<typeof statusReportSchema>;
export type Morning = z.infer<typeof morningSchema>;
export type SharedAlarm = z.infer<typeof sharedAlarmSchema>;
export type StatusSnapshot = z.infer<typeof statusSnapshotSchema>;
export type Nudge = z.infer<typeof nudgeSchema>;
export type PartnerChallenge = z.infer<typeof partnerChallengeSchema>;
export type InboxMessage = z.infer<typeof inboxMessageSchema>;
export type PushMessage = Pick<InboxMessage, 'title' | 'body'>;

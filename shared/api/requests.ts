import * as z from 'zod/mini';
import { BATCH } from '../limits';
import { alarmSchema, deletedAlarmSchema } from '../model/alarm';
import * as field from '../model/fields';
import { paidSnoozeSchema, purchaseClaimSchema } from '../model/money';
import { partnerChallengeSchema, statusReportSchema } from '../model/partner';
import type { Nudge, PartnerChallenge } from '../model/partner';
import { displayNameSchema, type ProStatus, type User } from '../model/user';
import { NUDGE_MESSAGE_IDS } from '../partner/nudges';

const nothing = z.object({});

/** The body of each Cloud Function that the app calls, by the function's name. */
export const requestSchemas = {
  ensureProfile: z.object({ displayName: displayNameSchema, timeZone: field.zoneName }),
  deleteAccount: z.object({ appleAuthorizationCode: z.nullable(field.text(1000, 1)) }),
  reportCrash: z.object({
    name: field.text(100),
    frames: field.listOf(field.text(300), 30),
    platform: field.text(20),
    appVersion: field.text(20),
  }),

  syncAlarms: z.object({
    alarms: field.listOf(alarmSchema, BATCH.alarms),
    deletions: field.listOf(deletedAlarmSchema, BATCH.alarms),
    timeZone: field.zoneName,
    /** Withdraws the shared schedule from that moment, until a phone syncs again. */
    signedOutAt: z.nullable(field.instant),
  }),

  createInvite: nothing,
  joinInvite: z.object({ code: field.text(500), requestId: field.uuid }),
  unpair: z.object({ pairingId: field.uuid }),
  postStatus: z.object({
    pairingId: field.uuid,
    reports: field.listOf(statusReportSchema, BATCH.statuses),
  }),

  sendNudge: z.object({
    id: field.uuid,
    wakeEventId: field.uuid,
    messageId: z.enum(NUDGE_MESSAGE_IDS),
  }),
  confirmNudges: z.object({ ids: field.listOf(field.uuid, BATCH.ids) }),

  writeChallenge: z.pick(partnerChallengeSchema, { id: true, question: true, answerHash: true }),
  withdrawChallenge: z.object({ id: field.uuid }),
  markChallenge: z.pick(partnerChallengeSchema, { id: true, askedAt: true, answeredAt: true }),

  verifyPurchase: purchaseClaimSchema,
  /** Reserves a credit for one phone. A lost reply costs nothing, since that phone can ask again. */
  holdCredit: z.object({ creditId: field.uuid, phoneId: field.uuid }),
  spendCredit: z.object({ creditId: field.uuid, snooze: paidSnoozeSchema }),
};

export type FunctionName = keyof typeof requestSchemas;
export type RequestOf<Name extends FunctionName> = z.infer<(typeof requestSchemas)[Name]>;

interface Results {
  ensureProfile: User;
  syncAlarms: { refusedIds: string[] };
  createInvite: NonNullable<User['invite']>;
  joinInvite: { pairingId: string; partnerId: string };
  sendNudge: Nudge;
  writeChallenge: PartnerChallenge;
  verifyPurchase: { recorded: 'charge' | 'credit' | 'pro'; proStatus: ProStatus };
}

export type ResultOf<Name extends FunctionName> = Name extends keyof Results ? Results[Name] : null;

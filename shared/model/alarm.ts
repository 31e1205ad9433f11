import * as z from 'zod/mini';
import { MAX_LENGTH, SNOOZE_MINUTES } from '../limits';
import * as field from './fields';

export const challengeTypeSchema = z.enum(['math', 'getup', 'partner']);
export const difficultySchema = z.enum(['easy', 'medium', 'hard']);
export const priceTierSchema = z.enum(['t099', 't199', 't299']);

export const alarmSchema = z.object({
  id: field.uuid,
  userId: field.userId,
  time: field.clockTime,
  /** 0 is Sunday. With none, the alarm rings once. */
  repeatDays: field.weekdays,
  label: field.text(MAX_LENGTH.label),
  enabled: z.boolean(),
  soundId: field.soundId,
  /** "Surprise me": a sound for each weekday, from Sunday, in place of `soundId`. */
  surpriseSoundIds: z.nullable(field.listOf(field.soundId, 7)),
  vibrate: z.boolean(),
  challengeType: challengeTypeSchema,
  difficulty: difficultySchema,
  wakeCodeValue: z.nullable(field.text(MAX_LENGTH.codeValue, 1)),
  wakeCodeName: z.nullable(field.text(MAX_LENGTH.codeName)),
  strict: z.boolean(),
  snoozeMode: z.enum(['off', 'free', 'paid']),
  snoozePriceTier: priceTierSchema,
  snoozeMinutes: field.intBetween(SNOOZE_MINUTES.min, SNOOZE_MINUTES.max),
  shareWithPartner: z.boolean(),
  skippedDate: z.nullable(field.calendarDate),
  updatedAt: field.instant,
});

/** What the server keeps of a deleted alarm, so that no phone can bring it back. */
export const deletedAlarmSchema = z.object({ id: field.uuid, deletedAt: field.instant });

export type Alarm = z.infer<typeof alarmSchema>;
export type DeletedAlarm = z.infer<typeof deletedAlarmSchema>;
export type ChallengeType = Alarm['challengeType'];
export type Difficulty = Alarm['difficulty'];
export type PriceTier = Alarm['snoozePriceTier'];

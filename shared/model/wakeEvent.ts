import * as z from 'zod/mini';
import { MAX_LENGTH, MAX_SNOOZES } from '../limits';
import { alarmSchema, challengeTypeSchema, difficultySchema } from './alarm';
import * as field from './fields';

/** How one occurrence of an alarm went. It holds nothing that a partner may not see. */
export const outcomeSchema = z.object({
  id: field.uuid,
  alarmId: field.uuid,
  localDate: field.calendarDate,
  time: field.clockTime,
  scheduledAt: field.instant,
  firstRangAt: field.instant,
  dismissedAt: z.nullable(field.instant),
  snoozeCount: field.intBetween(0, MAX_SNOOZES),
  status: z.enum(['ringing', 'snoozing', 'awake', 'missed']),
});

export const wakeEventSchema = z.extend(outcomeSchema, {
  userId: field.userId,
  paidAmountCents: field.count,
  challengeType: challengeTypeSchema,
  timeZone: field.zoneName,
  label: field.text(MAX_LENGTH.label),
  /** A miss that never happened: a wrong clock, or an alarm already changed on another phone. */
  withdrawn: z.boolean(),
});

const challengeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('math'),
    difficulty: difficultySchema,
    operands: z.tuple([field.count, field.count, field.count]),
    solved: field.count,
    /** Counts the problems shown, so that a repeated tap cannot answer the next one. */
    serial: field.count,
  }),
  z.object({ type: z.literal('getup'), codeValue: z.string(), codeName: z.string() }),
  z.object({
    type: z.literal('partner'),
    questionId: z.string(),
    question: z.string(),
    answerHash: field.sha256,
  }),
]);

export const liveEventSchema = z.extend(wakeEventSchema, {
  /** Only `real` and `early` are recorded, and only `real` and `test` make a sound. */
  mode: z.enum(['real', 'early', 'test', 'practice']),
  /** The alarm as it stood at first ring, with that day's sound. */
  alarm: alarmSchema,
  snoozeUntil: z.nullable(field.instant),
  challenge: challengeSchema,
  solving: z.boolean(),
  solvingSince: z.nullable(field.instant),
});

export type Outcome = z.infer<typeof outcomeSchema>;
export type WakeEvent = z.infer<typeof wakeEventSchema>;
export type LiveEvent = z.infer<typeof liveEventSchema>;
export type Challenge = z.infer<typeof challengeSchema>;
export type ChallengeOf<Type extends Challenge['type']> = Extract<Challenge, { type: Type }>;

export const isLive = ({ status }: Pick<Outcome, 'status'>): boolean =>
  status === 'ringing' || status === 'snoozing';

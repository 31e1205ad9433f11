import * as z from 'zod/mini';
import { MAX_LENGTH, MAX_SAVED_CODES } from '../limits';
import { DEFAULT_SOUND_ID } from '../sounds';
import * as field from './fields';

export const displayNameSchema = field.text(MAX_LENGTH.displayName, 1);

const savedCodeSchema = z.object({
  name: field.text(MAX_LENGTH.codeName, 1),
  value: field.text(MAX_LENGTH.codeValue, 1),
});

/** "Tell me if they are not up", between two hours of the watcher's own day. */
const checkInSchema = z.object({
  afterMinutes: field.intBetween(5, 55),
  fromHour: field.intBetween(0, 23),
  untilHour: field.intBetween(0, 23),
});

/** The part of the profile that its owner writes. */
export const preferencesSchema = z.object({
  displayName: displayNameSchema,
  timeZone: field.zoneName,
  defaultSoundId: field.soundId,
  savedCodes: field.listOf(savedCodeSchema, MAX_SAVED_CODES),
  nudgesMuted: z.boolean(),
  checkIn: z.nullable(checkInSchema),
  monthlyCapCents: z.nullable(field.count),
});

export const userSchema = z.extend(preferencesSchema, {
  id: field.userId,
  proStatus: z.enum(['none', 'subscription', 'lifetime']),
  proExpiresAt: z.nullable(field.instant),
  /** Ties store purchases to this account. The stores take a UUID, which a user id is not. */
  accountToken: field.uuid,
  pairingId: z.nullable(field.uuid),
  partnerId: z.nullable(field.userId),
  invite: z.nullable(z.object({ code: z.string(), expiresAt: field.instant })),
  createdAt: field.instant,
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type User = z.infer<typeof userSchema>;
export type ProStatus = User['proStatus'];
export type SavedCode = z.infer<typeof savedCodeSchema>;
export type CheckIn = z.infer<typeof checkInSchema>;

export const newUser = (
  facts: Pick<User, 'id' | 'displayName' | 'timeZone' | 'accountToken' | 'createdAt'>,
): User => ({
  defaultSoundId: DEFAULT_SOUND_ID,
  savedCodes: [],
  nudgesMuted: false,
  checkIn: null,
  monthlyCapCents: null,
  proStatus: 'none',
  proExpiresAt: null,
  pairingId: null,
  partnerId: null,
  invite: null,
  ...facts,
});

/** The expiry is not consulted: only the server declares a lapse, so being offline is never one. */
export const hasPro = (user: Pick<User, 'proStatus'>): boolean => user.proStatus !== 'none';

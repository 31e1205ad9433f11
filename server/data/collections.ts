import type { Alarm, DeletedAlarm } from '@shared/model/alarm';
import type { Credit, Receipt, SnoozeCharge } from '@shared/model/money';
import type {
  InboxMessage,
  Nudge,
  Pairing,
  PartnerChallenge,
  StatusSnapshot,
} from '@shared/model/partner';
import type { User } from '@shared/model/user';
import type { WakeEvent } from '@shared/model/wakeEvent';
import { FieldValue, type CollectionReference, type Firestore } from 'firebase-admin/firestore';

/** `memberIds` is what the rules and the phone's listeners match on. */
type ForMembers<T> = T & { memberIds: string[] };

export type StoredPairing = ForMembers<Pairing> & {
  joinRequestId: string | null;
  /** The past day's nudges, by sender. */
  nudgeSlots?: Record<string, NudgeSlot[]>;
};

export type StoredCredit = Credit & { hold?: { phoneId: string; until: number } };

export type NudgeSlot = Pick<Nudge, 'id' | 'wakeEventId' | 'sentAt'>;

/** When each attempt of the past hour was made. */
interface RateLimits {
  wrongCodes?: number[];
  crashes?: number[];
}

export interface LedgerRow {
  kind: 'snooze' | 'pro';
  receipt: Receipt;
  /** Null once the account is deleted. */
  userId: string | null;
  recordedAt: number;
  active: boolean;
  expiresAt: number | null;
  /** When to ask the store again, or null once nothing more can change. */
  recheckAt: number | null;
}

const atRoot =
  <T>(name: string) =>
  (db: Firestore) =>
    db.collection(name) as CollectionReference<T>;

const underUser =
  <T>(name: string) =>
  (db: Firestore, userId: string) =>
    users(db).doc(userId).collection(name) as CollectionReference<T>;

export const users = atRoot<User>('users');
export const statuses = atRoot<StatusSnapshot>('statuses');
export const pairings = atRoot<StoredPairing>('pairings');
export const nudges = atRoot<ForMembers<Nudge>>('nudges');
export const challenges = atRoot<ForMembers<PartnerChallenge>>('partnerChallenges');
export const ledger = atRoot<LedgerRow>('purchases');
export const rateLimits = atRoot<RateLimits>('rateLimits');

export const alarmsOf = underUser<Alarm | DeletedAlarm>('alarms');
export const wakeEventsOf = underUser<Partial<WakeEvent>>('wakeEvents');
export const chargesOf = underUser<SnoozeCharge>('charges');
export const creditsOf = underUser<StoredCredit>('credits');
export const inboxOf = underUser<InboxMessage>('inbox');

/** Marks a write, so that a phone can ask for only what changed since it last looked. */
export const synced = <T extends object>(fields: T): T => ({
  ...fields,
  syncedAt: FieldValue.serverTimestamp(),
});

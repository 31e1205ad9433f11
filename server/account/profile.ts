import { Refusal } from '@shared/api/refusals';
import type { StatusSnapshot } from '@shared/model/partner';
import { displayNameSchema, type User } from '@shared/model/user';
import { cleanLine } from '@shared/text';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { statuses, users } from '../data/collections';
import { read } from '../data/read';

export interface Account {
  user: User;
  status: StatusSnapshot;
}

/** The profile and the status are made and deleted together, so either proves the account. */
export function requireProfile<T extends User | StatusSnapshot>(document: T | undefined): T {
  if (!document) throw new Refusal('no-profile');
  return document;
}

export const readProfile = async (tx: Transaction, db: Firestore, userId: string): Promise<User> =>
  requireProfile((await tx.get(users(db).doc(userId))).data());

/**
 * An account that is fit to publish. Its owner writes the name and zone directly, and rules can
 * neither tidy a name nor know a zone, so the last published ones stand in.
 */
export async function readAccount(
  tx: Transaction,
  db: Firestore,
  userId: string,
): Promise<Account> {
  const [profile, snapshot] = await read(tx, users(db).doc(userId), statuses(db).doc(userId));
  const user = requireProfile(profile);
  const status = requireProfile(snapshot);
  const displayName =
    displayNameSchema.safeParse(cleanLine(user.displayName)).data ?? status.displayName;
  return { user: { ...user, displayName, timeZone: status.timeZone }, status };
}

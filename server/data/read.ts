import type { DocumentReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';

type References<Data extends unknown[]> = { [K in keyof Data]: DocumentReference<Data[K]> };
type Found<Data extends unknown[]> = { [K in keyof Data]: Data[K] | undefined };

/** Reads documents in one round trip. One that does not exist is undefined. */
export async function read<Data extends unknown[]>(
  source: Transaction | Firestore,
  ...references: References<Data>
): Promise<Found<Data>> {
  const documents = references.length > 0 ? await source.getAll(...references) : [];
  return documents.map((document) => document.data()) as Found<Data>;
}

/**
 * Queries stay outside transactions, where they would lock a range and hold up other accounts.
 * A transaction that relies on one reads the owner's profile before it and writes the profile
 * after, which puts it in order with every other transaction that adds to those documents.
 */
export const readMatches = async <T>(query: Query<T>): Promise<T[]> =>
  (await query.get()).docs.map((document) => document.data());

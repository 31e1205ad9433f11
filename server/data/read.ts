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

export const readMatches = async <T>(tx: Transaction, query: Query<T>): Promise<T[]> =>
  (await tx.get(query)).docs.map((document) => document.data());

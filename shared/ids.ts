import { v5 } from 'uuid';

/** Stored ids depend on this value. */
const NAMESPACE = '6f0d6a52-8c1e-4b57-9d43-2b7a51c0e9a4';

/** The same UUID for the same parts, on every phone and on the server. */
export const derivedId = (...parts: (string | number)[]): string =>
  v5(JSON.stringify(parts), NAMESPACE);

/** A payment keeps one id, whether it ends as a charge or as a credit. */
export const paymentId = (storeTransactionId: string): string =>
  derivedId('payment', storeTransactionId);

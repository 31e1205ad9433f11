import type { Money, Receipt } from '@shared/model/money';
import type { PushMessage } from '@shared/model/partner';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface PushService {
  /** Rejects when the message was not accepted. */
  send(userId: string, message: PushMessage): Promise<void>;
}

/** What a store itself says about a receipt. */
export interface StorePurchase {
  /** Stays the same through renewals and restores. */
  originalId: string;
  productId: string;
  accountToken: string | null;
  sandbox: boolean;
  price: Money | null;
  refunded: boolean;
  /** Paid for, and neither refunded nor run out. */
  active: boolean;
  expiresAt: number | null;
}

export interface StoreClient {
  /** Null for a receipt that is not this app's. Rejects when the store has no answer yet. */
  lookUp(receipt: Receipt): Promise<StorePurchase | null>;
}

export interface AppleSignIn {
  /** Resolves also when the code is already spent, so that a deletion can be repeated. */
  revoke(authorizationCode: string): Promise<void>;
}

export interface Services {
  db: Firestore;
  auth: Auth;
  now(): number;
  push: PushService;
  stores: Record<Receipt['store'], StoreClient>;
  /** Testers and store reviewers, whose sandbox purchases count. */
  sandboxUserIds: readonly string[];
  appleSignIn: AppleSignIn;
  logError(message: string, details: Record<string, unknown>): void;
}

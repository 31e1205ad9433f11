import { Refusal } from '@shared/api/refusals';
import { SECOND } from '@shared/time/units';
import type { FirebaseError } from 'firebase-admin/app';
import type { Auth } from 'firebase-admin/auth';
import type { Caller } from './handler';

const BAD_LOGIN = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** Any other failure is the server's, and must not read as a lost login. */
export function refuseBadLogin(error: FirebaseError): never {
  throw BAD_LOGIN.includes(error.code) ? new Refusal('unauthenticated') : error;
}

export async function identify(auth: Auth, authorization = ''): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw new Refusal('unauthenticated');
  const claims = await auth.verifyIdToken(token).catch(refuseBadLogin);
  return { userId: claims.uid, signedInAt: claims.auth_time * SECOND };
}

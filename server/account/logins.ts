import { Refusal } from '@shared/api/refusals';
import type { Call } from '../http/handler';
import { refuseBadLogin } from '../http/identify';

/**
 * Bars every login so far from making a profile. Revoking their tokens would also fail the
 * `deleteUser` call that the phone makes next, and a marker in Firestore would outlive the account.
 * A claim does neither.
 */
export async function retireLogins({ auth, userId }: Call): Promise<void> {
  // Compared with Firebase's own sign-in times, so it is not taken from the handed-in clock.
  await auth.setCustomUserClaims(userId, { erasedAt: Date.now() }).catch(refuseBadLogin);
}

export async function requireCurrentLogin({ auth, userId, signedInAt }: Call): Promise<void> {
  const login = await auth.getUser(userId).catch(refuseBadLogin);
  const revoked = signedInAt < new Date(login.tokensValidAfterTime ?? 0).getTime();
  const retired = signedInAt <= (login.customClaims?.erasedAt ?? 0);
  if (login.disabled || revoked || retired) throw new Refusal('unauthenticated');
}

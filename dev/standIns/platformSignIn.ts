import { LoginError, type PlatformSignIn } from '@/services/identity';
import { controls } from './controls';

/** The Auth emulator takes plain JSON claims in place of a signed token. */
export const fakePlatformSignIn: PlatformSignIn = {
  providers: ['apple', 'google'],
  async obtainCredential(method) {
    const { signIn, owner } = controls.getState();
    if (signIn === 'cancel') return null;
    if (signIn === 'fail') throw new LoginError('failed');
    const claims = { sub: owner, email: `${owner}@${method}.test`, email_verified: true };
    return { method, idToken: JSON.stringify(claims), displayName: 'Sam' };
  },
};

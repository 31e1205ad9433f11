import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  deleteUser,
  OAuthProvider,
  onAuthStateChanged,
  onIdTokenChanged,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
  type Auth,
  type User,
} from 'firebase/auth';
import { LoginError, type Login, type LoginProblem, type Logins } from '../../identity';

const PROBLEMS: Record<string, LoginProblem> = {
  'auth/invalid-credential': 'wrong-password',
  'auth/wrong-password': 'wrong-password',
  'auth/missing-password': 'wrong-password',
  'auth/user-not-found': 'wrong-password',
  'auth/invalid-email': 'bad-email',
  'auth/email-already-in-use': 'email-taken',
  'auth/account-exists-with-different-credential': 'email-taken',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/too-many-requests': 'too-many-tries',
  'auth/user-disabled': 'disabled',
  'auth/network-request-failed': 'network',
};

const problemOf = (error: unknown): LoginProblem =>
  (error instanceof FirebaseError && PROBLEMS[error.code]) || 'failed';

function rethrow(error: unknown): never {
  throw new LoginError(problemOf(error));
}

const signedIn = (user: User, method: Login['method'], displayName?: string) => ({
  login: { userId: user.uid, email: user.email ?? '', method },
  displayName: displayName ?? user.displayName,
});

export const createLogins = (auth: Auth): Logins => ({
  async signUp(email, password, displayName) {
    const { user } = await createUserWithEmailAndPassword(auth, email, password).catch(rethrow);
    await updateProfile(user, { displayName }).catch(rethrow);
    return signedIn(user, 'password');
  },
  async signIn(credential) {
    if (credential.method === 'password') {
      const { email, password } = credential;
      const { user } = await signInWithEmailAndPassword(auth, email, password).catch(rethrow);
      return signedIn(user, 'password');
    }
    const { method, idToken, rawNonce, displayName } = credential;
    const proof = new OAuthProvider(`${method}.com`).credential({ idToken, rawNonce });
    const { user } = await signInWithCredential(auth, proof).catch((error: unknown) => {
      throw new LoginError(problemOf(error) === 'wrong-password' ? 'failed' : problemOf(error));
    });
    return signedIn(user, method, displayName);
  },
  sendPasswordReset: (email) =>
    sendPasswordResetEmail(auth, email).catch((error: unknown) => {
      // Whether an address has an account is not for a stranger to learn.
      if (problemOf(error) !== 'wrong-password') rethrow(error);
    }),
  signOut: () => signOut(auth),
  async deleteLogin() {
    if (!auth.currentUser) throw new LoginError('failed');
    await deleteUser(auth.currentUser).catch(rethrow);
  },
  onUser: (handler) => onAuthStateChanged(auth, (user) => handler(user?.uid ?? null)),
  onNewToken: (handler) => onIdTokenChanged(auth, () => handler()),
});

import type { Unsubscribe } from './device';

export type Provider = 'google' | 'apple';

export interface Login {
  userId: string;
  email: string;
  method: 'password' | Provider;
}

export interface ProviderCredential {
  method: Provider;
  idToken: string;
  rawNonce?: string;
  /** Apple's, which the server needs in order to revoke the sign-in. */
  authorizationCode?: string;
  /** Apple gives the name only at the very first sign-in. */
  displayName?: string;
}

export type Credential =
  { method: 'password'; email: string; password: string } | ProviderCredential;

export type LoginProblem =
  | 'wrong-password'
  | 'bad-email'
  | 'email-taken'
  | 'weak-password'
  | 'too-many-tries'
  | 'other-account'
  | 'disabled'
  | 'network'
  | 'failed';

export class LoginError extends Error {
  override readonly name = 'LoginError';
  readonly problem: LoginProblem;

  constructor(problem: LoginProblem) {
    super(problem);
    this.problem = problem;
  }
}

export interface SignedIn {
  login: Login;
  displayName: string | null;
}

/** Every call rejects with a `LoginError`. */
export interface Logins {
  signUp(email: string, password: string, displayName: string): Promise<SignedIn>;
  signIn(credential: Credential): Promise<SignedIn>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
  deleteLogin(): Promise<void>;
  /** Calls back once the stored login is known, and whenever it comes or goes. */
  onUser(handler: (userId: string | null) => void): Unsubscribe;
  onNewToken(handler: () => void): Unsubscribe;
}

export interface PlatformSignIn {
  /** Only the providers that are configured. */
  readonly providers: readonly Provider[];
  /** Null when the user cancels. */
  obtainCredential(provider: Provider): Promise<ProviderCredential | null>;
}

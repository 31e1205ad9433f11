import * as z from 'zod/mini';
import { MAX_LENGTH } from '@shared/limits';
import { cleanEmail, cleanLine } from '@shared/text';
import {
  type Credential,
  type Logins,
  type Provider,
  type SignedIn,
  LoginError,
  type LoginProblem,
} from '@/services/identity';
import type { Twinbell } from '../app';
import { explain } from '../server';
import type { Session } from '../session';
import { nameProblem } from './preferences';

const MIN_PASSWORD = 8;

/** What is wrong, by the field that it belongs beside. Empty when all went well. */
export type FormProblems = Partial<Record<'name' | 'email' | 'password' | 'form', string>>;

const PROBLEMS: Record<LoginProblem, FormProblems> = {
  'wrong-password': { password: "That email and password don't match." },
  'bad-email': { email: 'Enter an email address like you@example.com.' },
  'email-taken': { email: 'That email already has an account. Sign in instead.' },
  'weak-password': { password: `Choose a password of at least ${MIN_PASSWORD} characters.` },
  'too-many-tries': { form: 'Too many tries. Wait a few minutes, or reset your password.' },
  'other-account': { form: 'That is a different account from the one on this phone.' },
  disabled: { form: 'This account has been disabled. Please contact support.' },
  network: { form: "Twinbell can't be reached. Check your connection and try again." },
  failed: { form: "Signing in didn't work. Please try again." },
};

export const formProblemsOf = (error: unknown): FormProblems =>
  error instanceof LoginError ? PROBLEMS[error.problem] : { form: explain(error) };

export const hasProblems = (problems: FormProblems): boolean =>
  Object.values(problems).some(Boolean);

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail });
const checkEmail = (email: string): FormProblems =>
  emailSchema.safeParse(email).success ? {} : PROBLEMS['bad-email'];

async function enterWith(
  app: Twinbell,
  authenticate: (logins: Logins) => Promise<SignedIn | null>,
): Promise<FormProblems> {
  try {
    const { logins, functions } = await app.services.backend();
    // The last account's sign-out can be sent only until another login replaces its own.
    await app.flush();
    const signedIn = await authenticate(logins);
    if (!signedIn) return {};
    const name = Array.from(cleanLine(signedIn.displayName ?? '')).slice(0, MAX_LENGTH.displayName);
    const { result: profile } = await functions.call('ensureProfile', {
      displayName: name.join('') || 'Sleeper',
      timeZone: app.services.clock.settings().timeZone,
    });
    await app.enter(signedIn.login, profile);
    return {};
  } catch (error) {
    return formProblemsOf(error);
  }
}

export interface SignInForm {
  name: string;
  email: string;
  password: string;
}

export async function signIn(app: Twinbell, form: SignInForm): Promise<FormProblems> {
  const { password } = form;
  const email = cleanEmail(form.email);
  const problems = {
    ...checkEmail(email),
    ...(password ? {} : { password: 'Enter your password.' }),
  };
  if (hasProblems(problems)) return problems;
  return enterWith(app, (logins) => logins.signIn({ method: 'password', email, password }));
}

export async function signUp(app: Twinbell, form: SignInForm): Promise<FormProblems> {
  const { password } = form;
  const email = cleanEmail(form.email);
  const displayName = cleanLine(form.name);
  const problems = {
    name: nameProblem(displayName) ?? undefined,
    ...checkEmail(email),
    ...(password.length < MIN_PASSWORD ? PROBLEMS['weak-password'] : {}),
  };
  if (hasProblems(problems)) return problems;
  return enterWith(app, async (logins) => {
    try {
      return await logins.signUp(email, password, displayName);
    } catch (error) {
      if (!(error instanceof LoginError && error.problem === 'email-taken')) throw error;
      // An earlier try may have made the login and then lost the connection.
      const earlier = await logins
        .signIn({ method: 'password', email, password })
        .catch(() => null);
      if (!earlier) throw error;
      return { ...earlier, displayName };
    }
  });
}

export const signInWithProvider = (app: Twinbell, provider: Provider): Promise<FormProblems> =>
  enterWith(app, async (logins) => {
    const credential = await app.services.platformSignIn.obtainCredential(provider);
    return credential && logins.signIn(credential);
  });

export async function resetPassword(app: Twinbell, form: SignInForm): Promise<FormProblems> {
  const email = cleanEmail(form.email);
  if (hasProblems(checkEmail(email))) return checkEmail(email);
  return app.services
    .backend()
    .then(({ logins }) => logins.sendPasswordReset(email))
    .then(() => ({}), formProblemsOf);
}

/** Signs the phone's own account in afresh. Null if the user cancelled. */
export async function confirmLogin(session: Session, password: string): Promise<Credential | null> {
  const { userId, email, method } = session.login;
  const { logins } = await session.services.backend();
  const credential =
    method === 'password'
      ? { method, email, password }
      : await session.services.platformSignIn.obtainCredential(method);
  if (!credential) return null;
  if ((await logins.signIn(credential)).login.userId !== userId) {
    await logins.signOut();
    throw new LoginError('other-account');
  }
  session.runtime.setState({ login: 'valid' });
  return credential;
}

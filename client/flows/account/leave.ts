import { accountPrefix } from '@/stores/keys';
import type { Twinbell } from '../app';
import { callServer, serverNow } from '../server';
import type { Session } from '../session';
import { tell } from '../wake/challenge';
import { confirmLogin, formProblemsOf, type FormProblems } from './signIn';

/** Leaving must not be a way to stop an alarm, so a live event's challenge comes first. */
export function divertToChallenge(session: Session): boolean {
  void session.reconcile();
  const [event] = session.store.getState().live;
  if (!event) return false;
  session.toast('Finish this alarm first.');
  void tell(session, event.id, { type: 'challengeOpened' });
  return true;
}

/** What cannot be sent in time stays stored, for when this account signs in here again. */
export async function signOut(app: Twinbell, session: Session): Promise<void> {
  await app.flush();
  if (divertToChallenge(session)) return;
  const { userId } = session.login;
  const timeZone = session.store.getState().watchedZone;
  await app.leave({ userId, timeZone, signedOutAt: serverNow(session) }, app.flush);
}

export async function deleteAccount(
  app: Twinbell,
  session: Session,
  password: string,
): Promise<FormProblems> {
  const { storage, backend } = app.services;
  try {
    const credential = await confirmLogin(session, password);
    if (!credential || divertToChallenge(session)) return {};
    const code = credential.method === 'apple' ? credential.authorizationCode : null;
    await callServer(session, 'deleteAccount', { appleAuthorizationCode: code ?? null });
    await (await backend()).logins.deleteLogin();
  } catch (error) {
    return formProblemsOf(error);
  }
  await app.leave(null, async () => {
    const prefix = accountPrefix(session.login.userId);
    await storage.multiRemove((await storage.getAllKeys()).filter((key) => key.startsWith(prefix)));
  });
  app.toast('Your account has been deleted.');
  return {};
}

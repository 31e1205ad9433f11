import { createStore } from 'zustand/vanilla';
import type { User } from '@shared/model/user';
import type { Services } from '@/services';
import type { Login } from '@/services/identity';
import { openLoginStore } from '@/stores/loginStore';
import { openSession, type OpenSession } from './account/openSession';
import type { Session } from './session';

export interface AppState {
  phase: 'starting' | 'ready' | 'storage-failed';
  session: Session | null;
  toast: { message: string } | null;
}

/** The running app without its screens: who is signed in, and that account's session. */
export function createTwinbell(services: Services) {
  const state = createStore<AppState>(() => ({ phase: 'starting', session: null, toast: null }));
  let current: OpenSession | null = null;
  let starting: Promise<void> | null = null;

  const toast = (message: string) => state.setState({ toast: { message } });
  const swallowFailure = (work: () => unknown) => void (async () => work())().catch(() => {});
  const report = (error: unknown) => swallowFailure(() => services.crashReporter.record(error));

  function show(opened: OpenSession | null) {
    current = opened;
    swallowFailure(() => services.crashReporter.setUser(opened?.session.login.userId ?? null));
    state.setState({ phase: 'ready', session: opened?.session ?? null });
  }

  async function resumeStoredLogin() {
    try {
      const stored = await openLoginStore(services.storage);
      const { login } = stored.getState();
      show(login && (await openSession({ services, toast, report }, login)));
      if (stored.wasDamaged && !login)
        toast("Your saved sign-in couldn't be read. Please sign in.");
    } catch (error) {
      report(error);
      starting = null;
      state.setState({ phase: 'storage-failed' });
    }
  }

  async function storeLogin(login: Login | null) {
    const stored = await openLoginStore(services.storage);
    stored.setState({ login });
    await stored.save();
  }

  return {
    services,
    state,
    toast,
    report,
    /** Reads the stored account and starts any alarm that is due. It touches no network. */
    start: () => (starting ??= resumeStoredLogin()),
    activate: () => current?.activate(),
    flush: async () => current?.flush(),

    async enter(login: Login, profile: User) {
      const opened = await openSession({ services, toast, report }, login, profile);
      await opened.session.store.save().catch(report);
      await storeLogin(login).catch(report);
      show(opened);
      opened.activate();
    },

    /** Disarms the phone, runs `farewell` while the login is still good, and shows Sign-in. */
    async leave(farewell: () => Promise<unknown>) {
      await current?.close();
      await storeLogin(null).catch(report);
      await farewell().catch(report);
      show(null);
    },
  };
}

export type Twinbell = ReturnType<typeof createTwinbell>;

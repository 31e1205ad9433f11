import { createStore } from 'zustand/vanilla';
import type { User } from '@shared/model/user';
import { SECOND } from '@shared/time/units';
import type { Services } from '@/services';
import type { Login } from '@/services/identity';
import { openLoginStore, type Farewell } from '@/stores/loginStore';
import { sendFarewell, type FarewellSender } from './account/farewell';
import { openSession, type OpenSession } from './account/openSession';
import type { Session } from './session';
import { within } from './timing';

/** As long as someone who is signing in or out can be kept waiting. */
const BRIEF_WAIT = 4 * SECOND;

export interface AppState {
  phase: 'starting' | 'ready' | 'storage-failed';
  session: Session | null;
  toast: { message: string } | null;
}

/** The running app without its screens: who is signed in, and that account's session. */
export function createTwinbell(services: Services) {
  const state = createStore<AppState>(() => ({ phase: 'starting', session: null, toast: null }));
  let current: OpenSession | null = null;
  let leaving: FarewellSender | null = null;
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
      const { login, farewell } = stored.getState();
      show(login && (await openSession({ services, toast, report }, login)));
      keepSending(farewell);
      if (stored.wasDamaged && !login)
        toast("Your saved sign-in couldn't be read. Please sign in.");
    } catch (error) {
      report(error);
      starting = null;
      state.setState({ phase: 'storage-failed' });
    }
  }

  async function storeLogin(login: Login | null, farewell: Farewell | null = null) {
    const stored = await openLoginStore(services.storage);
    stored.setState({ login, farewell });
    await stored.save();
  }

  function keepSending(farewell: Farewell | null) {
    leaving?.stop();
    leaving = farewell && sendFarewell(services, farewell, () => storeLogin(null).catch(report));
  }

  /** Gives whatever waits for the server a few seconds to leave. */
  async function flush(longestWait = BRIEF_WAIT) {
    const sender = leaving ?? current;
    if (sender) await within(services.clock, longestWait, sender.flush());
  }

  return {
    services,
    state,
    toast,
    report,
    /** Reads the stored account and starts any alarm that is due. It waits for no network. */
    start: () => (starting ??= resumeStoredLogin()),
    activate: () => current?.activate(),
    flush,

    async enter(login: Login, profile: User) {
      keepSending(null);
      const opened = await openSession({ services, toast, report }, login, profile);
      await opened.session.store.save().catch(report);
      await storeLogin(login).catch(report);
      show(opened);
      opened.activate();
    },

    /** Disarms the phone, runs `lastly`, and shows Sign-in. */
    async leave(farewell: Farewell | null, lastly: () => Promise<unknown>) {
      await current?.close();
      await storeLogin(null, farewell).catch(report);
      keepSending(farewell);
      await lastly().catch(report);
      show(null);
    },
  };
}

export type Twinbell = ReturnType<typeof createTwinbell>;

import { newUser, type User } from '@shared/model/user';
import type { Services } from '@/services';
import type { Unsubscribe } from '@/services/device';
import type { Login } from '@/services/identity';
import { openAccountStore, type AccountState } from '@/stores/accountStore';
import { openHistoryStore } from '@/stores/historyStore';
import { createRuntimeStore } from '@/stores/runtimeStore';
import { watchFrom } from '../alarms/transitions';
import { enqueueAlarm, enqueueRepublish } from '../outbox/queue';
import type { Session, SessionParts } from '../session';
import { backOff } from '../timing';
import { createEngine } from '../wake/engine';

export interface OpenSession {
  session: Session;
  /** Arms the phone and goes online. It is kept apart so that the first screen need not wait. */
  activate(): void;
  flush(): Promise<unknown>;
  close(): Promise<void>;
}

const NO_TOKEN = '00000000-0000-0000-0000-000000000000';
const OFFLINE = { online: false, profileIsCurrent: false, alarmsAreCurrent: false };

/** Whatever was lost may be in the backup, and whatever is left may not have been sent. */
const afterDamage = (state: AccountState): AccountState =>
  state.alarms.reduce<AccountState>((next, { id }) => enqueueAlarm(next, id), {
    ...state,
    damageNotice: true,
    feedCursors: {},
  });

/** Nothing rings, or is missed, for the time that the account was signed out. */
const afterSignIn = (state: AccountState, now: number, watchedZone: string): AccountState =>
  state.alarms.reduce(
    (next, { id }) => watchFrom(next, id, now),
    enqueueRepublish({ ...state, watchedZone, trial: null }),
  );

/** `profile` comes with a fresh sign-in, and is absent when the app starts from its own record. */
export async function openSession(
  shell: Pick<SessionParts, 'toast' | 'report'> & { services: Services },
  login: Login,
  profile?: User,
): Promise<OpenSession> {
  const { storage, clock, chance, lifecycle, network, systemAlarm, backend } = shell.services;
  const settings = clock.settings();
  const { timeZone } = settings;
  const standIn = { id: login.userId, displayName: 'You', accountToken: NO_TOKEN, createdAt: 0 };
  const reportDamage = () => shell.report(new Error('Unreadable records were set aside.'));
  const [store, history] = await Promise.all([
    openAccountStore(storage, profile ?? newUser({ ...standIn, timeZone })),
    openHistoryStore(storage, login.userId, () => {
      reportDamage();
      void session.change(afterDamage);
      runtime.setState(({ damagedMonths }) => ({ damagedMonths: damagedMonths + 1 }));
    }),
  ]);
  if (store.wasDamaged) {
    reportDamage();
    store.setState(afterDamage);
  }
  if (profile) store.setState((state) => afterSignIn(state, clock.now(), timeZone));

  let cleanUps: Unsubscribe[] | null = [];
  const onClose = (cleanUp: Unsubscribe) => void (cleanUps ? cleanUps.push(cleanUp) : cleanUp());
  const runtime = createRuntimeStore(settings);
  const parts = { ...shell, login, store, history, runtime, onClose };
  const { change, reconcile, tick, stop } = createEngine(parts);
  const session: Session = { ...parts, change, reconcile };
  tick();

  let flush = async (): Promise<unknown> => undefined;
  async function goOnline(failures = 0) {
    try {
      const [{ connect }, loaded] = await Promise.all([import('../sync/connect'), backend()]);
      flush = connect(session, loaded);
    } catch (error) {
      shell.report(error);
      onClose(clock.after(backOff(failures, chance.random), () => void goOnline(failures + 1)));
    }
  }

  /** With the latest months at hand, Activity and Stats open in one render. */
  async function prepareHistory() {
    await history.repair();
    for (const { id } of history.index.getState().summaries.slice(-2)) await history.openMonth(id);
  }

  let isActive = false;
  function activate() {
    if (isActive) return;
    isActive = true;
    onClose(lifecycle.onChange(() => void reconcile()));
    onClose(systemAlarm.onChange(() => void reconcile()));
    onClose(network.onChange((online) => runtime.setState(online ? { online } : OFFLINE)));
    prepareHistory().catch(shell.report);
    void reconcile();
    void goOnline();
  }

  async function close() {
    cleanUps?.forEach((cleanUp) => cleanUp());
    cleanUps = null;
    await stop();
  }

  return { session, activate, flush: () => flush(), close };
}

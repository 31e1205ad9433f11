import type { Services } from '@/services';
import type { Unsubscribe } from '@/services/device';
import type { Login } from '@/services/identity';
import type { AccountState, AccountStore } from '@/stores/accountStore';
import type { HistoryStore } from '@/stores/historyStore';
import type { RuntimeStore } from '@/stores/runtimeStore';

/** All that a transition may know of the world. */
export interface Moment {
  now: number;
  timeZone: string;
  random: () => number;
}

export type Transition = (state: AccountState, moment: Moment) => AccountState;

export interface SessionParts {
  login: Login;
  services: Services;
  store: AccountStore;
  history: HistoryStore;
  runtime: RuntimeStore;
  toast(message: string): void;
  /** Sends a fault to the crash reporter. It never throws. */
  report(error: unknown): void;
  /** Runs `cleanUp` when the account is signed out, or at once if it already is. */
  onClose(cleanUp: Unsubscribe): void;
}

export interface Engine {
  /** Applies a transition at once, and resolves when storage and the phone have caught up. */
  change(transition: Transition): Promise<void>;
  /** Advances the state to now and makes the world match it. Safe to repeat. */
  reconcile(): Promise<void>;
}

/** One signed-in account, running. Every flow takes one. */
export type Session = SessionParts & Engine;

import type { FunctionName, RequestOf, ResultOf } from '@shared/api/requests';
import type { Alarm, DeletedAlarm } from '@shared/model/alarm';
import type { Credit, SnoozeCharge } from '@shared/model/money';
import type { InboxMessage, Nudge, PartnerChallenge, StatusSnapshot } from '@shared/model/partner';
import type { Preferences, User } from '@shared/model/user';
import type { WakeEvent } from '@shared/model/wakeEvent';
import type { Unsubscribe } from './device';
import type { Logins } from './identity';

export interface Functions {
  /** Rejects with a `Refusal`. */
  call<Name extends FunctionName>(
    name: Name,
    request: RequestOf<Name>,
  ): Promise<{ result: ResultOf<Name>; serverTime: number }>;
}

/** The collections that a phone follows from where it left off. */
export interface Feeds {
  alarms: Alarm | DeletedAlarm;
  wakeEvents: WakeEvent;
  charges: SnoozeCharge;
  credits: Credit;
  nudges: Nudge;
}

export type FeedName = keyof Feeds;

/** Hears only what the server has confirmed, never the cache. After `error` it hears no more. */
export interface Observer<Value> {
  next(value: Value): void;
  error(): void;
}

export interface Database {
  watchProfile(userId: string, observer: Observer<User | null>): Unsubscribe;
  watchStatus(userId: string, observer: Observer<StatusSnapshot | null>): Unsubscribe;
  /** Whether the listeners are in touch with the server. */
  watchContact(userId: string, observer: Observer<boolean>): Unsubscribe;
  watchQuestions(userId: string, observer: Observer<PartnerChallenge[]>): Unsubscribe;
  watchFeed<Name extends FeedName>(
    feed: { name: Name; userId: string; cursor: number },
    observer: Observer<{ items: Feeds[Name][]; cursor: number }>,
  ): Unsubscribe;
  savePreferences(userId: string, patch: Partial<Preferences>): Promise<void>;
  saveWakeEvent(event: WakeEvent): Promise<void>;
}

export interface PushService {
  /** Starts, or restarts, delivery for the signed-in user. Null when nobody is. */
  register(): Promise<string | null>;
  onReceive(handler: (message: InboxMessage) => void): Unsubscribe;
}

/** Everything that needs Firebase. It loads after the first screen. */
export interface Backend {
  logins: Logins;
  functions: Functions;
  database: Database;
  push: PushService;
}

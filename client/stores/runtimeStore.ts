import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PriceTier } from '@shared/model/alarm';
import type { InboxMessage } from '@shared/model/partner';
import { NO_SYSTEM_ALARM } from '@/services/ringing';
import type { NotificationAccess, SystemAlarmStatus } from '@/services/ringing';

/** What is true of the running app only, and is never stored. */
export interface RuntimeState {
  timeZone: string;
  uses24Hour: boolean;
  online: boolean;
  /** False when the phone has a network but the server cannot be heard. */
  inContact: boolean;
  contactLostAt: number;
  login: 'unknown' | 'valid' | 'lost';
  /** Alarm edits from the account's other phones have been read since launch. */
  alarmsAreCurrent: boolean;
  /** Server time minus phone time. */
  clockSkew: number;

  /** Null until the phone has been asked. */
  access: NotificationAccess | null;
  system: SystemAlarmStatus;
  coveredUntil: number | null;
  armingFailed: boolean;
  savingFailed: boolean;

  /** The paid snooze that is waiting for the store. */
  checkout: { eventId: string; tier: PriceTier; startedAt: number } | null;
  /** A nudge whose reply never came. Sending again reuses its id, so that it counts once. */
  unansweredNudge: { id: string; wakeEventId: string } | null;
  /** The received nudge that is on screen. */
  nudge: InboxMessage | null;
  wokeAt: number | null;
}

export type RuntimeStore = StoreApi<RuntimeState>;

export const createRuntimeStore = (
  clock: Pick<RuntimeState, 'timeZone' | 'uses24Hour'>,
): RuntimeStore =>
  createStore<RuntimeState>(() => ({
    ...clock,
    online: true,
    inContact: true,
    contactLostAt: 0,
    login: 'unknown',
    alarmsAreCurrent: false,
    clockSkew: 0,
    access: null,
    system: NO_SYSTEM_ALARM,
    coveredUntil: null,
    armingFailed: false,
    savingFailed: false,
    checkout: null,
    unansweredNudge: null,
    nudge: null,
    wokeAt: null,
  }));

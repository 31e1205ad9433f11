import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PriceTier } from '@shared/model/alarm';
import type { InboxMessage } from '@shared/model/partner';
import {
  NO_SYSTEM_ALARM,
  type NotificationAccess,
  type SystemAlarmStatus,
} from '@/services/ringing';

/** What is true of the running app only, and is never stored. */
export interface RuntimeState {
  timeZone: string;
  uses24Hour: boolean;
  online: boolean;
  /** False when the phone has a network but the server cannot be heard. */
  inContact: boolean;
  contactLostAt: number;
  login: 'unknown' | 'valid' | 'lost';
  /** The server's profile has been read since the phone last came online. */
  profileIsCurrent: boolean;
  /** So have the alarm edits of the account's other phones. */
  alarmsAreCurrent: boolean;
  /** Counts the damaged months found, each of which has the backup read again. */
  damagedMonths: number;
  /** Server time minus phone time. */
  clockSkew: number;

  /** Null until the phone has been asked. */
  access: NotificationAccess | null;
  system: SystemAlarmStatus;
  coveredUntil: number | null;
  systemFailed: boolean;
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
    profileIsCurrent: false,
    alarmsAreCurrent: false,
    damagedMonths: 0,
    clockSkew: 0,
    access: null,
    system: NO_SYSTEM_ALARM,
    coveredUntil: null,
    systemFailed: false,
    armingFailed: false,
    savingFailed: false,
    checkout: null,
    unansweredNudge: null,
    nudge: null,
    wokeAt: null,
  }));

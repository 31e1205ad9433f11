import type { PushMessage } from '@shared/model/partner';
import type { PlannedNotification } from '@shared/plan/notifications';
import type { PlannedSystemRing } from '@shared/plan/systemRings';
import type { SystemAlarmStatus, SystemCheck, WakeActivity } from '@modules/system-alarm';
import type { Unsubscribe } from './device';

export type { SystemAlarmStatus, SystemCheck, WakeActivity };

export interface NotificationAccess {
  permission: 'granted' | 'denied' | 'undetermined';
  /** The user has turned off the sound of an alarm channel, or of the whole app. */
  muted: boolean;
}

export interface Notifier {
  readonly slots: number;
  access(): Promise<NotificationAccess>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  pendingIds(): Promise<string[]>;
  schedule(notification: PlannedNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  clearDelivered(): Promise<void>;
  presentNudge(message: PushMessage): Promise<void>;
}

export interface SystemAlarm {
  status(): Promise<SystemAlarmStatus>;
  resolveCheck(check: SystemCheck): Promise<void>;
  /** Resolves to whether every ring was armed. */
  setSchedule(rings: readonly PlannedSystemRing[]): Promise<boolean>;
  setActivity(activity: WakeActivity): Promise<void>;
  requestUnlock(): Promise<boolean>;
  onChange(handler: () => void): Unsubscribe;
}

export const NO_SYSTEM_ALARM: SystemAlarmStatus = {
  engine: 'none',
  checks: {},
  sounding: false,
  locked: false,
};

export interface Speaker {
  /** Loops until `silence`, and comes back after any interruption. Safe to repeat. */
  ring(sound: { soundId: string; vibrate: boolean }): void;
  silence(): void;
  /** Loads a sound that is about to ring. */
  prepare(soundId: string): void;
  preview(soundId: string): Unsubscribe;
  playNudge(): void;
}

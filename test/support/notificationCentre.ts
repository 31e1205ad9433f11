import type { PushMessage } from '@shared/model/partner';
import type { PlannedNotification } from '@shared/plan/notifications';
import type { NotificationAccess } from '@/services/ringing';
import { DAY, passings, wallInstant } from './wallClock';

/** The system's pending notifications, and when each kind of trigger fires. */
export class NotificationCentre {
  pending = new Map<string, PlannedNotification>();
  permission: NotificationAccess['permission'] = 'granted';
  nudges: PushMessage[] = [];
  readonly slots: number;

  constructor(private isAndroid: boolean) {
    this.slots = isAndroid ? 128 : 64;
  }

  readonly calls = {
    access: async () => ({ permission: this.permission, muted: false }),
    requestPermission: async () => void (this.permission = 'granted'),
    openSettings: async () => {},
    pendingIds: async () => [...this.pending.keys()],
    schedule: async (notification: PlannedNotification) => {
      this.pending.set(notification.id, notification);
      if (this.pending.size > this.slots) this.pending.delete(notification.id);
    },
    cancel: async (id: string) => void this.pending.delete(id),
    clearDelivered: async () => {},
    presentNudge: async (message: PushMessage) => void this.nudges.push(message),
  };

  /** Fires whatever is due in `(from, until]`. */
  deliver(from: number, until: number, zone: string) {
    const fired: PlannedNotification[] = [];
    for (const notification of this.pending.values()) {
      const { trigger } = notification;
      if (trigger.kind === 'daily' || trigger.kind === 'weekly') {
        const weekdays = trigger.kind === 'weekly' ? [trigger.weekday] : [];
        // Android fixes the next firing when it is armed, so that one keeps the old zone.
        const fixedAt = this.isAndroid ? notification.at : 0;
        if (fixedAt > from && fixedAt <= until) fired.push(notification);
        if (fixedAt > until) continue;
        const later = passings(trigger.time, weekdays, [Math.max(from, fixedAt), until], zone);
        for (const { at } of later) fired.push({ ...notification, at });
      } else if (notification.at < until + 2 * DAY) {
        const floats = trigger.kind === 'local' && !this.isAndroid;
        const at = floats ? wallInstant(trigger.day, trigger.time, zone) : notification.at;
        if (at <= until) this.pending.delete(notification.id);
        if (at > from && at <= until) fired.push({ ...notification, at });
      }
    }
    return this.permission === 'granted' ? fired.sort((a, b) => a.at - b.at) : [];
  }
}

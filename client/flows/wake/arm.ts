import { planCheckIns } from '@shared/partner/checkIn';
import { planNotifications, type PlannedNotification } from '@shared/plan/notifications';
import { titleOf, type PlanInput } from '@shared/plan/rings';
import { planSystemRings } from '@shared/plan/systemRings';
import { SECOND } from '@shared/time/units';
import { isSounding, makesSound, missedAt } from '@shared/wake/event';
import { NO_SYSTEM_ALARM, type Notifier, type WakeActivity } from '@/services/ringing';
import type { AccountState } from '@/stores/accountStore';
import type { SessionParts } from '../session';
import { activeEvents, knownEvents } from './transitions';

/** Longer than the engine's heartbeat, so the backstop is let through only if the app has gone. */
const HOLD_OFF = 45 * SECOND;

function activityOf({ live, now }: PlanInput): WakeActivity {
  const audible = live.filter(makesSound);
  const event = audible.find(isSounding) ?? audible[0];
  if (!event)
    return { state: 'idle', asOf: now, endsAt: now, title: '', sound: '', vibrate: false };
  return {
    state: isSounding(event) ? 'ringing' : 'snoozing',
    asOf: now,
    endsAt: Math.max(...audible.map(missedAt)),
    title: titleOf(event),
    sound: event.alarm.soundId,
    vibrate: event.alarm.vibrate,
  };
}

/** Whatever goes wrong with the system alarm, the notifications must still be armed. */
async function armSystem({ services, report }: SessionParts, input: PlanInput) {
  const { systemAlarm, lifecycle } = services;
  try {
    const { engine } = await systemAlarm.status();
    if (engine === 'none') return { system: NO_SYSTEM_ALARM, isArmed: false };
    const ringsInApp = lifecycle.isInForeground() && input.live.some(isSounding);
    const allArmed = await systemAlarm
      .setSchedule(
        planSystemRings(input, {
          needsBackups: engine === 'alarmKit',
          quietUntil: ringsInApp ? input.now + HOLD_OFF : 0,
        }),
      )
      .finally(() => systemAlarm.setActivity(activityOf(input)));
    const system = await systemAlarm.status();
    const isAllowed = system.checks.exactAlarms !== false && system.checks.alarmKit !== false;
    return { system, isArmed: allArmed && isAllowed };
  } catch (error) {
    report(error);
    return { system: NO_SYSTEM_ALARM, isArmed: false };
  }
}

async function syncNotifications(
  notifier: Notifier,
  planned: readonly PlannedNotification[],
  trustPending: boolean,
): Promise<void> {
  const pending = new Set(await notifier.pendingIds());
  const wanted = new Set(planned.map(({ id }) => id));
  // Cancelling comes first, because iOS drops whatever is added beyond its limit.
  const stale = [...pending].filter((id) => !wanted.has(id));
  const cancelled = await Promise.allSettled(stale.map((id) => notifier.cancel(id)));
  const missing = planned.filter(({ id }) => !trustPending || !pending.has(id));
  const scheduled = await Promise.allSettled(missing.map((it) => notifier.schedule(it)));
  const failure = [...cancelled, ...scheduled].find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Makes the phone's own schedule match a state that has been advanced to `now`. It never throws. */
export async function armPhone(parts: SessionParts, state: AccountState, now: number) {
  const { notifier } = parts.services;
  const timeZone = state.watchedZone;
  const { alarms, partnerStatus, profile } = state;
  const input = { alarms, live: activeEvents(state), known: knownEvents(state), now, timeZone };
  const { system, isArmed } = await armSystem(parts, input);
  try {
    const { notifications, coveredUntil } = planNotifications(input, {
      slots: notifier.slots,
      isBackstop: isArmed,
      quietUntil: system.sounding ? now + HOLD_OFF : 0,
      reminders:
        partnerStatus && profile.checkIn
          ? planCheckIns(partnerStatus, profile.checkIn, now, timeZone)
          : [],
    });
    // After a force-stop Android still lists what it has dropped, so a launch arms everything.
    const trustPending = parts.runtime.getState().access?.permission === 'granted';
    const access = await notifier.access();
    parts.runtime.setState({ access, coveredUntil });
    const allowed = access.permission === 'granted' ? notifications : [];
    await syncNotifications(notifier, allowed, trustPending);
    parts.runtime.setState({ system, armingFailed: false });
  } catch (error) {
    parts.report(error);
    parts.runtime.setState({ system, armingFailed: true });
  }
}

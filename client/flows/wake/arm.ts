import { planCheckIns } from '@shared/partner/checkIn';
import { alarmIdOf, planNotifications, type PlannedNotification } from '@shared/plan/notifications';
import { titleOf, type PlanInput } from '@shared/plan/rings';
import { planSystemRings } from '@shared/plan/systemRings';
import { SECOND } from '@shared/time/units';
import { isSounding, makesSound, missedAt } from '@shared/wake/event';
import type { Services } from '@/services';
import { NO_SYSTEM_ALARM, type Notifier, type WakeActivity } from '@/services/ringing';
import type { AccountState } from '@/stores/accountStore';
import { findAlarm } from '../alarms/transitions';
import type { SessionParts } from '../session';
import { within } from '../timing';
import { activeEvents, knownEvents } from './transitions';

/** Longer than the engine's heartbeat, so the backstop is let through only if the app has gone. */
const HOLD_OFF = 45 * SECOND;
const LONGEST_SYSTEM_CALL = 10 * SECOND;
const UNARMED = { system: NO_SYSTEM_ALARM, isArmed: false };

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

async function armSystem({ systemAlarm, lifecycle }: Services, input: PlanInput) {
  const { engine, sounding } = await systemAlarm.status();
  if (engine === 'none') return UNARMED;
  // The app's own sound holds off no backup, because its volume can be turned down to nothing.
  const isSeenSounding = sounding && lifecycle.isInForeground() && input.live.some(isSounding);
  const allArmed = await systemAlarm
    .setSchedule(
      planSystemRings(input, {
        needsBackups: engine === 'alarmKit',
        quietUntil: isSeenSounding ? input.now + HOLD_OFF : 0,
      }),
    )
    .finally(() => systemAlarm.setActivity(activityOf(input)));
  const system = await systemAlarm.status();
  const isAllowed = system.checks.exactAlarms !== false && system.checks.alarmKit !== false;
  return { system, isArmed: allArmed && isAllowed };
}

/** Whatever goes wrong with the system alarm, the notifications must still be armed. */
async function tryArmSystem({ services, runtime, report }: SessionParts, input: PlanInput) {
  const arming = within(services.clock, LONGEST_SYSTEM_CALL, armSystem(services, input));
  const result = await arming.catch((error: unknown) => {
    if (!runtime.getState().systemFailed) report(error);
    return undefined;
  });
  runtime.setState({ systemFailed: !result });
  return result ?? UNARMED;
}

/** An unreadable alarm stays armed until the backup has been read or the user has been told. */
function mayBeLost({ runtime }: SessionParts, state: AccountState, notificationId: string) {
  if (!state.damageNotice || runtime.getState().alarmsAreCurrent) return false;
  const alarmId = alarmIdOf(notificationId);
  return alarmId !== null && !findAlarm(state, alarmId) && !state.deletedAlarmIds.includes(alarmId);
}

async function syncNotifications(
  notifier: Notifier,
  planned: readonly PlannedNotification[],
  trustPending: boolean,
  mustStay: (id: string) => boolean,
): Promise<void> {
  const pending = new Set(await notifier.pendingIds());
  const wanted = new Set(planned.map(({ id }) => id));
  // Cancelling comes first, because iOS drops whatever is added beyond its limit.
  const stale = [...pending].filter((id) => !wanted.has(id) && !mustStay(id));
  const cancelled = await Promise.allSettled(stale.map((id) => notifier.cancel(id)));
  const missing = planned.filter(({ id }) => !trustPending || !pending.has(id));
  const scheduled = await Promise.allSettled(missing.map((it) => notifier.schedule(it)));
  const failure = [...cancelled, ...scheduled].find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

const PLANNED_FROM = ['alarms', 'ended', 'watchedZone', 'partnerStatus', 'damageNotice'] as const;

const ringTimes = (state: AccountState): string =>
  JSON.stringify([
    state.profile.checkIn,
    activeEvents(state).map((it) => [it.id, it.status, it.firstRangAt, it.snoozeUntil]),
  ]);

/** Most changes, such as an answer or news from the server, leave the phone's schedule as it is. */
export const ringsAlike = (a: AccountState, b: AccountState): boolean =>
  PLANNED_FROM.every((field) => a[field] === b[field]) && ringTimes(a) === ringTimes(b);

/** Makes the phone's own schedule match a state that has been advanced to `now`. It never throws. */
export async function armPhone(parts: SessionParts, state: AccountState, now: number) {
  const { notifier } = parts.services;
  const timeZone = state.watchedZone;
  const { alarms, partnerStatus, profile } = state;
  const input = { alarms, live: activeEvents(state), known: knownEvents(state), now, timeZone };
  const { system, isArmed } = await tryArmSystem(parts, input);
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
    await syncNotifications(notifier, allowed, trustPending, (id) => mayBeLost(parts, state, id));
    parts.runtime.setState({ system, armingFailed: false });
  } catch (error) {
    parts.report(error);
    parts.runtime.setState({ system, armingFailed: true });
  }
}

import { beyondFreeLimit } from '../alarms/freeTier';
import { nextOccurrence } from '../alarms/occurrence';
import { CLOCK_TOLERANCE, EARLY_WAKE_WINDOW, MAX_SNOOZES } from '../limits';
import { sortedBy, upsert } from '../lists';
import type { Alarm, DeletedAlarm } from '../model/alarm';
import type { Morning, SharedAlarm, StatusReport, StatusSnapshot } from '../model/partner';
import { hasPro, type User } from '../model/user';
import { MINUTE } from '../time/units';
import { dayOfDate, instantOf, localTime, utcOffset } from '../time/zone';
import { impliedMornings, MORNINGS_SHOWN, zoneOf } from './mornings';

// How the server changes a status snapshot. Labels, wake codes and money never enter one.

/** Keeps the document small however many alarms are shared. */
const MAX_MORNINGS = 200;

const ownerFacts = (user: User, now: number) => ({
  userId: user.id,
  pairingId: user.pairingId,
  partnerId: user.partnerId,
  displayName: user.displayName,
  timeZone: user.timeZone,
  utcOffsetMinutes: utcOffset(now, user.timeZone) / MINUTE,
  isPro: hasPro(user),
  nudgesMuted: user.nudgesMuted,
});

function recent(mornings: readonly Morning[]): Morning[] {
  const dates = [...new Set(mornings.map((morning) => morning.localDate))].sort();
  // One date more than is shown, since the newest morning may still be under way.
  const oldest = dates.at(-MORNINGS_SHOWN - 1) ?? '';
  const kept = mornings.filter((morning) => morning.localDate >= oldest);
  return sortedBy(kept, (morning) => morning.scheduledAt).slice(-MAX_MORNINGS);
}

/** Writes down what the schedule has implied so far, so that changing it cannot rewrite the past. */
function seal(snapshot: StatusSnapshot, until: (alarm: SharedAlarm) => number): StatusSnapshot {
  const implied = snapshot.schedule.flatMap((alarm) =>
    impliedMornings(snapshot, alarm, until(alarm)),
  );
  const isSpent = (alarm: SharedAlarm) =>
    alarm.repeatDays.length === 0 &&
    nextOccurrence(alarm, alarm.since, zoneOf(snapshot)) <= until(alarm);
  return {
    ...snapshot,
    mornings: recent([...snapshot.mornings, ...implied]),
    schedule: snapshot.schedule
      .filter((alarm) => !isSpent(alarm))
      .map((alarm) => ({ ...alarm, since: Math.max(alarm.since, until(alarm)) })),
  };
}

/** A snapshot with no past: for a new account, and whenever a pairing starts or ends. */
export function freshSnapshot(user: User, now: number, previous?: StatusSnapshot): StatusSnapshot {
  return {
    ...ownerFacts(user, now),
    wakeEventId: null,
    status: 'scheduled',
    snoozeCount: 0,
    localTime: localTime(now, user.timeZone),
    updatedAt: now,
    signedOut: previous?.signedOut ?? false,
    schedule: previous ? seal(previous, () => now).schedule : [],
    mornings: [],
  };
}

interface Publication {
  user: User;
  /** Every alarm that the server now stores. */
  alarms: readonly Alarm[];
  /** What this sync changed. An edit made offline takes effect from when it was made. */
  changes: readonly (Alarm | DeletedAlarm)[];
  /** Like an edit, a sign-out may reach the server late. */
  signedOutAt: number | null;
}

export function publishSchedule(
  snapshot: StatusSnapshot,
  { user, alarms, changes, signedOutAt }: Publication,
  now: number,
): StatusSnapshot {
  const changeTimes = new Map(
    changes.map((it) => [it.id, 'deletedAt' in it ? it.deletedAt : it.updatedAt]),
  );
  const signedOut = signedOutAt !== null;
  const changedAt = ({ id }: { id: string }) =>
    Math.min(now, changeTimes.get(id) ?? signedOutAt ?? now);
  const sealed = seal(snapshot, changedAt);
  const published = new Map(sealed.schedule.map((alarm) => [alarm.id, alarm.since]));
  const overLimit = hasPro(user) ? [] : beyondFreeLimit(alarms);
  // A one-off alarm stays enabled here until its phone reports that it rang.
  const hasRung = (alarm: Alarm) =>
    alarm.repeatDays.length === 0 &&
    !published.has(alarm.id) &&
    !changeTimes.has(alarm.id) &&
    nextOccurrence(alarm, alarm.updatedAt, user.timeZone) <= now;
  // Nothing is derived from before the pairing began, or from before the phone's last report.
  const knownUntil = Math.min(now, snapshot.updatedAt);

  const schedule = alarms
    .filter((alarm) => !signedOut && alarm.enabled && alarm.shareWithPartner)
    .filter((alarm) => !overLimit.includes(alarm) && !hasRung(alarm))
    .map(({ id, time, repeatDays, skippedDate }) => {
      const since = Math.max(changedAt({ id }), published.get(id) ?? knownUntil);
      return { id, time, repeatDays, skippedDate, since };
    });
  // A morning may have been derived before the server heard of the edit that cancelled it, or of
  // the flight west that put it off.
  const wasDue = ({ alarmId, scheduledAt, localDate, time }: Morning) =>
    scheduledAt <= changedAt({ id: alarmId }) &&
    instantOf(dayOfDate(localDate), time, user.timeZone) <= now;
  const mornings = sealed.mornings.filter((morning) => morning.reported || wasDue(morning));
  return { ...sealed, ...ownerFacts(user, now), signedOut, schedule, mornings };
}

/** How far a morning has come. Order rests on this, so no clock or replay can turn it back. */
function progress({ status, snoozeCount }: StatusReport): number {
  const ended = 2 * MAX_SNOOZES + 1;
  if (status === 'awake') return ended + 1;
  if (status === 'missed') return ended;
  return 2 * snoozeCount - (status === 'snoozing' ? 1 : 0);
}

/**
 * A phone whose clock is far ahead must not settle a morning that is still to come. One that is a
 * little fast has really rung, and will not ring again.
 */
function isCredible({ status, scheduledAt, observedAt }: StatusReport, now: number): boolean {
  if (status === 'missed') return scheduledAt <= now;
  return Math.min(observedAt, scheduledAt - EARLY_WAKE_WINDOW) <= now + CLOCK_TOLERANCE;
}

export function applyReports(
  snapshot: StatusSnapshot,
  reports: readonly StatusReport[],
  now: number,
): StatusSnapshot {
  const credible = reports
    .filter((report) => isCredible(report, now))
    .map((report) => ({ ...report, observedAt: Math.min(report.observedAt, now), reported: true }));
  const mornings = upsert(snapshot.mornings, credible, (known, arrived) =>
    !known.reported || progress(arrived) > progress(known) ? arrived : known,
  );
  const reported = mornings.filter((morning) => morning.reported);
  const latest = sortedBy(reported, (morning) => morning.observedAt).at(-1);
  if (!latest) return snapshot;
  return {
    ...seal({ ...snapshot, mornings }, () => latest.observedAt),
    wakeEventId: latest.id,
    status: latest.status,
    snoozeCount: latest.snoozeCount,
    localTime: localTime(latest.observedAt, zoneOf(snapshot)),
    updatedAt: latest.observedAt,
  };
}

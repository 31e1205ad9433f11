import { nextPending, occurrenceAfter, wakeEventId, type Occurrence } from '../alarms/occurrence';
import { MISSED_AFTER } from '../limits';
import { sortedBy } from '../lists';
import type { Morning, SharedAlarm, StatusSnapshot } from '../model/partner';
import { isLive } from '../model/wakeEvent';
import { DAY } from '../time/units';
import { usableZone } from '../time/zone';

export const MORNINGS_SHOWN = 7;
/** Far enough back to hold that many mornings of an alarm that rings once a week. */
const LOOK_BACK = MORNINGS_SHOWN * 7 * DAY;

export const zoneOf = (snapshot: StatusSnapshot): string =>
  usableZone(snapshot.timeZone, snapshot.utcOffsetMinutes);

/** A shared alarm's occurrences in `(from, until]` that no phone has reported. */
function unreported(
  snapshot: StatusSnapshot,
  alarm: SharedAlarm,
  from: number,
  until: number,
): Occurrence[] {
  const zone = zoneOf(snapshot);
  const once = alarm.repeatDays.length === 0;
  const last = once
    ? Math.min(until, occurrenceAfter(alarm, alarm.since, zone).scheduledAt)
    : until;
  const found: Occurrence[] = [];
  let next = nextPending(alarm, Math.max(from, alarm.since), zone, snapshot.mornings);
  while (next.scheduledAt <= last) {
    found.push(next);
    next = nextPending(alarm, next.scheduledAt, zone, snapshot.mornings);
  }
  return found;
}

/** The mornings that an alarm's schedule implies up to `until`, each as it began. */
export function impliedMornings(
  snapshot: StatusSnapshot,
  alarm: SharedAlarm,
  until: number,
): Morning[] {
  return unreported(snapshot, alarm, until - LOOK_BACK, until)
    .slice(-MORNINGS_SHOWN)
    .map((occurrence) => ({
      ...occurrence,
      id: wakeEventId(occurrence, snapshot.mornings),
      status: 'ringing',
      firstRangAt: occurrence.scheduledAt,
      observedAt: occurrence.scheduledAt,
      dismissedAt: null,
      snoozeCount: 0,
      snoozeUntil: null,
      reported: false,
    }));
}

function asOf(morning: Morning, now: number): Morning {
  if (!isLive(morning)) return morning;
  const inferred = { ...morning, snoozeUntil: null, reported: false };
  if (now >= morning.firstRangAt + MISSED_AFTER) return { ...inferred, status: 'missed' };
  if (now >= (morning.snoozeUntil ?? Infinity)) return { ...inferred, status: 'ringing' };
  return morning;
}

/**
 * A person's shared mornings as they stand at `now`, oldest first. A sleeping phone runs no code,
 * so the server and the partner both use this to fill in what was not reported.
 */
export function deriveMornings(snapshot: StatusSnapshot, now: number): Morning[] {
  const implied = snapshot.schedule.flatMap((alarm) => impliedMornings(snapshot, alarm, now));
  const mornings = [...snapshot.mornings, ...implied].map((morning) => asOf(morning, now));
  return sortedBy(mornings, (morning) => morning.scheduledAt);
}

/** Long enough to see past a skipped weekly alarm. */
const LOOK_AHEAD = 15 * DAY;

export function upcomingShared(snapshot: StatusSnapshot, now: number): Occurrence[] {
  const upcoming = snapshot.schedule.flatMap((alarm) =>
    unreported(snapshot, alarm, now, now + LOOK_AHEAD),
  );
  return sortedBy(upcoming, (occurrence) => occurrence.scheduledAt);
}

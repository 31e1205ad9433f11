import { isPending, nextPending, occurrenceAfter, type Occurrence } from '../alarms/occurrence';
import { soundOnWeekday } from '../alarms/sound';
import { MISSED_AFTER } from '../limits';
import { sortedBy } from '../lists';
import type { Alarm } from '../model/alarm';
import type { LiveEvent } from '../model/wakeEvent';
import { soundById, type SoundId } from '../sounds';
import { dayOfDate, weekdayOfDay } from '../time/zone';
import { makesSound, missedAt } from '../wake/event';

/** A weekly trigger cannot skip one firing, so dated ones stand in for it this many times. */
const DATED_WEEKS = 6;

export interface PlanInput {
  alarms: readonly Alarm[];
  live: readonly LiveEvent[];
  /** Events under way or ended, whose occurrences must not ring again. */
  known: readonly Occurrence[];
  now: number;
  timeZone: string;
}

/** A moment at which the phone must start ringing by itself. */
export interface Ring {
  alarm: Alarm;
  soundId: SoundId;
  at: number;
  endsAt: number;
  /** The local day, for a ring that follows the phone's zone. Null for a fixed instant. */
  day: number | null;
  weekly: boolean;
}

export const titleOf = (alarm: Pick<Alarm, 'label'>): string => alarm.label || 'Time to get up';

function ringAt(alarm: Alarm, { localDate, scheduledAt }: Occurrence, weekly: boolean): Ring {
  const day = dayOfDate(localDate);
  const soundId = soundOnWeekday(alarm, weekdayOfDay(day));
  return { alarm, soundId, at: scheduledAt, endsAt: scheduledAt + MISSED_AFTER, day, weekly };
}

function ringsOfAlarm(alarm: Alarm, delay: number, { known, now, timeZone }: PlanInput): Ring[] {
  if (alarm.repeatDays.length === 0) {
    return [ringAt(alarm, nextPending(alarm, now, timeZone, known), false)];
  }
  const { id, time, skippedDate } = alarm;
  return [...new Set(alarm.repeatDays)].flatMap((weekday) => {
    const onWeekday = { id, time, skippedDate, repeatDays: [weekday] };
    const next = occurrenceAfter(onWeekday, now - delay, timeZone);
    const skipsLater =
      skippedDate !== null &&
      skippedDate > next.localDate &&
      weekdayOfDay(dayOfDate(skippedDate)) === weekday;
    if (next.scheduledAt > now && !skipsLater && isPending(alarm, next, known)) {
      return [ringAt(alarm, next, true)];
    }
    let after = now;
    return Array.from({ length: DATED_WEEKS }, () => {
      const dated = nextPending(onWeekday, after, timeZone, known);
      after = dated.scheduledAt;
      return ringAt(alarm, dated, false);
    });
  });
}

/** The first rings of every enabled alarm, nearest first, for triggers that fire `delay` late. */
export function upcomingRings(input: PlanInput, delay = 0): Ring[] {
  const rings = input.alarms
    .filter((alarm) => alarm.enabled)
    .flatMap((alarm) => ringsOfAlarm(alarm, delay, input));
  return sortedBy(rings, (ring) => ring.at);
}

/** Each live event's latest ring: still ahead while it snoozes, and behind while it rings. */
export const liveRings = ({ live }: PlanInput): Ring[] =>
  live.filter(makesSound).map((event) => ({
    alarm: event.alarm,
    soundId: soundById(event.alarm.soundId).id,
    at: event.snoozeUntil ?? event.firstRangAt,
    endsAt: missedAt(event),
    day: null,
    weekly: false,
  }));

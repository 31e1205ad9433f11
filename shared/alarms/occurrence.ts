import { derivedId } from '../ids';
import type { Alarm } from '../model/alarm';
import type { Outcome } from '../model/wakeEvent';
import { HOUR } from '../time/units';
import { dateOfDay, instantOf, localDay, weekdayOfDay } from '../time/zone';

interface Recurrence {
  time: string;
  repeatDays: readonly number[];
}

export type ScheduledAlarm = Recurrence & Pick<Alarm, 'id' | 'skippedDate'>;

/** An alarm on one local date. */
export type Occurrence = Pick<Outcome, 'alarmId' | 'localDate' | 'time' | 'scheduledAt'>;

/** The same date and time this much later can only be a day that the date line repeated. */
const REPEATED_DAY = 12 * HOUR;

function nextRingDay({ time, repeatDays }: Recurrence, afterMs: number, timeZone: string): number {
  // Yesterday counts, because a clock change can push its last hour past midnight.
  const first = localDay(afterMs, timeZone) - 1;
  for (let day = first; day <= first + 9; day++) {
    const chosen = repeatDays.length === 0 || repeatDays.includes(weekdayOfDay(day));
    if (chosen && instantOf(day, time, timeZone) > afterMs) return day;
  }
  throw new RangeError('An alarm needs a time as HH:mm and repeat days from 0 to 6.');
}

/** The first instant strictly after `afterMs` at which the alarm rings. */
export function nextOccurrence(alarm: Recurrence, afterMs: number, timeZone: string): number {
  return instantOf(nextRingDay(alarm, afterMs, timeZone), alarm.time, timeZone);
}

export function occurrenceAfter(
  alarm: ScheduledAlarm,
  afterMs: number,
  timeZone: string,
): Occurrence {
  const day = nextRingDay(alarm, afterMs, timeZone);
  return {
    alarmId: alarm.id,
    localDate: dateOfDay(day),
    time: alarm.time,
    scheduledAt: instantOf(day, alarm.time, timeZone),
  };
}

const sameSlot = (a: Occurrence, b: Occurrence): boolean =>
  a.localDate === b.localDate && a.alarmId === b.alarmId && a.time === b.time;

/** Whether an occurrence should ring: it is not skipped, and is none of the `known` events. */
export function isPending(
  alarm: ScheduledAlarm,
  occurrence: Occurrence,
  known: readonly Occurrence[],
): boolean {
  return (
    occurrence.localDate !== alarm.skippedDate &&
    !known.some(
      (event) =>
        sameSlot(event, occurrence) && occurrence.scheduledAt - event.scheduledAt < REPEATED_DAY,
    )
  );
}

export function nextPending(
  alarm: ScheduledAlarm,
  afterMs: number,
  timeZone: string,
  known: readonly Occurrence[],
): Occurrence {
  let next = occurrenceAfter(alarm, afterMs, timeZone);
  while (!isPending(alarm, next, known)) next = occurrenceAfter(alarm, next.scheduledAt, timeZone);
  return next;
}

/** The wake event id of a pending occurrence, the same wherever it is worked out. */
export function wakeEventId(occurrence: Occurrence, known: readonly Occurrence[]): string {
  const lap = known.filter((event) => sameSlot(event, occurrence)).length;
  return derivedId(occurrence.alarmId, occurrence.localDate, occurrence.time, lap);
}

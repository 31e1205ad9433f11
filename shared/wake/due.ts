import {
  isPending,
  occurrenceAfter,
  type Occurrence,
  type ScheduledAlarm,
} from '../alarms/occurrence';
import { MISSED_AFTER } from '../limits';
import { DAY } from '../time/units';
import { dayOfDate, instantOf } from '../time/zone';

/** Bounds the work after a clock that was set years ahead. */
const LONGEST_ABSENCE = 366 * DAY;

interface Stretch {
  /** The alarm has been dealt with up to here, in `formerZone`. */
  since: number;
  formerZone: string;
  now: number;
  timeZone: string;
}

export interface Due {
  occurrence: Occurrence;
  firstRangAt: number;
}

/** The occurrences that came due over a stretch of time: those ringing now and those missed. */
export function findDue(
  alarm: ScheduledAlarm,
  { since, formerZone, now, timeZone }: Stretch,
  known: readonly Occurrence[],
): Due[] {
  const travelled = formerZone !== timeZone;
  const from = Math.max(now - LONGEST_ABSENCE, travelled ? since - MISSED_AFTER : since);
  const ringsOnce = alarm.repeatDays.length === 0;
  const found: Due[] = [];
  let jumpIsPlaced = false;

  for (
    let occurrence = occurrenceAfter(alarm, from, timeZone);
    occurrence.scheduledAt <= now;
    occurrence = occurrenceAfter(alarm, occurrence.scheduledAt, timeZone)
  ) {
    const { scheduledAt, localDate } = occurrence;
    const formerlyAt = instantOf(dayOfDate(localDate), alarm.time, formerZone);
    if (Math.max(scheduledAt, formerlyAt) <= since) continue;
    if (!isPending(alarm, occurrence, known)) continue;

    // After a move west, a time that was over before leaving may have come again in mid-flight.
    const isOverdue = now - scheduledAt >= MISSED_AFTER;
    const wasOver =
      formerlyAt <= since || !isPending(alarm, { ...occurrence, scheduledAt: formerlyAt }, known);
    if (wasOver && (isOverdue || ringsOnce)) continue;

    // The phone cannot tell when it moved east, so the first overdue alarm counts as jumped over.
    const mayBeJumped = scheduledAt < formerlyAt && (!jumpIsPlaced || formerlyAt > now);
    if (mayBeJumped && isOverdue) {
      jumpIsPlaced = !ringsOnce;
      continue;
    }
    found.push({ occurrence, firstRangAt: formerlyAt > now ? now : scheduledAt });
    if (ringsOnce) break;
  }
  return found;
}

import type { Occurrence } from '../alarms/occurrence';
import { soundOnWeekday } from '../alarms/sound';
import { MAX_SNOOZES, MISSED_AFTER, SOLVING_MARGIN, WAY_OUT_AFTER } from '../limits';
import type { Alarm } from '../model/alarm';
import type { StatusReport } from '../model/partner';
import {
  outcomeSchema,
  wakeEventSchema,
  type LiveEvent,
  type Outcome,
  type WakeEvent,
} from '../model/wakeEvent';
import { MINUTE } from '../time/units';
import { dayOfDate, weekdayOfDay } from '../time/zone';

export function openEvent(
  alarm: Alarm,
  occurrence: Occurrence,
  details: Pick<LiveEvent, 'id' | 'mode' | 'firstRangAt' | 'timeZone' | 'challenge'>,
): LiveEvent {
  const soundId = soundOnWeekday(alarm, weekdayOfDay(dayOfDate(occurrence.localDate)));
  return {
    ...occurrence,
    ...details,
    userId: alarm.userId,
    label: alarm.label,
    alarm: { ...alarm, soundId, surpriseSoundIds: null },
    challengeType: details.challenge.type,
    status: 'ringing',
    dismissedAt: null,
    snoozeCount: 0,
    snoozeUntil: null,
    paidAmountCents: 0,
    withdrawn: false,
    solving: false,
    solvingSince: null,
  };
}

export const missedAt = (event: Pick<Outcome, 'firstRangAt'>): number =>
  event.firstRangAt + MISSED_AFTER;

export const snoozeEnd = (event: LiveEvent, now: number): number =>
  now + event.alarm.snoozeMinutes * MINUTE;

export function canSnooze(event: LiveEvent, now: number): boolean {
  return (
    event.mode === 'real' &&
    event.status === 'ringing' &&
    event.alarm.snoozeMode !== 'off' &&
    event.snoozeCount < MAX_SNOOZES &&
    snoozeEnd(event, now) <= missedAt(event) - SOLVING_MARGIN
  );
}

/** How many snoozes of a length fit in the time left before a miss, within the limit of five. */
export function snoozesThatFit(minutes: number, timeLeft = MISSED_AFTER, taken = 0): number {
  const fitting = Math.floor((timeLeft - SOLVING_MARGIN) / (minutes * MINUTE));
  return Math.max(0, Math.min(MAX_SNOOZES - taken, fitting));
}

/** When hard math may replace a get-up or partner challenge; null if it never may. */
export function wayOutAt(event: LiveEvent): number | null {
  const offered = event.challenge.type !== 'math' && !event.alarm.strict;
  return offered && event.solvingSince !== null ? event.solvingSince + WAY_OUT_AFTER : null;
}

export const makesSound = (event: LiveEvent): boolean =>
  event.mode === 'real' || event.mode === 'test';

export const isSounding = (event: LiveEvent): boolean =>
  makesSound(event) && event.status === 'ringing';

// Parsing copies just the schema's fields, which is what keeps labels and money out of a report.
export const recordOf = (event: LiveEvent): WakeEvent => wakeEventSchema.parse(event);

export const reportOf = (event: LiveEvent, now: number): StatusReport => ({
  ...outcomeSchema.parse(event),
  snoozeUntil: event.status === 'snoozing' ? event.snoozeUntil : null,
  observedAt: event.status === 'missed' ? missedAt(event) : now,
});

import { nextPending, type Occurrence } from '@shared/alarms/occurrence';
import { sortedBy } from '@shared/lists';
import type { Alarm } from '@shared/model/alarm';
import { dayOfDate, instantOf } from '@shared/time/zone';
import type { AccountState } from '@/stores/accountStore';
import { knownEvents } from '../wake/transitions';

export interface NextAlarm {
  alarm: Alarm;
  occurrence: Occurrence;
}

export function nextAlarm(
  state: Pick<AccountState, 'alarms' | 'live' | 'ended'>,
  now: number,
  timeZone: string,
): NextAlarm | undefined {
  const known = knownEvents(state);
  const upcoming = state.alarms
    .filter((alarm) => alarm.enabled)
    .map((alarm) => ({ alarm, occurrence: nextPending(alarm, now, timeZone, known) }));
  return sortedBy(upcoming, ({ occurrence }) => occurrence.scheduledAt)[0];
}

/** The date that an alarm will pass over, while that can still be undone. */
export function skipAhead(alarm: Alarm, now: number, timeZone: string): string | null {
  const date = alarm.enabled ? alarm.skippedDate : null;
  return date && instantOf(dayOfDate(date), alarm.time, timeZone) > now ? date : null;
}

import { FREE_ALARMS } from '../limits';
import type { Alarm } from '../model/alarm';

export const needsPro = (alarm: Pick<Alarm, 'challengeType'>): boolean =>
  alarm.challengeType !== 'math';

/** The enabled alarms that a free account must switch off: all but the earliest in the day. */
export function beyondFreeLimit(alarms: readonly Alarm[]): Alarm[] {
  return alarms
    .filter((alarm) => alarm.enabled)
    .sort((a, b) => (a.time + a.id < b.time + b.id ? -1 : 1))
    .slice(FREE_ALARMS);
}

import { randomUUID } from 'node:crypto';
import { occurrenceAfter, wakeEventId } from '@shared/alarms/occurrence';
import type { Alarm } from '@shared/model/alarm';
import type { StatusReport, StatusSnapshot } from '@shared/model/partner';
import { newUser, type User } from '@shared/model/user';
import { freshSnapshot, publishSchedule } from '@shared/partner/publish';
import { MINUTE } from '@shared/time/units';

/** Monday 07:00 in UTC. */
export const SEVEN = Date.parse('2027-06-07T07:00Z');
export const EVENING_BEFORE = Date.parse('2027-06-06T20:00Z');

export const sharedAlarm = (userId: string, change: Partial<Alarm> = {}): Alarm => ({
  id: randomUUID(),
  userId,
  time: '07:00',
  repeatDays: [0, 1, 2, 3, 4, 5, 6],
  label: 'Take the pills',
  enabled: true,
  soundId: 'twin_bell',
  surpriseSoundIds: null,
  vibrate: true,
  challengeType: 'math',
  difficulty: 'easy',
  wakeCodeValue: null,
  wakeCodeName: null,
  strict: false,
  snoozeMode: 'free',
  snoozePriceTier: 't099',
  snoozeMinutes: 5,
  shareWithPartner: true,
  skippedDate: null,
  updatedAt: EVENING_BEFORE,
  ...change,
});

/** What a phone reports when the alarm first rings after `after`. */
export function ringingReport(alarm: Alarm, after = EVENING_BEFORE, zone = 'UTC'): StatusReport {
  const occurrence = occurrenceAfter(alarm, after, zone);
  return {
    ...occurrence,
    id: wakeEventId(occurrence, []),
    status: 'ringing',
    firstRangAt: occurrence.scheduledAt,
    observedAt: occurrence.scheduledAt,
    dismissedAt: null,
    snoozeCount: 0,
    snoozeUntil: null,
  };
}

/** Ringing, snoozing, ringing again and awake. */
export function morningWithSnooze(ringing: StatusReport): StatusReport[] {
  const minute = (count: number) => ringing.scheduledAt + count * MINUTE;
  const snoozed = { ...ringing, snoozeCount: 1 };
  return [
    ringing,
    { ...snoozed, status: 'snoozing', observedAt: minute(1), snoozeUntil: minute(6) },
    { ...snoozed, observedAt: minute(6) },
    { ...snoozed, status: 'awake', observedAt: minute(7), dismissedAt: minute(7) },
  ];
}

export const sampleUser = (timeZone = 'UTC', id = 'ada'): User =>
  newUser({ id, displayName: 'Ada', timeZone, accountToken: randomUUID(), createdAt: 1 });

/** The status of an account that has just saved its first alarm. */
export function snapshotWith(alarm: Alarm, timeZone?: string): StatusSnapshot {
  const user = sampleUser(timeZone);
  const publication = { user, alarms: [alarm], changes: [alarm], signedOutAt: null };
  return publishSchedule(freshSnapshot(user, alarm.updatedAt), publication, alarm.updatedAt);
}

import {
  morningWithSnooze,
  ringingReport,
  SEVEN,
  sharedAlarm,
  snapshotWith,
} from '../../test/functions/samples';
import { DAY, HOUR } from '../time/units';
import { localDate, localTime } from '../time/zone';
import { deriveMornings, upcomingShared } from './mornings';
import { applyReports } from './publish';

const alarm = sharedAlarm('ada');
const statusesAt = (snapshot, now) => deriveMornings(snapshot, now).map(({ status }) => status);

test.each([
  ['half an hour', 'Asia/Kolkata', '2027-01-11', 'America/Los_Angeles', '2027-01-10 17:30'],
  ['45 minutes', 'Asia/Kathmandu', '2027-06-07', 'America/St_Johns', '2027-06-06 22:45'],
  ['45 minutes and a clock change', 'Pacific/Chatham', '2027-04-04', 'UTC', '2027-04-03 18:15'],
  ['a half-hour clock change', 'Australia/Lord_Howe', '2027-04-04', 'UTC', '2027-04-03 20:30'],
  ['the date line', 'Pacific/Kiritimati', '2027-06-07', 'Pacific/Pago_Pago', '2027-06-06 06:00'],
  ['winter in both', 'America/New_York', '2027-03-13', 'Europe/London', '2027-03-13 12:00'],
  ['summer in one only', 'America/New_York', '2027-03-14', 'Europe/London', '2027-03-14 11:00'],
  ['summer in both', 'America/New_York', '2027-03-28', 'Europe/London', '2027-03-28 12:00'],
  ['winter in one only', 'Europe/Berlin', '2027-10-31', 'America/New_York', '2027-10-31 02:00'],
])('across %s, 07:00 in %s on %s rings for %s at %s', (_, zone, date, partnerZone, partnerTime) => {
  const updatedAt = Date.parse(date) - 12 * HOUR;
  const snapshot = snapshotWith({ ...alarm, updatedAt }, zone);
  const [{ scheduledAt }] = upcomingShared(snapshot, updatedAt);
  expect(`${localDate(scheduledAt, partnerZone)} ${localTime(scheduledAt, partnerZone)}`).toBe(
    partnerTime,
  );

  expect(statusesAt(snapshot, scheduledAt - 1)).toEqual([]);
  expect(deriveMornings(snapshot, scheduledAt)).toEqual([
    { ...ringingReport(alarm, updatedAt, zone), localDate: date, reported: false },
  ]);
  expect(statusesAt(snapshot, scheduledAt + HOUR - 1)).toEqual(['ringing']);
  expect(statusesAt(snapshot, scheduledAt + HOUR)).toEqual(['missed']);
});

test('a snooze that ends in silence rings again, and is missed an hour after the first ring', () => {
  const [, snoozing] = morningWithSnooze(ringingReport(alarm));
  const snapshot = applyReports(snapshotWith(alarm), [snoozing], snoozing.observedAt);
  const instants = [snoozing.snoozeUntil - 1, snoozing.snoozeUntil, SEVEN + HOUR];
  expect(instants.flatMap((now) => deriveMornings(snapshot, now))).toMatchObject([
    { status: 'snoozing', reported: true },
    { status: 'ringing', reported: false, snoozeCount: 1 },
    { status: 'missed', reported: false },
  ]);
});

test('a skipped morning neither rings nor hides the next week', () => {
  const snapshot = snapshotWith({ ...alarm, repeatDays: [1], skippedDate: '2027-06-07' });
  expect(statusesAt(snapshot, SEVEN)).toEqual([]);
  expect(upcomingShared(snapshot, alarm.updatedAt)[0].localDate).toBe('2027-06-14');
});

test('a year of silence gives the last seven mornings', () => {
  const weekly = snapshotWith({ ...alarm, repeatDays: [1] });
  expect(statusesAt(weekly, SEVEN + 365 * DAY)).toEqual(Array(7).fill('missed'));
});

test("a zone that the partner's phone does not know falls back to its offset", () => {
  const known = snapshotWith(alarm, 'Asia/Kathmandu');
  const [morning] = deriveMornings({ ...known, timeZone: 'Asia/Renamed' }, SEVEN);
  expect(morning.scheduledAt).toBe(Date.parse('2027-06-07T01:15Z'));
});

import { aMorning, aSharedAlarm, aSnapshot, SEVEN } from '../../test/support/records';
import { DAY, HOUR, local, MINUTE } from '../../test/support/wallClock';
import { clockFormat } from '../format/clock';
import { clockGap, describeGap, inBothZones, statusHeadline, viewStatus } from './view';

const LOS_ANGELES = clockFormat('America/Los_Angeles', true);
const view = (now, patch) => viewStatus(aSnapshot({ schedule: [aSharedAlarm()], ...patch }), now);
const headline = (now, patch) => statusHeadline(view(now, patch), LOS_ANGELES);

test('a sleeper who never touches the phone goes from scheduled to missed, until their day ends', () => {
  const moments = [SEVEN - 1, SEVEN, SEVEN + HOUR, SEVEN + 17 * HOUR - 1, SEVEN + 17 * HOUR];
  expect(moments.map((now) => headline(now)).join()).toBe(
    'Scheduled,Ringing,Missed,Missed,Scheduled',
  );
});

test('a snooze shows its count, and turns back to ringing without a report', () => {
  const snoozeUntil = SEVEN + 10 * MINUTE;
  const mornings = [aMorning({ status: 'snoozing', snoozeCount: 2, snoozeUntil })];
  expect(headline(snoozeUntil - 1, { mornings })).toBe('Snoozing ×2');
  expect(headline(snoozeUntil, { mornings })).toBe('Ringing');
});

test('a wake-up is shown in their time, beside their next alarm', () => {
  const mornings = [aMorning()];
  expect(headline(SEVEN + HOUR, { mornings })).toBe('Awake at 07:01');
  expect(view(SEVEN + HOUR, { mornings }).next.scheduledAt).toBe(SEVEN + DAY);
});

test("getting up before midnight for an alarm after it is still that day's result", () => {
  const mornings = [
    aMorning({
      time: '00:30',
      scheduledAt: local('2027-06-07 00:30'),
      dismissedAt: local('2027-06-06 23:40'),
    }),
  ];
  expect(headline(SEVEN, { mornings, schedule: [] })).toBe('Awake at 23:40');
  expect(headline(SEVEN + DAY, { mornings, schedule: [] })).toBe('No shared alarm');
});

test('a status is stale after 10 minutes, and at most seven mornings are kept in view', () => {
  const isStale = (age) => view(SEVEN + age, { updatedAt: SEVEN }).isStale;
  expect([10 * MINUTE, 10 * MINUTE + 1].map(isStale)).toEqual([false, true]);
  expect(view(SEVEN + 20 * DAY + HOUR).past).toHaveLength(7);
});

test('a zone that this phone does not know falls back to its offset', () => {
  const { next } = view(SEVEN - 6 * HOUR, { timeZone: 'Asia/Unheard', utcOffsetMinutes: 345 });
  expect(next.scheduledAt).toBe(local('2027-06-07 07:00', 'Asia/Kathmandu'));
});

test.each([
  ['2027-01-10', 'Asia/Kathmandu', 'Asia/Kolkata', '15 min ahead'],
  ['2027-03-10', 'America/New_York', 'Europe/London', '5 h behind'],
  ['2027-03-20', 'America/New_York', 'Europe/London', '4 h behind'],
  ['2027-06-07', 'Pacific/Kiritimati', 'Pacific/Honolulu', '1 d ahead'],
  ['2027-06-07', 'Europe/Paris', 'Europe/Berlin', 'on the same time'],
])('on %s, %s is seen from %s as %s', (date, theirs, ours, words) => {
  expect(describeGap(clockGap(Date.parse(date), theirs, ours))).toBe(words);
});

test('a time is given in both zones with both weekdays, unless the clocks agree', () => {
  const at = local('2027-01-11 07:00', 'Asia/Kolkata');
  const words = (zone) => inBothZones(at, zone, LOS_ANGELES).replace(/\s/g, ' ');
  expect(words('Asia/Kolkata')).toBe('Mon 07:00 their time · Sun 17:30 yours');
  expect(words('America/Tijuana')).toBe('Sun 17:30');
});

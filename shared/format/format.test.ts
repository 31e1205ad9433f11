import { DAY, HOUR, MINUTE } from '../time/units';
import { dayOfDate, timeOfMinutes } from '../time/zone';
import { formatTotals, plural } from './amounts';
import { clockFace, clockFormat, formatCountdown, formatSpan, timeOfFace } from './clock';
import { formatDate, formatRepeat } from './days';

test.each([
  ['12', '30', 'AM', '00:30'],
  ['12', '30', 'PM', '12:30'],
  ['7', '5', 'PM', '19:05'],
  ['19', '00', 'AM', '19:00'],
  ['24', '00', null, null],
  ['7', '60', null, null],
  ['', '30', 'AM', null],
])('the face %s:%s %s means %s', (hour, minute, period, time) => {
  expect(timeOfFace({ hour, minute, period })).toBe(time);
});

test.each([true, false])('every minute survives the trip to a face (24-hour: %s)', (uses24Hour) => {
  const times = Array.from({ length: 1440 }, (_, minutes) => timeOfMinutes(minutes));
  expect(times.map((time) => timeOfFace(clockFace(time, uses24Hour)))).toEqual(times);
});

test("instants follow the phone's 12- or 24-hour setting, in any zone", () => {
  const at = Date.parse('2027-03-14T02:30Z');
  expect(clockFormat('Europe/London', true).instant(at)).toBe('02:30');
  expect(clockFormat('UTC', false).dayAndTime(at, 'America/New_York')).toMatch(/^Sat\s9:30\sPM$/);
});

test('spans and countdowns round up, so that neither reads 0 early', () => {
  const spans = [1, MINUTE + 1, HOUR - 1, 7 * HOUR + 5 * MINUTE, DAY + HOUR + MINUTE];
  expect(spans.map(formatSpan)).toEqual(['1 min', '2 min', '1 h', '7 h 5 min', '1 d 1 h']);
  expect([-5, 1, 59_001, 245_000].map(formatCountdown)).toEqual(['0:00', '0:01', '1:00', '4:05']);
});

test('repeat days count from Sunday and are shown from Monday', () => {
  const patterns = [[], [4], [0, 1], [0, 6], [5, 4, 3, 2, 1], [0, 1, 2, 3, 4, 5, 6]];
  expect(patterns.map(formatRepeat).join('|')).toBe(
    'Once|Thu|Mon, Sun|Weekends|Weekdays|Every day',
  );
});

test('a date is named when near, and has a year only when that differs', () => {
  const dates = ['2027-01-01', '2026-12-31', '2027-01-07', '2026-12-30'];
  const shown = dates.map((date) => formatDate(date, dayOfDate('2027-01-01')));
  expect(shown).toEqual(['Today', 'Yesterday', 'Thu 7 Jan', 'Wed 30 Dec 2026']);
});

test('amounts in two currencies stand side by side', () => {
  const totals = [
    { amountCents: 198, currency: 'USD' },
    { amountCents: 16_000, currency: 'JPY' },
  ];
  expect(formatTotals(totals, 'USD')).toMatch(/^\D*1[.,]98\D* \+ \D*160\D*$/);
  expect(formatTotals([], 'EUR')).toMatch(/0[.,]00/);
  expect([0, 1].map((count) => plural(count, 'snooze'))).toEqual(['0 snoozes', '1 snooze']);
});

import { numberedId } from '../../test/support/chance';
import { aLiveEvent, anAlarm, aPlanInput, SEVEN, WEEKDAYS } from '../../test/support/records';
import { DAY, MINUTE } from '../time/units';
import { timeOfMinutes } from '../time/zone';
import { planSystemRings } from './systemRings';

const plan = (input, options) =>
  planSystemRings(aPlanInput(input), { needsBackups: false, quietUntil: 0, ...options });

test('a repeating alarm is one weekly ring, whose key lasts from day to day', () => {
  const alarms = [anAlarm({ repeatDays: WEEKDAYS, label: 'Work' })];
  expect(plan({ alarms })).toMatchObject([
    { weekdays: WEEKDAYS, at: SEVEN, date: null, title: 'Work', ringSeconds: 3600 },
  ]);
  expect(plan({ alarms, now: SEVEN + DAY })[0].key).toBe(plan({ alarms })[0].key);
});

test.each([{ time: '07:05' }, { repeatDays: [1] }, { soundId: 'music_box' }, { label: 'Gym' }])(
  'the edit %j changes the key',
  (edit) => {
    expect(plan({ alarms: [anAlarm(edit)] })[0].key).not.toBe(plan({})[0].key);
  },
);

test('a one-off follows the zone by its date', () => {
  expect(plan({ alarms: [anAlarm({ repeatDays: [] })] })).toMatchObject([
    { weekdays: [], date: '2027-06-07' },
  ]);
});

test('a skip takes its weekday out of the weekly ring, and dates the weeks after', () => {
  const [weekly, ...dated] = plan({ alarms: [anAlarm({ skippedDate: '2027-06-07' })] });
  expect(weekly.weekdays).toEqual([0, 2, 3, 4, 5, 6]);
  expect(dated.map(({ at }) => (at - SEVEN) / DAY)).toEqual([7, 14, 21, 28, 35, 42]);
});

test('a snooze is a fixed ring that lasts only until the miss, as do its backups', () => {
  const live = [aLiveEvent({ status: 'snoozing', snoozeUntil: SEVEN + 55 * MINUTE })];
  const rings = plan({ alarms: [], live, now: SEVEN + 50 * MINUTE }, { needsBackups: true });
  expect(rings.map((it) => [it.date, it.ringSeconds])).toEqual([
    [null, 300],
    [null, 180],
    [null, 60],
  ]);
});

test('backups wait behind the next ring for its whole hour', () => {
  const minutes = plan({}, { needsBackups: true }).map(({ at }) => (at - SEVEN) / MINUTE);
  expect(Math.max(...minutes.map((minute, index) => (minutes[index + 1] ?? 60) - minute))).toBe(5);
});

test('of more alarms than the system holds, the nearest are armed', () => {
  const alarms = Array.from({ length: 200 }, (_, n) =>
    anAlarm({ id: numberedId(n), time: timeOfMinutes(499 - n) }),
  );
  const times = plan({ alarms }).map(({ time }) => time);
  expect([times.length, times[0], times.at(-1)]).toEqual([100, '05:00', '06:39']);
});
